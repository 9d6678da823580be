import { fold, type Objective, type Product, type Promotion, type Route, type User } from "@fieldvisit/shared";
import type { Reader } from "../store/Reader";
import { activeReps } from "./users";

/** In order of name. */
export async function allProducts(db: Reader): Promise<Product[]> {
  const keyed = (await db.list("products")).map((product) => ({ product, key: fold(product.name) }));
  return keyed.sort((a, b) => (a.key < b.key ? -1 : 1)).map(({ product }) => product);
}

/** The last to end comes first. */
export const allPromotions = (db: Reader): Promise<Promotion[]> =>
  db.list("promotions", "ORDER BY doc ->> 'endDate' DESC, doc ->> 'title'");

/** One representative's, or everyone's. The latest period comes first. */
export const listObjectives = (db: Reader, { repId, limit }: { repId?: string; limit: number }): Promise<Objective[]> =>
  db.list(
    "objectives",
    "WHERE rep_id = coalesce(?, rep_id) ORDER BY doc ->> 'periodEnd' DESC, rep_id, doc ->> 'metric' DESC LIMIT ?",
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
