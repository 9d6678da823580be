export const fix = {
  searching: "Finding your position",
  improving: "Sharpening your position",
  worksOffline: "GPS works with no signal",
  quality: "Accuracy of the position",
  accuracy: "Accurate to {{accuracy}}",
  distance: "{{distance}} from the office",
  noneYet: "No position yet",
  noneYetAdvice: "GPS is weak indoors. Move near a window or a door: the search carries on.",
  openSettings: "Open settings",
  allowInBrowser:
    "Open this site's settings from the icon beside the address, set Location to Allow, then try again. Location must be on for the browser in the device's settings too.",
  blocks: {
    denied: {
      title: "Location is not allowed",
      message: "In the settings, allow FieldVisit to use your location while you use the app.",
    },
    approximate: {
      title: "Only an approximate location is allowed",
      message: "That can be kilometres out. In the settings, turn on precise location for FieldVisit.",
    },
    servicesOff: {
      title: "Location services are off",
      message: "Turn on location in the device's settings. On an iPhone it is under Privacy & Security.",
    },
  },
} as const;
