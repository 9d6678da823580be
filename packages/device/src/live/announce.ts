import type { Message } from "@fieldvisit/shared";
import type { Reader } from "../store/Reader";
import type { Store } from "../store/Store";

export type IncomingMessage = Message & { senderName: string | undefined };

const ANNOUNCED = "announcedMessages";
const IS_UNREAD = "to_id = ? AND read_at IS NULL";
/** After days away, the newest few say enough. */
const MAX_AT_ONCE = 10;

const unannounced = (db: Reader): Promise<Message[]> =>
  db.list(
    "messages",
    `WHERE ${IS_UNREAD} AND id NOT IN (SELECT seen.value FROM settings, json_each(settings.value) seen WHERE name = ?)
     ORDER BY created_at DESC LIMIT ${MAX_AT_ONCE}`,
    db.userId,
    ANNOUNCED,
  );

/** Gives each unread message to one caller, once, however it arrived and whether or not the app has restarted since. */
export async function announceNewMessages(store: Store): Promise<IncomingMessage[]> {
  if ((await store.read(unannounced)).length === 0) return [];
  return store.write(async (db) => {
    const fresh = (await unannounced(db)).reverse();
    const unread = await db.rows<{ id: string }>([], `SELECT id FROM messages WHERE ${IS_UNREAD}`, db.userId);
    await db.setSetting(
      ANNOUNCED,
      unread.map(({ id }) => id),
    );
    const senders = await db.byId(
      "users",
      fresh.map((message) => message.fromUserId),
    );
    return fresh.map((message) => ({ ...message, senderName: senders.get(message.fromUserId)?.name }));
  });
}
