export const storage = {
  newerVersion: {
    title: 'Please update Sheaf',
    message:
      'Your records were saved by a newer version of Sheaf. They have not been changed. Update the app to open them.',
  },
} as const;
