import { type Config, configReply } from "@fieldvisit/shared";
import { createRoute, type OpenAPIHono } from "@hono/zod-openapi";
import { sql } from "drizzle-orm";
import * as z from "zod";
import { bearer, createRouter, errorResponses, json } from "../lib/openapi";
import type { AppEnv } from "../lib/services";
import { signedIn } from "../middleware/auth";

export function systemRoutes(config: Config): OpenAPIHono<AppEnv> {
  const router = createRouter();
  router.openapi(
    createRoute({
      method: "get",
      path: "/health",
      summary: "Whether the server can reach its database",
      responses: { 200: json(z.object({ status: z.literal("ok") }), "It can"), ...errorResponses },
    }),
    async (context) => {
      await context.var.services.database.db.execute(sql`select`);
      return context.json({ status: "ok" as const }, 200);
    },
  );
  router.openapi(
    createRoute({
      method: "get",
      path: "/config",
      summary: "The operator's settings for the app",
      security: bearer,
      middleware: signedIn(),
      responses: { 200: json(configReply, "The settings"), ...errorResponses },
    }),
    (context) => context.json(config, 200),
  );
  return router;
}
