import { promisify } from "node:util";
import { gzip } from "node:zlib";
import type { Context } from "hono";
import { accepts } from "hono/accepts";

// Shorter than this, gzip's own header outweighs what it saves.
const GZIP_FROM_BYTES = 256;
// Each chunk of output is a trip to the thread pool.
const GZIP_CHUNK_BYTES = 256 * 1024;

/**
 * Answers with JSON that is already text, gzipped in one piece. The `compress` middleware streams whatever has no
 * length, which takes longer than all the rest of a short reply.
 */
export async function jsonText(context: Context, text: string): Promise<Response> {
  const plain = Buffer.from(text);
  const encoding = accepts(context, { header: "Accept-Encoding", supports: ["gzip"], default: "identity" });
  const gzipped = encoding === "gzip" && plain.length >= GZIP_FROM_BYTES;
  const chunkSize = Math.min(plain.length, GZIP_CHUNK_BYTES);
  const body = gzipped ? await promisify(gzip)(plain, { chunkSize }) : plain;
  return context.body(body, 200, {
    "Content-Type": "application/json",
    "Content-Length": String(body.length),
    Vary: "Accept-Encoding",
    ...(gzipped && { "Content-Encoding": "gzip" }),
  });
}
