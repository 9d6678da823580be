import { type PhysicianSearch, searchPhysicians } from "@fieldvisit/device";
import type { PayloadInput, Physician } from "@fieldvisit/shared";
import { hashKey, type UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { toast } from "@/components/ui";
import { useDevice, useDeviceSearch } from "./device";

const PAGE = 40;

export type PhysicianFilter = Omit<PhysicianSearch, "limit">;

/** A search that doubles its length on `more`, and starts again from one page when the filter changes. */
export function usePhysicianPages(filter: PhysicianFilter): {
  query: UseQueryResult<Physician[] | null>;
  more: () => void;
} {
  const key = hashKey([filter]);
  const [grown, setGrown] = useState({ key, limit: PAGE });
  const limit = grown.key === key ? grown.limit : PAGE;
  const query = useDeviceSearch(searchPhysicians, { ...filter, limit });
  const more = (): void => {
    if (query.data?.length === limit) setGrown({ key, limit: limit * 2 });
  };
  return { query, more };
}

/** Queues a decision on a pending physician, and says so. */
export function useReview(): (physician: Physician, review: PayloadInput<"physicianReview">) => Promise<void> {
  const { t } = useTranslation();
  const { queue } = useDevice();
  return async ({ id, name }, review) => {
    await queue.save("physicianReview", id, review);
    toast(t(`physicians.approvals.done.${review.decision}`, { name }));
  };
}
