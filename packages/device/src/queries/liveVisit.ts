import {
  dayOf,
  type Fix,
  isRunning,
  locationOf,
  type Physician,
  type Product,
  type Promotion,
  type StockLot,
  type Visit,
} from "@fieldvisit/shared";
import type { Reader } from "../store/Reader";

async function promotionsOn(db: Reader, day: string): Promise<Promotion[]> {
  const promotions = await db.list("promotions", "ORDER BY doc ->> 'startDate' DESC, doc ->> 'title'");
  return promotions.filter((promotion) => isRunning(promotion, day));
}

export interface ShelfProduct extends Product {
  /** First to expire first. The open visit's lines are not taken off, so a tap on a stepper reads nothing again. */
  lots: StockLot[];
}

/** All that a representative can present or hand over on a day. */
export interface VisitShelf {
  products: ShelfProduct[];
  promotions: Promotion[];
}

export async function visitShelf(db: Reader, day: string): Promise<VisitShelf> {
  const [products, lots, promotions] = await Promise.all([
    db.list("products", "ORDER BY doc ->> 'name' COLLATE NOCASE, doc ->> 'presentation'"),
    db.list("lots", "WHERE rep_id = ? ORDER BY doc ->> 'expiry', doc ->> 'lot'", db.userId),
    promotionsOn(db, day),
  ]);
  const shelf = new Map(products.map((product): [string, ShelfProduct] => [product.id, { ...product, lots: [] }]));
  for (const lot of lots) shelf.get(lot.productId)?.lots.push({ ...lot, qtyOnHand: Math.max(0, lot.qtyOnHand) });
  return { products: [...shelf.values()], promotions };
}

/** What to know before walking in. */
export interface VisitBrief {
  physician: Physician;
  /** The last visit at which the physician was seen. */
  lastMeeting: Visit | undefined;
  /** The latest attempt since then, if it was missed or found them absent. */
  lastAttempt: Visit | undefined;
  samplesThisYear: { productId: string; name: string | null; units: number }[];
  /** Running, and never shown to this physician. */
  newPromotions: Promotion[];
}

// The unary plus keeps SQLite on the physician's index, and off the one that holds all of the representative's visits.
const OWN_VISITS = "physician_id = ? AND +visits.rep_id = ?";

export async function visitBrief(db: Reader, physicianId: string, day: string): Promise<VisitBrief | undefined> {
  const own = [physicianId, db.userId];
  const latest = async (condition: string): Promise<Visit | undefined> =>
    (await db.list("visits", `WHERE ${OWN_VISITS} AND ${condition} ORDER BY started_at DESC LIMIT 1`, ...own))[0];

  const [physician, lastMeeting, lastClosed, samplesThisYear, shown, running] = await Promise.all([
    db.get("physicians", physicianId),
    latest("doc ->> 'outcome' <> 'absent'"),
    latest("status <> 'in_progress'"),
    db.rows<VisitBrief["samplesThisYear"][number]>(
      ["visits", "lots", "products"],
      `SELECT lots.doc ->> 'productId' AS productId, products.doc ->> 'name' AS name, sum(line.value ->> 'qty') AS units
       FROM visits, json_each(visits.doc, '$.deliveries') line
       JOIN lots ON lots.id = line.value ->> 'stockLotId' LEFT JOIN products ON products.id = lots.doc ->> 'productId'
       WHERE ${OWN_VISITS} AND visits.day >= ? GROUP BY productId ORDER BY units DESC, name`,
      ...[...own, `${day.slice(0, 4)}-01-01`],
    ),
    db.rows<{ id: string }>(
      ["visits"],
      `SELECT DISTINCT shown.value AS id FROM visits, json_each(visits.doc, '$.promotionIds') shown WHERE ${OWN_VISITS}`,
      ...own,
    ),
    promotionsOn(db, day),
  ]);
  if (!physician) return undefined;
  return {
    physician,
    lastMeeting,
    lastAttempt: lastClosed?.id === lastMeeting?.id ? undefined : lastClosed,
    samplesThisYear,
    newPromotions: running.filter((promotion) => !shown.some(({ id }) => id === promotion.id)),
  };
}

/** The newest position of a day: the one that the system remembers, or one with which a visit started. */
export async function lastFixOn(db: Reader, day: string, remembered: Fix | null): Promise<Fix | undefined> {
  const visits = await db.list("visits", "WHERE rep_id = ? AND day = ?", db.userId, day);
  const fixes = visits.flatMap(({ startLat: lat, startLng: lng, accuracyM, fixAt: at, mocked }): Fix[] => {
    const point = locationOf({ lat, lng });
    return point && at && accuracyM !== null ? [{ ...point, accuracyM, at, mocked }] : [];
  });
  return [...fixes, ...(remembered ? [remembered] : [])]
    .filter((fix) => dayOf(fix.at) === day)
    .sort((a, b) => b.at.localeCompare(a.at))[0];
}

/** The representative's visits in progress whose draft is on another device. */
export async function visitsOpenElsewhere(db: Reader): Promise<(Visit & { physicianName: string | undefined })[]> {
  const visits = await db.list(
    "visits",
    "WHERE rep_id = ? AND status = 'in_progress' AND id NOT IN (SELECT doc ->> 'id' FROM draft)",
    db.userId,
  );
  const physicians = await db.byId(
    "physicians",
    visits.map((visit) => visit.physicianId),
  );
  return visits.map((visit) => ({ ...visit, physicianName: physicians.get(visit.physicianId)?.name }));
}
