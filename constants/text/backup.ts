export const backup = {
  title: 'Backup',
  settingsHint: 'Keep an encrypted copy, or restore one',
} as const;
