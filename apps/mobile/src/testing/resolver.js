const reactNativeResolver = require("@react-native/jest-preset/jest/resolver");
const reanimatedResolver = require("react-native-reanimated/jest/resolver");

module.exports = (request, options) =>
  reanimatedResolver(request, {
    ...options,
    defaultResolver: (path, narrowed) =>
      reactNativeResolver(path, { ...narrowed, defaultResolver: options.defaultResolver }),
  });
