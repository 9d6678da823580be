import type { Device } from "@fieldvisit/device";
import { BackgroundTaskResult } from "expo-background-task";
import type { LocationObject } from "expo-location";
import { defineTask } from "expo-task-manager";
import { fixOf } from "@/lib/locationPort";
import { LOCATION_TASK, locator } from "@/lib/locator";
import { SYNC_TASK } from "@/lib/periodicSync";
import { restoreSession, useSession } from "@/stores/session";
import { companionsOf } from "./companions";

// Defined at module scope, because the system may start the app for a task alone and mount no screen.

async function signedInDevice(): Promise<Device | undefined> {
  await restoreSession();
  const session = useSession.getState();
  return session.phase === "signedIn" ? session.device : undefined;
}

/** The system may suspend the app as soon as a task returns, so a task waits for both. */
async function syncAndNotify(device: Device): Promise<boolean> {
  const { notifyOfMessages } = companionsOf(device);
  await device.sync.now();
  await notifyOfMessages();
  return device.sync.status.getState().error === null;
}

defineTask(SYNC_TASK, async () => {
  const device = await signedInDevice();
  return !device || (await syncAndNotify(device)) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed;
});

defineTask<{ locations: LocationObject[] } | null>(LOCATION_TASK, async ({ data }) => {
  const device = await signedInDevice();
  if (!device) return locator.stopBackground();
  const { sharing, listen } = companionsOf(device);
  const pinged = await sharing.record(data?.locations?.map(fixOf) ?? []);
  // A shift keeps the app running, so its socket can stay open for messages.
  if (sharing.state.getState().shiftStartedAt) listen();
  if (pinged) await syncAndNotify(device);
});
