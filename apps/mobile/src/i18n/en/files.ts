export const files = {
  tooLarge: "{{name}} is larger than {{megabytes}} MB. Choose a smaller file",
} as const;
