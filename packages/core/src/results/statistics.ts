import { brasilia, HOUR_MS } from "../time";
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

/** The statistics of the round trips added so far, oldest first. */
class Tally {
  private trips = 0;
  private gross = 0;
  private fees = 0;
  private won = 0;
  private lost = 0;
  private wins = 0;
  private losses = 0;
  private peak = 0;
  private maxDrawdown = 0;

  get net(): Money {
    return this.gross - this.fees;
  }

  add({ gross, fees }: RoundTrip): void {
    const net = gross - fees;
    this.trips++;
    this.gross += gross;
    this.fees += fees;
    this.won += Math.max(net, 0);
    this.lost += Math.max(-net, 0);
    if (net > 0) this.wins++;
    if (net < 0) this.losses++;
    this.peak = Math.max(this.peak, this.net);
    this.maxDrawdown = Math.max(this.maxDrawdown, this.peak - this.net);
  }

  statistics(): Statistics {
    const { trips, gross, fees, net, won, lost, wins, losses, maxDrawdown } = this;
    const ratios = {
      winRate: ratio(wins, trips),
      payoff: ratio(won / wins, lost / losses),
      profitFactor: ratio(won, lost),
    };
    return { trips, gross, fees, net, maxDrawdown, ...ratios };
  }
}

class Tallies {
  private readonly byKey = new Map<string, Tally>();

  of(key: string): Tally {
    const known = this.byKey.get(key);
    if (known) return known;
    const tally = new Tally();
    this.byKey.set(key, tally);
    return tally;
  }

  statistics() {
    return [...this.byKey]
      .map(([key, tally]) => ({ key, ...tally.statistics() }))
      .sort((a, b) => (a.key < b.key ? -1 : 1));
  }
}

/** Takes round trips, oldest first. What it then tells costs as much as its days, however many trips they hold. */
export class Summary {
  readonly trips: RoundTrip[] = [];
  /** The net result after each. */
  private readonly nets: Money[] = [];
  private readonly total = new Tally();
  private readonly days = new Tallies();
  private readonly months = new Tallies();
  private readonly symbols = new Tallies();
  private readonly hours = new Tallies();

  add(trip: RoundTrip): void {
    const hour = Math.floor(brasilia.msOfDay(trip.openedAt) / HOUR_MS);
    this.total.add(trip);
    this.days.of(trip.day).add(trip);
    this.months.of(trip.day.slice(0, 7)).add(trip);
    this.symbols.of(trip.symbol).add(trip);
    this.hours.of(String(hour).padStart(2, "0")).add(trip);
    this.trips.push(trip);
    this.nets.push(this.total.net);
  }

  statistics() {
    return {
      total: this.total.statistics(),
      byDay: this.days.statistics(),
      byMonth: this.months.statistics(),
      bySymbol: this.symbols.statistics(),
      byHour: this.hours.statistics(),
    };
  }

  /** The net result after each round trip, from zero, thinned to about `maxPoints` with the last one kept. */
  equityCurve(maxPoints: number): Money[] {
    const step = Math.ceil(this.nets.length / maxPoints);
    const newestFirst: Money[] = [];
    for (let at = this.nets.length - 1; at >= 0; at -= step) newestFirst.push(this.nets[at] ?? 0);
    return [0, ...newestFirst.reverse()];
  }
}
