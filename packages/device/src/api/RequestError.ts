/** A request that did not succeed. `code` is the server's, or one of ours when no answer of the server's arrived. */
export class RequestError extends Error {
  constructor(
    readonly code: string,
    message: string,
    readonly status: number | null = null,
    /** The reply's JSON, for an endpoint that explains a failure at length. */
    readonly body: unknown = null,
  ) {
    super(message);
    this.name = "RequestError";
  }

  /** No connection, no answer in time, or an answer from something else, such as a hotel's sign-in page. */
  get isOffline(): boolean {
    return this.code === "unreachable" || this.code === "timeout";
  }
}

export const unreachable = (status: number | null = null, body: unknown = null): RequestError =>
  new RequestError("unreachable", "The server cannot be reached. Check your connection", status, body);

export const SESSION_EXPIRED = "session_expired";
