import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

const granted = { granted: true, status: "granted", canAskAgain: true };

const factorySettings = () => ({
  folder: mkdtempSync(join(tmpdir(), "fieldvisit-phone-")),
  keychain: new Map<string, string>(),
  /** While true, every write to SQLite fails as it does with no storage left. */
  diskFull: false,
  locationServices: true,
  locationPermission: granted as Record<string, unknown>,
  /** What a new watch reports at once, or null for no signal. */
  position: null as object | null,
  lastKnownPosition: null as object | null,
  positionListeners: new Set<(position: object) => void>(),
  networkListeners: new Set<(state: { isConnected: boolean }) => void>(),
});

/** The state behind the mocked native modules. Tests set it; the app only reads it. */
export const phone = {} as ReturnType<typeof factorySettings>;

export const unboxPhone = () => Object.assign(phone, factorySettings());
export const wipePhone = () => rmSync(phone.folder, { recursive: true, force: true });

export const positionAt = ({ lat, lng }: { lat: number; lng: number }, accuracy = 10, timestamp = Date.now()) => ({
  coords: { latitude: lat, longitude: lng, accuracy },
  timestamp,
});
