import type { Role } from "@fieldvisit/shared";
import type { MiddlewareHandler } from "hono";
import { authenticate } from "../accounts/sessions";
import { ApiError } from "../lib/errors";
import type { AppEnv } from "../lib/services";

export const bearerToken = (authorization = ""): string => /^Bearer +(\S+)$/i.exec(authorization)?.[1] ?? "";

/** Admits a signed-in user, of one of these roles if any are given. */
export function signedIn(...roles: Role[]): MiddlewareHandler<AppEnv> {
  return async (context, next) => {
    const token = bearerToken(context.req.header("authorization"));
    const { viewer, sessionId } = await authenticate(context.var.services, token);
    if (roles.length > 0 && !roles.includes(viewer.role)) {
      throw new ApiError(403, "forbidden", "Your role does not allow this. Ask an administrator");
    }
    context.set("viewer", viewer);
    context.set("sessionId", sessionId);
    context.header("Cache-Control", "no-store");
    await next();
  };
}
