// Without this, Reanimated's own mock fails to load under expo-router's testing library.
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
