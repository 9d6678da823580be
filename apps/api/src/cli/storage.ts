import { resolve } from "node:path";
import { type Database, FolderInUseError, openDatabase } from "@fieldvisit/db";
import { Refusal } from "@fieldvisit/shared";
import { inOneLine } from "./failure";
import { DATA_FOLDER, type StorageSettings } from "./settings";

export type Storage = { url: string } | { folder: string };

/** `DATABASE_URL` has no option of its own, since a command line would show its password to every user of the machine. */
export function storageOf({ data }: StorageSettings): Storage {
  const url = process.env.DATABASE_URL?.trim();
  if (!url) return { folder: resolve(data ?? DATA_FOLDER) };
  if (data) throw new Refusal("bad_setting", "Both --data and DATABASE_URL are set. Give only the one that you mean.");
  if (!/^postgres(ql)?:\/\//.test(url)) {
    throw new Refusal("bad_setting", "DATABASE_URL must look like postgres://user:password@host:5432/database.");
  }
  return { url };
}

export async function withDatabase<T>(
  storage: Storage,
  work: (database: Database) => Promise<T>,
  onError?: (error: unknown) => void,
): Promise<T> {
  const database = await openDatabase({ ...storage, onError }).catch((error: unknown) => {
    if (error instanceof FolderInUseError) throw error;
    const place = "url" in storage ? "the database of DATABASE_URL" : `the data folder ${storage.folder}`;
    throw new Refusal("cannot_open", `Cannot open ${place}: ${inOneLine(error)}`);
  });
  return work(database).finally(() => database.close());
}
