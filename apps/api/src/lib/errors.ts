import type { ContentfulStatusCode } from "hono/utils/http-status";

/** Ends a request with this status. The message is written for the user. */
export class ApiError extends Error {
  constructor(
    readonly status: ContentfulStatusCode,
    readonly code: string,
    message: string,
  ) {
    super(message);
    this.name = "ApiError";
  }
}

export const signInAgain = (): ApiError => new ApiError(401, "unauthorized", "Your session has ended. Sign in again");

export const tooLarge = (maxBytes: number): ApiError =>
  new ApiError(413, "too_large", `The request is too large. Send at most ${maxBytes / 2 ** 20} MB at a time`);
