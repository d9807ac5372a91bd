export const TERRITORIES_SQL = '';
