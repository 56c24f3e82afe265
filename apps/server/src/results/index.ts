import {
  brasilia,
  equityCurve,
  estimateTax,
  fromMoney,
  fromPrice,
  HOUR_MS,
  type ResultFill,
  type RoundTrip,
  roundTripsOf,
  statisticsBy,
  statisticsOf,
} from "@pregao/core";
import { exportResults, getResults, type InputOf } from "@pregao/protocol";
import Papa from "papaparse";
import { practiceMarketId } from "../practice/tables";
import type { Services } from "../services";
import { accountIdOf } from "../trading/ids";

const DEFAULT_TRIPS = 100;
const EQUITY_POINTS = 240;

const decimal = (value: number, places: number) => value.toFixed(places).replace(".", ",");
const moment = (timeMs: number) =>
  `${brasilia.date(timeMs).split("-").reverse().join("/")} ${brasilia.time(timeMs)}`;

/** Excel in Portuguese needs semicolons, decimal commas and a byte-order mark. No cell holds text that a user wrote. */
function toCsv(trips: RoundTrip[]): string {
  const fields = [
    "Ativo",
    "Lado",
    "Quantidade",
    "Abertura",
    "Fechamento",
    "Preço de entrada",
    "Preço de saída",
    "Bruto",
    "Taxas",
    "Líquido",
    "Melhor momento",
    "Pior momento",
  ];
  const data = trips.map((trip) => [
    trip.symbol,
    trip.side === "buy" ? "Compra" : "Venda",
    trip.qty,
    moment(trip.openedAt),
    moment(trip.closedAt),
    ...[trip.entryPrice, trip.exitPrice].map((price) => decimal(fromPrice(price), 4)),
    ...[trip.gross, trip.fees, trip.gross - trip.fees, trip.best, trip.worst].map((money) =>
      decimal(fromMoney(money), 2),
    ),
  ]);
  return Papa.BYTE_ORDER_MARK + Papa.unparse({ fields, data }, { delimiter: ";" });
}

export function addResultRoutes({ route, db, market }: Services): void {
  /** Every fill is read whatever the period, since a round trip or a loss carried may have begun before it. */
  async function load(
    userId: string,
    { mode, from = "", to = "9999" }: InputOf<typeof exportResults>["query"],
  ) {
    const accountId =
      mode === "replay"
        ? accountIdOf({ userId, mode: "sim" }, practiceMarketId(userId))
        : accountIdOf({ userId, mode }, market.id);
    const fills: ResultFill[] = await db
      .selectFrom("fills")
      .select(["symbol", "side", "price", "qty", "timeMs as time", "day", "fee", "low", "high"])
      .where("accountId", "=", accountId)
      .where("isBusted", "=", 0)
      .orderBy("serial")
      .execute();
    const isInPeriod = (month: string) => month >= from.slice(0, 7) && month <= to;
    return { fills, isInPeriod, trips: roundTripsOf(fills).filter(({ day }) => day >= from && day <= to) };
  }

  route(getResults, async ({ user, query }) => {
    const { fills, trips, isInPeriod } = await load(user.id, query);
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
      taxEstimate: estimateTax(fills).filter(({ month }) => isInPeriod(month)),
    };
  });

  route(exportResults, async ({ user, query }) => toCsv((await load(user.id, query)).trips));
}
