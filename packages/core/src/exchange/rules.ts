import type { IsoDate } from "../time";
import type { InstrumentClass } from "./instrument";

/** A day's phases as Brasília times, HH:MM. Each phase runs until the next begins. */
export interface Timetable {
  preOpen: string;
  open: string;
  closingCall: string;
  close: string;
  afterMarket?: { open: string; close: string };
}

export type TimetableName =
  "shares" | "sharesUsSummer" | "etfs" | "etfsUsSummer" | "indexFutures" | "dollarFutures";

/** The exchange's fee for one side of a day trade. */
export interface Fee {
  reaisPerContract?: number;
  percentOfValue?: number;
}

/** What B3 and the brokers change from time to time, as data that an operator can override. */
export interface ExchangeRules {
  timetables: Record<TimetableName, Timetable>;
  /** Closures beyond the yearly holidays. */
  closedDays: IsoDate[];
  fees: Record<InstrumentClass, Fee>;
  /** The largest quantity of one order that adds risk. */
  sizeCaps: Record<InstrumentClass, number>;
  /** How far from the last price an order that adds risk may be priced. */
  collarPercent: number;
  /** Short names by participant code. */
  brokers: Record<string, string>;
}

const afterMarket = { open: "17:30", close: "18:00" };
const equityFee = { percentOfValue: 0.023 };

// biome-ignore format: a table reads better packed.
const brokers = {
  3: "XP", 4: "Alfa", 8: "UBS", 13: "Merrill", 15: "Guide", 16: "JP Morgan", 21: "Votorantim", 23: "Necton",
  27: "Santander", 39: "Ágora", 40: "Morgan Stanley", 45: "Credit Suisse", 58: "Socopa", 59: "Safra",
  63: "Novinvest", 72: "Bradesco", 74: "Coinvalores", 77: "Citigroup", 85: "BTG", 88: "CM Capital",
  90: "NuInvest", 93: "Nova Futura", 107: "Terra", 114: "Itaú", 115: "Commcor", 120: "Genial", 122: "BGC",
  127: "Tullett", 129: "Planner", 131: "Fator", 147: "Ativa", 172: "Banrisul", 174: "Elite", 238: "Goldman",
  251: "BNP", 262: "Mirae", 308: "Clear", 386: "Rico", 735: "ICAP", 1099: "Inter", 1130: "StoneX",
  1618: "Ideal", 1982: "Modal", 3701: "Órama", 4090: "Toro",
};

export const defaultRules: ExchangeRules = {
  timetables: {
    shares: { preOpen: "09:45", open: "10:00", closingCall: "17:55", close: "18:00" },
    sharesUsSummer: { preOpen: "09:45", open: "10:00", closingCall: "16:55", close: "17:00", afterMarket },
    etfs: { preOpen: "09:45", open: "10:05", closingCall: "17:55", close: "18:15" },
    etfsUsSummer: { preOpen: "09:45", open: "10:05", closingCall: "16:55", close: "17:15", afterMarket },
    indexFutures: { preOpen: "08:55", open: "09:00", closingCall: "18:25", close: "18:32" },
    dollarFutures: { preOpen: "08:55", open: "09:00", closingCall: "18:30", close: "18:30" },
  },
  closedDays: [],
  fees: {
    share: equityFee,
    fractional: equityFee,
    fund: equityFee,
    option: { percentOfValue: 0.045 },
    miniIndex: { reaisPerContract: 0.26 },
    index: { reaisPerContract: 1.3 },
    miniDollar: { reaisPerContract: 1.1 },
    dollar: { reaisPerContract: 5.5 },
    bitcoin: { reaisPerContract: 0.3 },
  },
  sizeCaps: {
    share: 100_000,
    fractional: 99,
    fund: 50_000,
    option: 500_000,
    miniIndex: 500,
    index: 100,
    miniDollar: 500,
    dollar: 100,
    bitcoin: 500,
  },
  collarPercent: 10,
  brokers,
};
