import {
  type Delivery,
  distanceToPhysician,
  type Fix,
  fixFlags,
  isExpired,
  type Outcome,
  type Physician,
  type Promotion,
  type Receipt,
  Refusal,
  type StockLot,
  type VisitFlag,
} from "@fieldvisit/shared";

/** The open visit. It lives in a table of its own, which no pull touches. */
export interface VisitDraft {
  id: string;
  physicianId: string;
  routeId: string | null;
  localDate: string;
  startedAt: string;
  fix: Fix;
  distanceFromPhysicianM: number | null;
  productIdsPresented: string[];
  /** In the order shown, each with the products that it marked, so that undoing it unmarks only those. */
  promotions: { id: string; markedProductIds: string[] }[];
  /** One line for each lot, so a line's cap is the lot's stock. */
  deliveries: Delivery[];
  receipt: Receipt | null;
  outcome: Outcome | null;
  note: string;
  nextStep: string;
}

/** A lot, with what it held before the open visit took from it. */
export type DeliverableLot = Pick<StockLot, "id" | "productId" | "expiry"> & { qtyBeforeVisit: number };

/** The flags that the visit's start earns, against the physician's location as it is now. */
export function startFlags(
  { fix, startedAt }: Pick<VisitDraft, "fix" | "startedAt">,
  physician: Physician | undefined,
): VisitFlag[] {
  return fixFlags({ ...fix, startedAt, fixAt: fix.at, distanceFromPhysicianM: distanceToPhysician(fix, physician) });
}

export function withProduct(draft: VisitDraft, productId: string, presented: boolean): VisitDraft {
  if (draft.productIdsPresented.includes(productId) === presented) return draft;
  const others = (ids: string[]): string[] => ids.filter((id) => id !== productId);
  return {
    ...draft,
    productIdsPresented: presented ? [...draft.productIdsPresented, productId] : others(draft.productIdsPresented),
    promotions: draft.promotions.map((shown) => ({ ...shown, markedProductIds: others(shown.markedProductIds) })),
  };
}

export function withPromotion(draft: VisitDraft, promotion: Pick<Promotion, "id" | "productIds">): VisitDraft {
  if (draft.promotions.some((shown) => shown.id === promotion.id)) return draft;
  const markedByHand = (id: string): boolean =>
    draft.productIdsPresented.includes(id) && !draft.promotions.some((shown) => shown.markedProductIds.includes(id));
  return {
    ...draft,
    productIdsPresented: [...new Set([...draft.productIdsPresented, ...promotion.productIds])],
    promotions: [
      ...draft.promotions,
      { id: promotion.id, markedProductIds: promotion.productIds.filter((id) => !markedByHand(id)) },
    ],
  };
}

export function withoutPromotion(draft: VisitDraft, promotionId: string): VisitDraft {
  const marked = draft.promotions.find((shown) => shown.id === promotionId)?.markedProductIds ?? [];
  const promotions = draft.promotions.filter((shown) => shown.id !== promotionId);
  const stays = (id: string): boolean =>
    !marked.includes(id) || promotions.some((shown) => shown.markedProductIds.includes(id));
  return { ...draft, promotions, productIdsPresented: draft.productIdsPresented.filter(stays) };
}

/** Refuses a quantity that the lot cannot give on that day. */
export function assertDeliverable(lot: Pick<StockLot, "expiry">, qty: number, onHand: number, day: string): void {
  if (!Number.isInteger(qty) || qty < 1) throw new Refusal("invalid", "Enter a whole number of units");
  if (isExpired(lot, day)) throw new Refusal("lot_expired", "This lot has expired and cannot be delivered");
  if (qty > onHand) throw new Refusal("over_stock", "That is more than you have on hand in this lot");
}

/** Sets how many units of a lot are delivered; 0 removes the line. Any change voids the signature. */
export function withSample(
  draft: VisitDraft,
  lot: DeliverableLot,
  qty: number,
  day: string,
  newId: () => string,
): VisitDraft {
  const line = draft.deliveries.find((delivery) => delivery.stockLotId === lot.id);
  if (qty === (line?.qty ?? 0)) return draft;
  if (qty === 0) return { ...draft, receipt: null, deliveries: draft.deliveries.filter((other) => other !== line) };

  // A line can always go down, even if the lot has since expired or shrunk.
  const isReduction = line && Number.isInteger(qty) && qty > 0 && qty < line.qty;
  if (!isReduction) assertDeliverable(lot, qty, lot.qtyBeforeVisit, day);
  if (draft.outcome === "absent") throw new Refusal("absent", "Samples cannot be delivered to an absent physician");
  const deliveries = line
    ? draft.deliveries.map((other) => (other === line ? { ...line, qty } : other))
    : [...draft.deliveries, { id: newId(), stockLotId: lot.id, qty }];
  return { ...draft, receipt: null, deliveries };
}

export function withOutcome(draft: VisitDraft, outcome: Outcome | null): VisitDraft {
  if (outcome === "absent" && draft.deliveries.length > 0) {
    throw new Refusal("absent", "Remove the samples before marking the physician absent");
  }
  return { ...draft, outcome };
}
