export const badges = {
  title: 'Badges',
  showAll: 'All badges',
  earnedCount: '{{n, number}} of {{total, number}} earned',
  introduction: 'Badges are for you alone. Tap one to see how it is earned.',
  milestones: 'Milestones',
  families: {
    first_log: { name: 'First log', requirement: 'Log your first activity.' },
    first_study: {
      name: 'First Bible study',
      requirement: 'Record a visit with someone who studies with you.',
    },
    day_streak: {
      name: '{{n, number}}-day streak',
      requirement: 'Log activity on {{n, number}} days in a row.',
    },
    reports_submitted: {
      name: '{{n, number}} reports submitted',
      requirement: 'Mark {{n, number}} monthly reports as submitted.',
    },
    goal_met: {
      name: 'Goal met',
      requirement: 'Reach the target of one of your goals. You can earn it again each month or year.',
    },
    month_streak: {
      title: 'Months in a row',
      name: '{{n, number}} months in a row',
      requirement: 'Share in the ministry in {{n, number}} months in a row. You don’t need to log any time.',
    },
    week_streak: {
      title: 'Weeks in a row',
      name: '{{n, number}} weeks in a row',
      requirement: 'Log activity or a visit in {{n, number}} weeks in a row. Weeks start on Monday.',
    },
    on_time_reports: {
      title: 'On-time reports',
      name: '{{n, number}} on-time reports',
      requirement: 'Mark {{n, number}} reports as submitted by the 6th of the next month.',
    },
    goal_streak: {
      title: 'Goals in a row',
      name: '{{n, number}} goals in a row',
      requirement: 'Meet a monthly goal in {{n, number}} months in a row.',
    },
    return_visits: {
      title: 'Return visits',
      name: '{{n, number}} return visits',
      requirement: 'Make {{n, number}} return visits in all.',
    },
  },
  tiers: { bronze: 'Bronze', silver: 'Silver', gold: 'Gold', diamond: 'Diamond' },
  earnedOn: 'Earned on {{date}}',
  earnedRepeatedly: 'Earned {{n, number}} times, most recently on {{date}}',
  repeatCount: '×{{n, number}}',
  progress: {
    label: 'Progress',
    none: 'Not yet',
    count: '{{value, number}} of {{target, number}}',
    percentage: '{{value, number}}% there',
  },
  streaks: {
    title: 'Streaks',
    units: {
      month_one: 'month',
      month_other: 'months',
      week_one: 'week',
      week_other: 'weeks',
      day_one: 'day',
      day_other: 'days',
    },
    labels: { month: 'Month streak', week: 'Week streak', day: 'Day streak' },
    best: 'Best {{n, number}}',
    openMonth: 'Did you share in the ministry in {{month}}? Mark it on your report to keep your streak.',
    openReport: 'Open the {{month}} report',
  },
  latest: {
    subtitle: 'Latest badge · {{date}}',
    emptyTitle: 'Your first badge is waiting',
    emptyMessage: 'See what you can earn, with or without hours.',
  },
  celebration: {
    title_one: 'Well done! A new badge',
    title_other: 'Well done! {{count, number}} new badges',
    others_one: 'and {{name}}',
    others_other: 'and {{count, number}} more',
  },
} as const;
