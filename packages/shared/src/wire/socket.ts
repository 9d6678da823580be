import * as z from "zod";
import { messageRecord, physicianRecord } from "../schemas/records";
import { errorDetail } from "./errors";
import { opResult } from "./sync";

export const SOCKET_PATH = "/ws";
/** A browser cannot set a header, so it offers this subprotocol and then its token. */
export const BEARER_PROTOCOL = "bearer";
/** The server sends something at least this often. A browser cannot see protocol pings, so it gets a frame too. */
export const HEARTBEAT_MS = 25_000;
/** The close code for a token that has expired, or whose user's access has changed. */
export const CLOSE_UNAUTHORIZED = 4401;

/** The frame that carries each kind of op. Every other kind goes by `POST /ops`. */
export const FRAME_OF_ENTITY: Partial<Record<string, string>> = { message: "message:send", ping: "ping:send" };

export const clientFrame = z.object({
  type: z.string(),
  data: z.looseObject({ id: z.string().max(100), entity: z.string().optional() }),
});

export const serverFrame = z.discriminatedUnion("type", [
  z.object({ type: z.literal("ack"), data: opResult }),
  z.object({ type: z.literal("message:new"), data: messageRecord }),
  z.object({ type: z.literal("approval:changed"), data: physicianRecord }),
  z.object({ type: z.enum(["sync:hint", "heartbeat"]), data: z.object({}) }),
  z.object({ type: z.literal("error"), data: errorDetail }),
]);

export type ServerFrame = z.infer<typeof serverFrame>;
