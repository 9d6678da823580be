import { messages } from "@fieldvisit/db";
import { earlier, mayMessage, Refusal, type User } from "@fieldvisit/shared";
import { sql } from "drizzle-orm";
import { pairKey, type Store } from "../store/store";
import type { Handler } from "./handler";

const hasWritten = (store: Store, from: User, to: User): boolean =>
  store.messages.group(pairKey(from.id, to.id)).length > 0;

export const message: Handler<"message"> = {
  may: () => true,

  async load({ store, viewer }, upserts, recordIds) {
    const recipients = [...new Set(upserts.map((op) => op.payload.toUserId))];
    await store.users.load([viewer.id, ...recipients]);
    await store.messages.load(recordIds);
    // One message each way is enough to tell that a conversation exists.
    await store.messages.loadWhere(sql`${messages.id} in (
      select sample.id from unnest(${sql.param(recipients)}::uuid[]) other, lateral (
        (select id from ${messages} where from_user_id = ${viewer.id} and to_user_id = other limit 1)
        union all (select id from ${messages} where from_user_id = other and to_user_id = ${viewer.id} limit 1)
      ) sample)`);
  },

  upsert({ store, viewer }, { recordId, payload, createdAt }) {
    const existing = store.messages.get(recordId);
    if (existing?.fromUserId === viewer.id) return;
    if (existing) throw new Refusal("forbidden", "That message belongs to someone else");
    const [sender, recipient] = [store.users.get(viewer.id), store.users.get(payload.toUserId)];
    if (!sender || !recipient || !mayMessage(sender, recipient, hasWritten(store, recipient, sender))) {
      throw new Refusal("forbidden", "You can message your supervisor or your team, or reply to an administrator");
    }
    if (!hasWritten(store, sender, recipient) && !hasWritten(store, recipient, sender)) {
      // A conversation brings each into the other's view, so their rows are sent again.
      store.users.put(sender);
      store.users.put(recipient);
    }
    const sent = {
      ...payload,
      id: recordId,
      fromUserId: viewer.id,
      createdAt: earlier(createdAt, store.now),
      readAt: null,
    };
    store.messages.put(sent);
    store.news.messages.push(sent);
  },
};
