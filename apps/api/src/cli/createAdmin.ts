import { randomUUID } from "node:crypto";
import { users } from "@fieldvisit/db";
import { type NewUser, newUserRequest, Refusal } from "@fieldvisit/shared";
import { eq } from "drizzle-orm";
import { changeUser, createUser } from "../accounts/users";
import { generatePassword } from "./passwords";
import type { StorageSettings } from "./settings";
import { storageOf, withDatabase } from "./storage";

interface AdminSettings extends StorageSettings {
  email?: string;
  name?: string;
  reset: boolean;
}

const SETTING_NAMES: Record<string, string> = {
  email: "--email or ADMIN_EMAIL",
  password: "ADMIN_PASSWORD",
  name: "--name",
};

export function administrator(email = "", password = "", name = "Administrator"): NewUser {
  const { data, error } = newUserRequest.safeParse({ email, password, name, role: "admin", territory: "" });
  if (data) return data;
  const problems = error.issues.map(({ path, message }) => `${SETTING_NAMES[String(path[0])]}: ${message}.`);
  throw new Refusal("bad_setting", problems.join(" "));
}

export async function createAdmin(settings: AdminSettings): Promise<void> {
  const { ADMIN_EMAIL, ADMIN_PASSWORD } = process.env;
  const admin = administrator(settings.email ?? ADMIN_EMAIL, ADMIN_PASSWORD ?? generatePassword(), settings.name);

  await withDatabase(storageOf(settings), async (database) => {
    const services = { database, now: () => new Date() };
    const [existing] = await database.db.select().from(users).where(eq(users.email, admin.email));
    if (!settings.reset) {
      if (!existing) return createUser(services, admin);
      throw new Refusal(
        "email_taken",
        `${admin.email} is taken. To give an administrator a new password, pass --reset.`,
      );
    }
    if (existing?.role !== "admin") throw new Refusal("not_found", `No administrator has the address ${admin.email}.`);
    const noSession = randomUUID();
    return changeUser(services, existing.id, { password: admin.password, active: true }, noSession);
  });
  console.log(`${admin.email} can now sign in as an administrator.`);
  if (!ADMIN_PASSWORD) console.log(`Password: ${admin.password}`);
}
