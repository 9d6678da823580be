import { type PhysicianSearch, searchPhysicians } from "@fieldvisit/device";
import type { PayloadInput, Physician } from "@fieldvisit/shared";
import { useTranslation } from "react-i18next";
import { toast } from "@/components/ui";
import { useDevice } from "./device";
import { type Pages, useDevicePages } from "./pages";

type PhysicianFilter = Omit<PhysicianSearch, "limit">;

export const usePhysicianPages = (filter: PhysicianFilter): Pages<Physician> =>
  useDevicePages(searchPhysicians, filter);

/** Queues a decision on a pending physician, and says so. */
export function useReview(): (physician: Physician, review: PayloadInput<"physicianReview">) => Promise<void> {
  const { t } = useTranslation();
  const { queue } = useDevice();
  return async ({ id, name }, review) => {
    await queue.save("physicianReview", id, review);
    toast(t(`physicians.approvals.done.${review.decision}`, { name }));
  };
}
