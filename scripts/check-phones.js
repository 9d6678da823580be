// Holds what the phone apps ask of the system against the lists below, which docs/phones.md explains.
// Libraries that Gradle downloads can declare more, and only a real build shows those.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

const EXPECTED = {
  androidPermissions: [
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "ACCESS_NETWORK_STATE",
    "FOREGROUND_SERVICE",
    "FOREGROUND_SERVICE_LOCATION",
    "INTERNET",
    "POST_NOTIFICATIONS",
    "RECEIVE_BOOT_COMPLETED",
    "VIBRATE",
  ].map((name) => `android.permission.${name}`),
  androidBackup: "false",
  androidPlainHttp: undefined,
  iosPurposes: [
    "NSLocalNetworkUsageDescription",
    "NSLocationAlwaysAndWhenInUseUsageDescription",
    "NSLocationWhenInUseUsageDescription",
    "NSMotionUsageDescription",
  ],
  iosBackgroundModes: ["location", "processing"],
  iosEntitlements: {},
  iosPlainHttp: false,
};

const app = fileURLToPath(new URL("../apps/mobile", import.meta.url));
const require = createRequire(join(app, "package.json"));
const { AndroidConfig } = require("expo/config-plugins");

function runExpo(tool, ...args) {
  const env = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
  const command = [require.resolve(`expo/bin/${tool}`), ...args, "--json"];
  return JSON.parse(execFileSync(process.execPath, command, { cwd: app, env, encoding: "utf8" }));
}

const expoModules = runExpo("autolinking", "resolve", "--platform", "android").modules;
const otherModules = Object.values(runExpo("autolinking", "react-native-config", "--platform", "android").dependencies);
const libraryManifests = await Promise.all(
  [...expoModules.flatMap(({ projects }) => projects), ...otherModules.map(({ platforms }) => platforms.android)]
    .map(({ sourceDir }) => join(sourceDir, "src/main/AndroidManifest.xml"))
    .filter((path) => existsSync(path))
    .map((path) => AndroidConfig.Manifest.readAndroidManifestAsync(path)),
);

const { android, ios } = runExpo("cli", "config", "--type", "introspect")._internal.modResults;
const declared = [android.manifest, ...libraryManifests]
  .flatMap(({ manifest }) => [manifest["uses-permission"] ?? [], manifest["uses-permission-sdk-23"] ?? []].flat())
  .map((element) => element.$);
const removed = declared.filter((entry) => entry["tools:node"] === "remove").map((entry) => entry["android:name"]);
const application = AndroidConfig.Manifest.getMainApplicationOrThrow(android.manifest).$;

assert.deepEqual(
  {
    androidPermissions: [...new Set(declared.map((entry) => entry["android:name"]))]
      .filter((name) => !removed.includes(name))
      .sort(),
    androidBackup: application["android:allowBackup"],
    androidPlainHttp: application["android:usesCleartextTraffic"],
    iosPurposes: Object.keys(ios.infoPlist)
      .filter((key) => key.endsWith("UsageDescription"))
      .sort(),
    iosBackgroundModes: ios.infoPlist.UIBackgroundModes.sort(),
    iosEntitlements: ios.entitlements,
    iosPlainHttp: ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads,
  },
  EXPECTED,
);

const manual = readFileSync(new URL("../docs/phones.md", import.meta.url), "utf8");
for (const name of [...EXPECTED.androidPermissions, ...EXPECTED.iosPurposes]) {
  assert.ok(manual.includes(`\`${name.split(".").at(-1)}\``), `docs/phones.md does not explain ${name}`);
}

const { dependencies } = require("./package.json");
for (const [name, range] of Object.entries(require("expo/bundledNativeModules.json"))) {
  if (name in dependencies) assert.equal(dependencies[name], range, `Expo is tested with ${name} ${range}`);
}

console.log("Permissions and native versions are as listed.");
