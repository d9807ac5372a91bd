export const congregation = {
  search: 'Search members',
  noMatch: { title: 'Nobody matches', message: 'Try part of a name or a group.' },
  errors: {
    endBeforeStart: 'The last month cannot be before the first month.',
    figuresWithoutParticipation: 'A report that says “did not share” cannot have studies or hours.',
    memberErased: 'This member has been erased.',
    futureMonth: 'This month has not started yet.',
    afterMembership: '{{name}} left before {{month}}.',
  },
} as const;
