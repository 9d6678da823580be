import { users } from "@fieldvisit/db";
import { loginRequest, passwordChangeRequest, refreshRequest, sessionReply } from "@fieldvisit/shared";
import type { HttpBindings } from "@hono/node-server";
import { createRoute } from "@hono/zod-openapi";
import { eq } from "drizzle-orm";
import type { Context } from "hono";
import { isRightPassword } from "../accounts/passwords";
import { refreshSession, signIn, signOut } from "../accounts/sessions";
import { changeUser } from "../accounts/users";
import { ApiError } from "../lib/errors";
import { bearer, createRouter, errorResponses, json, jsonBody } from "../lib/openapi";
import type { AppEnv } from "../lib/services";
import { signedIn } from "../middleware/auth";
import { limitForm } from "../middleware/limits";

const sessionResponses = { 200: json(sessionReply, "The tokens and their user"), ...errorResponses };
const emptyResponses = { 204: { description: "Done" }, ...errorResponses };

/** The client as the outermost trusted proxy saw it. Whatever stands before that in the header, the client wrote. */
function addressOf(context: Context<AppEnv>): string {
  const peer = (context.env as Partial<HttpBindings> | undefined)?.incoming?.socket.remoteAddress ?? "";
  const hops = [...(context.req.header("x-forwarded-for")?.split(",") ?? []), peer];
  const address = hops.at(-1 - (context.var.services.trustedProxies ?? 0)) ?? peer;
  // Some proxies add the client's port, which changes with every connection.
  return address.trim().replace(/(?<=^[\d.]+|\]):\d+$/, "");
}

export const authRoutes = createRouter();

authRoutes.openapi(
  createRoute({
    method: "post",
    path: "/auth/login",
    summary: "Sign in",
    middleware: limitForm,
    request: { body: jsonBody(loginRequest) },
    responses: sessionResponses,
  }),
  async (context) => {
    const { email, password } = context.req.valid("json");
    return context.json(await signIn(context.var.services, { email, address: addressOf(context) }, password), 200);
  },
);

authRoutes.openapi(
  createRoute({
    method: "post",
    path: "/auth/refresh",
    summary: "Trade a refresh token for new tokens",
    middleware: limitForm,
    request: { body: jsonBody(refreshRequest) },
    responses: sessionResponses,
  }),
  async (context) =>
    context.json(await refreshSession(context.var.services, context.req.valid("json").refreshToken), 200),
);

authRoutes.openapi(
  createRoute({
    method: "post",
    path: "/auth/logout",
    summary: "End one sign-in",
    middleware: limitForm,
    request: { body: jsonBody(refreshRequest) },
    responses: emptyResponses,
  }),
  async (context) => {
    await signOut(context.var.services, context.req.valid("json").refreshToken);
    return context.body(null, 204);
  },
);

authRoutes.openapi(
  createRoute({
    method: "post",
    path: "/auth/password",
    summary: "Change your password, and sign your other devices out",
    security: bearer,
    middleware: [signedIn(), limitForm],
    request: { body: jsonBody(passwordChangeRequest) },
    responses: emptyResponses,
  }),
  async (context) => {
    const { services, viewer, sessionId } = context.var;
    const { current, next } = context.req.valid("json");
    const [account] = await services.database.db.select().from(users).where(eq(users.id, viewer.id));
    const attempt = { email: viewer.email, address: addressOf(context) };
    if (!(await isRightPassword(services, attempt, current, account?.passwordHash))) {
      throw new ApiError(400, "wrong_password", "Your current password is incorrect");
    }
    await changeUser(services, viewer.id, { password: next }, sessionId);
    return context.body(null, 204);
  },
);
