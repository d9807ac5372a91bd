export const lock = {
  prompts: {
    unlock: 'Unlock Sheaf',
    enable: 'Turn on the app lock',
    disable: 'Turn off the app lock',
  },
  screen: {
    title: 'Sheaf is locked',
    message: 'Use your fingerprint, face or phone passcode to carry on.',
    failed: 'Your phone could not confirm it was you. Try again, or use its passcode.',
    unlock: 'Unlock',
  },
  noScreenLock: {
    title: 'Your phone has no screen lock',
    message:
      'Sheaf cannot check who is opening it. Set a screen lock in your phone’s settings, and the app lock will work again.',
    continue: 'Continue',
  },
  settings: {
    title: 'Security',
    toggle: 'App lock',
    hint: 'Asks for your fingerprint or face when Sheaf opens, and after a minute away.',
    unavailable:
      'To use the lock, set up a fingerprint or face in your phone’s settings and allow Sheaf to use it.',
    passcodeOnly: 'No fingerprint or face is available, so Sheaf asks for your phone’s passcode.',
    unchanged: 'Your phone could not confirm it was you, so the lock was not changed.',
    lockNow: 'Lock now',
  },
  onboarding: {
    deviceOnly:
      'Your records live only on this phone, encrypted. They leave it only when you share or back them up.',
    question: 'Would you like to lock Sheaf?',
    accept: 'Yes, lock it',
    decline: 'Not now',
  },
} as const;
