export const MAX_DAILY_MINUTES = 1440;
export const MAX_MONTHLY_HOURS = 744;
export const MAX_COUNT = 9999;
export const MAX_NAME_LENGTH = 100;
export const MAX_LINE_LENGTH = 300;
export const MAX_NOTE_LENGTH = 10_000;
export const MIN_DATE = '1950-01-01';
export const MAX_DATE = '2199-12-31';
