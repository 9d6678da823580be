import type { ExpoConfig } from "expo/config";
import { withEntitlementsPlist } from "expo/config-plugins";

const LOCATION_PURPOSE =
  "FieldVisit records where each visit starts. It shares your position with your supervisor and administrators " +
  "while it is open, and in the background from Start day until your working day ends.";

const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_KEY;

const config: ExpoConfig = {
  name: "FieldVisit",
  slug: "fieldvisit",
  scheme: "fieldvisit",
  version: "0.1.0",
  platforms: ["ios", "android", "web"],
  userInterfaceStyle: "automatic",
  updates: { enabled: false },
  ios: { bundleIdentifier: "app.fieldvisit.mobile", supportsTablet: true },
  android: {
    package: "app.fieldvisit.mobile",
    allowBackup: false,
    blockedPermissions: [
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
  },
  web: { bundler: "metro", output: "single", lang: "en", favicon: "./assets/icon.png" },
  icon: "./assets/icon.png",
  extra: { hasGoogleMapsKey: Boolean(androidGoogleMapsApiKey) },
  plugins: [
    ["react-native-maps", { androidGoogleMapsApiKey }],
    "@react-native-community/datetimepicker",
    "expo-background-task",
    ["expo-notifications", { color: "#0369A1" }],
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

// Notifications are local, so the app does not claim the push capability that their plugin adds.
export default withEntitlementsPlist(config, (mod) => {
  delete mod.modResults["aps-environment"];
  return mod;
});
