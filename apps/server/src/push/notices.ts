import { type EpochMs, HOUR_MS, type Mode, type Notice } from "@pregao/core";
import type { Language } from "@pregao/protocol";
import { titleIn } from "./fills";
import type { Push } from "./queue";

type Words = Record<Language, [title: string, body: string]>;

const locked = (pt: string, en: string): Words => ({
  pt: [pt, "Zerando tudo. Novas entradas bloqueadas até o próximo pregão."],
  en: [en, "Flattening everything. New risk is locked until the next session."],
});

/** What happens with nobody looking. A refused modify or cancel is left to the screen that asked for it. */
const WORDS: Partial<Record<Notice["code"], Words>> = {
  stop_jumped: {
    pt: ["Stop pulado", "o mercado passou do limite e a ordem não foi executada."],
    en: ["Stop jumped", "the market went past the limit and the order is unfilled."],
  },
  stop_chased: {
    pt: ["Stop pulado", "zerando a mercado."],
    en: ["Stop jumped", "closing at market."],
  },
  excess_closed: {
    pt: ["Duas saídas executaram", "zerando o excesso."],
    en: ["Two exits filled", "closing the excess."],
  },
  exits_carried: {
    pt: ["Posição carregada", "alvo e stop voltam na abertura."],
    en: ["Position carried", "its exits go back at the open."],
  },
  contract_settled: {
    pt: ["Contrato vencido", "posição liquidada pelo último preço."],
    en: ["Contract expired", "the position was settled at its last price."],
  },
  fill_busted: {
    pt: ["Negócio cancelado pela bolsa", "confira sua posição."],
    en: ["Trade cancelled by the exchange", "check your position."],
  },
  daily_loss: locked("Limite de perda do dia atingido", "Daily loss limit reached"),
  daily_goal: locked("Meta do dia atingida", "Daily goal reached"),
  flatten_at: locked("Horário de zeragem atingido", "Flatten time reached"),
};

export function noticePush(
  { code, symbol, mode }: Notice & { mode: Mode },
  nowMs: EpochMs,
): Push | undefined {
  const words = WORDS[code];
  return (
    words && {
      topic: `notice:${mode}:${code}:${symbol}`,
      target: { kind: "positions", mode },
      expiresAtMs: nowMs + HOUR_MS,
      words(language) {
        const [title, body] = words[language];
        return { title: titleIn(mode, language, title), body: symbol ? `${symbol}: ${body}` : body };
      },
    }
  );
}
