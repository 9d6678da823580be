import type { OpenSocket } from "@fieldvisit/device";

/** React Native's WebSocket takes headers, which the browser's type of it does not know. */
type WithHeaders = new (url: string, protocols: string[], options: { headers: object }) => WebSocket;

export const openSocket: OpenSocket = (url, accessToken) =>
  new (WebSocket as WithHeaders)(url, [], { headers: { Authorization: `Bearer ${accessToken}` } });
