import { randomUUID } from "node:crypto";
import {
  COLLECTIONS,
  type Collection,
  type DeletableEntity,
  type Entity,
  type Op,
  type OpResult,
  type PayloadInput,
  type Records,
  type Session,
  type SyncPage,
  type User,
} from "@fieldvisit/shared";

export type OpDraft = Omit<Op, "createdAt"> & { createdAt?: string };
export type Held = { [C in Collection]: Records[C][] };

export function upsertOp<E extends Entity>(
  entity: E,
  payload: PayloadInput<E>,
  recordId: string = randomUUID(),
): OpDraft {
  return { id: randomUUID(), entity, recordId, op: "upsert", payload };
}

export function deleteOp(entity: DeletableEntity, recordId: string): OpDraft {
  return { id: randomUUID(), entity, recordId, op: "delete" };
}

export type Call = (path: string, init?: RequestInit) => Promise<Response>;

export const jsonInit = (method: string, body: unknown): RequestInit => ({
  method,
  headers: { "content-type": "application/json" },
  body: JSON.stringify(body),
});

export async function okJson<Body>(response: Response): Promise<Body> {
  if (!response.ok) throw new Error(`${response.status} ${await response.text()}`);
  return (await response.json()) as Body;
}

/** A signed-in user, who reaches the API whatever the stand-in's network is set to. */
export class TestUser {
  constructor(
    public session: Session,
    readonly password: string,
    private readonly call: Call,
    private readonly now: () => Date,
    private renewedAt = now().getTime(),
  ) {}

  get user(): User {
    return this.session.user;
  }

  get id(): string {
    return this.user.id;
  }

  /** With this user's token, which is renewed first if the clock has moved on. */
  async fetch(path: string, init: RequestInit = {}): Promise<Response> {
    if (Math.abs(this.now().getTime() - this.renewedAt) > 10 * 60_000) {
      this.renewedAt = this.now().getTime();
      this.session = await okJson(
        await this.call("/auth/login", jsonInit("POST", { email: this.user.email, password: this.password })),
      );
    }
    const headers = new Headers(init.headers);
    headers.set("authorization", `Bearer ${this.session.accessToken}`);
    return this.call(path, { ...init, headers });
  }

  request(method: string, path: string, body?: unknown): Promise<Response> {
    return this.fetch(path, body === undefined ? { method } : jsonInit(method, body));
  }

  async get<Body>(path: string): Promise<Body> {
    return okJson(await this.fetch(path));
  }

  async send(...ops: OpDraft[]): Promise<OpResult[]> {
    const sentAt = this.now().toISOString();
    const body = { sentAt, ops: ops.map((op) => ({ createdAt: sentAt, ...op })) };
    return (await okJson<{ results: OpResult[] }>(await this.request("POST", "/ops", body))).results;
  }

  /** Sends ops that must all succeed. */
  async apply(...ops: OpDraft[]): Promise<void> {
    for (const result of await this.send(...ops)) {
      if (!result.ok) throw new Error(`${result.error.code}: ${result.error.message}`);
    }
  }

  /** Applies one upsert, and resolves to its record's id. */
  async put<E extends Entity>(entity: E, payload: PayloadInput<E>, recordId?: string): Promise<string> {
    const op = upsertOp(entity, payload, recordId);
    await this.apply(op);
    return op.recordId;
  }

  pull(since?: string): Promise<SyncPage> {
    return this.get(since ? `/sync?since=${since}` : "/sync");
  }

  async pullPages(since?: string): Promise<SyncPage[]> {
    const page = await this.pull(since);
    return page.more ? [page, ...(await this.pullPages(page.cursor))] : [page];
  }

  /** What a new device of this user's would hold. */
  async pullAll(): Promise<Held> {
    const pages = await this.pullPages();
    const latest = (collection: Collection) => {
      const rows = pages.flatMap((page): { id: string }[] => page.changes[collection] ?? []);
      return [...new Map(rows.map((row) => [row.id, row])).values()];
    };
    return Object.fromEntries(COLLECTIONS.map((collection) => [collection, latest(collection)])) as Held;
  }
}
