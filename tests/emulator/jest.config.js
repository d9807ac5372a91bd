const { projects, testTimeout } = require('../../jest.config');

// `npm run test:emulator` starts the emulators that these tests need.
module.exports = {
  ...projects.find((project) => project.displayName === 'node'),
  displayName: 'emulator',
  rootDir: '../..',
  testMatch: ['<rootDir>/tests/emulator/*.test.js'],
  testPathIgnorePatterns: [],
  setupFilesAfterEnv: ['<rootDir>/tests/emulator/setUp.js'],
  testTimeout,
  // The Functions emulator starts a process for each concurrent request, which costs more than it saves.
  maxWorkers: 1,
};
