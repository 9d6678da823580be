import { field, newUserRequest, userChangeRequest, userRecord } from "@fieldvisit/shared";
import { createRoute } from "@hono/zod-openapi";
import * as z from "zod";
import { changeUser, createUser } from "../accounts/users";
import { bearer, createRouter, errorResponses, json, jsonBody } from "../lib/openapi";
import { signedIn } from "../middleware/auth";
import { limitForm } from "../middleware/limits";

const userReply = json(z.object({ user: userRecord }), "The user");

export const userRoutes = createRouter();

userRoutes.openapi(
  createRoute({
    method: "post",
    path: "/users",
    summary: "Create a user (administrators)",
    security: bearer,
    middleware: [signedIn("admin"), limitForm],
    request: { body: jsonBody(newUserRequest) },
    responses: { 201: userReply, ...errorResponses },
  }),
  async (context) => context.json({ user: await createUser(context.var.services, context.req.valid("json")) }, 201),
);

userRoutes.openapi(
  createRoute({
    method: "patch",
    path: "/users/{id}",
    summary: "Change, disable or reassign a user, or reset their password (administrators)",
    security: bearer,
    middleware: [signedIn("admin"), limitForm],
    request: { params: z.object({ id: field.id }), body: jsonBody(userChangeRequest) },
    responses: { 200: userReply, ...errorResponses },
  }),
  async (context) => {
    const { services, sessionId } = context.var;
    const user = await changeUser(services, context.req.valid("param").id, context.req.valid("json"), sessionId);
    return context.json({ user }, 200);
  },
);
