export const log = {
  types: { expense: "Expense", incident: "Incident", note: "Note" },
  add: "Add entry",
  newEntry: "New entry",
  editEntry: "Edit entry",
  type: "Type",
  date: "Date",
  text: "What happened",
  none: "No entries yet",
  noneHint: "Keep expenses, incidents and notes here. Your supervisor can read them.",
  noTeamEntries: "No entries in the last {{days}} days",
  deleteQuestion: "Delete this entry?",
  deleteWarning: "It is removed for you and for your supervisor.",
} as const;
