import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';

// Each library's own mock for its native module.
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
require('react-native-reanimated').setUpTests();

configure({ asyncUtilTimeout: 30_000 });
