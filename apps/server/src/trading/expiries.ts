import { describeInstrument, isExpired, SECOND_MS } from "@pregao/core";
import type { History } from "../history";
import { repeat } from "../repeat";
import type { Services } from "../services";
import type { Desk } from "./desk";

/** Closes each position in a contract that has expired, at the contract's last price on record. */
export function settleExpiries(services: Services, desk: Desk, history: History): void {
  const { market } = desk;
  let settledDay = "";

  async function lastPriceOf(symbol: string) {
    const [lastDay] = await history.candles(symbol, "D", 1);
    return lastDay?.close ?? market.state(symbol)?.last ?? undefined;
  }

  async function settle() {
    const day = market.tradingDay();
    if (day === settledDay) return;
    const prices = new Map<string, ReturnType<typeof lastPriceOf>>();
    const settling = [...desk.committedAccounts()].flatMap((account) =>
      Object.values(account.positions)
        .filter(({ symbol, qty }) => qty !== 0 && isExpired(describeInstrument(symbol), day))
        .map(async ({ symbol }) => {
          if (!prices.has(symbol)) prices.set(symbol, lastPriceOf(symbol));
          await desk.submit(account, { type: "settle", symbol, price: await prices.get(symbol) });
        }),
    );
    await Promise.all(settling);
    settledDay = day;
  }

  // Market time is valid from the first tick.
  market.once("tick", () => repeat(services, SECOND_MS / 4, settle));
}
