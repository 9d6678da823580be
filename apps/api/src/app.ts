import type { OpenAPIHono } from "@hono/zod-openapi";
import { compress } from "hono/compress";
import { createRouter } from "./lib/openapi";
import type { AppEnv, Services } from "./lib/services";
import { answerErrors } from "./middleware/errors";
import { authRoutes } from "./routes/auth";
import { erpRoutes } from "./routes/erp";
import { materialRoutes } from "./routes/materials";
import { opsRoutes } from "./routes/ops";
import { reportRoutes } from "./routes/reports";
import { syncRoutes } from "./routes/sync";
import { systemRoutes } from "./routes/system";
import { userRoutes } from "./routes/users";

export interface AppOptions {
  mapTileUrl?: string;
  mapTileAttribution?: string;
  /** Told of every failure that is the server's and not the caller's. */
  onError?: (error: unknown) => void;
}

export function createApp(
  services: Services,
  { mapTileUrl, mapTileAttribution, onError = console.error }: AppOptions = {},
): OpenAPIHono<AppEnv> {
  const app = createRouter();
  app.use(compress());
  app.use((context, next) => {
    context.set("services", services);
    return next();
  });

  app.route("/", systemRoutes({ mapTileUrl: mapTileUrl ?? null, mapTileAttribution: mapTileAttribution ?? null }));
  app.route("/", authRoutes);
  app.route("/", userRoutes);
  app.route("/", syncRoutes);
  app.route("/", opsRoutes);
  app.route("/", reportRoutes);
  app.route("/", materialRoutes);
  app.route("/", erpRoutes);

  app.openAPIRegistry.registerComponent("securitySchemes", "bearer", { type: "http", scheme: "bearer" });
  app.doc31("/openapi.json", { openapi: "3.1.0", info: { title: "fieldvisit", version: "1" } });
  app.notFound((context) =>
    context.json({ error: { code: "not_found", message: "There is nothing at this address" } }, 404),
  );
  app.onError(answerErrors(onError));
  return app;
}
