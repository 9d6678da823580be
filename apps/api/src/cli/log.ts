import type { IncomingMessage, ServerResponse } from "node:http";
import { type Logger, pino } from "pino";
import { innermost } from "./failure";

/** Without its other fields: a database error's `detail` quotes the row, which may be a position or a password hash. */
function describeError(error: unknown): object {
  const { name, message, stack, code } = innermost(error) as NodeJS.ErrnoException;
  return { name, message, code, stack };
}

export const createLog = (level: string): Logger =>
  pino({
    level,
    timestamp: pino.stdTimeFunctions.isoTime,
    formatters: { level: (label) => ({ level: label }) },
    serializers: { error: describeError },
  });

/** Nothing that a client sends is logged but the method and the path. */
export function logRequest(log: Logger, { method, url = "" }: IncomingMessage, response: ServerResponse): void {
  const started = performance.now();
  const [path] = url.split("?", 1);
  response.once("close", () => {
    const line = { method, path, status: response.statusCode, ms: Math.round(performance.now() - started) };
    log[path === "/health" ? "debug" : "info"](line, response.writableFinished ? "Answered" : "Cut off");
  });
}
