import type { Fix } from "@fieldvisit/shared";
import { fixOf, type LocationPort } from "./locationPort";

let newest: Fix | null = null;

// The browser's own API, because expo-location's wrapper of it drops a watch's errors, a refusal among them.
export const location: LocationPort = {
  watch({ onFix, onBlock }, { signal }) {
    const id = navigator.geolocation.watchPosition(
      // With a maximum age of 0 every position is live.
      ({ coords }) => onFix((newest = fixOf({ coords, timestamp: Date.now() }))),
      (error) => error.code === error.PERMISSION_DENIED && onBlock("denied"),
      { enableHighAccuracy: true, maximumAge: 0 },
    );
    signal.addEventListener("abort", () => navigator.geolocation.clearWatch(id));
  },
  lastKnown: async () => newest,
  openSettings: null,
};
