import { mayMessage, type Message, type User } from "@fieldvisit/shared";
import type { Reader } from "../store/Reader";
import { knownUsers } from "./users";

export interface Conversation {
  userId: string;
  user: User | undefined;
  last: Message;
  unread: number;
}

export async function unreadCount(db: Reader): Promise<number> {
  const sql = "SELECT count(*) AS count FROM messages WHERE to_id = ? AND read_at IS NULL";
  return (await db.rows<{ count: number }>(["messages"], sql, db.userId))[0]?.count ?? 0;
}

/** The most recent first. */
export async function conversations(db: Reader): Promise<Conversation[]> {
  // Two index look-ups for each person, however many messages there are. A refused message's recipient may be out of view.
  const rows = await db.rows<{ userId: string; doc: string; unread: number }>(
    ["messages"],
    `WITH people(id) AS (
       SELECT id FROM users UNION SELECT payload ->> 'toUserId' FROM ops WHERE state = 'waiting' AND entity = 'message'
     )
     SELECT people.id AS userId, doc, max(created_at) AS latest,
       (SELECT count(*) FROM messages WHERE to_id = ? AND from_id = people.id AND read_at IS NULL) AS unread
     FROM people CROSS JOIN messages ON messages.rowid IN (
       (SELECT rowid FROM messages WHERE from_id = people.id AND to_id = ? ORDER BY created_at DESC LIMIT 1),
       (SELECT rowid FROM messages WHERE from_id = ? AND to_id = people.id ORDER BY created_at DESC LIMIT 1))
     GROUP BY people.id ORDER BY latest DESC`,
    ...[db.userId, db.userId, db.userId],
  );
  const users = await db.byId(
    "users",
    rows.map((row) => row.userId),
  );
  return rows.map(({ userId, doc, unread }) => ({
    userId,
    user: users.get(userId),
    last: JSON.parse(doc) as Message,
    unread,
  }));
}

async function writableAmong(db: Reader, users: User[]): Promise<User[]> {
  const me = await db.me();
  const senders = await db.rows<{ id: string }>(
    ["messages"],
    "SELECT id FROM users WHERE EXISTS (SELECT 1 FROM messages WHERE from_id = users.id)",
  );
  const hasWritten = new Set(senders.map(({ id }) => id));
  return users.filter((user) => user.active && mayMessage(me, user, hasWritten.has(user.id)));
}

/** Everyone whom the signed-in user can write to, by name. */
export const recipients = async (db: Reader): Promise<User[]> => writableAmong(db, await knownUsers(db));

export interface ThreadMessage extends Message {
  /** Its op, until the server has acknowledged it, and why it was refused if it was. */
  unsent?: { opId: string; error: string | null };
}

interface Thread {
  user: User | undefined;
  canWrite: boolean;
  /** The newest `limit`, oldest first. */
  messages: ThreadMessage[];
  hasOlder: boolean;
  /** The message to mark as read up to, if any is unread. */
  lastUnreadId: string | undefined;
}

export async function threadWith(db: Reader, userId: string, limit: number): Promise<Thread> {
  const newest = (from: string, to: string, count: number, condition = "true"): Promise<Message[]> =>
    db.list(
      "messages",
      `WHERE from_id = ? AND to_id = ? AND ${condition} ORDER BY created_at DESC LIMIT ?`,
      from,
      to,
      count,
    );
  // Each direction on its own, so that both stop at the limit within the index.
  const page = [...(await newest(userId, db.userId, limit + 1)), ...(await newest(db.userId, userId, limit + 1))];
  page.sort((first, second) => (first.createdAt + first.id < second.createdAt + second.id ? 1 : -1));
  const [lastUnread] = await newest(userId, db.userId, 1, "read_at IS NULL");
  const waiting = await db.rows<{ recordId: string; opId: string; error: string | null }>(
    ["queue"],
    "SELECT record_id AS recordId, id AS opId, error FROM ops WHERE state = 'waiting' AND entity = 'message'",
  );
  const unsent = new Map(waiting.map(({ recordId, ...op }) => [recordId, op]));
  const user = await db.get("users", userId);
  return {
    user,
    canWrite: (await writableAmong(db, user ? [user] : [])).length > 0,
    messages: page
      .slice(0, limit)
      .reverse()
      .map((message) => ({ ...message, unsent: unsent.get(message.id) })),
    hasOlder: page.length > limit,
    lastUnreadId: lastUnread?.id,
  };
}
