import type { Objective, Product, Promotion, Route, User } from "@fieldvisit/shared";
import type { Reader } from "../store/Reader";
import { inNameOrder } from "./order";
import { activeReps } from "./users";

/** In order of name. */
export const allProducts = async (db: Reader): Promise<Product[]> =>
  inNameOrder(await db.list("products"), (product) => product.name);

/** The last to end comes first. */
export const allPromotions = (db: Reader): Promise<Promotion[]> =>
  db.list("promotions", "ORDER BY doc ->> 'endDate' DESC, doc ->> 'title'");

/** One representative's, or everyone's. The latest period comes first, and then the order is by name. */
export const listObjectives = (db: Reader, { repId, limit }: { repId?: string; limit: number }): Promise<Objective[]> =>
  db.list(
    "objectives",
    `WHERE rep_id = coalesce(?, rep_id) ORDER BY doc ->> 'periodEnd' DESC,
       (SELECT users.doc ->> 'name' FROM users WHERE users.id = rep_id), rep_id, doc ->> 'metric' DESC LIMIT ?`,
    repId ?? null,
    limit,
  );

/** Units on hand, by representative id. */
export async function unitsByRep(db: Reader): Promise<Record<string, number>> {
  const rows = await db.rows<{ id: string; units: number }>(
    ["lots"],
    "SELECT rep_id AS id, sum(doc ->> 'qtyOnHand') AS units FROM lots GROUP BY rep_id",
  );
  return Object.fromEntries(rows.map(({ id, units }) => [id, units]));
}

export const routeOn = async (db: Reader, repId: string, day: string): Promise<Route | undefined> =>
  (await db.list("routes", "WHERE day = ? AND rep_id = ?", day, repId))[0];

/** Each representative of the team, with their route for the day if they have one. */
export async function teamRoutes(db: Reader, day: string): Promise<{ rep: User; route: Route | undefined }[]> {
  const routes = new Map((await db.list("routes", "WHERE day = ?", day)).map((route) => [route.repId, route]));
  return (await activeReps(db)).map((rep) => ({ rep, route: routes.get(rep.id) }));
}
