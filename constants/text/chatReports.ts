export const chatReports = {} as const;
