import { existsSync } from "node:fs";
import { serveStatic } from "@hono/node-server/serve-static";
import { type Context, Hono, type MiddlewareHandler } from "hono";
import { compress } from "hono/compress";
import { secureHeaders } from "hono/secure-headers";

const SELF = "'self'";
const HASHED_FILE = /^\/(_expo\/static|assets)\/.*[0-9a-f]{32}/;

const firstSegment = (path: string): string | undefined => path.split("/")[1];

function pageHeaders(mapTileUrl: string | undefined): MiddlewareHandler {
  const sources = [SELF, "data:", "blob:", ...(mapTileUrl ? [new URL(mapTileUrl).origin] : [])];
  return secureHeaders({
    contentSecurityPolicy: {
      defaultSrc: [SELF],
      // The device's SQLite is WebAssembly.
      scriptSrc: [SELF, "'wasm-unsafe-eval'"],
      // react-native-web writes its styles into the page.
      styleSrc: [SELF, "'unsafe-inline'"],
      imgSrc: sources,
      // 'self' covers the socket too. Picked files are read back from data: and blob:, and expired tiles from the cache.
      connectSrc: sources,
      objectSrc: ["'none'"],
      baseUri: ["'none'"],
      formAction: [SELF],
      frameAncestors: ["'none'"],
    },
    permissionsPolicy: { geolocation: ["self"], camera: [], microphone: [] },
    xFrameOptions: "DENY",
    // Tile servers tell their customers apart by origin.
    referrerPolicy: "strict-origin-when-cross-origin",
    // These three belong to HTTPS, and so to the reverse proxy.
    strictTransportSecurity: false,
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
  });
}

function browserApp(folder: string, mapTileUrl: string | undefined): Hono {
  const app = new Hono().use(pageHeaders(mapTileUrl), compress());
  if (!existsSync(folder)) {
    return app.get("*", (c) => c.text("The API is running, but the browser app is not built. Run: npm run build", 404));
  }
  const onFound = (_path: string, c: Context): void =>
    c.header("Cache-Control", HASHED_FILE.test(c.req.path) ? "public, max-age=31536000, immutable" : "no-cache");
  const page = serveStatic({ root: folder, path: "index.html", onFound });
  return app
    .get("*", serveStatic({ root: folder, onFound }))
    .get("*", (c, next) => (c.req.header("Accept")?.includes("text/html") ? page(c, next) : next()));
}

interface Api {
  routes: { path: string }[];
  fetch: Hono["fetch"];
}

/** The API, with the browser app on every path that the API leaves free. */
export function withBrowserApp(api: Api, folder: string, mapTileUrl: string | undefined): Hono["fetch"] {
  const apiSegments = new Set(api.routes.map((route) => firstSegment(route.path)));
  const app = browserApp(folder, mapTileUrl);
  app.notFound((c) => api.fetch(c.req.raw, c.env));
  return (request, env) =>
    (apiSegments.has(firstSegment(new URL(request.url).pathname)) ? api : app).fetch(request, env);
}
