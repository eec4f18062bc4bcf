require('react-native-reanimated').setUpTests();

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Every test starts at noon, local time, on 10 January 2027.
beforeEach(() => {
  jest.useFakeTimers({now: new Date(2027, 0, 10, 12)});
});
