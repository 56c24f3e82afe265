import { describeInstrument, fromPrice } from "@pregao/core";
import type { AlertEvent, Language } from "@pregao/protocol";

export function wordsOf({ condition: { kind, symbol }, price, qty }: AlertEvent, language: Language) {
  const locale = language === "pt" ? "pt-BR" : "en-US";
  const at = fromPrice(price).toLocaleString(locale, {
    minimumFractionDigits: describeInstrument(symbol).decimals,
  });
  const size = qty.toLocaleString(locale);
  const bodies = {
    pt: { above: `Subiu a ${at}`, below: `Caiu a ${at}`, largeTrade: `Negócio de ${size} a ${at}` },
    en: { above: `Rose to ${at}`, below: `Fell to ${at}`, largeTrade: `A trade of ${size} at ${at}` },
  };
  return { title: symbol, body: bodies[language][kind] };
}
