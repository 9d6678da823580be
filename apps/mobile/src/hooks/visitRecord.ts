import { storedVisit, type VisitNames, visitNames } from "@fieldvisit/device";
import { everDelivered, type Visit, visitReply } from "@fieldvisit/shared";
import type { UseQueryResult } from "@tanstack/react-query";
import { useDeviceQuery, useDeviceSearch } from "./device";
import { useServerQuery } from "./server";

type VisitQuery = Pick<UseQueryResult<Visit | null>, "data" | "error"> & Pick<UseQueryResult<unknown>, "refetch">;

/** From the device if it holds the visit, and otherwise from the server: an administrator's holds none. */
export function useVisitRecord(visitId: string): VisitQuery {
  const stored = useDeviceQuery(storedVisit, visitId);
  const askServer = stored.data === null;
  const remote = useServerQuery(`/visits/${encodeURIComponent(visitId)}`, visitReply, {}, { enabled: askServer });
  return askServer ? { data: remote.data?.visit, error: remote.error, refetch: remote.refetch } : stored;
}

export function useVisitNames(visit: Visit): UseQueryResult<VisitNames | null> {
  const { physicianId, repId, productIdsPresented, promotionIds } = visit;
  const lotIds = everDelivered(visit).map((line) => line.stockLotId);
  return useDeviceSearch(visitNames, { physicianId, repId, productIdsPresented, promotionIds, lotIds });
}
