import type { DayPlan, DayStop } from "@fieldvisit/device";
import { locationOf, type PlacedStop } from "@fieldvisit/shared";
import { useMemo, useState } from "react";
import { toastError } from "@/components/ui";
import { useDevice } from "./device";

export type MappedStop = DayStop & PlacedStop;

/** A route's stops with their locations. A new order shows at once, before the store has it, so that a dropped row stays put. */
export function useRouteStops(
  plan: DayPlan,
  routeId: string,
): { stops: MappedStop[]; reorder: (stops: MappedStop[]) => void } {
  const { queue } = useDevice();
  const [wanted, setWanted] = useState<{ stops: MappedStop[]; over: DayPlan } | null>(null);
  const stored = useMemo(() => plan.stops.map((stop) => ({ ...stop, point: locationOf(stop.physician) })), [plan]);

  function reorder(stops: MappedStop[]): void {
    setWanted({ stops, over: plan });
    queue
      .save("routeOrder", routeId, { physicianIds: stops.map((stop) => stop.physicianId) })
      .catch((error: unknown) => {
        setWanted(null);
        toastError(error);
      });
  }

  return { stops: wanted?.over === plan ? wanted.stops : stored, reorder };
}
