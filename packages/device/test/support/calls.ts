import type { Op } from "@fieldvisit/shared";
import { gunzipSync, strFromU8 } from "fflate";

/** A request on its way from a phone. */
export interface Call {
  path: string;
  /** Empty unless it is a `POST /ops`. */
  ops: Op[];
  /** Hands the request to the server. It can be called twice, late or never. */
  deliver(): Promise<Response>;
  /** Rejects when the phone gives up, and otherwise never settles. */
  silence(): Promise<never>;
}

export type Network = (call: Call) => Promise<Response>;

export const online: Network = (call) => call.deliver();
export const offline: Network = () => Promise.reject(new TypeError("Network request failed"));

export const errorResponse = (status: number): Response =>
  Response.json({ error: { code: `status_${status}`, message: `The server failed with ${status}` } }, { status });

export const portalPage = (status = 200): Response =>
  new Response("<html>Accept the terms to use this Wi-Fi</html>", { status, headers: { "Content-Type": "text/html" } });

export function opsIn(body: RequestInit["body"]): Op[] {
  const text = body instanceof Uint8Array ? strFromU8(gunzipSync(body)) : String(body);
  return (JSON.parse(text) as { ops: Op[] }).ops;
}
