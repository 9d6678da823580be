export const physicians = {
  search: "Search name, specialty or city",
  noMatches: "No physician matches",
  noMatchesHint: "Check the spelling, or try fewer letters.",
  none: "No physicians yet",
  status: { pending: "Pending", approved: "Approved", rejected: "Rejected", merged: "Merged" },
} as const;
