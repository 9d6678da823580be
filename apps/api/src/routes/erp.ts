import {
  errorReply,
  exportQuery,
  importColumnsOf,
  importQuery,
  importReply,
  MAX_UPLOAD_BYTES,
  templateQuery,
} from "@fieldvisit/shared";
import { createRoute } from "@hono/zod-openapi";
import { csvHeader } from "../erp/exports/csv";
import { exportCsv } from "../erp/exports/exportCsv";
import { importFile } from "../erp/imports/importFile";
import { bearer, binary, createRouter, errorResponses, json } from "../lib/openapi";
import { signedIn } from "../middleware/auth";
import { limitBody } from "../middleware/limits";

const csvReply = { description: "CSV in UTF-8, with a byte-order mark", content: { "text/csv": binary } };

const download = (name: string): Record<string, string> => ({
  "Content-Type": "text/csv; charset=utf-8",
  "Content-Disposition": `attachment; filename="${name}.csv"`,
});

export const erpRoutes = createRouter();

erpRoutes.openapi(
  createRoute({
    method: "post",
    path: "/erp/import",
    summary: "Import a CSV or XLSX file, or preview its import (administrators)",
    security: bearer,
    middleware: [signedIn("admin"), limitBody(MAX_UPLOAD_BYTES)],
    request: {
      query: importQuery,
      body: { description: "The file's bytes", content: { "application/octet-stream": binary } },
    },
    responses: {
      200: json(importReply, "What was imported or, in a dry run, would be"),
      422: json(importReply.extend(errorReply.shape), "The file has errors, and nothing was imported"),
      ...errorResponses,
    },
  }),
  async (context) => {
    const { services, viewer } = context.var;
    const bytes = Buffer.from(await context.req.arrayBuffer());
    const { accepted, reply } = await importFile(services, viewer, context.req.valid("query"), bytes);
    if (accepted) return context.json(reply, 200);
    const error = { code: "invalid_file", message: "The file has errors, so nothing was imported" };
    return context.json({ ...reply, error }, 422);
  },
);

erpRoutes.openapi(
  createRoute({
    method: "get",
    path: "/erp/template",
    summary: "An empty file with the columns that an import takes (administrators)",
    security: bearer,
    middleware: [signedIn("admin")],
    request: { query: templateQuery },
    responses: { 200: csvReply, ...errorResponses },
  }),
  (context) => {
    const { kind } = context.req.valid("query");
    return context.body(csvHeader(importColumnsOf(kind)), 200, download(`${kind}-template`));
  },
);

erpRoutes.openapi(
  createRoute({
    method: "get",
    path: "/erp/export",
    summary: "Export records as CSV (administrators)",
    security: bearer,
    middleware: [signedIn("admin")],
    request: { query: exportQuery },
    responses: { 200: csvReply, ...errorResponses },
  }),
  async (context) => {
    const { services, viewer } = context.var;
    const query = context.req.valid("query");
    return context.body(await exportCsv(services.database.db, viewer, query), 200, download(query.kind));
  },
);
