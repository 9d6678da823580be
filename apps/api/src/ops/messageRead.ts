import { messages } from "@fieldvisit/db";
import { earlier, later, Refusal } from "@fieldvisit/shared";
import { sql } from "drizzle-orm";
import { isAnyOf } from "../lib/sql";
import { pairKey } from "../store/store";
import type { Handler } from "./handler";

export const messageRead: Handler<"messageRead"> = {
  may: () => true,

  async load({ store, viewer }, upserts, otherUserIds) {
    await store.messages.load(upserts.map((op) => op.payload.upTo));
    await store.messages.loadWhere(
      sql`${messages.toUserId} = ${viewer.id} and ${messages.readAt} is null and ${isAnyOf(messages.fromUserId, otherUserIds)}`,
    );
  },

  upsert({ store, viewer }, { recordId: otherUserId, payload, createdAt }) {
    const received = store.messages.group(pairKey(otherUserId, viewer.id));
    const sent = store.messages.group(pairKey(viewer.id, otherUserId));
    const last = [...received, ...sent].find((message) => message.id === payload.upTo);
    if (!last) throw new Refusal("unknown_message", "That message is not part of this conversation");
    for (const message of received) {
      if (message.readAt || message.createdAt > last.createdAt) continue;
      store.messages.put({ ...message, readAt: later(message.createdAt, earlier(createdAt, store.now)) });
    }
  },
};
