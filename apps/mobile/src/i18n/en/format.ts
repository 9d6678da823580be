/** Units, and date-fns patterns. */
export const format = {
  day: { short: "d MMM", medium: "d MMM yyyy", weekday: "EEE d MMM", long: "EEEE d MMMM" },
  time: "HH:mm",
  dateTime: "d MMM yyyy, HH:mm",
  period: "{{from}} – {{to}}",
  metres: "{{value}} m",
  kilometres: "{{value}} km",
  minutes: "{{minutes}} min",
  hoursMinutes: "{{hours}} h {{minutes}} min",
  justNow: "just now",
} as const;
