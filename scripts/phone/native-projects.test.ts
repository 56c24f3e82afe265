import { spawnSync } from "node:child_process";
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import plist from "@expo/plist";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { QUIET_EXPO } from "../expo.js";

const SETTINGS = {
  PREGAO_APP_ID: "com.example.desk",
  PREGAO_LINK_HOST: "pregao.example",
  PREGAO_EAS_PROJECT_ID: "11111111-2222-4333-8444-555555555555",
};

const scratch = mkdtempSync(join(tmpdir(), "pregao-prebuild-"));
const read = (path: string) => readFileSync(resolve(scratch, path), "utf8");
const readPlist = (path: string) => plist.parse(read(path));
const expo = (args: string[], cwd = scratch, env = {}) =>
  spawnSync(process.execPath, [resolve("node_modules/expo/bin/cli"), ...args], {
    cwd,
    env: { ...process.env, ...QUIET_EXPO, ...SETTINGS, ...env },
    encoding: "utf8",
  });

/** The files of this name in the app's libraries, which a native build merges into the app's own. */
const inLibraries = (name: RegExp) =>
  Object.keys(JSON.parse(read("package.json")).dependencies)
    .filter((library) => /expo|react-native/.test(library))
    .map((library) => resolve("node_modules", library))
    .flatMap((folder) => readdirSync(folder, { recursive: true }).map((file) => join(folder, file)))
    .filter((file) => name.test(file));

beforeAll(() => {
  cpSync("apps/mobile", scratch, {
    recursive: true,
    filter: (path) => !/(ios|android|node_modules)$/.test(path),
  });
  symlinkSync(resolve("node_modules"), join(scratch, "node_modules"), "junction");
  const { status, stderr } = expo(["prebuild", "--no-install"]);
  if (status !== 0) throw new Error(stderr);
}, 180_000);
afterAll(() => rmSync(scratch, { recursive: true }));

describe("the iOS project", () => {
  const info = () => readPlist("ios/Pregao/Info.plist");

  test("has the app's name, id, links and launch screen, and an icon with no transparency", () => {
    expect(info()).toMatchObject({ CFBundleDisplayName: "Pregão", UILaunchStoryboardName: "SplashScreen" });
    expect(info().CFBundleURLTypes[0].CFBundleURLSchemes).toContain("pregao");
    expect(read("ios/Pregao.xcodeproj/project.pbxproj")).toMatch(/IDENTIFIER = "?com\.example\.desk/);
    expect(read("ios/Pregao/SplashScreen.storyboard")).toContain("SplashScreenLogo");
    expect({ ...readPlist("ios/Pregao/Pregao.entitlements") }).toEqual({
      "aps-environment": expect.any(String),
      "com.apple.developer.associated-domains": ["applinks:pregao.example"],
    });
    const icon = readFileSync(
      join(scratch, "ios/Pregao/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png"),
    );
    const RGB = 2;
    expect({ width: icon.readUInt32BE(16), colourType: icon[25] }).toEqual({ width: 1024, colourType: RGB });
  });

  test("asks only for Face ID, in both languages, and keeps plain HTTP off the internet", () => {
    expect(Object.keys(info()).filter((key) => /UsageDescription|BackgroundModes/.test(key))).toEqual([
      "NSFaceIDUsageDescription",
    ]);
    expect(read("ios/Pregao/Supporting/pt.lproj/InfoPlist.strings")).toContain("conta real");
    expect(read("ios/Pregao/Supporting/en.lproj/InfoPlist.strings")).toContain("real account");
    expect(info().NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  test("starts upright, and may turn for the chart", () => {
    expect(info().EXDefaultScreenOrientationMask).toBe("UIInterfaceOrientationMaskPortrait");
    expect(info().UISupportedInterfaceOrientations).toContain("UIInterfaceOrientationLandscapeLeft");
  });

  test("has a privacy manifest with no tracking, and with every reason that its libraries give", () => {
    const reasonsIn = (file: string) =>
      (readPlist(file).NSPrivacyAccessedAPITypes ?? []).flatMap((use) =>
        use.NSPrivacyAccessedAPITypeReasons.map((reason) => `${use.NSPrivacyAccessedAPIType} ${reason}`),
      );
    const own = "ios/Pregao/PrivacyInfo.xcprivacy";
    expect(readPlist(own).NSPrivacyTracking).toBe(false);
    expect(read(own)).toContain("NSPrivacyCollectedDataTypeOtherFinancialInfo");
    expect(new Set(reasonsIn(own))).toEqual(
      new Set(inLibraries(/PrivacyInfo\.xcprivacy$/).flatMap(reasonsIn)),
    );
  });
});

describe("the Android project", () => {
  const manifest = () => read("android/app/src/main/AndroidManifest.xml");

  test("has the app's name, id, links, icons and splash", () => {
    expect(read("android/app/src/main/res/values/strings.xml")).toContain(">Pregão<");
    expect(read("android/app/build.gradle")).toMatch(/applicationId\W+com\.example\.desk/);
    expect(manifest()).toContain('android:scheme="pregao"');
    expect(manifest()).toContain('android:host="pregao.example" android:pathPrefix="/instrument/"');
    expect(read("android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml")).toContain("<monochrome");
    expect(readdirSync(join(scratch, "android/app/src/main/res/drawable-xxxhdpi"))).toEqual([
      "notification_icon.png",
      "splashscreen_logo.png",
    ]);
  });

  test("asks, with its libraries, for these permissions and no others", () => {
    const tags = [manifest(), ...inLibraries(/src.main.AndroidManifest\.xml$/).map(read)].flatMap(
      (xml) => xml.match(/<uses-permission[^>]*>/g) ?? [],
    );
    const nameOf = (tag: string) => tag.match(/name="[^"]*\.(\w+)"/)[1];
    const removed = tags.filter((tag) => tag.includes('tools:node="remove"')).map(nameOf);
    expect([...new Set(tags.map(nameOf))].filter((name) => !removed.includes(name)).sort()).toEqual([
      "ACCESS_NETWORK_STATE",
      "ACCESS_WIFI_STATE",
      "BILLING",
      "INTERNET",
      "POST_NOTIFICATIONS",
      "USE_BIOMETRIC",
      "USE_FINGERPRINT",
      "VIBRATE",
    ]);
  });

  test("allows no plain HTTP or backup, makes room for the keyboard, and hands the back button to the app", () => {
    expect(manifest()).not.toContain("usesCleartextTraffic");
    expect(manifest()).toContain('android:allowBackup="false"');
    expect(manifest()).toContain('android:windowSoftInputMode="adjustResize"');
    expect(manifest()).toContain('android:enableOnBackInvokedCallback="false"');
  });
});

test("the app carries the project id that push tokens need", () => {
  const { extra } = JSON.parse(expo(["config", "--type", "public", "--json"]).stdout);
  expect(extra.eas.projectId).toBe(SETTINGS.PREGAO_EAS_PROJECT_ID);
});

test("a release bundle is refused for a server without HTTPS", () => {
  const args = [
    "export:embed",
    "--platform",
    "android",
    "--dev",
    "false",
    "--bundle-output",
    join(scratch, "a"),
  ];
  const env = { EXPO_PUBLIC_SERVER_URL: "http://pregao.example" };
  const { status, stdout, stderr } = expo(args, "apps/mobile", env);
  expect(stdout + stderr).toContain("A release build needs EXPO_PUBLIC_SERVER_URL=https://");
  expect(status).toBe(1);
}, 180_000);
