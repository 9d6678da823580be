import type { Fix } from "@fieldvisit/shared";
import { type FixListener, fixOf, type LocationPort } from "./locationPort";

let newest: Fix | null = null;

// The browser's own API, because expo-location's wrapper of it drops a watch's errors, a refusal among them.
async function watch({ onFix, onBlock }: FixListener, ask: boolean, signal: AbortSignal): Promise<void> {
  // Watching is itself what prompts.
  const allowed = ask || (await navigator.permissions.query({ name: "geolocation" })).state === "granted";
  if (signal.aborted) return;
  if (!allowed) return onBlock("denied");
  const id = navigator.geolocation.watchPosition(
    // With a maximum age of 0 every position is live.
    ({ coords }) => onFix((newest = fixOf({ coords, timestamp: Date.now() }))),
    (error) => error.code === error.PERMISSION_DENIED && onBlock("denied"),
    { enableHighAccuracy: true, maximumAge: 0 },
  );
  signal.addEventListener("abort", () => navigator.geolocation.clearWatch(id));
}

export const location: LocationPort = {
  watch: (listener, { ask, signal }) => void watch(listener, ask, signal).catch(listener.onError),
  lastKnown: async () => newest,
  openSettings: null,
};
