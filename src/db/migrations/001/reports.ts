export const REPORT_TABLES = `
CREATE TABLE tax_answers (
  taxYear INTEGER PRIMARY KEY,
  test TEXT NOT NULL,
  filerName TEXT NOT NULL,
  periodStart INTEGER,
  employmentCountry TEXT,
  residenceCountry TEXT,
  residenceStart INTEGER,
  residenceEnd INTEGER,
  housing TEXT,
  usWork TEXT NOT NULL
) STRICT;

CREATE TABLE reports (
  id TEXT PRIMARY KEY,
  kind TEXT NOT NULL,
  title TEXT NOT NULL,
  rangeStart INTEGER NOT NULL,
  rangeEnd INTEGER NOT NULL,
  createdAt INTEGER NOT NULL,
  path TEXT NOT NULL
) STRICT;
`;
