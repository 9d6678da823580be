import { isRunning, type Product, type Promotion } from "@fieldvisit/shared";
import type { Reader } from "../store/Reader";

export type PromotionWithProducts = Promotion & { products: Product[] };

/** Running on the day, or still to start. The first to start comes first. */
export const promotionsNotEnded = (db: Reader, day: string): Promise<Promotion[]> =>
  db.list("promotions", "WHERE doc ->> 'endDate' >= ? ORDER BY doc ->> 'startDate', doc ->> 'title'", day);

async function withProducts(db: Reader, promotions: Promotion[]): Promise<PromotionWithProducts[]> {
  const products = await db.byId("products", [...new Set(promotions.flatMap(({ productIds }) => productIds))]);
  return promotions.map((promotion) => ({
    ...promotion,
    products: promotion.productIds.flatMap((id) => products.get(id) ?? []),
  }));
}

export async function activePromotions(db: Reader, day: string): Promise<PromotionWithProducts[]> {
  const notEnded = await promotionsNotEnded(db, day);
  return withProducts(
    db,
    notEnded.filter((promotion) => isRunning(promotion, day)),
  );
}

export async function promotionWithProducts(db: Reader, id: string): Promise<PromotionWithProducts | undefined> {
  const promotion = await db.get("promotions", id);
  return promotion && (await withProducts(db, [promotion]))[0];
}
