import type { Database, ErrorReporter } from "./database";
import { openFolder, openInMemory } from "./engines/embedded";
import { openPostgres } from "./engines/postgres";
import { migrate } from "./migrate";

export type DatabaseOptions = ({ url: string } | { folder: string } | { memory: true }) & {
  /** Told of failures that belong to no query, such as a dropped connection. */
  onError?: ErrorReporter;
};

async function openEngine({ onError = () => undefined, ...where }: DatabaseOptions): Promise<Database> {
  if ("url" in where) return openPostgres(where.url, onError);
  return "folder" in where ? openFolder(where.folder, onError) : openInMemory();
}

/** Opens the database and brings its schema up to date. */
export async function openDatabase(options: DatabaseOptions): Promise<Database> {
  const engine = await openEngine(options);
  try {
    await migrate(engine.db);
  } catch (error) {
    await engine.close();
    throw error;
  }
  return engine;
}
