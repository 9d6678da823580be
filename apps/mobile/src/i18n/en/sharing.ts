export const sharing = {
  title: "Location sharing",
  introOverline: "Before you start",
  introTitle: "When your position is shared",
  introAction: "Continue",
  introNext: "Your device asks for permission next. You can read this again in Settings.",
  points: {
    shift: {
      title: "During your working day",
      detail:
        "From Start day, also with the app in the background. It stops at End day, after your route's last visit, at sign-out or after 12 hours, whichever comes first.",
    },
    open: {
      title: "While the app is open",
      detail: "Outside your working day, only while the app is on screen. Never at any other time.",
    },
    what: {
      title: "Every 5 minutes or 200 m",
      detail: "With no signal, the last 500 positions wait on this device. A visit also records where it started.",
    },
    who: {
      title: "Seen by your supervisor and administrators",
      detail: "They see your last position and its time. Your company's server keeps positions for 90 days.",
    },
  },
  notYou: "Your position is not shared",
  onlyReps: "Only representatives share theirs: during their working day, and while their app is open.",
  startDay: "Start day",
  endDay: "End day",
  offShift: "Off duty",
  onShift: "On duty since {{time}}",
  whileOpen: "Sharing your position while the app is open",
  inBackground: "Sharing your position, in the background too",
  blocked: "Your position cannot be shared. Check this device's location settings",
  serviceTitle: "Sharing your position",
  serviceBody: "Until End day, your route's last visit, or 12 hours.",
} as const;
