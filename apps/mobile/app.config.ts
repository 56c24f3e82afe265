import type { ExpoConfig } from "expo/config";

const APP_ID = "app.pregao.terminal";

export default {
  name: "Pregão",
  slug: "pregao",
  scheme: "pregao",
  version: "0.1.0",
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  ios: { bundleIdentifier: APP_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    allowBackup: false,
    blockedPermissions: [
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
  },
  web: { output: "single", themeColor: "#0B0E14" },
  plugins: [
    // Screens are not fetched on demand, since they must still open once the network is gone.
    ["expo-router", { asyncRoutes: false }],
    "expo-secure-store",
    "expo-localization",
    "expo-notifications",
    "expo-iap",
  ],
} satisfies ExpoConfig;
