import type { DocumentPickerAsset } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

/** The picker leaves a copy in the app's cache, which is removed once read. */
export async function readPickedFile({ uri }: DocumentPickerAsset): Promise<Uint8Array<ArrayBuffer>> {
  const copy = new File(uri);
  const bytes = await copy.bytes();
  copy.delete();
  return bytes;
}

/** Offers a CSV file in the system's share sheet, from which it can be saved or sent. */
export async function saveCsv(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
  const file = new File(Paths.cache, name);
  file.write(bytes);
  await shareAsync(file.uri, { mimeType: "text/csv", UTI: "public.comma-separated-values-text", dialogTitle: name });
}
