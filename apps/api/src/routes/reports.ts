import {
  dashboardQuery,
  dashboardReply,
  field,
  movementListQuery,
  movementListReply,
  positionsReply,
  visitListQuery,
  visitListReply,
  visitReply,
} from "@fieldvisit/shared";
import { createRoute } from "@hono/zod-openapi";
import * as z from "zod";
import { bearer, createRouter, errorResponses, json } from "../lib/openapi";
import { signedIn } from "../middleware/auth";
import { dashboard } from "../reports/dashboard";
import { findVisit, listMovements, listPositions, listVisits } from "../reports/lists";

const reading = { method: "get", security: bearer, middleware: signedIn() } as const;

export const reportRoutes = createRouter();

reportRoutes.openapi(
  createRoute({
    ...reading,
    path: "/reports/dashboard",
    summary: "Each representative's figures for a period, and sales",
    request: { query: dashboardQuery },
    responses: { 200: json(dashboardReply, "The figures"), ...errorResponses },
  }),
  async (context) =>
    context.json(await dashboard(context.var.services, context.var.viewer, context.req.valid("query")), 200),
);

reportRoutes.openapi(
  createRoute({
    ...reading,
    path: "/visits",
    summary: "Visits, newest first",
    request: { query: visitListQuery },
    responses: { 200: json(visitListReply, "One page"), ...errorResponses },
  }),
  async (context) => {
    const { services, viewer } = context.var;
    return context.json(await listVisits(services.database.db, viewer, context.req.valid("query")), 200);
  },
);

reportRoutes.openapi(
  createRoute({
    ...reading,
    path: "/visits/{id}",
    summary: "One visit",
    request: { params: z.object({ id: field.id }) },
    responses: { 200: json(visitReply, "The visit"), ...errorResponses },
  }),
  async (context) => {
    const { services, viewer } = context.var;
    return context.json({ visit: await findVisit(services.database.db, viewer, context.req.valid("param").id) }, 200);
  },
);

reportRoutes.openapi(
  createRoute({
    ...reading,
    path: "/movements",
    summary: "Stock movements, newest first",
    request: { query: movementListQuery },
    responses: { 200: json(movementListReply, "One page"), ...errorResponses },
  }),
  async (context) => {
    const { services, viewer } = context.var;
    return context.json(await listMovements(services.database.db, viewer, context.req.valid("query")), 200);
  },
);

reportRoutes.openapi(
  createRoute({
    ...reading,
    path: "/team/positions",
    summary: "Each representative's latest position",
    responses: { 200: json(positionsReply, "The positions"), ...errorResponses },
  }),
  async (context) => {
    const { services, viewer } = context.var;
    return context.json({ positions: await listPositions(services.database.db, viewer) }, 200);
  },
);
