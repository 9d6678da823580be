import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";

const TILE =
  '<svg xmlns="http://www.w3.org/2000/svg" width="256" height="256"><path d="M0 0h256v256H0z" fill="#eee" stroke="#999"/></svg>';

/** A tile server on loopback. Its tiles expire at once, which is the hardest case for a cache. */
export async function startTileServer() {
  const asked: { path?: string; authorization?: string }[] = [];
  const server = createServer((request, response) => {
    asked.push({ path: request.url, authorization: request.headers.authorization });
    response.writeHead(200, {
      "Content-Type": "image/svg+xml",
      "Cache-Control": "max-age=0",
      "Access-Control-Allow-Origin": "*",
      ETag: '"tile"',
    });
    response.end(TILE);
  }).listen(0, "127.0.0.1");
  await once(server, "listening");
  return {
    template: `http://127.0.0.1:${(server.address() as AddressInfo).port}/{z}/{x}/{y}.svg`,
    asked,
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}
