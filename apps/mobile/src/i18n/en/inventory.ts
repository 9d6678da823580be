export const inventory = {
  tabs: { stock: "Stock", history: "History" },
  units_one: "{{units}} unit",
  units_other: "{{units}} units",
  noStock: "No samples yet",
  noStockHint: "Samples appear here once an administrator has allocated them.",
  noHistory: "No movements yet",
  noHistoryHint: "Allocations and deliveries are listed here.",
} as const;
