import type { Fix } from "@fieldvisit/shared";
import { type FixListener, fixOf, type LocationPort } from "./locationPort";

let newest: Fix | null = null;
const listeners = new Set<FixListener>();
let watchId = 0;

// One watch serves every listener, and starts again for a new one: a second watch hears nothing until the device moves.
// It is the browser's own API, because expo-location's wrapper of it drops a watch's errors, a refusal among them.
function restartWatch(): void {
  navigator.geolocation.clearWatch(watchId);
  watchId = navigator.geolocation.watchPosition(
    ({ coords }) => {
      // With a maximum age of 0 every position is live.
      newest = fixOf({ coords, timestamp: Date.now() });
      for (const listener of listeners) listener.onFix(newest);
    },
    (error) => error.code === error.PERMISSION_DENIED && listeners.forEach((listener) => listener.onBlock("denied")),
    { enableHighAccuracy: true, maximumAge: 0 },
  );
}

async function watch(listener: FixListener, ask: boolean, signal: AbortSignal): Promise<void> {
  // Watching is itself what prompts.
  const allowed = ask || (await navigator.permissions.query({ name: "geolocation" })).state === "granted";
  if (signal.aborted) return;
  if (!allowed) return listener.onBlock("denied");
  listeners.add(listener);
  restartWatch();
  signal.addEventListener("abort", () => {
    listeners.delete(listener);
    if (listeners.size === 0) navigator.geolocation.clearWatch(watchId);
  });
}

export const location: LocationPort = {
  watch: (listener, { ask, signal }) => void watch(listener, ask, signal).catch(listener.onError),
  lastKnown: async () => newest,
  openSettings: null,
};
