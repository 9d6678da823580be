import { type OpResult, opsReply } from "@fieldvisit/shared";
import { gzipSync, strToU8 } from "fflate";
import type { ApiClient } from "../api/ApiClient";
import { jsonAs, type RequestOptions } from "../api/request";
import type { Outgoing } from "./push";

// Below about one packet, compressing saves no time on the link.
const GZIP_FROM_CHARACTERS = 1400;

export async function postOps(
  api: ApiClient,
  batch: Outgoing[],
  epoch: string | undefined,
  options: RequestOptions,
): Promise<OpResult[]> {
  const header = JSON.stringify({ sentAt: api.server.clock.now(), userId: api.session.user.id, epoch });
  const text = `${header.slice(0, -1)},"ops":[${batch.map((op) => op.json).join(",")}]}`;
  const compress = text.length >= GZIP_FROM_CHARACTERS;
  const { results } = await api.request("/ops", jsonAs(opsReply), {
    ...options,
    body: compress ? gzipSync(strToU8(text), { level: 1, mtime: 0 }) : text,
    headers: { "Content-Type": "application/json", ...(compress && { "Content-Encoding": "gzip" }) },
  });
  return results;
}
