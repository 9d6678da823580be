import type { PendingOp } from "@fieldvisit/device";
import type { PushedParams } from "@/navigation/routes";

type Destination = { [Name in keyof PushedParams]: { name: Name; params: PushedParams[Name] } }[keyof PushedParams];

/** Where a refused change can be put right: the record's own form, or a screen for the purpose. */
export function correctionRouteOf(op: PendingOp): Destination | undefined {
  if (op.op === "delete") return undefined;
  const inPlace: Destination = { name: "RefusedRecord", params: { opId: op.id } };
  switch (op.entity) {
    case "visit":
      // The start of a visit is replaced by its close.
      return op.payload.status === "in_progress" ? undefined : inPlace;
    case "visitCorrection":
    case "message":
    case "stockMovement":
      return inPlace;
    case "logEntry":
      return { name: "LogEntry", params: { entryId: op.recordId } };
    case "physician":
      return { name: "PhysicianForm", params: { physicianId: op.recordId } };
    case "route":
      return { name: "RouteForm", params: { repId: op.payload.repId, day: op.payload.date } };
    case "product":
      return { name: "ProductForm", params: { productId: op.recordId } };
    case "promotion":
      return { name: "PromotionForm", params: { promotionId: op.recordId } };
    case "objective":
      return { name: "ObjectiveForm", params: { objectiveId: op.recordId } };
    default:
      return undefined;
  }
}
