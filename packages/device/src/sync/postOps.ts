import { type OpResult, opsReply, type SyncPage } from "@fieldvisit/shared";
import { gzipSync, strToU8 } from "fflate";
import type { ApiClient } from "../api/ApiClient";
import type { ReadReply, RequestOptions } from "../api/request";
import type { Checkpoint } from "./checkpoint";
import { checkedPage } from "./pull";
import type { Outgoing } from "./push";

// Below about one packet, compressing saves no time on the link.
const GZIP_FROM_CHARACTERS = 1400;
// What a larger batch changes makes a page too long for the server to send with the results.
const MAX_OPS_WITH_PAGE = 20;

interface OpsAnswer {
  results: OpResult[];
  /** The page that follows the checkpoint, read after the ops were applied. */
  page?: SyncPage;
}

const readAnswer: ReadReply<OpsAnswer> = async (response) => {
  const answer = (await response.json()) as OpsAnswer;
  return { ...opsReply.parse(answer), page: answer.page && checkedPage(answer.page) };
};

export async function postOps(
  api: ApiClient,
  batch: Outgoing[],
  { epoch, cursor, remaining }: Checkpoint,
  options: RequestOptions,
): Promise<OpsAnswer> {
  const since = remaining === 0 && batch.length <= MAX_OPS_WITH_PAGE ? cursor : undefined;
  const header = JSON.stringify({ sentAt: api.server.clock.now(), userId: api.session.user.id, epoch, since });
  const text = `${header.slice(0, -1)},"ops":[${batch.map((op) => op.json).join(",")}]}`;
  const compress = text.length >= GZIP_FROM_CHARACTERS;
  return api.request("/ops", readAnswer, {
    ...options,
    body: compress ? gzipSync(strToU8(text), { level: 1, mtime: 0 }) : text,
    headers: { "Content-Type": "application/json", ...(compress && { "Content-Encoding": "gzip" }) },
  });
}
