import { randomUUID } from "node:crypto";
import { refreshTokens, users } from "@fieldvisit/db";
import { type NewUser, type User, type UserChange, userRecord } from "@fieldvisit/shared";
import { and, eq, ne } from "drizzle-orm";
import { ApiError } from "../lib/errors";
import type { Services } from "../lib/services";
import type { Store } from "../store/store";
import type { Stored } from "../store/tables";
import { write } from "../store/write";
import { hashPassword } from "./passwords";
import { endSessions } from "./sessions";

type Account = Stored["users"];

const isActiveAdmin = (user: User): boolean => user.active && user.role === "admin";

async function assertValid(store: Store, user: Account, before?: Account): Promise<void> {
  const others = ne(users.id, user.id);
  if (await store.tx.$count(users, and(others, eq(users.email, user.email)))) {
    throw new ApiError(409, "email_taken", "Another user already has this e-mail address");
  }
  if (before && isActiveAdmin(before) && !isActiveAdmin(user)) {
    if (!(await store.tx.$count(users, and(others, eq(users.role, "admin"), eq(users.active, true))))) {
      throw new ApiError(409, "last_admin", "This is the last administrator. Make someone else one first");
    }
  }
  if (user.supervisorId && user.supervisorId !== before?.supervisorId) {
    const [supervisor] = await store.users.load([user.supervisorId]);
    if (supervisor?.role !== "supervisor" || supervisor.id === user.id) {
      throw new ApiError(400, "invalid_input", "supervisorId: Choose a user who is a supervisor");
    }
  }
}

/** Gives these users a new epoch, so that their devices pull their new scope from the start. */
async function renewEpochs(store: Store, userIds: (string | null)[]): Promise<void> {
  for (const user of await store.users.load(userIds)) {
    store.users.put({ ...user, scopeVersion: user.scopeVersion + 1 });
    store.news.accessChanged.push(user.id);
  }
}

async function save(store: Store, draft: Account, before?: Account): Promise<User> {
  const isRep = draft.role === "rep";
  const user = { ...draft, supervisorId: isRep ? draft.supervisorId : null, hasBeenRep: draft.hasBeenRep || isRep };
  await assertValid(store, user, before);
  store.users.put(user);
  if (!before) await renewEpochs(store, [user.supervisorId]);
  else if (user.role !== before.role || user.supervisorId !== before.supervisorId) {
    const team = await store.users.loadWhere(eq(users.supervisorId, user.id));
    for (const rep of team) store.users.put({ ...rep, supervisorId: null });
    await renewEpochs(store, [user.id, before.supervisorId, user.supervisorId, ...team.map((rep) => rep.id)]);
  }
  return userRecord.parse(user);
}

/** Takes input that `newUserRequest` has parsed. */
export async function createUser(
  services: Services,
  { password, ...given }: NewUser,
  id: string = randomUUID(),
): Promise<User> {
  const account = {
    ...given,
    id,
    supervisorId: given.supervisorId ?? null,
    active: true,
    passwordHash: await hashPassword(services, password),
    hasBeenRep: false,
    scopeVersion: 0,
  };
  return write(services, (store) => save(store, account));
}

/** A new password or being disabled ends the user's sign-ins, all but `keptSessionId`. */
export async function changeUser(
  services: Services,
  id: string,
  { password, ...change }: UserChange,
  keptSessionId: string,
): Promise<User> {
  const newHash = password && (await hashPassword(services, password));
  return write(services, async (store) => {
    const [before] = await store.users.load([id]);
    if (!before) throw new ApiError(404, "not_found", "There is no such user");
    const user = await save(store, { ...before, ...change, passwordHash: newHash || before.passwordHash }, before);
    if (newHash || !user.active) {
      await endSessions(store.tx, id, ne(refreshTokens.sessionId, keptSessionId));
      store.news.accessChanged.push(id);
    }
    return user;
  });
}
