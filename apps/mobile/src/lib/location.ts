import * as Location from "expo-location";
import { Linking, Platform } from "react-native";
import { type FixListener, fixOf, type LocationBlock, type LocationPort } from "./locationPort";

async function findBlock(ask: boolean): Promise<LocationBlock | null> {
  // First, because iOS reports every app as denied while the services are off.
  if (!(await Location.hasServicesEnabledAsync())) return "servicesOff";
  const permission = await (ask
    ? Location.requestForegroundPermissionsAsync()
    : Location.getForegroundPermissionsAsync());
  if (!permission.granted) return "denied";
  return permission.ios?.accuracy === "reduced" || permission.android?.accuracy === "coarse" ? "approximate" : null;
}

// A watch, because `getCurrentPositionAsync` has no time-out and shows nothing until it is done.
async function watch(listener: FixListener, ask: boolean, signal: AbortSignal): Promise<void> {
  const block = await findBlock(ask);
  if (signal.aborted) return;
  if (block) return listener.onBlock(block);

  let firstTimestamp: number | undefined;
  const subscription = await Location.watchPositionAsync(
    { accuracy: Location.Accuracy.Highest, distanceInterval: 0, timeInterval: 1000, mayShowUserSettingsDialog: false },
    (position) => {
      // The first position can come from a cache. Later ones are live, and are dated by the clock that dates the visit.
      firstTimestamp ??= position.timestamp;
      const timestamp = position.timestamp > firstTimestamp ? Date.now() : position.timestamp;
      if (!signal.aborted) listener.onFix(fixOf({ ...position, timestamp }));
    },
  );
  if (signal.aborted) subscription.remove();
  else signal.addEventListener("abort", () => subscription.remove());
}

export const location: LocationPort = {
  watch: (listener, { ask, signal }) => void watch(listener, ask, signal).catch(listener.onError),
  async lastKnown() {
    const position = await Location.getLastKnownPositionAsync();
    return position && fixOf(position);
  },
  openSettings: (block) =>
    block === "servicesOff" && Platform.OS === "android"
      ? Linking.sendIntent("android.settings.LOCATION_SOURCE_SETTINGS")
      : Linking.openSettings(),
};
