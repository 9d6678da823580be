import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import * as en from "./en";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en; sentences: Record<string, string> };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: "en",
  fallbackLng: "en",
  resources: { en: { translation: { ...en }, sentences: {} } },
  initAsync: false,
  // React escapes what it renders.
  interpolation: { escapeValue: false },
});

/** Translates a validation or server message, whose English sentence is its own key. */
export function translateSentence(sentence: string): string {
  return i18n.t(sentence, { ns: "sentences", keySeparator: false, nsSeparator: false, skipInterpolation: true });
}

/** What to tell the user about something that was thrown. */
export function describeError(error: unknown): string {
  return error instanceof Error && error.message ? translateSentence(error.message) : i18n.t("kit.unknownError");
}
