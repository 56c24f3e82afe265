import { afterEach, describe, expect, test, vi } from "vitest";
import { AccountStore } from "../../../../packages/client/src/account/account-store";
import { Batch } from "../trading/batch";
import { Changes } from "../trading/changes";
import * as queries from "../trading/queries";
import { simulate, simulateSeeds } from "./testing/world";

const SEEDS = 200;

test(`phones, server and venue agree after each of ${SEEDS} seeded runs of faults`, {
  timeout: 600_000,
}, async () => {
  const counts = await simulateSeeds(1, SEEDS);
  for (const [what, count] of Object.entries(counts)) expect(count, what).toBeGreaterThan(SEEDS / 4);
  expect(counts.fills).toBeGreaterThan(10 * SEEDS);
});

test("a seed repeats exactly", async () => {
  const [first, other, again] = [await simulate(7), await simulate(8), await simulate(7)];
  expect(again).toEqual(first);
  expect(other.digest).not.toBe(first.digest);
});

describe("the simulation catches", () => {
  afterEach(() => vi.restoreAllMocks());
  const run = () => simulateSeeds(1, 30);

  test("a server that forgets client ids", async () => {
    vi.spyOn(Batch.prototype, "firstAnswer").mockReturnValue(undefined);
    await expect(run()).rejects.toThrow(/One client id made two venue orders/);
  });

  test("a server that counts a repeated fill", async () => {
    vi.spyOn(queries, "findFills").mockResolvedValue([]);
    await expect(run()).rejects.toThrow(/not the sum of its distinct fills/);
  });

  test("a server that acts before it has committed", async () => {
    const { commit } = Changes.prototype;
    vi.spyOn(Changes.prototype, "commit").mockImplementation(async function (db) {
      void commit.call(this, db);
    });
    await expect(run()).rejects.toThrow(/The server and the venue disagree|unknown order/);
  });

  test("a phone that does not catch up after a drop", async () => {
    vi.spyOn(AccountStore.prototype, "expire").mockImplementation(function () {
      this.reload = async () => {};
    });
    await expect(run()).rejects.toThrow(/The phone and the server disagree/);
  });
});
