import { isUtf8 } from "node:buffer";
import { promisify } from "node:util";
import { gunzip } from "node:zlib";
import type { HonoRequest, MiddlewareHandler } from "hono";
import { bodyLimit } from "hono/body-limit";
import { ApiError, tooLarge } from "../lib/errors";

export const limitBody = (maxBytes: number): MiddlewareHandler =>
  bodyLimit({
    maxSize: maxBytes,
    onError: () => {
      throw tooLarge(maxBytes);
    },
  });

/** Decoding another encoding as UTF-8 would store every accented letter as a replacement mark. */
function assertUtf8(bytes: ArrayBuffer | Buffer): void {
  if (!isUtf8(bytes)) throw new ApiError(400, "invalid_input", "Send the body as JSON in UTF-8");
}

const limitSmallBody = limitBody(2 ** 20);

export const limitForm: MiddlewareHandler = (context, next) =>
  limitSmallBody(context, async () => {
    assertUtf8(await context.req.arrayBuffer());
    await next();
  });

/** A JSON body that may be gzipped. Inflating stops at the limit. */
export async function readJson(request: HonoRequest, maxBytes: number): Promise<unknown> {
  const sent = await request.arrayBuffer();
  const gzipped = request.header("content-encoding")?.toLowerCase() === "gzip";
  try {
    const bytes = gzipped ? await promisify(gunzip)(sent, { maxOutputLength: maxBytes }) : sent;
    assertUtf8(bytes);
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch (error) {
    if (error instanceof ApiError) throw error;
    if (error instanceof RangeError) throw tooLarge(maxBytes);
    throw new ApiError(400, "invalid_input", `The body is not ${gzipped ? "gzipped " : ""}JSON`);
  }
}
