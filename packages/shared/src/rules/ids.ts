import { v5 } from "uuid";

// Stored data depends on this value and on the spelling of the names below.
const NAMESPACE = "6f0c1d52-8a3e-4b79-9c41-2e7d5a90b3f8";

/** The same parts give the same UUID on every device and on the server. */
export const derivedId = (...parts: string[]): string => v5(JSON.stringify(parts), NAMESPACE);

export const lotIdOf = (lot: { repId: string; productId: string; lot: string; expiry: string }): string =>
  derivedId("lot", lot.repId, lot.productId, lot.lot.toUpperCase(), lot.expiry);

export const routeIdOf = (repId: string, date: string): string => derivedId("route", repId, date);
