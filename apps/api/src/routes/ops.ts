import {
  describeIssue,
  EPOCH_CHANGED,
  MAX_BATCH_BYTES,
  MAX_OPS_PER_BATCH,
  opEnvelope,
  opsReply,
  opsRequest,
} from "@fieldvisit/shared";
import * as z from "zod";
import { ApiError, signInAgain } from "../lib/errors";
import { bearer, createRouter, errorResponses, json, jsonBody } from "../lib/openapi";
import { signedIn } from "../middleware/auth";
import { limitBody, readJson } from "../middleware/limits";
import { applyOps } from "../ops/apply";

const tooManyOps = z.object({ ops: z.custom((ops) => Array.isArray(ops) && ops.length > MAX_OPS_PER_BATCH) });

export const opsRoutes = createRouter();

// Described apart from its handler, because the body may be gzipped and each op is checked on its own.
opsRoutes.openAPIRegistry.registerPath({
  method: "post",
  path: "/ops",
  summary: "Apply queued ops in order",
  security: bearer,
  request: { body: jsonBody(opsRequest.extend({ ops: z.array(opEnvelope).max(MAX_OPS_PER_BATCH) })) },
  responses: { 200: json(opsReply, "A result for each op, in order"), ...errorResponses },
});

opsRoutes.post("/ops", signedIn(), limitBody(MAX_BATCH_BYTES), async (context) => {
  const { services, viewer } = context.var;
  const body = await readJson(context.req, MAX_BATCH_BYTES);
  if (tooManyOps.safeParse(body).success) {
    throw new ApiError(413, "too_large", `Send at most ${MAX_OPS_PER_BATCH} ops at a time`);
  }
  const { data: request, error } = opsRequest.safeParse(body);
  if (!request) throw new ApiError(400, "invalid_input", describeIssue(error));
  if (request.userId && request.userId !== viewer.id) throw signInAgain();
  if (request.epoch !== undefined && request.epoch !== viewer.epoch) {
    throw new ApiError(409, EPOCH_CHANGED, "Your role, your team or the server's data has changed. Sync again");
  }
  return context.json({ results: await applyOps(services, viewer, request.ops, request.sentAt) });
});
