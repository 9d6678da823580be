import type { ExpoConfig } from "expo/config";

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

export default config;
