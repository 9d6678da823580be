import * as SecureStore from "expo-secure-store";

// Readable after the first unlock, or a locked phone could not send its queue.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const readSecret = (name: string): Promise<string | null> => SecureStore.getItemAsync(name, OPTIONS);
export const writeSecret = (name: string, value: string): Promise<void> =>
  SecureStore.setItemAsync(name, value, OPTIONS);
