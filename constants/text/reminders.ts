export const reminders = {
  title: 'Reminders',
  bellWithCount: 'Reminders: {{count, number}} today',
  empty: {
    title: 'Nothing is coming up',
    message: 'Give a return visit a date, or choose your reminders with the button at the top.',
  },
  moreFollow: 'Later reminders are listed as these ones pass.',
  scheduleFailed: 'Some reminders could not be set. Sheaf will try again when you next open it.',
  notifications: {
    visit: { title: 'Return visit', body: 'You planned a visit for {{time}}.' },
    namedVisit: 'Visit {{name}}',
    assignment: { title: 'Assignment reminder', body: 'Due: {{dateTime}}' },
    report: { title: 'Send your report', body: 'Your report for {{month}} takes only a moment.' },
    missingReports: {
      title: 'Collect the missing reports',
      body: 'See who has yet to report for {{month}}.',
    },
    summary: { title: 'Send the summary', body: 'The totals for {{month}} are due by the 20th.' },
    overflow: { title: 'You have more reminders', body: 'Open Sheaf to keep them coming.' },
  },
  permission: {
    undetermined: {
      title: 'Would you like reminders?',
      message: 'Sheaf can tell you when something you planned, or a monthly report, is due.',
      action: 'Turn on reminders',
    },
    denied: {
      title: 'Notifications are off',
      message: 'Your reminders are saved. Allow notifications for Sheaf to receive them.',
      action: 'Open system settings',
    },
    dismiss: 'Not now',
  },
  settings: {
    title: 'Reminder settings',
    kinds: {
      visit: { title: 'Return visit reminders', hint: 'At the time of the next visit' },
      report: { title: 'Report reminder', hint: 'On the 1st, unless you have submitted it' },
      assignment: { title: 'Assignment reminders', hint: 'As set in each assignment' },
      missingReports: { title: 'Missing reports reminder', hint: 'On the 6th, if any are missing' },
      summary: { title: 'Summary reminder', hint: 'On the 18th, unless the month is closed' },
    },
    names: {
      title: 'Show names in notifications',
      hint: 'Anyone who sees your phone could read names and addresses, even while Sheaf is locked.',
    },
    exactAlarms: {
      title: 'Get reminders on time',
      hint: 'Allow “Alarms & reminders” for Sheaf. Without it, they can be up to an hour late.',
    },
  },
} as const;
