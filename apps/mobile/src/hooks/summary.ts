import { dayPlan, type Reader } from "@fieldvisit/device";
import type { Visit } from "@fieldvisit/shared";
import { CommonActions } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { type NextStop, nextStopOf } from "@/components/today/stops";
import { haptics } from "@/lib/haptics";
import { useAppNavigation } from "@/navigation/routes";
import { deviceQuery, useDevice } from "./device";
import { useToday } from "./time";

export interface Summary {
  visit: Visit;
  name: string;
  next: NextStop | undefined;
}

export async function summaryOf(db: Reader, visitId: string, today: string): Promise<Summary | undefined> {
  const [visit, plan] = await Promise.all([db.get("visits", visitId), dayPlan(db, today)]);
  if (!visit) return undefined;
  const physician = await db.get("physicians", visit.physicianId);
  return { visit, name: physician?.name ?? "", next: nextStopOf(plan, db.userId) };
}

/** The summary takes the place of the brief and the visit, so that Back leads to the tabs. */
export function useShowSummary(): (visitId: string) => Promise<void> {
  const navigation = useAppNavigation();
  const client = useQueryClient();
  const device = useDevice();
  const today = useToday();
  return async (visitId) => {
    haptics.success();
    // Once the screens are changing, each step of this read would wait behind a frame.
    await client.prefetchQuery(deviceQuery(device, summaryOf, visitId, today));
    navigation.dispatch((state) =>
      CommonActions.reset({
        ...state,
        index: 1,
        routes: [...state.routes.slice(0, 1), { name: "VisitSummary", params: { visitId } }],
      }),
    );
  };
}
