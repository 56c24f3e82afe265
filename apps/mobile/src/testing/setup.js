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

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  getPermissionsAsync: jest.fn(async () => ({ granted: false })),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getExpoPushTokenAsync: jest.fn(async () => ({ data: "ExponentPushToken[phone]" })),
  getLastNotificationResponse: jest.fn(() => null),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
}));

// The error codes are the library's own. Its calls need a store.
jest.mock("expo-iap", () => ({
  ErrorCode: jest.requireActual("../../../../node_modules/expo-iap/build/types").ErrorCode,
  initConnection: jest.fn(async () => true),
  fetchProducts: jest.fn(async () => [
    { type: "subs", displayPrice: "R$ 599,90", subscriptionOffers: [{ offerTokenAndroid: "offer" }] },
  ]),
  requestPurchase: jest.fn(async () => null),
  finishTransaction: jest.fn(async () => {}),
  restorePurchases: jest.fn(async () => {}),
  getAvailablePurchases: jest.fn(async () => []),
  purchaseUpdatedListener: jest.fn(() => ({ remove() {} })),
  purchaseErrorListener: jest.fn(() => ({ remove() {} })),
}));

jest.mock("expo-local-authentication", () => ({
  SecurityLevel: { NONE: 0 },
  getEnrolledLevelAsync: jest.fn(),
  authenticateAsync: jest.fn(),
}));
jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock("expo-secure-store", () => {
  const keychain = new Map();
  return {
    keychain,
    getItemAsync: jest.fn(async (key) => keychain.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => void keychain.set(key, value)),
    deleteItemAsync: jest.fn(async (key) => void keychain.delete(key)),
  };
});
beforeEach(() => require("expo-secure-store").keychain.clear());

jest.mock("expo-network", () => ({ addNetworkStateListener: () => ({ remove() {} }) }));
