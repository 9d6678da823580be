import type { ExpoConfig } from "expo/config";
import {
  CodeGenerator,
  type ConfigPlugin,
  withAppDelegate,
  withEntitlementsPlist,
  withInfoPlist,
} from "expo/config-plugins";

const LOCATION_PURPOSE =
  "FieldVisit records where each visit starts. It shares your position with your supervisor and administrators " +
  "while it is open, and in the background from Start day until your working day ends.";

/** What Expo's template and our libraries declare, for features that the app does not use. */
const UNUSED_PERMISSIONS = [
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  // expo-network, for the phone's own address.
  "android.permission.ACCESS_WIFI_STATE",
  // expo-secure-store, through androidx.biometric.
  "android.permission.USE_BIOMETRIC",
  "android.permission.USE_FINGERPRINT",
  // expo-notifications, through Firebase Messaging, the Play install referrer and ShortcutBadger.
  "com.google.android.c2dm.permission.RECEIVE",
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];

const appId = process.env.APP_ID || "app.fieldvisit.mobile";
const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_KEY;

const config: ExpoConfig = {
  name: "FieldVisit",
  slug: "fieldvisit",
  scheme: "fieldvisit",
  version: "0.1.0",
  platforms: ["ios", "android", "web"],
  userInterfaceStyle: "automatic",
  updates: { enabled: false },
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: appId,
    buildNumber: "1",
    supportsTablet: true,
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      NSLocalNetworkUsageDescription: "FieldVisit connects to your company's server when it is on this network.",
    },
  },
  android: {
    package: appId,
    versionCode: 1,
    allowBackup: false,
    adaptiveIcon: {
      backgroundImage: "./assets/adaptive-background.png",
      foregroundImage: "./assets/adaptive-foreground.png",
      monochromeImage: "./assets/adaptive-monochrome.png",
    },
    blockedPermissions: UNUSED_PERMISSIONS,
  },
  web: { bundler: "metro", output: "single", lang: "en", favicon: "./assets/icon.png" },
  icon: "./assets/icon.png",
  extra: { hasGoogleMapsKey: Boolean(androidGoogleMapsApiKey) },
  plugins: [
    ["react-native-maps", { androidGoogleMapsApiKey }],
    "@react-native-community/datetimepicker",
    "expo-background-task",
    ["expo-notifications", { icon: "./assets/notification.png", color: "#0369A1" }],
    [
      "expo-location",
      {
        locationWhenInUsePermission: LOCATION_PURPOSE,
        // Never asked for, but the App Store requires a text for each permission that a library could request.
        locationAlwaysAndWhenInUsePermission: LOCATION_PURPOSE,
        locationAlwaysPermission: false,
        motionUsagePermission: "FieldVisit does not use motion data.",
        isIosBackgroundLocationEnabled: true,
        // A foreground service that the user starts needs no "all the time" permission.
        isAndroidBackgroundLocationEnabled: false,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash.png",
        imageWidth: 96,
        backgroundColor: "#F0F9FF",
        dark: { backgroundColor: "#020617" },
      },
    ],
  ],
};

/** Notifications are local, so the app does not claim the push capability that their plugin adds. */
const withoutPush: ConfigPlugin = (base) =>
  withEntitlementsPlist(base, (mod) => {
    delete mod.modResults["aps-environment"];
    return mod;
  });

/** expo-task-manager adds this mode by itself. The periodic sync runs under "processing". */
const withoutBackgroundFetch: ConfigPlugin = (base) =>
  withInfoPlist(base, (mod) => {
    const modes = mod.modResults.UIBackgroundModes as string[];
    mod.modResults.UIBackgroundModes = modes.filter((mode) => mode !== "fetch");
    return mod;
  });

/** The database lives in Documents, which iOS copies to the user's own iCloud. No Expo module can opt out. */
const withoutIosBackup: ConfigPlugin = (base) =>
  withAppDelegate(base, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: "fieldvisit-no-backup",
      comment: "//",
      src: mod.modResults.contents,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      newSrc: [
        "    var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]",
        "    var noBackup = URLResourceValues()",
        "    noBackup.isExcludedFromBackup = true",
        "    try? documents.setResourceValues(noBackup)",
      ].join("\n"),
    }).contents;
    return mod;
  });

export default withoutPush(withoutBackgroundFetch(withoutIosBackup(config)));
