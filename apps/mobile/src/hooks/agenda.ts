import { type DayPlan, dayPlan, type ObjectiveProgress, objectivesOn, type Reader } from "@fieldvisit/device";
import { dayOf } from "@fieldvisit/shared";
import type { UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";
import { useDeviceQuery, useDeviceSearch } from "./device";

interface Agenda {
  day: string;
  plan: DayPlan;
  /** The one for the hero: the shortest that counts visits, or else the shortest. */
  main: ObjectiveProgress | undefined;
  others: ObjectiveProgress[];
}

async function agendaOn(db: Reader, day: string): Promise<Agenda> {
  const [plan, objectives] = await Promise.all([dayPlan(db, day), objectivesOn(db, day)]);
  const main = objectives.find(({ metric }) => metric === "visits") ?? objectives[0];
  return { day, plan, main, others: objectives.filter((objective) => objective !== main) };
}

export const useAgenda = (day: string): UseQueryResult<Agenda | null> => useDeviceSearch(agendaOn, day);

/** Reads the day on which the app opened. True, for good, once that has succeeded or failed. */
export function useOpeningAgendaRead(): boolean {
  const [day] = useState(() => dayOf(Date.now()));
  return useDeviceQuery(agendaOn, day).isFetched;
}
