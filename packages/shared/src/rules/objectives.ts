import type { Metric } from "../schemas/fields";
import type { Objective, Visit } from "../schemas/records";
import { daysFrom, earlier, later } from "./calendar";

export type VisitTally = Pick<Visit, "physicianId" | "status" | "outcome"> & { units: number };

/** What the visits of an objective's period add up to. */
export function achievement(metric: Metric, visits: readonly VisitTally[]): number {
  const completed = visits.filter((visit) => visit.status === "completed");
  switch (metric) {
    case "visits":
      return completed.length;
    case "samples":
      return completed.reduce((sum, visit) => sum + visit.units, 0);
    case "physicians_covered":
      return new Set(completed.filter((visit) => visit.outcome !== "absent").map((visit) => visit.physicianId)).size;
  }
}

/** Capped at 100, and rounded down so that 100 always means met. */
export const progressPercent = (achieved: number, target: number): number =>
  target > 0 ? Math.min(100, Math.floor((achieved * 100) / target)) : 0;

/** The share of an objective's target that falls in a period, by days. */
export function proratedTarget(
  objective: Pick<Objective, "periodStart" | "periodEnd" | "target">,
  from: string,
  to: string,
): number {
  const shared = daysFrom(later(from, objective.periodStart), earlier(to, objective.periodEnd)) + 1;
  return (objective.target * Math.max(0, shared)) / (daysFrom(objective.periodStart, objective.periodEnd) + 1);
}
