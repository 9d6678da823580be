import { jsonAs, type RequestOptions } from "@fieldvisit/device";
import { useIsFocused } from "@react-navigation/native";
import { useInfiniteQuery, type UseInfiniteQueryResult } from "@tanstack/react-query";
import { useDevice } from "./device";

/** A list that the server pages with `next` and `after`. Like `useServerQuery`, it is read again after each sync. */
export function useServerPages<Page extends { next: string | null }, Item>(
  path: string,
  schema: { parse(value: unknown): Page },
  filter: RequestOptions["query"],
  itemsOf: (page: Page) => Item[],
): { query: UseInfiniteQueryResult<Item[]>; more: () => void } {
  const { api } = useDevice();
  const query = useInfiniteQuery({
    queryKey: ["server", "pages", path, filter],
    enabled: useIsFocused(),
    initialPageParam: undefined as string | undefined,
    queryFn: ({ pageParam, signal }) =>
      api.request(path, jsonAs(schema), { query: { ...filter, after: pageParam }, signal }),
    getNextPageParam: (page) => page.next,
    select: ({ pages }) => pages.flatMap(itemsOf),
  });
  return { query, more: () => void (query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })) };
}
