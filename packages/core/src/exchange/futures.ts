import { addDays, type IsoDate, isoDate, weekday } from "../time";
import { previousTradingDay, tradingDayOnOrAfter, tradingDayOnOrBefore } from "./calendar";

const MONTH_LETTERS = "FGHJKMNQUVXZ";
const WEDNESDAY = 3;
const FRIDAY = 5;

function wednesdayNearest15th(year: number, month: number): IsoDate {
  const twelfth = isoDate(year, month, 12);
  return tradingDayOnOrAfter(addDays(twelfth, (WEDNESDAY - weekday(twelfth) + 7) % 7));
}

const sessionBeforeMonth = (year: number, month: number): IsoDate =>
  previousTradingDay(isoDate(year, month, 1));

function lastFriday(year: number, month: number): IsoDate {
  const monthEnd = isoDate(year, month + 1, 0);
  return tradingDayOnOrBefore(addDays(monthEnd, -((weekday(monthEnd) - FRIDAY + 7) % 7)));
}

const expiryCycles = {
  WIN: { everyMonths: 2, lastDay: wednesdayNearest15th },
  IND: { everyMonths: 2, lastDay: wednesdayNearest15th },
  WDO: { everyMonths: 1, lastDay: sessionBeforeMonth },
  DOL: { everyMonths: 1, lastDay: sessionBeforeMonth },
  BIT: { everyMonths: 1, lastDay: lastFriday },
};

export type FutureRoot = keyof typeof expiryCycles;
export const FUTURE_ROOTS = Object.keys(expiryCycles) as FutureRoot[];

export interface Contract {
  symbol: string;
  root: FutureRoot;
  lastTradingDay: IsoDate;
}

function contractOf(root: FutureRoot, year: number, month: number): Contract {
  const symbol = `${root}${MONTH_LETTERS[month - 1]}${String(year).slice(2)}`;
  return { symbol, root, lastTradingDay: expiryCycles[root].lastDay(year, month) };
}

export function parseContract(symbol: string): Contract | undefined {
  const root = FUTURE_ROOTS.find((candidate) => symbol.startsWith(candidate));
  const month = MONTH_LETTERS.indexOf(symbol.charAt(3)) + 1;
  if (!root || !/^.{4}\d\d$/.test(symbol) || month === 0) return undefined;
  if (month % expiryCycles[root].everyMonths !== 0) return undefined;
  return contractOf(root, 2000 + Number(symbol.slice(4)), month);
}

/** The contract that carries the volume on `date`. Volume moves on during a contract's last day. */
export function frontContract(root: FutureRoot, date: IsoDate): Contract {
  for (let months = Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7)) - 1; ; months++) {
    const month = (months % 12) + 1;
    if (month % expiryCycles[root].everyMonths !== 0) continue;
    const contract = contractOf(root, Math.floor(months / 12), month);
    if (contract.lastTradingDay > date) return contract;
  }
}

/** The root of a continuous series such as WINFUT. */
export const continuousRoot = (symbol: string): FutureRoot | undefined =>
  FUTURE_ROOTS.find((root) => symbol === `${root}FUT`);

/** The symbol whose prices stand for `symbol` on `date`: the front contract for a continuous series. */
export function pricedAs(symbol: string, date: IsoDate): string {
  const root = continuousRoot(symbol);
  return root ? frontContract(root, date).symbol : symbol;
}

/** The front mini contract that orders can be sent to while watching a full contract or a series. */
export function miniContractFor(symbol: string, date: IsoDate): string | undefined {
  const root = continuousRoot(symbol) ?? parseContract(symbol)?.root;
  if (!root || (symbol !== `${root}FUT` && root !== "IND" && root !== "DOL")) return undefined;
  const miniRoots = { WIN: "WIN", IND: "WIN", WDO: "WDO", DOL: "WDO", BIT: "BIT" } as const;
  return frontContract(miniRoots[root], date).symbol;
}
