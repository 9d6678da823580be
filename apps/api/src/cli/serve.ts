import { users } from "@fieldvisit/db";
import type { Logger } from "pino";
import { createUser } from "../accounts/users";
import { ApiError } from "../lib/errors";
import type { Services } from "../lib/services";
import { administrator } from "./createAdmin";
import { runServer } from "./server";
import type { ServerSettings, StorageSettings } from "./settings";
import { storageOf } from "./storage";

async function addFirstAdministrator(services: Services, log: Logger): Promise<void> {
  const { ADMIN_EMAIL, ADMIN_PASSWORD } = process.env;
  if (!ADMIN_EMAIL && !ADMIN_PASSWORD) {
    log.warn("Nobody can sign in yet. Stop the server, and run: fieldvisit create-admin --email you@example.com");
    return;
  }
  try {
    const { email } = await createUser(services, administrator(ADMIN_EMAIL, ADMIN_PASSWORD));
    log.info(`Created the administrator ${email}`);
  } catch (error) {
    // Another process that started at the same moment was first.
    if (!(error instanceof ApiError && error.code === "email_taken")) throw error;
  }
}

export function serve(settings: ServerSettings & StorageSettings): Promise<void> {
  const storage = storageOf(settings);
  return runServer(storage, settings, async (services, log) => {
    if ((await services.database.db.$count(users)) === 0) await addFirstAdministrator(services, log);
    const where = "folder" in storage ? storage.folder : "PostgreSQL";
    return { announce: (address) => log.info({ address, data: where }, `Listening on ${address}`) };
  });
}
