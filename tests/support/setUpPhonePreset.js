import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';
import { format } from 'node:util';

import { removeMissingBuiltIns } from '@/dev/missingBuiltIns';

// Each library's own mock for its native module.
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// Jest does not compile the sheet's worklets.
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));
// FlashList measures its views to choose the rows to render. Its own jestSetup needs an export that 2.0.2 lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const createMeasurer = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: createMeasurer(600),
    measureFirstChildLayout: createMeasurer(600),
    measureItemLayout: createMeasurer(200),
  };
});
require('react-native-reanimated').setUpTests();

removeMissingBuiltIns();
configure({ asyncUtilTimeout: 30_000 });

// The app runs on a real database, whose queries also resolve between `act` scopes.
const ACT_WARNING = /not wrapped in act\(|not configured to support act\(/;
const consoleMessages = [];

beforeEach(() => {
  for (const level of ['error', 'warn'])
    jest.spyOn(console, level).mockImplementation((...args) => consoleMessages.push(format(...args)));
});

afterEach(() =>
  expect(consoleMessages.splice(0).filter((message) => !ACT_WARNING.test(message))).toEqual([]),
);
