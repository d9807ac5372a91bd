export const settings = {
  title: 'Settings',
  sections: {
    reports: 'Reports',
    modules: 'Modules',
    appearance: 'Appearance',
    data: 'Your data',
    about: 'About',
  },
  mode: 'Mode',
  modes: { simple: 'Simple', advanced: 'Advanced' },
  modeHints: {
    simple: 'Your own activity, the Bible and goals.',
    advanced: 'Adds territories, witnessing points and the congregation’s records.',
  },
  modulesHint: 'Turning a module off hides it and keeps its records.',
  modules: {
    activity: { title: 'Activity', tab: 'Activity', hint: 'Time, return visits and your report' },
    bible: { title: 'Bible', tab: 'Bible', hint: 'Read, highlight and take notes offline' },
    goals: { title: 'Goals', tab: 'Goals', hint: 'Targets, charts and badges' },
    territories: { title: 'Territories', tab: 'Territories', hint: 'Territory cards and their maps' },
    witnessing: { title: 'Witnessing points', tab: 'Points', hint: 'Places, carts and weekly slots' },
    congregation: { title: 'Congregation', tab: 'Congregation', hint: 'Members’ reports and assignments' },
  },
  noModules: {
    title: 'Every module is off',
    message: 'Your records are kept. Turn a module on to see them again.',
    action: 'Choose modules',
  },
  theme: 'Theme',
  themes: { system: 'System', light: 'Light', dark: 'Dark', sepia: 'Sepia' },
  yearStart: {
    title: 'Year starts in',
    hint: 'The service year starts in September. This changes how years are shown, not your records.',
  },
  about: {
    purpose: 'Sheaf is free and non-profit, for personal use. It has no ads, no payments and no tracking.',
    nonAffiliation:
      'Sheaf is an independent app. It is not affiliated with or endorsed by any official religious organisation.',
    bibleCredit: 'The Bible text is the World English Bible, which is in the public domain.',
  },
  onboarding: {
    title: 'Welcome to Sheaf',
    tagline: 'Your ministry, gathered in one private place.',
    modules: 'What would you like to use?',
    role: 'How do you serve?',
    changeLater: 'You can change all of this later in Settings.',
    start: 'Get started',
    setupTitle: 'Make it yours',
    finish: 'Finish',
  },
} as const;
