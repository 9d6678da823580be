import { randomUUID } from "node:crypto";
import { rmSync } from "node:fs";
import { join } from "node:path";
import { runInThisContext } from "node:vm";
import { openSqlite } from "../../../../packages/device/test/support/sqlite";
import { backgroundLocation } from "./liveModules";
import { phone } from "./phone";

// Expo replaces fetch with a native one, which does nothing here. Node's is outside Jest's sandbox.
globalThis.fetch = runInThisContext("fetch");

function subscribe<Listener>(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

jest.doMock("expo-crypto", () => ({ randomUUID }));

jest.doMock("expo-sqlite", () => ({
  async openDatabaseAsync(name: string) {
    const db = openSqlite(join(phone.folder, name));
    const runAsync: typeof db.runAsync = (...args) =>
      phone.diskFull ? Promise.reject(new Error("database or disk is full")) : db.runAsync(...args);
    return { ...db, runAsync };
  },
  deleteDatabaseAsync: async (name: string) => rmSync(join(phone.folder, name)),
}));

jest.doMock("expo-secure-store", () => ({
  getItemAsync: async (name: string) => phone.keychain.get(name) ?? null,
  setItemAsync: async (name: string, value: string) => void phone.keychain.set(name, value),
  deleteItemAsync: async (name: string) => void phone.keychain.delete(name),
}));

jest.doMock("expo-network", () => ({
  addNetworkStateListener: (listener) => subscribe(phone.networkListeners, listener),
}));

jest.doMock("expo-location", () => ({
  ...jest.requireActual("expo-location"),
  ...backgroundLocation,
  hasServicesEnabledAsync: async () => phone.locationServices,
  getForegroundPermissionsAsync: async () => phone.locationPermission,
  requestForegroundPermissionsAsync: async () => phone.locationPermission,
  getLastKnownPositionAsync: async () => phone.lastKnownPosition,
  async watchPositionAsync(_options, listener) {
    if (phone.position) listener(phone.position);
    return subscribe(phone.positionListeners, listener);
  },
}));

jest.doMock("react-native-maps", () => ({ __esModule: true, default: "MapView" }));
