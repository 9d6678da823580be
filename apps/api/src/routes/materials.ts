import { randomUUID } from "node:crypto";
import {
  field,
  MATERIAL_TYPES,
  materialReply,
  materialUploadReply,
  MAX_MATERIAL_PAGES,
  MAX_UPLOAD_BYTES,
} from "@fieldvisit/shared";
import { createRoute } from "@hono/zod-openapi";
import * as z from "zod";
import { ApiError } from "../lib/errors";
import { bearer, binary, createRouter, errorResponses, json } from "../lib/openapi";
import { addMaterial, materialUrlOf, pageImage, pageUrlsOf } from "../materials/store";
import { signedIn } from "../middleware/auth";
import { limitBody } from "../middleware/limits";

const noSuchMaterial = (): ApiError =>
  new ApiError(404, "not_found", "This material is not on the server. Ask an administrator to upload it again");

export const materialRoutes = createRouter();

// Described apart from its handler, because a file is judged by its content and not by the type that it is sent as.
materialRoutes.openAPIRegistry.registerPath({
  method: "post",
  path: "/materials",
  summary: "Turn a PDF or an image into the pages of a promotion's material (administrators)",
  security: bearer,
  request: { body: { required: true, content: Object.fromEntries(MATERIAL_TYPES.map((type) => [type, binary])) } },
  responses: { 200: json(materialUploadReply, "What to put on the promotion"), ...errorResponses },
});

materialRoutes.post("/materials", signedIn("admin"), limitBody(MAX_UPLOAD_BYTES), async (context) => {
  const { services, viewer } = context.var;
  const id = randomUUID();
  await addMaterial(services, { id, createdBy: viewer.id }, new Uint8Array(await context.req.arrayBuffer()));
  return context.json({ materialUrl: materialUrlOf(id) });
});

materialRoutes.openapi(
  createRoute({
    method: "get",
    path: "/materials/{id}",
    summary: "List a material's pages",
    security: bearer,
    middleware: signedIn(),
    request: { params: z.object({ id: field.id }) },
    responses: { 200: json(materialReply, "The pages, in order"), ...errorResponses },
  }),
  async (context) => {
    const pages = await pageUrlsOf(context.var.services.database.db, context.req.valid("param").id);
    if (pages.length === 0) throw noSuchMaterial();
    return context.json({ pages }, 200);
  },
);

materialRoutes.openapi(
  createRoute({
    method: "get",
    path: "/materials/{id}/pages/{page}",
    summary: "Download one page",
    security: bearer,
    middleware: signedIn(),
    request: { params: z.object({ id: field.id, page: z.coerce.number().int().min(1).max(MAX_MATERIAL_PAGES) }) },
    responses: { 200: { description: "The page", content: { "image/webp": binary } }, ...errorResponses },
  }),
  async (context) => {
    const { id, page } = context.req.valid("param");
    const image = await pageImage(context.var.services.database.db, id, page);
    if (!image) throw noSuchMaterial();
    return context.body(new Uint8Array(image), 200, {
      "Content-Type": "image/webp",
      "Cache-Control": "private, max-age=31536000, immutable",
      "Content-Security-Policy": "default-src 'none'; sandbox",
      "X-Content-Type-Options": "nosniff",
    });
  },
);
