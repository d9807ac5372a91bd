export const WITNESSING_SQL = '';
