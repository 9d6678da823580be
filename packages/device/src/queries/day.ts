import {
  achievement,
  type Objective,
  type Physician,
  type StopStatus,
  stopStatusOf,
  type Visit,
  type VisitTally,
} from "@fieldvisit/shared";
import type { Reader } from "../store/Reader";

export interface DayStop {
  physicianId: string;
  physician: Physician | undefined;
  status: StopStatus;
  /** That day's visits to the physician, earliest first. */
  visits: Visit[];
}

export interface DayPlan {
  routeId: string | null;
  stops: DayStop[];
  /** Physicians visited that day who are not on its route. */
  unplanned: DayStop[];
}

/** The signed-in representative's route and visits on a day. Statuses follow the device's visits, sent or not. */
export async function dayPlan(db: Reader, day: string): Promise<DayPlan> {
  const [[route], visits] = await Promise.all([
    db.list("routes", "WHERE day = ? AND rep_id = ?", day, db.userId),
    db.list("visits", "WHERE rep_id = ? AND day = ? ORDER BY started_at", db.userId, day),
  ]);
  const planned = route?.stops.map((stop) => stop.physicianId) ?? [];
  const everyone = [...new Set([...planned, ...visits.map((visit) => visit.physicianId)])];
  const physicians = await db.byId("physicians", everyone);
  const stops = everyone.map((physicianId): DayStop => {
    const own = visits.filter((visit) => visit.physicianId === physicianId);
    return { physicianId, physician: physicians.get(physicianId), status: stopStatusOf(own), visits: own };
  });
  return { routeId: route?.id ?? null, stops: stops.slice(0, planned.length), unplanned: stops.slice(planned.length) };
}

export interface ObjectiveProgress extends Objective {
  achieved: number;
}

/** The signed-in representative's objectives that cover a day, the shortest period first. */
export async function objectivesOn(db: Reader, day: string): Promise<ObjectiveProgress[]> {
  const objectives = await db.list(
    "objectives",
    `WHERE rep_id = ? AND ? BETWEEN doc ->> 'periodStart' AND doc ->> 'periodEnd'
     ORDER BY julianday(doc ->> 'periodEnd') - julianday(doc ->> 'periodStart'), doc ->> 'metric' DESC`,
    db.userId,
    day,
  );
  const progressOf = async (objective: Objective): Promise<ObjectiveProgress> => {
    const tallies = await db.rows<VisitTally>(
      ["visits"],
      `SELECT physician_id AS physicianId, status, doc ->> 'outcome' AS outcome,
         (SELECT total(value ->> 'qty') FROM json_each(doc, '$.deliveries')) AS units
       FROM visits WHERE rep_id = ? AND day BETWEEN ? AND ?`,
      ...[db.userId, objective.periodStart, objective.periodEnd],
    );
    return { ...objective, achieved: achievement(objective.metric, tallies) };
  };
  return Promise.all(objectives.map(progressOf));
}
