import { AppState, type AppStateStatus } from "react-native";
import { WebSocket } from "ws";

interface Shown {
  identifier: string;
  content: { title: string; body: string; data: object };
}

const factorySettings = () => ({
  expoGo: false,
  notificationsAllowed: true,
  notifications: [] as Shown[],
  lastTap: null as object | null,
  /** The options of each task that the system has been asked to run, by name. */
  registered: new Map<string, Record<string, unknown>>(),
  appStateListeners: new Set<(state: AppStateStatus) => void>(),
  tapListeners: new Set<(response: object) => void>(),
});

/** The state behind the mocks of notifications, background tasks and the app's place on screen. */
export const system = factorySettings();
export const definedTasks = new Map<string, (body: { data: unknown }) => Promise<unknown>>();

export function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  for (const listener of [...system.appStateListeners]) listener(state);
}

export function tapNotification(request: Shown) {
  system.lastTap = { notification: { request } };
  for (const listener of system.tapListeners) listener(system.lastTap);
}

function subscribe<Listener>(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return { remove: () => void listeners.delete(listener) };
}

beforeEach(() => {
  Object.assign(system, factorySettings());
  AppState.currentState = "active";
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((_type, listener) => subscribe(system.appStateListeners, listener));
});

// It takes headers as React Native's does.
globalThis.WebSocket = WebSocket;

jest.doMock("expo", () => ({ ...jest.requireActual("expo"), isRunningInExpoGo: () => system.expoGo }));

jest.doMock("expo-task-manager", () => ({ defineTask: (name, run) => definedTasks.set(name, run) }));

jest.doMock("expo-background-task", () => {
  const types = jest.requireActual("expo-background-task/build/BackgroundTask.types");
  return {
    ...types,
    getStatusAsync: async () => types.BackgroundTaskStatus[system.expoGo ? "Restricted" : "Available"],
    registerTaskAsync: async (name, options) => void system.registered.set(name, options),
    unregisterTaskAsync: async (name) => void system.registered.delete(name),
  };
});

jest.doMock("expo-notifications", () => {
  const permission = async () => ({ granted: system.notificationsAllowed, canAskAgain: false });
  return {
    ...jest.requireActual("expo-notifications/build/NotificationChannelManager.types"),
    getPermissionsAsync: permission,
    requestPermissionsAsync: permission,
    setNotificationChannelAsync: async () => null,
    scheduleNotificationAsync: async (request) => void system.notifications.push(request),
    dismissAllNotificationsAsync: async () => void (system.notifications = []),
    addNotificationResponseReceivedListener: (listener) => subscribe(system.tapListeners, listener),
    getLastNotificationResponse: () => system.lastTap,
    clearLastNotificationResponse: () => void (system.lastTap = null),
  };
});

/** For the mock of expo-location. */
export const backgroundLocation = {
  async startLocationUpdatesAsync(name: string, options: Record<string, unknown>) {
    if (AppState.currentState === "background") throw new Error("Android starts no service from the background");
    system.registered.set(name, options);
  },
  hasStartedLocationUpdatesAsync: async (name: string) => system.registered.has(name),
  stopLocationUpdatesAsync: async (name: string) => void system.registered.delete(name),
};
