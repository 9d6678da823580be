import { errorReply } from "@fieldvisit/shared";
import type { Clock, Fetch } from "../ports";
import { RequestError, unreachable } from "./RequestError";

export const REQUEST_TIMEOUT_MS = 30_000;

export interface Server {
  url: string;
  fetch: Fetch;
  clock: Clock;
}

export interface RequestOptions {
  method?: "GET" | "POST" | "PATCH";
  query?: Record<string, string | boolean | undefined>;
  json?: unknown;
  body?: string | Uint8Array;
  headers?: Record<string, string>;
  timeoutMs?: number;
  signal?: AbortSignal;
}

export type ReadReply<Reply> = (response: Response) => Promise<Reply>;

/** Reads JSON through a schema, so that a captive portal's 200 is never taken for the server's. */
export const jsonAs =
  <Reply>(schema: { parse(value: unknown): Reply }): ReadReply<Reply> =>
  async (response) =>
    schema.parse(await response.json());

export const bytes: ReadReply<Uint8Array> = async (response) => new Uint8Array(await response.arrayBuffer());

/**
 * For content that cannot show by itself that it is whole. When the link drops on Android, Expo's `arrayBuffer`
 * resolves with what has arrived, and only the stream fails.
 */
export const streamedBytes: ReadReply<Uint8Array<ArrayBuffer>> = async ({ body }) => {
  const chunks: Uint8Array[] = [];
  await body?.pipeTo(new WritableStream({ write: (chunk) => void chunks.push(chunk) }));
  const whole = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    whole.set(chunk, offset);
    offset += chunk.length;
  }
  return whole;
};

export const noContent: ReadReply<void> = async (response) => {
  if (response.status !== 204) throw unreachable(response.status);
};

function urlOf(server: Server, path: string, query: RequestOptions["query"] = {}): string {
  const given = Object.entries(query).flatMap(([name, value]) => (value === undefined ? [] : [[name, String(value)]]));
  return server.url + path + (given.length > 0 ? `?${new URLSearchParams(Object.fromEntries(given))}` : "");
}

async function failureOf(response: Response): Promise<RequestError> {
  const body: unknown = await response.json().catch(() => null);
  const reply = errorReply.safeParse(body);
  if (!reply.success) return unreachable(response.status, body);
  return new RequestError(reply.data.error.code, reply.data.error.message, response.status, body);
}

/** One request, with a time limit that covers the reply's body too. It fails only with a `RequestError`. */
export async function request<Reply>(
  server: Server,
  path: string,
  read: ReadReply<Reply>,
  { method, query, json, body, headers, timeoutMs = REQUEST_TIMEOUT_MS, signal }: RequestOptions = {},
): Promise<Reply> {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  const cancelTimer = server.clock.after(timeoutMs, abort);
  signal?.addEventListener("abort", abort);
  if (signal?.aborted) abort();
  try {
    const content = json === undefined ? body : JSON.stringify(json);
    const response = await server.fetch(urlOf(server, path, query), {
      method: method ?? (content === undefined ? "GET" : "POST"),
      headers: { ...(json !== undefined && { "Content-Type": "application/json" }), ...headers },
      body: content as RequestInit["body"],
      signal: controller.signal,
    });
    if (!response.ok) throw await failureOf(response);
    return await read(response);
  } catch (error) {
    if (error instanceof RequestError) throw error;
    const timedOut = controller.signal.aborted && !signal?.aborted;
    throw timedOut ? new RequestError("timeout", "The server took too long to answer. Try again") : unreachable();
  } finally {
    cancelTimer();
    signal?.removeEventListener("abort", abort);
  }
}
