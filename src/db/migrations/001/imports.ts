export const IMPORT_TABLES = `
CREATE TABLE batches (
  id TEXT PRIMARY KEY,
  sequence INTEGER NOT NULL,
  kind TEXT NOT NULL,
  title TEXT NOT NULL,
  start INTEGER NOT NULL,
  "end" INTEGER NOT NULL,
  pointCount INTEGER NOT NULL,
  repeats TEXT NOT NULL,
  stayKeys TEXT NOT NULL,
  createdAt INTEGER NOT NULL
) STRICT;
`;
