export const TRAVEL_TABLES = `
CREATE TABLE points (
  timestamp INTEGER NOT NULL,
  source TEXT NOT NULL,
  lat REAL NOT NULL,
  lon REAL NOT NULL,
  tzOffsetMin INTEGER NOT NULL,
  accuracyM REAL,
  speed REAL,
  altitude REAL,
  batchId TEXT,
  createdAt INTEGER NOT NULL,
  countryCode TEXT,
  nearbyCountries TEXT NOT NULL,
  nearAirport INTEGER NOT NULL,
  zoneOffsetMin INTEGER NOT NULL,
  verdict TEXT NOT NULL,
  countedIn TEXT,
  PRIMARY KEY (timestamp, source, lat, lon)
) STRICT, WITHOUT ROWID;

CREATE TABLE stays (
  id TEXT PRIMARY KEY,
  sequence INTEGER NOT NULL,
  country TEXT NOT NULL,
  start INTEGER NOT NULL,
  "end" INTEGER NOT NULL,
  transitDays TEXT NOT NULL,
  ongoing INTEGER NOT NULL,
  replaces INTEGER NOT NULL,
  batchId TEXT,
  savedAt INTEGER NOT NULL,
  CHECK ("end" >= start)
) STRICT;

CREATE TABLE day_edits (
  day INTEGER PRIMARY KEY,
  overrideCountry TEXT,
  overriddenAt INTEGER,
  inTransit INTEGER,
  claimed INTEGER NOT NULL,
  deletions TEXT NOT NULL
) STRICT;

CREATE TABLE days (day INTEGER PRIMARY KEY, trace TEXT NOT NULL) STRICT;

CREATE TABLE stale_days (day INTEGER PRIMARY KEY) STRICT;
`;
