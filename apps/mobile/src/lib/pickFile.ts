import { MAX_UPLOAD_BYTES } from "@fieldvisit/shared";
import { getDocumentAsync } from "expo-document-picker";
import { i18n } from "@/i18n";
import { readPickedFile } from "./localFiles";

export interface PickedFile {
  name: string;
  bytes: Uint8Array<ArrayBuffer>;
}

/** Lets the user choose a file of these MIME types to upload. Null if they cancel; throws if it is too large to send. */
export async function pickFile(types: string[]): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ type: types, base64: false });
  const asset = assets?.[0];
  if (!asset) return null;
  if ((asset.size ?? 0) > MAX_UPLOAD_BYTES) {
    throw new Error(i18n.t("files.tooLarge", { name: asset.name, megabytes: MAX_UPLOAD_BYTES / 2 ** 20 }));
  }
  return { name: asset.name, bytes: await readPickedFile(asset) };
}
