export const CONGREGATION_TOPICS = ['members', 'memberReports', 'closedMonths'] as const;
