import type { DocumentPickerAsset } from "expo-document-picker";

// Safari reads a download's address some time after the click.
const KEEP_ADDRESS_MS = 60_000;

export async function readPickedFile({ uri, file }: DocumentPickerAsset): Promise<Uint8Array<ArrayBuffer>> {
  URL.revokeObjectURL(uri);
  return new Uint8Array(await new Response(file).arrayBuffer());
}

export async function saveCsv(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
  const href = URL.createObjectURL(new Blob([bytes], { type: "text/csv" }));
  Object.assign(document.createElement("a"), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_ADDRESS_MS);
}
