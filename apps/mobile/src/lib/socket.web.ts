import type { OpenSocket } from "@fieldvisit/device";
import { BEARER_PROTOCOL } from "@fieldvisit/shared";

export const openSocket: OpenSocket = (url, accessToken) => new WebSocket(url, [BEARER_PROTOCOL, accessToken]);
