export * from "./formatters";
export { describeError, i18n, translateSentence } from "./instance";
