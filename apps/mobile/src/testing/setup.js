jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("expo-localization", () => ({ getLocales: () => [{ languageCode: "pt" }] }));

const { configureReanimatedLogger, ReanimatedLogLevel, setUpTests } = require("react-native-reanimated");
setUpTests();
// Its warnings here are all about the libraries built on it, and about views that Jest does not have.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

// The router's testing library swaps Reanimated for this mock, on which sortable lists cannot run.
jest.mock("react-native-reanimated/mock", () => jest.requireActual("react-native-reanimated"));

// The real sheet waits for a layout, which never comes under Jest.
jest.mock("@gorhom/bottom-sheet", () => ({ __esModule: true, ...require("@gorhom/bottom-sheet/mock") }));
