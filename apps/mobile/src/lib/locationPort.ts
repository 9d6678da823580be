import type { Fix } from "@fieldvisit/shared";

/** What only the user can change, in the device's settings. */
export type LocationBlock = "denied" | "approximate" | "servicesOff";

export interface FixListener {
  onFix: (fix: Fix) => void;
  onBlock: (block: LocationBlock) => void;
  onError: (error: unknown) => void;
}

export interface LocationPort {
  /** Reports positions until the signal is aborted. With `ask`, the system may prompt for permission. */
  watch: (listener: FixListener, options: { ask: boolean; signal: AbortSignal }) => void;
  /** Whatever the system remembers, however old. */
  lastKnown: () => Promise<Fix | null>;
  /** Null in a browser, where no page may open them. */
  openSettings: ((block: LocationBlock) => Promise<void>) | null;
}

/** Stands in for an accuracy that the system does not give, so that such a fix is never taken for a good one. */
const UNKNOWN_ACCURACY_M = 9999;

export interface Position {
  coords: { latitude: number; longitude: number; accuracy: number | null };
  timestamp: number;
  mocked?: boolean;
}

export const fixOf = ({ coords, timestamp, mocked = false }: Position): Fix => ({
  lat: coords.latitude,
  lng: coords.longitude,
  // iOS gives a negative accuracy for a position that it does not trust.
  accuracyM: coords.accuracy === null || coords.accuracy < 0 ? UNKNOWN_ACCURACY_M : Math.round(coords.accuracy),
  at: new Date(timestamp).toISOString(),
  mocked,
});
