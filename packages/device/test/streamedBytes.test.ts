import { expect, test } from "vitest";
import { request, streamedBytes } from "../src/api/request";
import { systemClock } from "../src/ports";

/** A reply as Expo gives it on Android, where `arrayBuffer` never fails. */
function download(chunks: number[][], ending: "close" | "error") {
  const left = [...chunks];
  const body = new ReadableStream({
    pull: (stream) => (left.length > 0 ? stream.enqueue(Uint8Array.from(left.shift()!)) : stream[ending]()),
  });
  const reply = Object.assign(new Response(body), { arrayBuffer: async () => Uint8Array.from(chunks.flat()).buffer });
  return request({ url: "", fetch: async () => reply, clock: systemClock }, "/erp/export", streamedBytes);
}

test("a download's chunks are joined in order", async () => {
  expect(await download([[1, 2], [], [3]], "close")).toEqual(Uint8Array.of(1, 2, 3));
});

test("a download that is cut short fails, and is not taken for the whole file", async () => {
  await expect(download([[1, 2]], "error")).rejects.toMatchObject({ code: "unreachable" });
});
