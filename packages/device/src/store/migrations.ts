import { Refusal } from "@fieldvisit/shared";
import type { SqlHandle } from "../ports";

// A record is one JSON document, as the server sent it. Generated columns expose what queries filter by.
// A released migration never changes: add another.
const MIGRATIONS = [
  `
  CREATE TABLE users (id TEXT PRIMARY KEY, doc TEXT NOT NULL);
  CREATE TABLE products (id TEXT PRIMARY KEY, doc TEXT NOT NULL);
  CREATE TABLE promotions (id TEXT PRIMARY KEY, doc TEXT NOT NULL);

  CREATE TABLE physicians (id TEXT PRIMARY KEY, doc TEXT NOT NULL, search_key TEXT NOT NULL,
    status TEXT AS (doc ->> 'status') STORED,
    specialty TEXT AS (doc ->> 'specialty') STORED);
  CREATE INDEX physicians_by_name ON physicians (search_key, status, specialty);
  CREATE INDEX pending_physicians ON physicians (search_key) WHERE status = 'pending';

  CREATE TABLE lots (id TEXT PRIMARY KEY, doc TEXT NOT NULL, rep_id TEXT AS (doc ->> 'repId') STORED);
  CREATE INDEX lots_by_rep ON lots (rep_id);

  CREATE TABLE objectives (id TEXT PRIMARY KEY, doc TEXT NOT NULL, rep_id TEXT AS (doc ->> 'repId') STORED);

  CREATE TABLE movements (id TEXT PRIMARY KEY, doc TEXT NOT NULL,
    rep_id TEXT AS (doc ->> 'repId') STORED,
    at TEXT AS (doc ->> 'at') STORED);
  CREATE INDEX movements_by_rep ON movements (rep_id, at);

  CREATE TABLE routes (id TEXT PRIMARY KEY, doc TEXT NOT NULL,
    rep_id TEXT AS (doc ->> 'repId') STORED,
    day TEXT AS (doc ->> 'date') STORED);
  CREATE INDEX routes_by_day ON routes (day, rep_id);

  CREATE TABLE logEntries (id TEXT PRIMARY KEY, doc TEXT NOT NULL,
    rep_id TEXT AS (doc ->> 'repId') STORED,
    day TEXT AS (doc ->> 'date') STORED);
  CREATE INDEX log_by_day ON logEntries (day);

  CREATE TABLE visits (id TEXT PRIMARY KEY, doc TEXT NOT NULL,
    rep_id TEXT AS (doc ->> 'repId') STORED,
    physician_id TEXT AS (doc ->> 'physicianId') STORED,
    day TEXT AS (doc ->> 'localDate') STORED,
    started_at TEXT AS (doc ->> 'startedAt') STORED,
    status TEXT AS (doc ->> 'status') STORED);
  CREATE INDEX visits_by_day ON visits (rep_id, day);
  CREATE INDEX visits_by_physician ON visits (physician_id, started_at);
  CREATE INDEX open_visits ON visits (rep_id) WHERE status = 'in_progress';

  CREATE TABLE messages (id TEXT PRIMARY KEY, doc TEXT NOT NULL,
    from_id TEXT AS (doc ->> 'fromUserId') STORED,
    to_id TEXT AS (doc ->> 'toUserId') STORED,
    created_at TEXT AS (doc ->> 'createdAt') STORED,
    read_at TEXT AS (doc ->> 'readAt') STORED);
  CREATE INDEX messages_by_pair ON messages (from_id, to_id, created_at);
  CREATE INDEX unread_messages ON messages (to_id, from_id, created_at) WHERE read_at IS NULL;

  -- The server's version of each row that an op of ours covers; no doc if the server has none.
  CREATE TABLE covered (collection TEXT, id TEXT, doc TEXT, PRIMARY KEY (collection, id));

  CREATE TABLE ops (seq INTEGER PRIMARY KEY AUTOINCREMENT, id TEXT NOT NULL UNIQUE,
    entity TEXT NOT NULL, record_id TEXT NOT NULL, op TEXT NOT NULL, created_at TEXT NOT NULL,
    state TEXT NOT NULL DEFAULT 'waiting', attempts INTEGER NOT NULL DEFAULT 0,
    error_code TEXT, error TEXT, settled_at TEXT, payload TEXT NOT NULL);
  CREATE INDEX ops_by_state ON ops (state, seq);

  CREATE TABLE staged_pages (seq INTEGER PRIMARY KEY, page TEXT NOT NULL);
  CREATE TABLE draft (only INTEGER PRIMARY KEY CHECK (only = 1), doc TEXT NOT NULL);
  CREATE TABLE settings (name TEXT PRIMARY KEY, value TEXT NOT NULL);
  `,
];

export async function migrate(sql: SqlHandle): Promise<void> {
  // FULL, because a closed visit must survive a flat battery and not only a killed app.
  await sql.execAsync("PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL;");
  const [row] = await sql.getAllAsync<{ user_version: number }>("PRAGMA user_version", []);
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new Refusal("newer_database", "This device's data was saved by a newer version. Update the app to open it");
  }
  if (version === MIGRATIONS.length) return;
  await sql.execAsync(
    `BEGIN; ${MIGRATIONS.slice(version).join("")} PRAGMA user_version = ${MIGRATIONS.length}; COMMIT;`,
  );
}
