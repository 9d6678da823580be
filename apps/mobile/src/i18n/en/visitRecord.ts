export const visitRecord = {
  outcomes: { interested: "Interested", neutral: "Neutral", not_interested: "Not interested", absent: "Absent" },
  statuses: { planned: "Planned", in_progress: "In progress", completed: "Completed", missed: "Missed" },
  samples_one: "{{count}} sample",
  samples_other: "{{count}} samples",
  flags: {
    "off-site": { label: "Off-site", meaning: "Started more than {{offSite}} from the physician's office." },
    "no-physician-location": {
      label: "No office location",
      meaning: "The physician had no location on record, so the distance is unknown.",
    },
    "low-accuracy": { label: "Weak GPS fix", meaning: "The position may be out by more than {{lowAccuracy}}." },
    "stale-fix": { label: "Old GPS fix", meaning: "The position was taken more than {{staleFix}} before the start." },
    "mock-location": { label: "Simulated location", meaning: "The device reported that the position was simulated." },
    "left-open": { label: "Left open", meaning: "Ended more than {{leftOpenHours}} hours after it started." },
    unsigned: { label: "Not signed", meaning: "A sample that needs the physician's signature has none." },
    corrected: { label: "Samples corrected", meaning: "The samples were changed after the visit was closed." },
    "clock-skew": {
      label: "Device clock was wrong",
      meaning: "The device's clock was out by more than {{clockSkew}}, so the times may be too.",
    },
    "stock-shortfall": {
      label: "Stock shortfall",
      meaning: "More was delivered than the office had on record. The lot was adjusted to end at zero.",
    },
  },
  receipt: {
    title: "Sample receipt",
    line: "Lot {{lot}} · Expires {{expiry}}",
    total: "Total units",
    signature: "Signature of {{name}}",
    signed: "Signed by {{name}}, {{time}}",
  },
  state: {
    onDevice: "Saved on this device",
    sending: "It is being sent to the server.",
    waiting: "It is sent as soon as there is a connection.",
    sent: "Sent",
    sentMeaning: "The server has this record.",
    refused: "Refused by the server",
    refusedMeaning: "{{reason}}. It is kept on this device and tried again. Open the visit to correct it.",
  },
} as const;
