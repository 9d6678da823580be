import { File, Paths } from "expo-file-system";
import * as SecureStore from "expo-secure-store";

// Readable after the first unlock, or a locked phone could not send its queue.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** iOS keeps the keychain when the app is deleted, which would sign the next installation in. This file goes with the app. */
const markOf = (name: string): File => new File(Paths.document, `${name}.installed`);

export async function readSecret(name: string): Promise<string | null> {
  if (markOf(name).exists) return SecureStore.getItemAsync(name, OPTIONS);
  await SecureStore.deleteItemAsync(name, OPTIONS);
  return null;
}

export async function writeSecret(name: string, value: string): Promise<void> {
  await SecureStore.setItemAsync(name, value, OPTIONS);
  if (!markOf(name).exists) markOf(name).create();
}
