jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));

// expo-router's testing library installs this mock, which lacks useReducedMotion.
jest.mock("react-native-reanimated/mock", () => ({
  ...jest.requireActual("react-native-reanimated/mock"),
  useReducedMotion: jest.fn(() => false),
}));
