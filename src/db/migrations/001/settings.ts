export const SETTINGS_TABLES = `
CREATE TABLE settings (key TEXT PRIMARY KEY, value TEXT) STRICT;

CREATE TABLE local_state (key TEXT PRIMARY KEY, value TEXT) STRICT;

CREATE TABLE entitlement (
  tier TEXT NOT NULL,
  expiresAt TEXT,
  inTrial INTEGER NOT NULL,
  lastVerified TEXT NOT NULL
) STRICT;
`;
