import { createHash, randomBytes, randomUUID } from "node:crypto";
import { type Database, refreshTokens, settings, users } from "@fieldvisit/db";
import { type Session, type User, userRecord } from "@fieldvisit/shared";
import { addDays } from "date-fns/addDays";
import { and, eq, gt, lte, sql } from "drizzle-orm";
import { sign, verify } from "hono/jwt";
import * as z from "zod";
import { ApiError, signInAgain } from "../lib/errors";
import { loadViewer, type Viewer } from "../lib/scope";
import type { Services } from "../lib/services";
import { type Attempt, isRightPassword } from "./passwords";

const ACCESS_SECONDS = 15 * 60;
/** Counted from its last refresh, so only a phone left unused this long must sign in again. */
const REFRESH_DAYS = 180;

const claimsSchema = z.object({ sub: z.guid(), sid: z.guid(), exp: z.number() });
const digest = (token: string): string => createHash("sha256").update(token).digest("base64url");
const secrets = new WeakMap<Database, string>();

async function tokenSecret(database: Database): Promise<string> {
  const secret = secrets.get(database) ?? (await database.db.select().from(settings))[0]?.tokenSecret;
  if (!secret) throw new Error("The settings row is missing");
  secrets.set(database, secret);
  return secret;
}

async function issueTokens(services: Services, user: User, sessionId: string, parentHash?: string): Promise<Session> {
  const now = services.now();
  const refreshToken = randomBytes(32).toString("base64url");
  const expiresAt = addDays(now, REFRESH_DAYS).toISOString();
  await services.database.db
    .insert(refreshTokens)
    .values({ hash: digest(refreshToken), userId: user.id, sessionId, parentHash, expiresAt });
  const claims = { sub: user.id, sid: sessionId, exp: Math.floor(now.getTime() / 1000) + ACCESS_SECONDS };
  const accessToken = await sign(claims, await tokenSecret(services.database), "HS256");
  return { accessToken, refreshToken, user: userRecord.parse(user) };
}

export async function signIn(services: Services, attempt: Attempt, password: string): Promise<Session> {
  const { db } = services.database;
  const [user] = await db.select().from(users).where(eq(users.email, attempt.email));
  if (!(await isRightPassword(services, attempt, password, user?.passwordHash)) || !user) {
    throw new ApiError(401, "wrong_credentials", "E-mail or password incorrect");
  }
  if (!user.active) throw new ApiError(403, "account_disabled", "Account disabled, contact your supervisor");
  const expired = lte(refreshTokens.expiresAt, services.now().toISOString());
  await db.delete(refreshTokens).where(and(eq(refreshTokens.userId, user.id), expired));
  return issueTokens(services, user, randomUUID());
}

/** A token keeps working until a successor of it is used, since the reply that carried the successor can be lost. */
export async function refreshSession(services: Services, refreshToken: string): Promise<Session> {
  const hash = digest(refreshToken);
  const { db } = services.database;
  const [found] = await db
    .select({ user: users, sessionId: refreshTokens.sessionId })
    .from(refreshTokens)
    .innerJoin(users, and(eq(users.id, refreshTokens.userId), eq(users.active, true)))
    .where(and(eq(refreshTokens.hash, hash), gt(refreshTokens.expiresAt, services.now().toISOString())));
  if (!found) throw signInAgain();
  const superseded = sql`${refreshTokens.hash} <> ${hash} and ${refreshTokens.parentHash} is distinct from ${hash}`;
  await db.delete(refreshTokens).where(and(eq(refreshTokens.sessionId, found.sessionId), superseded));
  return issueTokens(services, found.user, found.sessionId, hash);
}

export async function signOut({ database: { db }, onCommit }: Services, refreshToken: string): Promise<void> {
  const [token] = await db
    .select()
    .from(refreshTokens)
    .where(eq(refreshTokens.hash, digest(refreshToken)));
  if (!token) return;
  await db.delete(refreshTokens).where(eq(refreshTokens.sessionId, token.sessionId));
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
