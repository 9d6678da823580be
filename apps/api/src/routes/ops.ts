import {
  describeIssue,
  EPOCH_CHANGED,
  MAX_BATCH_BYTES,
  MAX_OPS_PER_BATCH,
  opEnvelope,
  opsReply,
  opsRequest,
  payloadSchemas,
  syncPage,
} from "@fieldvisit/shared";
import * as z from "zod";
import { ApiError, signInAgain } from "../lib/errors";
import { jsonText } from "../lib/jsonText";
import { bearer, createRouter, errorResponses, json, jsonBody } from "../lib/openapi";
import type { AppEnv } from "../lib/services";
import { signedIn } from "../middleware/auth";
import { limitBody, readJson } from "../middleware/limits";
import { applyOps } from "../ops/apply";
import { pullPage } from "../sync/pull";

const tooManyOps = z.object({ ops: z.custom((ops) => Array.isArray(ops) && ops.length > MAX_OPS_PER_BATCH) });

// A longer page would hold up the results on a weak link.
const MAX_PAGE_CHARACTERS = 64_000;

/** The ops are on disk by now, so a page that fails must not fail their reply: the sender's own pull will report it. */
async function pageAfterOps({ services, viewer }: AppEnv["Variables"], since: string): Promise<string | undefined> {
  // The clock has moved since the viewer was loaded.
  const page = await pullPage(services, { ...viewer, latestTick: Infinity }, since).catch(() => undefined);
  return page && page.length <= MAX_PAGE_CHARACTERS ? page : undefined;
}

const describedOp = z.union([
  ...Object.entries(payloadSchemas).map(([entity, payload]) =>
    opEnvelope.extend({ entity: z.literal(entity), op: z.literal("upsert"), payload }),
  ),
  opEnvelope.extend({ op: z.literal("delete") }),
]);

export const opsRoutes = createRouter();

// Described apart from its handler, because the body may be gzipped and each op is checked on its own.
opsRoutes.openAPIRegistry.registerPath({
  method: "post",
  path: "/ops",
  summary: "Apply queued ops in order",
  security: bearer,
  request: { body: jsonBody(opsRequest.extend({ ops: z.array(describedOp).max(MAX_OPS_PER_BATCH) })) },
  responses: {
    200: json(opsReply.extend({ page: syncPage.optional() }), "A result for each op, in order"),
    ...errorResponses,
  },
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
  const results = await applyOps(services, viewer, request.ops, request.sentAt);
  const page = request.since && (await pageAfterOps(context.var, request.since));
  return jsonText(context, `{"results":${JSON.stringify(results)}${page ? `,"page":${page}` : ""}}`);
});
