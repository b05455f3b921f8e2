// expo-router's testing library installs Reanimated's stock mock, which crashes react-native-reorderable-list.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
