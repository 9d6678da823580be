import { isUnavailable } from "@fieldvisit/db";
import { Refusal } from "@fieldvisit/shared";
import { DrizzleQueryError } from "drizzle-orm";
import type { ErrorHandler } from "hono";
import { HTTPException } from "hono/http-exception";
import { ApiError } from "../lib/errors";

/** Any failure as the client is told of it. */
export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof Refusal) return new ApiError(error.code === "forbidden" ? 403 : 400, error.code, error.message);
  if (error instanceof HTTPException && error.status < 500) {
    // Hono raises these for a body that is not JSON, or not labelled as JSON.
    return new ApiError(400, "invalid_input", "Send a JSON body, with Content-Type: application/json");
  }
  if (isUnavailable(error)) return new ApiError(503, "unavailable", "The database is out of reach. Try again shortly");
  return new ApiError(500, "internal", "The server failed. Try again, and tell your administrator if it persists");
}

/** Drizzle's wrapper quotes the query's parameters, which are users' data. */
export const loggable = (error: unknown): unknown => (error instanceof DrizzleQueryError ? error.cause : error);

export function answerErrors(report: (error: unknown) => void): ErrorHandler {
  return (error, context) => {
    const { status, code, message } = toApiError(error);
    if (status >= 500) report(loggable(error));
    return context.json({ error: { code, message } }, status);
  };
}
