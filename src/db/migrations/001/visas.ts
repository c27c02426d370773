export const VISA_TABLES = `
CREATE TABLE visa_rules (
  id TEXT PRIMARY KEY,
  sequence INTEGER NOT NULL,
  name TEXT NOT NULL,
  presetId TEXT,
  zone TEXT,
  countryCodes TEXT NOT NULL,
  kind TEXT NOT NULL,
  maxDays INTEGER NOT NULL,
  windowDays INTEGER,
  yearStartMonth INTEGER NOT NULL,
  yearStartDate INTEGER NOT NULL,
  counting TEXT NOT NULL,
  countFrom INTEGER,
  exemptions TEXT NOT NULL,
  active INTEGER NOT NULL,
  CHECK (kind <> 'rolling' OR maxDays < coalesce(windowDays, 0)),
  CHECK (kind <> 'yearly' OR maxDays < 365)
) STRICT;

CREATE TABLE planned_trips (
  id TEXT PRIMARY KEY,
  country TEXT NOT NULL,
  start INTEGER NOT NULL,
  "end" INTEGER NOT NULL,
  CHECK ("end" >= start)
) STRICT;
`;
