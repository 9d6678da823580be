import { createHash, randomBytes, randomUUID, webcrypto } from "node:crypto";
import { type Database, type Db, refreshTokens, settings, users } from "@fieldvisit/db";
import { type Session, userRecord } from "@fieldvisit/shared";
import { addDays } from "date-fns/addDays";
import { and, eq, type SQL, sql } from "drizzle-orm";
import { sign, verify } from "hono/jwt";
import * as z from "zod";
import { ApiError, signInAgain } from "../lib/errors";
import { loadViewer, type Viewer } from "../lib/scope";
import type { Services } from "../lib/services";
import { type Attempt, isRightPassword } from "./passwords";

const ACCESS_SECONDS = 15 * 60;
/** Counted from its last refresh, so only a phone left unused this long must sign in again. */
const REFRESH_DAYS = 180;

type Account = typeof users.$inferSelect;

const claimsSchema = z.object({ sub: z.guid(), sid: z.guid(), exp: z.number() });
const digest = (token: string): string => createHash("sha256").update(token).digest("base64url");
const wrongCredentials = (): ApiError => new ApiError(401, "wrong_credentials", "E-mail or password incorrect");
const secrets = new WeakMap<Database, webcrypto.CryptoKey>();

/** Kept as a key, since importing the secret takes longer than checking a token with it. */
async function tokenSecret(database: Database): Promise<webcrypto.CryptoKey> {
  const known = secrets.get(database);
  if (known) return known;
  const [row] = await database.db.select().from(settings);
  if (!row) throw new Error("The settings row is missing");
  const hmac = { name: "HMAC", hash: "SHA-256" };
  const key = await webcrypto.subtle.importKey("raw", Buffer.from(row.tokenSecret), hmac, false, ["sign", "verify"]);
  secrets.set(database, key);
  return key;
}

/** Whatever adds or ends a user's tokens holds their row, so that a token issued meanwhile cannot outlive its sign-in. */
async function lockAccount(tx: Db, userId: string): Promise<Account | undefined> {
  const [account] = await tx.select().from(users).where(eq(users.id, userId)).for("update");
  return account;
}

export async function endSessions(tx: Db, userId: string, which: SQL): Promise<void> {
  await lockAccount(tx, userId);
  await tx.delete(refreshTokens).where(and(eq(refreshTokens.userId, userId), which));
}

const findToken = async (db: Db, hash: string): Promise<typeof refreshTokens.$inferSelect | undefined> =>
  (await db.select().from(refreshTokens).where(eq(refreshTokens.hash, hash)))[0];

/** `admit` runs while the account is held, and throws if it may have no new tokens. */
async function issueTokens(
  services: Services,
  { userId, sessionId, parentHash }: { userId: string; sessionId: string; parentHash?: string },
  admit: (tx: Db, account: Account) => Promise<void>,
): Promise<Session> {
  const now = services.now();
  const refreshToken = randomBytes(32).toString("base64url");
  const expiresAt = addDays(now, REFRESH_DAYS).toISOString();
  const user = await services.database.db.transaction(async (tx) => {
    const account = await lockAccount(tx, userId);
    if (!account) throw signInAgain();
    await admit(tx, account);
    await tx.insert(refreshTokens).values({ hash: digest(refreshToken), userId, sessionId, parentHash, expiresAt });
    return userRecord.parse(account);
  });
  const claims = { sub: userId, sid: sessionId, exp: Math.floor(now.getTime() / 1000) + ACCESS_SECONDS };
  const accessToken = await sign(claims, await tokenSecret(services.database), "HS256");
  return { accessToken, refreshToken, user };
}

export async function signIn(services: Services, attempt: Attempt, password: string): Promise<Session> {
  const [user] = await services.database.db.select().from(users).where(eq(users.email, attempt.email));
  if (!(await isRightPassword(services, attempt, password, user?.passwordHash)) || !user) throw wrongCredentials();
  return issueTokens(services, { userId: user.id, sessionId: randomUUID() }, async (_tx, account) => {
    // The password may have been changed while it was being checked.
    if (account.passwordHash !== user.passwordHash) throw wrongCredentials();
    if (!account.active) throw new ApiError(403, "account_disabled", "Account disabled, contact your supervisor");
  });
}

/** A token keeps working until a successor of it is used, since the reply that carried the successor can be lost. */
export async function refreshSession(services: Services, refreshToken: string): Promise<Session> {
  const hash = digest(refreshToken);
  const token = await findToken(services.database.db, hash);
  if (!token || token.expiresAt <= services.now().toISOString()) throw signInAgain();
  return issueTokens(services, { ...token, parentHash: hash }, async (tx, account) => {
    if (!account.active || !(await findToken(tx, hash))) throw signInAgain();
    const superseded = sql`${refreshTokens.hash} <> ${hash} and ${refreshTokens.parentHash} is distinct from ${hash}`;
    await tx.delete(refreshTokens).where(and(eq(refreshTokens.sessionId, token.sessionId), superseded));
  });
}

export async function signOut({ database: { db }, onCommit }: Services, refreshToken: string): Promise<void> {
  const token = await findToken(db, digest(refreshToken));
  if (!token) return;
  await db.transaction((tx) => endSessions(tx, token.userId, eq(refreshTokens.sessionId, token.sessionId)));
  onCommit?.({ hint: [], messages: [], reviewed: [], accessChanged: [token.userId] });
}

/** The user as they stand now, if they are active and this sign-in has not been ended. */
export const viewerOfSession = (
  { database }: Services,
  userId: string,
  sessionId: string,
): Promise<Viewer | undefined> =>
  loadViewer(database.db, userId, sql`exists (select from ${refreshTokens} where session_id = ${sessionId})`);

export interface Bearer {
  viewer: Viewer;
  sessionId: string;
  /** When the token lapses, in epoch milliseconds. */
  expiresAt: number;
}

/** Who holds this access token. Throws a 401 if nobody does. */
export async function authenticate(services: Services, accessToken: string): Promise<Bearer> {
  const secret = await tokenSecret(services.database);
  // The expiry is checked below, against the server's own clock.
  const verified = await verify(accessToken, secret, { alg: "HS256", exp: false }).catch(() => undefined);
  const claims = claimsSchema.safeParse(verified).data;
  if (!claims || claims.exp * 1000 <= services.now().getTime()) throw signInAgain();
  const viewer = await viewerOfSession(services, claims.sub, claims.sid);
  if (!viewer) throw signInAgain();
  return { viewer, sessionId: claims.sid, expiresAt: claims.exp * 1000 };
}
