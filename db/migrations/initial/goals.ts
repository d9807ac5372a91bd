export const GOALS_SQL = '';
