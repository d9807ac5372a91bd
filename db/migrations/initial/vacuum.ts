export const VACUUM_SQL = `
CREATE TABLE devicePendingVacuum (id INTEGER PRIMARY KEY CHECK (id = 1)) STRICT;`;
