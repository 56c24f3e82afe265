import {
  type Aggressor,
  type BrokerCode,
  defaultRules,
  type MarketSource,
  type Price,
  UNKNOWN_BROKER,
} from "@pregao/core";
import type { Tick } from "../ticks";
import { wordKey } from "./layouts";
import { isFuture, readDigits, readWhole } from "./numbers";
import type { Place, Table } from "./table";
import { FileError } from "./texts";
import type { TickSpool } from "./tick-spool";

const MAX_INT32 = 2 ** 31 - 1;
const CANCELLED = 2;
const METATRADER_FLAGS = { buy: 32, sell: 64 };

const PROFIT_TYPES = new Map<string, Aggressor>(
  Object.entries({
    Comprador: "buy",
    Vendedor: "sell",
    Direto: "direct",
    RLP: "rlp",
    Leilão: "auction",
    Leilao: "auction",
  } as const).map(([word, aggressor]) => [wordKey(word), aggressor]),
);

const BROKERS_BY_NAME = new Map(
  Object.entries(defaultRules.brokers).map(([code, name]) => [wordKey(name), Number(code)]),
);

/** From "00000114", "3 - XP Investimentos" or a bare name. */
function readBroker(text: string): BrokerCode {
  if (text === "") return UNKNOWN_BROKER;
  const code =
    readDigits(text) ?? Number.parseInt(text.includes(" ") ? text : text.replace(/[.,](?=\d{3}$)/, ""), 10);
  return code >= 0 && code <= MAX_INT32 ? code : (BROKERS_BY_NAME.get(wordKey(text)) ?? UNKNOWN_BROKER);
}

function readAggressor(table: Table): Aggressor {
  const { kind, columns: at } = table.layout;
  if (kind === "oldTrades") {
    if (readWhole(table.text(at.buyerFlag), "buyer's flag") === 1) return "buy";
    if (readWhole(table.text(at.sellerFlag), "seller's flag") === 1) return "sell";
    return readWhole(table.text(at.crossFlag), "cross flag") === 1 ? "direct" : "auction";
  }
  const type = table.text(at.tradeType);
  const aggressor = type === "" ? "unknown" : PROFIT_TYPES.get(wordKey(type));
  if (!aggressor) throw new FileError(`the type "${type}" is not Comprador, Vendedor, Direto, RLP or Leilão`);
  return aggressor;
}

/** Ticks are stored in hundredths. That rounds off only an adjusted future's noise, and would falsify a rate such as DI1's. */
function readTickPrice(table: Table, at: Place, spool: TickSpool): Price {
  const price = table.price(at);
  if (!Number.isInteger(price) && !isFuture(table.instrument())) spool.tooFine.add(table.instrument().symbol);
  return Math.round(price);
}

/** Reads B3's and Profit's rows, which each stand alone. */
export function tradeRowReader(table: Table, spool: TickSpool): () => void {
  const at = table.layout.columns;
  const isReported = table.layout.kind === "oldTrades" || at.tradeType !== undefined;
  const source = { aggressor: isReported ? "reported" : "inferred", book: "derived" } as const;
  const hasIds = at.tradeId !== undefined;
  const order = hasIds ? "byId" : table.layout.isProfit ? "newestFirst" : "oldestFirst";
  return () => {
    const { date, midnightMs, timeMs } = table.when();
    const day = spool.day(table.instrument().symbol, date, midnightMs, source, order);
    const id = hasIds ? readWhole(table.text(at.tradeId), "trade's id", MAX_INT32) : table.line;
    if (at.action !== undefined && readWhole(table.text(at.action), "action") === CANCELLED) {
      day.cancel(id);
      return;
    }
    const price = readTickPrice(table, at.price, spool);
    const qty = readWhole(table.text(at.qty), "quantity", MAX_INT32);
    if (price === 0 || qty === 0) throw new FileError("a trade needs a price and a quantity above zero");
    const buyBroker = readBroker(table.text(at.buyer));
    const sellBroker = readBroker(table.text(at.seller));
    day.add(
      { timeMs, price, qty, buyBroker, sellBroker, aggressor: readAggressor(table), bid: 0, ask: 0 },
      id,
    );
  };
}

/** Reads MetaTrader's ticks, in which an empty cell means unchanged and a zero is no price. */
export function tickRowReader(table: Table, spool: TickSpool): () => void {
  const at = table.layout.columns;
  const source: Pick<MarketSource, "aggressor" | "book"> = {
    aggressor: at.flags !== undefined ? "reported" : "inferred",
    book: at.bid !== undefined && at.ask !== undefined ? "top" : "derived",
  };
  const carried = { bid: 0, ask: 0, last: 0, qty: 0 };
  return () => {
    const { date, midnightMs, timeMs } = table.when();
    for (const column of ["bid", "ask", "last"] as const) {
      if (table.text(at[column]) !== "") carried[column] = readTickPrice(table, at[column], spool);
    }
    if (table.text(at.volume) !== "") carried.qty = readWhole(table.text(at.volume), "volume", MAX_INT32);
    const isTrade = (table.text(at.last) !== "" || table.text(at.volume) !== "") && carried.last > 0;
    const { bid, ask, last: price } = carried;
    const qty = isTrade ? carried.qty : 0;
    if (qty === 0 && bid + ask === 0) return;

    const flags = table.text(at.flags) === "" ? 0 : readWhole(table.text(at.flags), "flags");
    const sides = flags & (METATRADER_FLAGS.buy | METATRADER_FLAGS.sell);
    const aggressor =
      sides === METATRADER_FLAGS.buy ? "buy" : sides === METATRADER_FLAGS.sell ? "sell" : "unknown";
    const tick: Tick = {
      timeMs,
      price,
      qty,
      buyBroker: UNKNOWN_BROKER,
      sellBroker: UNKNOWN_BROKER,
      aggressor,
      bid,
      ask,
    };
    spool.day(table.instrument().symbol, date, midnightMs, source, "oldestFirst").add(tick, table.line);
  };
}
