import { signInFailures } from "@fieldvisit/db";
import { hash, verify } from "@node-rs/argon2";
import { subMinutes } from "date-fns/subMinutes";
import { and, eq, gt, lte } from "drizzle-orm";
import { ApiError } from "../lib/errors";
import type { Services } from "../lib/services";

const MAX_FAILURES = 10;
const WINDOW_MINUTES = 15;

/** Whose password is being tried, and from where. */
export interface Attempt {
  email: string;
  address: string;
}

// Keyboards differ in how they spell an accented letter.
const normalized = (password: string): string => password.normalize("NFKC");

export const hashPassword = ({ hashCost }: Services, password: string): Promise<string> =>
  hash(normalized(password), hashCost);

/** Checks a password and counts the failures. With no hash it takes as long, so that timing reveals no accounts. */
export async function isRightPassword(
  services: Services,
  attempt: Attempt,
  password: string,
  passwordHash: string | undefined,
): Promise<boolean> {
  const { db } = services.database;
  const now = services.now();
  const windowStart = subMinutes(now, WINDOW_MINUTES).toISOString();
  const same = and(eq(signInFailures.email, attempt.email), eq(signInFailures.address, attempt.address));
  const countFailures = async (): Promise<number> => {
    const failures = await db.$count(signInFailures, and(same, gt(signInFailures.at, windowStart)));
    if (failures < MAX_FAILURES) return failures;
    throw new ApiError(429, "too_many_attempts", `Too many wrong passwords. Try again in ${WINDOW_MINUTES} minutes`);
  };

  await countFailures();
  const right = passwordHash
    ? await verify(passwordHash, normalized(password))
    : await hashPassword(services, password).then(() => false);
  // Counted again because guesses sent together all pass the first check.
  const failures = await countFailures();
  if (!right) {
    await db.insert(signInFailures).values({ ...attempt, at: now.toISOString() });
    await db.delete(signInFailures).where(lte(signInFailures.at, windowStart));
  } else if (failures > 0) await db.delete(signInFailures).where(same);
  return right;
}
