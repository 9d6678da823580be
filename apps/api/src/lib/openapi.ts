import { describeIssue, errorReply } from "@fieldvisit/shared";
import { OpenAPIHono } from "@hono/zod-openapi";
import type { ZodType } from "zod";
import { ApiError } from "./errors";
import type { AppEnv } from "./services";

interface JsonContent<Schema> {
  description: string;
  content: { "application/json": { schema: Schema } };
}

/** A group of routes whose invalid input is answered in our error shape. */
export const createRouter = (): OpenAPIHono<AppEnv> =>
  new OpenAPIHono<AppEnv>({
    defaultHook: (result) => {
      if (!result.success) throw new ApiError(400, "invalid_input", describeIssue(result.error));
    },
  });

export const json = <Schema extends ZodType>(schema: Schema, description: string): JsonContent<Schema> => ({
  description,
  content: { "application/json": { schema } },
});

export const jsonBody = <Schema extends ZodType>(schema: Schema): JsonContent<Schema> & { required: true } => ({
  ...json(schema, "JSON in UTF-8"),
  required: true,
});

export const binary = { schema: { type: "string", format: "binary" } } as const;
export const errorResponses = { default: json(errorReply, "What went wrong, and what to do about it") };
export const bearer = [{ bearer: [] }];
