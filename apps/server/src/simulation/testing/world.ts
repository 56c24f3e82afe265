import { createHash } from "node:crypto";
import { MODES } from "@pregao/core";
import { Chance, LONGEST_DELAY_MS } from "./chance";
import { Exchange } from "./exchange";
import { assertAgreed, assertSafe, stored } from "./invariants";
import { Life } from "./life";
import { newDisk } from "./mortal-database";
import { unreliableFetch } from "./network";
import { Phone } from "./phone";
import { takeOverTime } from "./time";

export const OPERATIONS_PER_SEED = 100;
/** Covers the client's longest backoff, and the look-ups after which it calls an order lost. */
const LONGEST_CALM_MS = 120_000;
const CALM_STEP_MS = 4000;

/** Two users with three phones, one server that keeps crashing, and an exchange. */
class World {
  readonly userIds = ["first", "second"];
  readonly disk = newDisk();
  readonly errors = [];
  readonly counts = { crashes: 0, losses: 0, repeats: 0, disconnects: 0, backgroundings: 0, relaunches: 0 };
  readonly exchange: Exchange;
  phones: Phone[];
  life: Life;

  constructor(readonly chance: Chance) {
    this.exchange = new Exchange(chance);
  }

  async start() {
    await this.startServer();
    const owners = { a: "first", b: "first", c: "second" };
    this.phones = Object.entries(owners).map(([name, userId]) => new Phone(this, name, userId));
  }

  restartSoon() {
    this.counts.crashes++;
    setTimeout(() => this.startServer(), 50 + this.chance.below(500));
  }

  operate() {
    const { chance, life } = this;
    if (chance.fault(0.02)) life.crashPoint = chance.pick(["beforeCommit", "afterCommit"]);
    if (chance.fault(0.005)) life.crash();
    if (chance.random() < 0.25) this.exchange.trade();
    else chance.pick(this.phones).act();
  }

  /** A digest of all that became of every order and when, beside counts of what happened. */
  summary() {
    const accounts = this.userIds.flatMap((userId) => MODES.map((mode) => stored(this, userId, mode)));
    const orders = accounts.flatMap((account) => account.orders());
    const fates = orders.map(({ status, filledValue, revision, createdAt, updatedAt }) =>
      [status, filledValue, revision, createdAt, updatedAt].join(),
    );
    const history = JSON.stringify([fates, this.phones.map(({ outcomes }) => outcomes), Date.now()]);
    const fills = accounts.flatMap((account) => account.fills).length;
    return {
      digest: createHash("sha256").update(history).digest("hex"),
      counts: { orders: orders.length, fills, ...this.counts },
    };
  }

  private startServer() {
    this.life = new Life(this);
    return this.life.start();
  }
}

async function calmDown(world: World, time) {
  world.chance.isCalm = true;
  world.life.crashPoint = undefined;
  // Agreement counts only once every delayed copy has landed.
  await time.pass(LONGEST_DELAY_MS);
  for (let calmMs = 0; ; calmMs += CALM_STEP_MS) {
    await time.pass(CALM_STEP_MS);
    assertSafe(world);
    try {
      return assertAgreed(world);
    } catch (error) {
      if (calmMs >= LONGEST_CALM_MS) throw error;
    }
  }
}

/** Plays one seed, lets its faults stop, and throws if an invariant is broken. */
export async function simulate(seed: number) {
  const chance = new Chance(seed);
  const world = new World(chance);
  const time = takeOverTime(chance.random);
  const realFetch = fetch;
  globalThis.fetch = (address, request) => {
    const phone = world.phones.find(({ name }) => address.startsWith(`http://${name}/`));
    return unreliableFetch(world, phone, address, request);
  };
  try {
    await world.start();
    for (let count = 0; count < OPERATIONS_PER_SEED; count++) {
      await time.pass(chance.below(chance.pick([10, 400])));
      assertSafe(world);
      world.operate();
    }
    await calmDown(world, time);
    return world.summary();
  } catch (error) {
    throw new Error(`Seed ${seed}: ${error.message}`, { cause: error });
  } finally {
    globalThis.fetch = realFetch;
    time.restore();
    world.disk.close();
  }
}

export function addUp(all: Record<string, number>[]): Record<string, number> {
  const sum = (name: string) => all.reduce((total, counts) => total + counts[name], 0);
  return Object.fromEntries(Object.keys(all[0]).map((name) => [name, sum(name)]));
}

/** Plays `count` seeds from `first` on, and adds up what happened in them. */
export async function simulateSeeds(first: number, count: number) {
  const all = [];
  for (let seed = first; seed < first + count; seed++) all.push((await simulate(seed)).counts);
  return addUp(all);
}
