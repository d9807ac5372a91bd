import { MIGRATIONS } from '@/db/migrations';

export const PROBE_ROW_COUNT = 200;

const CREATE_PROBES_SQL = `
  CREATE TABLE migrationProbes (version INTEGER NOT NULL, padding TEXT NOT NULL) STRICT;
  WITH RECURSIVE numbers (value) AS (SELECT 1 UNION ALL SELECT value + 1 FROM numbers LIMIT ${PROBE_ROW_COUNT})
  INSERT INTO migrationProbes SELECT ${MIGRATIONS.length + 1}, printf('%500d', value) FROM numbers;
  CREATE INDEX migrationProbesByVersion ON migrationProbes (version, padding)`;

// Not idempotent, so a partial or repeated run leaves `version` different from `user_version`.
const INCREMENT_PROBES_SQL = `
  DROP INDEX migrationProbesByVersion;
  UPDATE migrationProbes SET version = version + 1;
  CREATE INDEX migrationProbesByVersion ON migrationProbes (version, padding)`;

/** Returns the app's migrations, extended with synthetic ones up to `schemaVersion`. */
export function createMigrations(schemaVersion) {
  return Array.from(
    { length: schemaVersion },
    (_, index) =>
      MIGRATIONS[index] ?? (index === MIGRATIONS.length ? CREATE_PROBES_SQL : INCREMENT_PROBES_SQL),
  );
}
