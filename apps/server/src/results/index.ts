import { estimateTax } from "@pregao/core";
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
    const { summaries, dayTrades } = await journals.of(
      mode === "replay"
        ? accountIdOf({ userId, mode: "sim" }, practiceMarketId(userId))
        : accountIdOf({ userId, mode }, market.id),
    );
    return {
      summary: await summaries.of(from, to),
      taxEstimate: estimateTax(dayTrades).filter(({ month }) => month >= from.slice(0, 7) && month <= to),
    };
  }

  route(getResults, async ({ user, query }) => {
    const { summary, taxEstimate } = await load(user.id, query);
    return {
      ...summary.statistics(),
      equity: summary.equityCurve(EQUITY_POINTS),
      trips: summary.trips.slice(-(query.limit ?? DEFAULT_TRIPS)).reverse(),
      taxEstimate,
    };
  });

  route(exportResults, async ({ user, query }) => toCsv((await load(user.id, query)).summary.trips));
}
