import { ApiClient, Device, pendingCount, type Server, signIn, systemClock } from "@fieldvisit/device";
import type { Session } from "@fieldvisit/shared";
import { randomUUID } from "expo-crypto";
import { create } from "zustand";
import { claimStorage } from "@/lib/claimStorage";
import { eraseUserDatabase, openUserDatabase } from "@/lib/database";
import { materialFiles } from "@/lib/materialFiles";
import { readSecret, writeSecret } from "@/lib/secrets";
import { defaultServerUrl } from "@/lib/serverAddress";
import { materialsOf } from "./materials";

export interface SignInHints {
  serverUrl: string;
  email: string;
}

export type SessionState =
  | { phase: "opening" }
  | { phase: "failed"; error: unknown }
  | { phase: "signedOut"; hints: SignInHints; expired: boolean }
  | { phase: "signedIn"; device: Device };

type Account = SignInHints & { session?: Session };

const ACCOUNT = "fieldvisit.account";

export const useSession = create<SessionState>(() => ({ phase: "opening" }));

const show = (state: SessionState): void => useSession.setState(state, true);
const saveAccount = (account: Account): Promise<void> => writeSecret(ACCOUNT, JSON.stringify(account));
const serverAt = (url: string): Server => ({ url, fetch: (input, init) => fetch(input, init), clock: systemClock });

async function enter(hints: SignInHints, session: Session): Promise<void> {
  const api = new ApiClient(serverAt(hints.serverUrl), session, {
    save: (refreshed) => saveAccount({ ...hints, session: refreshed }),
    onExpired: () => void leave(device, hints, true).catch((error: unknown) => show({ phase: "failed", error })),
  });
  const sql = await openUserDatabase(session.user.id);
  const device = await Device.open({ sql, api, newId: randomUUID }).catch(async (error: unknown) => {
    // A phone counts each opening, and would refuse to erase the file at sign-out after a retry.
    await sql.closeAsync();
    throw error;
  });
  show({ phase: "signedIn", device });
}

/** Records that the server lacks stay in the user's own database, for their next sign-in. */
async function leave(device: Device, hints: SignInHints, expired: boolean): Promise<void> {
  const current = useSession.getState();
  if (current.phase !== "signedIn" || current.device !== device) return;
  show({ phase: "opening" });
  await device.sync.stop();
  await materialsOf(device).stop();
  const keep = expired || device.visit.state.getState().draft !== null || (await device.read(pendingCount)) > 0;
  await saveAccount(hints);
  await device.close();
  if (!keep) await Promise.all([eraseUserDatabase(device.userId), materialFiles(device.userId).erase()]);
  show({ phase: "signedOut", hints, expired });
}

let restoring: Promise<void> | undefined;

/** Opens the last account with no connection. The screens and background tasks share one attempt. */
export function restoreSession(): Promise<void> {
  if (useSession.getState().phase === "failed") {
    restoring = undefined;
    show({ phase: "opening" });
  }
  restoring ??= (async () => {
    await claimStorage();
    const saved = await readSecret(ACCOUNT);
    const { session, ...hints }: Account = saved ? JSON.parse(saved) : { serverUrl: defaultServerUrl, email: "" };
    if (session) await enter(hints, session);
    else show({ phase: "signedOut", hints, expired: false });
  })().catch((error: unknown) => show({ phase: "failed", error }));
  return restoring;
}

export async function startSession(hints: SignInHints, password: string): Promise<void> {
  const session = await signIn(serverAt(hints.serverUrl), hints.email, password);
  await saveAccount({ ...hints, session });
  await enter(hints, session);
}

export async function endSession(device: Device): Promise<void> {
  // Signing out works offline too; the token is then forgotten here and left to expire on the server.
  device.api.signOut().catch(() => undefined);
  const hints = { serverUrl: device.api.server.url, email: "" };
  await leave(device, hints, false).catch((error: unknown) => show({ phase: "failed", error }));
}
