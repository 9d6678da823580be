import { type Session, sessionReply } from "@fieldvisit/shared";
import { jsonAs, noContent, type ReadReply, request, type RequestOptions, type Server } from "./request";
import { RequestError, SESSION_EXPIRED } from "./RequestError";

export const signIn = (server: Server, email: string, password: string): Promise<Session> =>
  request(server, "/auth/login", jsonAs(sessionReply), { json: { email, password } });

export interface SessionKeeper {
  /** Stores a refreshed session. It is awaited before the new tokens are used. */
  save(session: Session): Promise<void>;
  /** The server refused the refresh token, so the user must sign in again. */
  onExpired(): void;
}

/** Requests as the signed-in user. An expired token gets one refresh attempt. */
export class ApiClient {
  private refreshing: Promise<void> | null = null;

  constructor(
    readonly server: Server,
    private current: Session,
    private readonly keeper: SessionKeeper,
  ) {}

  get session(): Session {
    return this.current;
  }

  async request<Reply>(path: string, read: ReadReply<Reply>, options: RequestOptions = {}): Promise<Reply> {
    const send = ({ accessToken }: Session): Promise<Reply> =>
      request(this.server, path, read, {
        ...options,
        headers: { ...options.headers, Authorization: `Bearer ${accessToken}` },
      });
    const used = this.current;
    try {
      return await send(used);
    } catch (error) {
      if (!(error instanceof RequestError) || error.status !== 401) throw error;
      if (this.current === used) await this.refresh(options.signal);
      return send(this.current);
    }
  }

  signOut(): Promise<void> {
    return request(this.server, "/auth/logout", noContent, { json: { refreshToken: this.current.refreshToken } });
  }

  private refresh(signal?: AbortSignal): Promise<void> {
    this.refreshing ??= this.exchangeRefreshToken(signal).finally(() => (this.refreshing = null));
    return this.refreshing;
  }

  private async exchangeRefreshToken(signal?: AbortSignal): Promise<void> {
    try {
      const json = { refreshToken: this.current.refreshToken };
      const next = await request(this.server, "/auth/refresh", jsonAs(sessionReply), { json, signal });
      await this.keeper.save(next);
      this.current = next;
    } catch (error) {
      // Only our own server's refusal signs the user out: a proxy's 401 or a dead link does not.
      if (!(error instanceof RequestError) || error.status !== 401 || error.isOffline) throw error;
      this.keeper.onExpired();
      throw new RequestError(SESSION_EXPIRED, "Sign in again to continue. Your records are kept on this device", 401);
    }
  }
}
