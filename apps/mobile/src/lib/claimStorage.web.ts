import { i18n } from "@/i18n";

// Long enough for the page that a reload replaces to let go.
const PATIENCE_MS = 2000;
let claimed = false;

/** SQLite's files can be open in one tab only. The claim lasts until this tab closes. */
export async function claimStorage(): Promise<void> {
  if (claimed) return;
  if (!isSecureContext) throw new Error(i18n.t("account.needsHttps"));
  await new Promise<void>((resolve, reject) => {
    const hold = (): Promise<never> => new Promise(() => resolve());
    navigator.locks
      .request("fieldvisit-storage", { signal: AbortSignal.timeout(PATIENCE_MS) }, hold)
      .catch(() => reject(new Error(i18n.t("account.otherTab"))));
  });
  claimed = true;
  // Asks the browser not to evict unsent visits when the disk runs low.
  void navigator.storage.persist();
}
