import type { ExpoConfig } from "expo/config";
import { version } from "./package.json";
import privacyManifests from "./privacy-manifest.json";

// What differs between publishers comes from the environment. docs/phone.md describes each setting.
const {
  PREGAO_APP_ID: appId = "app.pregao.terminal",
  PREGAO_EAS_PROJECT_ID: projectId,
  PREGAO_GOOGLE_SERVICES_FILE: googleServicesFile,
  PREGAO_LINK_HOST: linkHost,
} = process.env;

const GROUND = "#0B0E14";
const LINKED_PATHS = ["/instrument/", "/orders", "/positions", "/markets"];
const FACE_ID_REASON = {
  pt: "O Face ID protege a sua conta real.",
  en: "Face ID protects your real account.",
};

const ios: ExpoConfig["ios"] = {
  bundleIdentifier: appId,
  config: { usesNonExemptEncryption: false },
  associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
  privacyManifests,
  infoPlist: {
    CFBundleDevelopmentRegion: "pt",
    // The app starts upright, but iOS lets the chart turn only to a side that is listed here.
    UISupportedInterfaceOrientations: [
      "UIInterfaceOrientationPortrait",
      "UIInterfaceOrientationLandscapeLeft",
      "UIInterfaceOrientationLandscapeRight",
    ],
  },
};

const android: ExpoConfig["android"] = {
  package: appId,
  allowBackup: false,
  googleServicesFile,
  adaptiveIcon: {
    foregroundImage: "./assets/adaptive-foreground.png",
    backgroundImage: "./assets/adaptive-background.png",
    monochromeImage: "./assets/adaptive-monochrome.png",
  },
  // Libraries ask for these on behalf of features that the app does not use.
  blockedPermissions: [
    "android.permission.SYSTEM_ALERT_WINDOW",
    "android.permission.READ_EXTERNAL_STORAGE",
    "android.permission.WRITE_EXTERNAL_STORAGE",
    "android.permission.RECEIVE_BOOT_COMPLETED",
  ],
  intentFilters: linkHost
    ? [
        {
          action: "VIEW",
          autoVerify: true,
          category: ["BROWSABLE", "DEFAULT"],
          data: LINKED_PATHS.map((pathPrefix) => ({ scheme: "https", host: linkHost, pathPrefix })),
        },
      ]
    : undefined,
};

export default {
  name: "Pregão",
  slug: "pregao",
  scheme: "pregao",
  version,
  icon: "./assets/icon.png",
  backgroundColor: GROUND,
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  locales: {
    pt: { ios: { NSFaceIDUsageDescription: FACE_ID_REASON.pt } },
    en: { ios: { NSFaceIDUsageDescription: FACE_ID_REASON.en } },
  },
  ios,
  android,
  web: { output: "single", themeColor: GROUND },
  // Expo issues push tokens only to an app that names its project.
  extra: projectId ? { eas: { projectId } } : undefined,
  plugins: [
    // Screens are not fetched on demand, since they must still open once the network is gone.
    ["expo-router", { asyncRoutes: false, sitemap: false }],
    ["expo-splash-screen", { image: "./assets/splash.png", imageWidth: 180, backgroundColor: GROUND }],
    ["expo-screen-orientation", { initialOrientation: "PORTRAIT_UP" }],
    ["expo-local-authentication", { faceIDPermission: FACE_ID_REASON.pt }],
    ["expo-secure-store", { faceIDPermission: FACE_ID_REASON.pt }],
    ["expo-localization", { supportedLocales: ["pt", "en"] }],
    ["expo-notifications", { icon: "./assets/notification.png", color: "#22C58B" }],
    "expo-iap",
  ],
} satisfies ExpoConfig;
