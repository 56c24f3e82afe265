import type { IsoDate } from "../time";
import { type Money, type Price, toPrice } from "../units";
import { continuousRoot, type FutureRoot, parseContract } from "./futures";
import { listingOf } from "./listings";

export const SYMBOL_PATTERN = /^[A-Z0-9]{1,20}$/;

export const INSTRUMENT_CLASSES = [
  "share",
  "fractional",
  "fund",
  "option",
  "miniIndex",
  "index",
  "miniDollar",
  "dollar",
  "bitcoin",
] as const;

/** Instruments of a class share a default quantity, a size cap and a fee. */
export type InstrumentClass = (typeof INSTRUMENT_CLASSES)[number];

export const INSTRUMENT_KINDS = [
  "stock",
  "unit",
  "fractional",
  "etf",
  "fii",
  "bdr",
  "option",
  "future",
  "continuous",
  "other",
] as const;

export type InstrumentKind = (typeof INSTRUMENT_KINDS)[number];

export interface Instrument {
  symbol: string;
  name: string;
  kind: InstrumentKind;
  class: InstrumentClass;
  lot: number;
  tick: Price;
  /** What one point is worth for one unit held. */
  centavosPerPoint: number;
  /** Decimal places to show prices with. */
  decimals: number;
  /** The symbol that holds the position: PETR4 for PETR4F. */
  positionSymbol: string;
  /** False for continuous series, and where the contract's terms are unknown. */
  tradable: boolean;
  lastTradingDay?: IsoDate;
}

type Terms = Pick<Instrument, "class" | "lot" | "tick" | "centavosPerPoint" | "decimals">;

const inReais = { tick: toPrice(0.01), centavosPerPoint: 100, decimals: 2 };
const shareTerms: Terms = { ...inReais, class: "share", lot: 100 };
const fundTerms: Terms = { ...inReais, class: "fund", lot: 1 };
const optionTerms: Terms = { ...inReais, class: "option", lot: 100 };
const indexOptionTerms: Terms = { ...optionTerms, lot: 1, tick: toPrice(1), decimals: 0 };

const indexPoints = { tick: toPrice(5), decimals: 0 };
const dollarPoints = { tick: toPrice(0.5), decimals: 1 };
const futureTerms: Record<FutureRoot, Terms & { name: string }> = {
  WIN: { name: "Mini Índice", class: "miniIndex", lot: 1, centavosPerPoint: 20, ...indexPoints },
  IND: { name: "Índice Cheio", class: "index", lot: 5, centavosPerPoint: 100, ...indexPoints },
  WDO: { name: "Mini Dólar", class: "miniDollar", lot: 1, centavosPerPoint: 1000, ...dollarPoints },
  DOL: { name: "Dólar Cheio", class: "dollar", lot: 5, centavosPerPoint: 5000, ...dollarPoints },
  BIT: { name: "Bitcoin", class: "bitcoin", lot: 1, centavosPerPoint: 1, tick: toPrice(20), decimals: 0 },
};

// Without this, DI1F31 would read as a BDR and be given a share's multiplier.
const OTHER_FUTURE = /^(DI1|DAP|DDI|FRC|BGI|CCM|ICF|SJC|ETH|WSP|ISP|WIN|IND|WDO|DOL)[FGHJKMNQUVXZ]\d\d$/;
const STOCK = /^[A-Z][A-Z0-9]{3}[3-8]$/;
const UNIT_OR_FUND = /^[A-Z][A-Z0-9]{3}11$/;
const BDR = /^[A-Z][A-Z0-9]{3}(3[1-5]|39)$/;
const OPTION = /^[A-Z][A-Z0-9]{3}[A-X]\d{1,4}(E|W[1-5])?$/;

function classify(symbol: string): Terms & Pick<Instrument, "kind"> & Partial<Instrument> {
  const contract = parseContract(symbol);
  if (contract) {
    return { ...futureTerms[contract.root], kind: "future", lastTradingDay: contract.lastTradingDay };
  }
  const root = continuousRoot(symbol);
  if (root) return { ...futureTerms[root], kind: "continuous", tradable: false };
  const unknown = { ...fundTerms, kind: "other", tradable: false } as const;
  if (OTHER_FUTURE.test(symbol)) return unknown;

  if (STOCK.test(symbol)) return { ...shareTerms, kind: "stock" };
  if (UNIT_OR_FUND.test(symbol)) {
    const kind = listingOf(symbol)?.kind ?? "fii";
    return { ...(kind === "unit" ? shareTerms : fundTerms), kind };
  }
  if (BDR.test(symbol)) return { ...fundTerms, kind: "bdr" };
  if (OPTION.test(symbol)) {
    return { ...(symbol.startsWith("IBOV") ? indexOptionTerms : optionTerms), kind: "option" };
  }
  const roundLot = symbol.slice(0, -1);
  if (symbol.endsWith("F") && classify(roundLot).class === "share") {
    return { ...inReais, class: "fractional", lot: 1, kind: "fractional", positionSymbol: roundLot };
  }
  return unknown;
}

/** Anyone can make up tickers, so the memo is emptied when it reaches this size. */
const MAX_DESCRIBED = 10_000;
const described = new Map<string, Readonly<Instrument>>();

/** Reads an instrument's terms from its ticker. A ticker of no known form can be watched but not traded. */
export function describeInstrument(symbol: string): Readonly<Instrument> {
  const known = described.get(symbol);
  if (known) return known;
  const terms = classify(symbol);
  const name = listingOf(terms.positionSymbol ?? symbol)?.name ?? "";
  const instrument = { symbol, name, positionSymbol: symbol, tradable: true, ...terms };
  if (described.size >= MAX_DESCRIBED) described.clear();
  described.set(symbol, instrument);
  return instrument;
}

export const isExpired = (instrument: Instrument, today: IsoDate): boolean =>
  instrument.lastTradingDay !== undefined && instrument.lastTradingDay < today;

/** What an amount of price times quantity is worth in this instrument. */
export const worth = (instrument: Instrument, priceTimesQty: number): Money =>
  priceTimesQty * instrument.centavosPerPoint;
