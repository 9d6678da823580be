import { announceNewMessages, type Device, LiveLink, LocationSharing } from "@fieldvisit/device";
import { AppState } from "react-native";
import { i18n } from "@/i18n";
import type { LocationBlock } from "@/lib/locationPort";
import { locator } from "@/lib/locator";
import { notifications } from "@/lib/notifications";
import { setPeriodicSync } from "@/lib/periodicSync";
import { openSocket } from "@/lib/socket";

/** What runs beside a signed-in device, with or without a screen, until it is closed. */
export interface Companions {
  sharing: LocationSharing<LocationBlock>;
  /** Keeps the socket and the sync loop running. */
  listen: () => void;
  /** Resolves once each message that has arrived so far has had its notification, if it needs one. */
  notifyOfMessages: () => Promise<void>;
}

const PREVIEW_CHARACTERS = 300;
const running = new WeakMap<Device, Companions>();

/** iOS is "inactive" under a system prompt or the app switcher. */
export const isAppOpen = (): boolean => AppState.currentState === "active" || AppState.currentState === "inactive";

/** Nobody is waiting on this work, and it is tried again by itself. */
const report = (error: unknown): void => console.error(error);

async function raiseNotifications(device: Device): Promise<void> {
  const messages = await announceNewMessages(device.store);
  if (isAppOpen()) return;
  for (const { id, fromUserId, senderName, text } of messages) {
    const body = [...text].slice(0, PREVIEW_CHARACTERS).join("");
    await notifications.show({ id, fromUserId, body, title: senderName ?? i18n.t("messages.unknownPerson") });
  }
}

function start(device: Device): Companions {
  const link = new LiveLink(device, openSocket);
  const sharing = new LocationSharing(device, locator, report);
  let notifying = Promise.resolve();
  let closed = false;
  const notifyOfMessages = (): Promise<void> =>
    closed ? notifying : (notifying = notifying.then(() => raiseNotifications(device)).catch(report));

  const stopWatching = device.store.onChange((topics) => topics.has("messages") && void notifyOfMessages());
  const appState = AppState.addEventListener("change", () => {
    sharing.setOpen(isAppOpen()).catch(report);
    if (!isAppOpen()) return;
    link.revive();
    notifications.clear().catch(report);
  });
  sharing.setOpen(isAppOpen()).catch(report);
  setPeriodicSync(true).catch(report);

  device.onClose(async () => {
    closed = true;
    stopWatching();
    appState.remove();
    link.stop();
    const endings = [sharing.stop(), setPeriodicSync(false), notifying.then(notifications.clear)];
    await Promise.all(endings.map((ending) => ending.catch(report)));
  });

  function listen(): void {
    if (closed) return;
    if (link.isStarted) return link.revive();
    device.sync.start();
    link.start();
  }
  return { sharing, listen, notifyOfMessages };
}

export function companionsOf(device: Device): Companions {
  const companions = running.get(device) ?? start(device);
  running.set(device, companions);
  return companions;
}
