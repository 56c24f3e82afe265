import type { Money } from "../units";
import type { RoundTrip } from "./round-trips";

/** Wins, losses and drawdown are counted after fees. A ratio with nothing to divide by is null. */
export interface Statistics {
  trips: number;
  gross: Money;
  fees: Money;
  net: Money;
  winRate: number | null;
  /** The mean win over the mean loss. */
  payoff: number | null;
  /** All wins over all losses. */
  profitFactor: number | null;
  maxDrawdown: Money;
}

const ratio = (a: number, b: number): number | null => (b > 0 && Number.isFinite(a) ? a / b : null);

export function statisticsOf(trips: readonly RoundTrip[]): Statistics {
  let [gross, fees, won, lost, wins, losses, peak, maxDrawdown] = [0, 0, 0, 0, 0, 0, 0, 0];
  for (const trip of trips) {
    const net = trip.gross - trip.fees;
    gross += trip.gross;
    fees += trip.fees;
    won += Math.max(net, 0);
    lost += Math.max(-net, 0);
    if (net > 0) wins++;
    if (net < 0) losses++;
    peak = Math.max(peak, gross - fees);
    maxDrawdown = Math.max(maxDrawdown, peak - (gross - fees));
  }
  const ratios = {
    winRate: ratio(wins, trips.length),
    payoff: ratio(won / wins, lost / losses),
    profitFactor: ratio(won, lost),
  };
  return { trips: trips.length, gross, fees, net: gross - fees, maxDrawdown, ...ratios };
}

export function statisticsBy(trips: readonly RoundTrip[], keyOf: (trip: RoundTrip) => string) {
  const groups = new Map<string, RoundTrip[]>();
  for (const trip of trips) {
    const key = keyOf(trip);
    const group = groups.get(key);
    if (group) group.push(trip);
    else groups.set(key, [trip]);
  }
  return [...groups]
    .map(([key, group]) => ({ key, ...statisticsOf(group) }))
    .sort((a, b) => (a.key < b.key ? -1 : 1));
}

/** The net result after each round trip, from zero, thinned to about `maxPoints` with the last one kept. */
export function equityCurve(trips: readonly RoundTrip[], maxPoints: number): Money[] {
  const step = Math.ceil(trips.length / maxPoints);
  const curve = [0];
  let net = 0;
  for (const [at, { gross, fees }] of trips.entries()) {
    net += gross - fees;
    if ((trips.length - 1 - at) % step === 0) curve.push(net);
  }
  return curve;
}
