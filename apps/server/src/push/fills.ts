import { describeInstrument, type EpochMs, fromPrice, HOUR_MS, type Mode, type Order } from "@pregao/core";
import type { Language } from "@pregao/protocol";
import type { Push } from "./queue";

const WORDS = {
  pt: {
    locale: "pt-BR",
    buy: "Compra executada",
    sell: "Venda executada",
    partly: " em parte",
    simulator: "Simulador",
    of: "de",
    at: "a",
  },
  en: {
    locale: "en-US",
    buy: "Buy filled",
    sell: "Sell filled",
    partly: " in part",
    simulator: "Simulator",
    of: "of",
    at: "at",
  },
} satisfies Record<Language, unknown>;

export const titleIn = (mode: Mode, language: Language, title: string): string =>
  mode === "sim" ? `${WORDS[language].simulator} · ${title}` : title;

function describeFill(order: Order, language: Language) {
  const words = WORDS[language];
  const { decimals } = describeInstrument(order.symbol);
  const price = fromPrice(order.avgFillPrice ?? 0).toLocaleString(words.locale, {
    minimumFractionDigits: decimals,
    maximumFractionDigits: decimals + 2,
  });
  const isPartial = order.filledQty < order.qty;
  const filled = order.filledQty.toLocaleString(words.locale);
  const qty = isPartial ? `${filled} ${words.of} ${order.qty.toLocaleString(words.locale)}` : filled;
  const outcome = words[order.side] + (isPartial ? words.partly : "");
  return {
    title: titleIn(order.mode, language, outcome),
    body: `${qty} ${order.symbol} ${words.at} ${price}`,
  };
}

export const fillPush = (order: Order, nowMs: EpochMs): Push => ({
  topic: `order:${order.id}`,
  target: { kind: "order", mode: order.mode, orderId: order.id, symbol: order.symbol },
  expiresAtMs: nowMs + HOUR_MS,
  words: (language) => describeFill(order, language),
});
