import { addDays, brasilia, HOUR_MS } from "@pregao/core";
import { accountIdOf, nextId } from "../../trading/ids";

const FILLS_PER_DAY = 200;
const SYMBOLS = ["WING27", "WDOG27", "PETR4"];

/** Stores a past of 100 round trips a day, up to 2027-01-05, in a user's simulator account. */
export async function storePastFills({ db, market }, userId: string, count: number) {
  const accountId = accountIdOf({ userId, mode: "sim" }, market.id);
  for (let first = 0; first < count; first += FILLS_PER_DAY) {
    const day = addDays("2027-01-06", (first - count) / FILLS_PER_DAY);
    const rows = Array.from({ length: FILLS_PER_DAY }, (_, at) => {
      const [id, price] = [nextId(), 540_000 + 500 * ((first + at * at) % 17)];
      return {
        ...{ accountId, id, serial: id, orderId: id, day, price, qty: 100, fee: 2600, isBusted: 0 },
        symbol: SYMBOLS[Math.floor(at / 2) % SYMBOLS.length],
        side: at % 2 ? "sell" : "buy",
        timeMs: brasilia.instant(day, "09:00") + (at * 8 * HOUR_MS) / FILLS_PER_DAY,
        low: price - 500,
        high: price + 500,
      };
    });
    await db.insertInto("fills").values(rows).execute();
  }
}
