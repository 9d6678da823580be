import { jsonAs, type RequestOptions } from "@fieldvisit/device";
import { useIsFocused } from "@react-navigation/native";
import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useDevice } from "./device";

/** Asks the server directly, and again after each sync while its screen shows. Offline it fails, and says so. */
export function useServerQuery<Reply>(
  path: string,
  schema: { parse(value: unknown): Reply },
  query: RequestOptions["query"] = {},
  options: { refetchInterval?: number; enabled?: boolean } = {},
): UseQueryResult<Reply> {
  const { api } = useDevice();
  return useQuery({
    ...options,
    enabled: useIsFocused() && options.enabled !== false,
    queryKey: ["server", path, query],
    queryFn: ({ signal }) => api.request(path, jsonAs(schema), { query, signal }),
    placeholderData: keepPreviousData,
  });
}
