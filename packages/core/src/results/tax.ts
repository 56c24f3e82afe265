import { tradingDayOnOrBefore } from "../exchange";
import { type IsoDate, isoDate } from "../time";
import { type Money, toMoney } from "../units";
import type { DayTrades, Pools } from "./day-trades";

const TAX_RATE = 0.2;
const WITHHELD_RATE = 0.01;
const SMALLEST_DARF = toMoney(10);

/** An estimate of one month's tax on day trades. */
export interface TaxMonth {
  month: string;
  /** Day trades' result after fees. */
  result: Money;
  /** Losses left over to set against later months. */
  lossCarried: Money;
  tax: Money;
  withheld: Money;
  /** What to pay by DARF 6015. Under R$ 10 it is zero, and the amount joins the next month's. */
  darf: Money;
  dueDate: IsoDate;
}

const toCentavo = (money: Money): Money => Math.round(money / 100) * 100;

/** Oldest month first. */
export function estimateTax(dayTrades: DayTrades): TaxMonth[] {
  const months = new Map<string, Pools & { withheld: Money }>();
  for (const [day, { general, fii }] of dayTrades.byDay()) {
    const sums = months.get(day.slice(0, 7)) ?? { general: 0, fii: 0, withheld: 0 };
    const withheld = sums.withheld + toCentavo(Math.max(0, general + fii) * WITHHELD_RATE);
    months.set(day.slice(0, 7), { general: sums.general + general, fii: sums.fii + fii, withheld });
  }

  const losses: Pools = { general: 0, fii: 0 };
  let credit = { year: 0, amount: 0 };
  let unpaid = 0;
  return [...months].map(([month, sums]) => {
    const [year = 0, monthNumber = 0] = month.split("-").map(Number);
    let taxable = 0;
    for (const pool of ["general", "fii"] as const) {
      const balance = sums[pool] - losses[pool];
      taxable += Math.max(0, balance);
      losses[pool] = Math.max(0, -balance);
    }
    const tax = toCentavo(taxable * TAX_RATE);
    // Tax withheld and not used is set against later months of the same year only.
    const available = (credit.year === year ? credit.amount : 0) + sums.withheld;
    credit = { year, amount: Math.max(0, available - tax) };
    const owed = unpaid + Math.max(0, tax - available);
    unpaid = owed < SMALLEST_DARF ? owed : 0;
    return {
      month,
      result: sums.general + sums.fii,
      lossCarried: losses.general + losses.fii,
      tax,
      withheld: sums.withheld,
      darf: owed - unpaid,
      dueDate: tradingDayOnOrBefore(isoDate(year, monthNumber + 2, 0)),
    };
  });
}
