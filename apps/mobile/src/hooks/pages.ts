import type { Query } from "@fieldvisit/device";
import { hashKey, type UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";
import { useDeviceSearch } from "./device";

const PAGE = 40;

export interface Pages<Item> {
  query: UseQueryResult<Item[] | null>;
  more: () => void;
}

/** A list that doubles its length on `more`, and starts again from one page when the filter changes. */
export function useDevicePages<Filter extends object, Item>(
  list: Query<[NoInfer<Filter> & { limit: number }], Item[]>,
  filter: Filter,
): Pages<Item> {
  const key = hashKey([filter]);
  const [grown, setGrown] = useState({ key, limit: PAGE });
  const limit = grown.key === key ? grown.limit : PAGE;
  const query = useDeviceSearch(list, { ...filter, limit });
  const more = (): void => {
    if (query.data?.length === limit) setGrown({ key, limit: limit * 2 });
  };
  return { query, more };
}
