// Each library's own stand-in for its native half. The app's modules are never replaced.
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

// Reanimated's stand-in lacks this hook. It is added in place, since Expo Router loads it too.
jest.mock('react-native-reanimated/mock', () =>
  Object.assign(jest.requireActual('react-native-reanimated/mock'), {
    useReducedMotion: () => false,
  }),
);
jest.mock('react-native-reanimated', () => jest.requireMock('react-native-reanimated/mock'));

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
