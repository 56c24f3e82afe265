import "intl-pluralrules";
import { getLocales } from "expo-localization";
import { createInstance } from "i18next";
import { initReactI18next, useTranslation } from "react-i18next";
import { declareLanguage } from "../platform/page-language";

export type Language = "pt" | "en";

const deviceLanguage = (): Language => (getLocales()[0]?.languageCode === "en" ? "en" : "pt");

export const i18n = createInstance();

i18n.on("languageChanged", (language) => declareLanguage(language === "pt" ? "pt-BR" : language));

void i18n.use(initReactI18next).init({
  lng: deviceLanguage(),
  fallbackLng: "pt",
  resources: {},
  initAsync: false,
  // React draws every string as text, so escaping would only garble it.
  interpolation: { escapeValue: false },
  react: { useSuspense: false },
});

export const currentLanguage = (): Language => (i18n.language === "en" ? "en" : "pt");

/** With no language, follows the device. */
export function setLanguage(language?: Language | null): void {
  const next = language ?? deviceLanguage();
  if (next !== currentLanguage()) void i18n.changeLanguage(next);
}

export function useLanguage(): Language {
  useTranslation();
  return currentLanguage();
}
