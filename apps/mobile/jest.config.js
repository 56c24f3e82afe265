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
  "p-limit",
  "yocto-queue",
];

function project(platform, tests) {
  const { transform, testEnvironmentOptions } = require(`jest-expo/${platform}/jest-preset`);
  const [babelJest, options] = transform["\\.[jt]sx?$"];
  // Metro handles `import()` itself, so Expo's preset leaves it in.
  const babel = [babelJest, { ...options, plugins: ["@babel/plugin-transform-dynamic-import"] }];
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: [`<rootDir>/src/${tests}`],
    resolver: "<rootDir>/src/testing/resolver.js",
    transform: { "\\.[jt]sx?$": babel, "\\.mjs$": babel },
    transformIgnorePatterns: [`/node_modules/(?!${transformed.join("|")})`, "/@react-native/babel-preset/"],
    testEnvironmentOptions: { ...testEnvironmentOptions, globalsCleanup: "off" },
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/src/testing/setup.js"],
  };
}

module.exports = {
  // The tests in deeper folders are of code that is the same on both.
  projects: [project("ios", "**/*.test.{ts,tsx}"), project("android", "*.test.tsx")],
  globalSetup: "../../scripts/set-up.js",
  // Nearly all the time goes to compiling the app, once for each platform.
  maxWorkers: 2,
  testTimeout: 120_000,
};
