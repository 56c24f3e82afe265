import { brasilia, fromMoney, fromPrice, type RoundTrip } from "@pregao/core";
import Papa from "papaparse";

const decimal = (value: number, places: number) => value.toFixed(places).replace(".", ",");
const moment = (timeMs: number) =>
  `${brasilia.date(timeMs).split("-").reverse().join("/")} ${brasilia.time(timeMs)}`;

/** Excel in Portuguese needs semicolons, decimal commas and a byte-order mark. No cell holds text that a user wrote. */
export function toCsv(trips: RoundTrip[]): string {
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
