import { brasilia, equityCurve, estimateTax, HOUR_MS, statisticsBy, statisticsOf } from "@pregao/core";
import { exportResults, getResults, type InputOf } from "@pregao/protocol";
import { practiceMarketId } from "../practice/tables";
import type { Services } from "../services";
import { accountIdOf } from "../trading/ids";
import { toCsv } from "./csv";
import { Journals } from "./journals";

const DEFAULT_TRIPS = 100;
const EQUITY_POINTS = 240;

export function addResultRoutes({ route, db, market }: Services): void {
  const journals = new Journals(db);

  async function load(
    userId: string,
    { mode, from = "", to = "9999" }: InputOf<typeof exportResults>["query"],
  ) {
    const { roundTrips, dayTrades } = await journals.of(
      mode === "replay"
        ? accountIdOf({ userId, mode: "sim" }, practiceMarketId(userId))
        : accountIdOf({ userId, mode }, market.id),
    );
    return {
      trips: roundTrips.finished.filter(({ day }) => day >= from && day <= to),
      taxEstimate: estimateTax(dayTrades).filter(({ month }) => month >= from.slice(0, 7) && month <= to),
    };
  }

  route(getResults, async ({ user, query }) => {
    const { trips, taxEstimate } = await load(user.id, query);
    return {
      total: statisticsOf(trips),
      equity: equityCurve(trips, EQUITY_POINTS),
      byDay: statisticsBy(trips, ({ day }) => day),
      byMonth: statisticsBy(trips, ({ day }) => day.slice(0, 7)),
      bySymbol: statisticsBy(trips, ({ symbol }) => symbol),
      byHour: statisticsBy(trips, ({ openedAt }) =>
        String(Math.floor(brasilia.msOfDay(openedAt) / HOUR_MS)).padStart(2, "0"),
      ),
      trips: trips.slice(-(query.limit ?? DEFAULT_TRIPS)).reverse(),
      taxEstimate,
    };
  });

  route(exportResults, async ({ user, query }) => toCsv((await load(user.id, query)).trips));
}
