export const SETTINGS_SQL = ['settings', 'deviceSettings']
  .map(
    (table) => `
CREATE TABLE ${table} (
  key TEXT PRIMARY KEY,
  value TEXT NOT NULL CHECK (json_type(value) = 'object')
) STRICT, WITHOUT ROWID;`,
  )
  .join('');
