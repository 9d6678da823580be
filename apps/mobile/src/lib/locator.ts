import { type Locator, LOOK_EVERY_MS } from "@fieldvisit/device";
import { isRunningInExpoGo } from "expo";
import * as Location from "expo-location";
import { i18n } from "@/i18n";
import { location } from "./location";
import type { LocationBlock } from "./locationPort";

export const LOCATION_TASK = "shift-location";

// Begun by the user with the app in front, these updates need only the "while using the app" permission.
const options = (): Location.LocationTaskOptions => ({
  accuracy: Location.Accuracy.Balanced,
  // No option means "5 minutes or 200 m", so every update is taken and `isPingDue` chooses.
  distanceInterval: 0,
  timeInterval: LOOK_EVERY_MS,
  // iOS has no `timeInterval`. This batches its updates instead.
  deferredUpdatesInterval: LOOK_EVERY_MS / 2,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: i18n.t("sharing.serviceTitle"),
    notificationBody: i18n.t("sharing.serviceBody"),
  },
});

export const locator: Locator<LocationBlock> = {
  watch: location.watch,
  // A refusal is an answer: no permission yet, or the app is no longer in front. Today then says what is shared.
  startBackground: async () =>
    !isRunningInExpoGo() &&
    Location.startLocationUpdatesAsync(LOCATION_TASK, options()).then(
      () => true,
      () => false,
    ),
  async stopBackground() {
    if (isRunningInExpoGo() || !(await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK))) return;
    await Location.stopLocationUpdatesAsync(LOCATION_TASK);
  },
};
