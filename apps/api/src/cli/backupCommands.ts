import { existsSync } from "node:fs";
import { open } from "node:fs/promises";
import { dirname } from "node:path";
import { FolderInUseError, users } from "@fieldvisit/db";
import { Refusal } from "@fieldvisit/shared";
import { restoreBackup } from "../backup/restore";
import { writeBackup } from "../backup/write";
import type { StorageSettings } from "./settings";
import { storageOf, withDatabase } from "./storage";

type FileSettings = StorageSettings & { replace: boolean };

const refuse = (message: string): Refusal => new Refusal("backup_refused", message);
const nothingThere = (): Refusal => refuse("There is no company there to back up. Check --data, or DATABASE_URL.");

export async function backup(path: string, settings: FileSettings): Promise<void> {
  const storage = storageOf(settings);
  if ("folder" in storage && !existsSync(storage.folder)) throw nothingThere();
  if (!existsSync(dirname(path))) throw refuse(`There is no folder ${dirname(path)} to write the backup in.`);
  if (existsSync(path) && !settings.replace) throw refuse(`${path} exists. Choose another name, or pass --replace.`);

  const { totalRows } = await withDatabase(storage, async ({ db }) => {
    if ((await db.$count(users)) === 0) throw nothingThere();
    return writeBackup(db, path);
  }).catch((error: unknown) => {
    if (!(error instanceof FolderInUseError)) throw error;
    throw refuse("A server is using this folder. Stop it, back up, and start it again: phones keep working meanwhile.");
  });
  console.log(`Wrote ${totalRows} rows to ${path}. It holds all of the company's data and secrets: keep it private.`);
}

export async function restore(path: string, settings: FileSettings): Promise<void> {
  const storage = storageOf(settings);
  if (!existsSync(path)) throw refuse(`There is no file ${path}.`);
  const file = await open(path);
  const restored = withDatabase(storage, ({ db }) => restoreBackup(db, file, settings.replace));
  const { createdAt, totalRows } = await restored.finally(() => file.close());
  console.log(`Restored ${totalRows} rows as of ${createdAt}. Devices will send what they have recorded since.`);
}
