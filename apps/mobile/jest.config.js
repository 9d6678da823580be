const path = require("node:path");

const lucide = path.dirname(require.resolve("lucide-react-native"));

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/{src,test}/**/*.test.{ts,tsx}"],
  resolver: "react-native-worklets/jest/resolver.js",
  // The app's own code goes through React Compiler, as in its builds.
  transform: {
    "/apps/mobile/src/.+(?<!\\.test)\\.tsx?$": [
      "babel-jest",
      { caller: { name: "metro", bundler: "jest", platform, supportsReactCompiler: true } },
    ],
  },
  setupFiles: ["react-native-gesture-handler/jestSetup.js"],
  setupFilesAfterEnv: ["<rootDir>/test/setup.js"],
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/src/$1",
    "^lucide-react-native/icons/(.*)$": `${lucide}/icons/$1.js`,
  },
  transformIgnorePatterns: [
    "/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify/flash-list|uuid|supercluster|kdbush))",
    "/node_modules/react-native-reanimated/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
});

module.exports = { projects: [project("ios"), project("android")], testTimeout: 60_000 };
