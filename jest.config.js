const ignoredPaths = ["/node_modules/", "<rootDir>/(ios|android|e2e)/"];

function createPlatformProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ["<rootDir>/{components,services}/**/__tests__/*.test.{ts,tsx}"],
    testPathIgnorePatterns: ignoredPaths,
    setupFiles: [...preset.setupFiles, "react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: [
      "<rootDir>/dev/testing/setup-platform.ts",
      "<rootDir>/dev/testing/fail-on-console.ts",
    ],
    transform: { "\\.db$": "jest-expo/src/preset/assetFileTransformer.js" },
    // Metro bundles this source file. In the compiled one, Babel does not find the worklets.
    moduleNameMapper: {
      "^react-native-gesture-handler/ReanimatedSwipeable$":
        "react-native-gesture-handler/src/components/ReanimatedSwipeable",
    },
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createPlatformProject("ios"),
    createPlatformProject("android"),
    {
      displayName: "node",
      testEnvironment: "node",
      testMatch: ["<rootDir>/{core,scripts,plugins}/**/__tests__/*.test.ts"],
      testPathIgnorePatterns: ignoredPaths,
      transform: {
        "\\.[jt]s$": ["babel-jest", { caller: { name: "metro", platform: "web", isServer: true } }],
      },
      transformIgnorePatterns: ["/node_modules/(?!popular-english-words|expo/virtual)"],
      setupFilesAfterEnv: ["<rootDir>/dev/testing/fail-on-console.ts"],
    },
  ],
};
