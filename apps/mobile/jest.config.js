const transformed = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "@shopify",
  "@gorhom",
  "@legendapp",
  "d3-",
  "internmap",
  "fast-check",
  "pure-rand",
];

function project(platform) {
  const { transform, testEnvironmentOptions } = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ["<rootDir>/src/**/*.test.{ts,tsx}"],
    resolver: "<rootDir>/src/testing/resolver.js",
    transform: { "\\.mjs$": transform["\\.[jt]sx?$"] },
    transformIgnorePatterns: [`/node_modules/(?!${transformed.join("|")})`, "/@react-native/babel-preset/"],
    testEnvironmentOptions: { ...testEnvironmentOptions, globalsCleanup: "off" },
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/src/testing/setup.js"],
  };
}

module.exports = { projects: [project("ios"), project("android")], testTimeout: 120_000 };
