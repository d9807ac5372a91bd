export const goals = {
  validation: {
    target: 'Enter a whole number, 1 or more.',
    tooHigh: {
      month: 'A month has at most {{max, number}} hours. Choose a lower target.',
      year: 'A year has only {{max, number}} hours. Choose a lower target.',
      count: 'Choose a target of {{max, number}} or less.',
    },
    fixed: 'This goal has past periods, so only its target can change. Start a new goal instead.',
    ended: 'This goal has ended. Start a new goal instead.',
  },
} as const;
