import type { DayPlan, DayStop } from "@fieldvisit/device";
import { isVisitable, type Physician } from "@fieldvisit/shared";

export interface NextStop {
  physician: Physician;
  order: number;
  total: number;
}

/** The first stop of the route that is still to be visited, and can be. */
export function nextStopOf({ stops }: DayPlan, repId: string): NextStop | undefined {
  const index = stops.findIndex(
    ({ status, physician }) => status === "planned" && physician && isVisitable(physician, repId),
  );
  const physician = stops[index]?.physician;
  return physician && { physician, order: index + 1, total: stops.length };
}

export const completedCount = (stops: DayStop[]): number => stops.filter(({ status }) => status === "completed").length;
