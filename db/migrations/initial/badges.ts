export const BADGES_SQL = '';
