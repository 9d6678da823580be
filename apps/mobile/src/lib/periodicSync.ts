import { BackgroundTaskStatus, getStatusAsync, registerTaskAsync, unregisterTaskAsync } from "expo-background-task";

export const SYNC_TASK = "periodic-sync";
/** The shortest that Android allows. Both systems take it as a minimum, and choose the moment. */
const EVERY_MINUTES = 15;

export async function setPeriodicSync(on: boolean): Promise<void> {
  // Expo Go and the iOS simulator have none.
  if ((await getStatusAsync()) !== BackgroundTaskStatus.Available) return;
  await (on ? registerTaskAsync(SYNC_TASK, { minimumInterval: EVERY_MINUTES }) : unregisterTaskAsync(SYNC_TASK));
}
