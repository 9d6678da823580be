import { lotBlock } from "@fieldvisit/shared";
import type { ShelfProduct, VisitShelf } from "../queries/liveVisit";

export type SuggestionReason = "lastVisit" | "promotion";

export interface Suggestion {
  product: ShelfProduct;
  reason: SuggestionReason | undefined;
}

/** Active products, likeliest first: the last visit's, those of running promotions, those in the bag, then the rest. */
export function suggestedProducts(shelf: VisitShelf, lastPresented: readonly string[], stockDay: string): Suggestion[] {
  const active = shelf.products.filter((product) => product.active);
  const promoted = new Set(shelf.promotions.flatMap((promotion) => promotion.productIds));
  const inBag = active.filter((product) => product.lots.some((lot) => !lotBlock(lot, stockDay)));
  const byId = new Map(active.map((product) => [product.id, product]));
  const ids = new Set([...lastPresented, ...promoted, ...inBag.map((product) => product.id), ...byId.keys()]);
  return [...ids].flatMap((id): Suggestion[] => {
    const product = byId.get(id);
    const reason = lastPresented.includes(id) ? "lastVisit" : promoted.has(id) ? "promotion" : undefined;
    return product ? [{ product, reason }] : [];
  });
}
