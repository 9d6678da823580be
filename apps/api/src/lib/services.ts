import type { Database } from "@fieldvisit/db";
import type { Message, Physician } from "@fieldvisit/shared";
import type { Viewer } from "./scope";

/** What one commit changed, and for whom. */
export interface CommitNotice {
  /** Whose devices have something to pull. */
  hint: "everyone" | string[];
  messages: Message[];
  /** `canSeePhysician` says who may be told. */
  reviewed: Physician[];
  /** Users who were disabled or signed out, or whose role or team changed. */
  accessChanged: string[];
}

/** What the server's code takes from its surroundings. */
export interface Services {
  database: Database;
  now: () => Date;
  /** Called after each commit that changed something. It must not throw. */
  onCommit?: (notice: CommitNotice) => void;
  /** How many reverse proxies append to `X-Forwarded-For` on the way here. */
  trustedProxies?: number;
  /** Replaces the number of rows at which a page of `GET /sync` ends. */
  pageRows?: number;
  /** Replaces argon2's cost. For tests only. */
  hashCost?: { memoryCost: number; timeCost: number };
}

export interface AppEnv {
  /** `viewer` and `sessionId` are set by `signedIn`. */
  Variables: { services: Services; viewer: Viewer; sessionId: string };
}
