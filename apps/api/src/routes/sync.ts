import { field, syncPage } from "@fieldvisit/shared";
import { createRoute } from "@hono/zod-openapi";
import * as z from "zod";
import { jsonText } from "../lib/jsonText";
import { bearer, createRouter, errorResponses, json } from "../lib/openapi";
import { signedIn } from "../middleware/auth";
import { pullPage } from "../sync/pull";

export const syncRoutes = createRouter();

syncRoutes.openapi(
  createRoute({
    method: "get",
    path: "/sync",
    summary: "Pull what changed in your scope",
    security: bearer,
    middleware: signedIn(),
    request: { query: z.object({ since: field.instant.optional() }) },
    responses: { 200: json(syncPage, "One page of changes"), ...errorResponses },
  }),
  async (context) => {
    const page = await pullPage(context.var.services, context.var.viewer, context.req.valid("query").since);
    // The route's type asks for an object, but the database has already written the JSON.
    return (await jsonText(context, page)) as never;
  },
);
