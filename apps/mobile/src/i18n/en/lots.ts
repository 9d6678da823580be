export const lots = {
  lot: "Lot {{lot}}",
  expires: "Expires {{day}}",
  expiredOn: "Expired {{day}}",
  onHand: "on hand",
  expiringSoon: "Expiring within {{days}} days",
  blocks: { expired: "Expired", empty: "Out of stock" },
  cannotDeliver: { expired: "Expired: cannot be delivered", empty: "None left to deliver" },
  unknownProduct: "Unknown product",
  movements: { allocation: "Allocation", delivery: "Delivery", adjustment: "Adjustment" },
} as const;
