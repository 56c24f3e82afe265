import "intl-pluralrules";
import { Cell } from "@pregao/client";
import { getLocales } from "expo-localization";
import { createInstance } from "i18next";
import { declareLanguage } from "../platform/page-language";
import { useCell } from "../state/cell";

export type Language = "pt" | "en";

const deviceLanguage = (): Language => (getLocales()[0]?.languageCode === "en" ? "en" : "pt");

export const i18n = createInstance();

i18n.on("languageChanged", (language) => declareLanguage(language === "pt" ? "pt-BR" : language));

void i18n.init({
  lng: deviceLanguage(),
  fallbackLng: "pt",
  resources: {},
  initAsync: false,
  // React draws every string as text, so escaping would only garble it.
  interpolation: { escapeValue: false },
});

const spoken = new Cell(deviceLanguage());

export const currentLanguage = spoken.get;

/** With no language, follows the device. */
export function setLanguage(language?: Language | null): void {
  const next = language ?? deviceLanguage();
  if (next === currentLanguage()) return;
  void i18n.changeLanguage(next);
  spoken.set(next);
}

export const useLanguage = (): Language => useCell(spoken);
