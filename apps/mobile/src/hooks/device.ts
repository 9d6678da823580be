import type { Device, Query, Topic } from "@fieldvisit/device";
import type { User } from "@fieldvisit/shared";
import {
  hashKey,
  keepPreviousData,
  QueryClient,
  type UseQueryOptions,
  type UseQueryResult,
  useQuery,
} from "@tanstack/react-query";
import { createContext, use } from "react";

export const DeviceContext = createContext<Device | null>(null);
export const UserContext = createContext<User | null>(null);

function required<Value>(value: Value | null): Value {
  if (value === null) throw new Error("Used outside a signed-in screen");
  return value;
}

export const useDevice = (): Device => required(use(DeviceContext));
/** The signed-in user as last synced, so a change of role shows without a new sign-in. */
export const useMe = (): User => required(use(UserContext));

// Function names do not survive minifying, so each query gets a number for its cache key.
const queryIds = new Map<unknown, number>();
const topicsByQuery = new Map<string, ReadonlySet<Topic>>();

/** `query` must be a module-level function, and `args` plain JSON. */
export function deviceQuery<Args extends unknown[], Result>(
  device: Device,
  query: Query<Args, Result>,
  ...args: Args
): UseQueryOptions<Result | null> {
  if (!queryIds.has(query)) queryIds.set(query, queryIds.size);
  const queryKey = ["device", queryIds.get(query), ...args];
  return {
    queryKey,
    staleTime: Infinity,
    queryFn({ client, signal }) {
      const refresh = client.getQueryData(queryKey) !== undefined;
      return device.store.read(
        async (db) => {
          // While it waited for its turn, its screen closed or a newer read took its place.
          if (signal.aborted) return null;
          topicsByQuery.set(hashKey(queryKey), db.topicsRead);
          return (await query(db, ...args)) ?? null;
        },
        { refresh },
      );
    },
  };
}

/** Reads the device store, and reads again whenever a table that the query touched changes. */
export function useDeviceQuery<Args extends unknown[], Result>(
  query: Query<Args, Result>,
  ...args: Args
): UseQueryResult<Result | null> {
  return useQuery(deviceQuery(useDevice(), query, ...args));
}

/** The same, for a search or a growing list: the last result stays on screen until the next is ready. */
export function useDeviceSearch<Args extends unknown[], Result>(
  query: Query<Args, Result>,
  ...args: Args
): UseQueryResult<Result | null> {
  return useQuery({ ...deviceQuery(useDevice(), query, ...args), placeholderData: keepPreviousData, gcTime: 0 });
}

export function createQueryClient(): QueryClient {
  // The store answers with no connection, and a server query must fail so that its screen can say why.
  return new QueryClient({ defaultOptions: { queries: { networkMode: "always", retry: false } } });
}

/** Keeps a client's queries in step with the device. Returns a function that stops. */
export function followDevice(client: QueryClient, device: Device): () => void {
  const stops = [
    device.store.onChange((changed) => {
      const predicate = ({ queryHash }: { queryHash: string }): boolean =>
        [...changed].some((topic) => topicsByQuery.get(queryHash)?.has(topic));
      // Dropped, not just marked stale, so that a form never opens on old values.
      client.removeQueries({ predicate, type: "inactive", fetchStatus: "idle" });
      void client.invalidateQueries({ predicate });
    }),
    device.sync.status.subscribe((status, before) => {
      if (status.checkpoint.lastSyncAt === before.checkpoint.lastSyncAt) return;
      void client.invalidateQueries({ queryKey: ["server"] }, { cancelRefetch: false });
    }),
    client.getQueryCache().subscribe(({ type, query }) => {
      if (type === "removed") topicsByQuery.delete(query.queryHash);
      const leftStale = type === "observerRemoved" && query.state.isInvalidated && !query.isActive();
      if (leftStale && topicsByQuery.has(query.queryHash)) client.getQueryCache().remove(query);
    }),
  ];
  return () => {
    for (const stop of stops) stop();
  };
}
