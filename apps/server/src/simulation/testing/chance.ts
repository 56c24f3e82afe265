import { randomLcg } from "d3-random";

/** Longer than the client waits for an answer or a heartbeat. */
export const LONGEST_DELAY_MS = 12_000;

/** Every choice in one run. */
export class Chance {
  readonly random: () => number;
  /** Once set, nothing more goes wrong. */
  isCalm = false;

  constructor(seed: number) {
    this.random = randomLcg(seed);
  }

  below(count: number): number {
    return Math.floor(this.random() * count);
  }

  pick<Item>(items: readonly Item[]): Item {
    return items[this.below(items.length)];
  }

  weighted<Item>(choices: [weight: number, item: Item][]): Item {
    return this.pick(choices.flatMap(([weight, item]) => Array(weight).fill(item)));
  }

  fault(probability: number): boolean {
    return !this.isCalm && this.random() < probability;
  }

  delayMs(stallProbability = 0.05): number {
    return 1 + this.below(this.fault(stallProbability) ? LONGEST_DELAY_MS : 40);
  }

  /** One direction of a connection: it delays what it carries, but keeps the order. */
  lane(stallProbability?: number): (arrive: () => unknown) => void {
    let lastArrivalMs = 0;
    return (arrive) => {
      lastArrivalMs = Math.max(lastArrivalMs, Date.now() + this.delayMs(stallProbability));
      setTimeout(arrive, lastArrivalMs - Date.now());
    };
  }
}
