import { RoundTrips, Summary } from "@pregao/core";
import { expect, onTestFinished, test, vi } from "vitest";
import { startTestServer } from "../testing/server";
import { startTrader } from "../trading/testing/trader";
import { storePastFills } from "./testing/fills";

async function startWithPast(fillCount: number) {
  const server = await startTestServer();
  onTestFinished(() => server.stop());
  const trader = await startTrader(server);
  await storePastFills(server.services, trader.id, fillCount);
  await trader.pin("VALE3", 70, 70.01);
  return {
    server,
    trader,
    results: async () => (await trader.get("/results?mode=sim")).body,
    roundTrip: () => trader.buy(100, "VALE3").then(() => trader.sell(100, "VALE3")),
  };
}

test("each fill is read once and each round trip counted once, however many calls ask and whenever they come", async () => {
  const { server, results, roundTrip } = await startWithPast(6000);
  const reads = vi.spyOn(RoundTrips.prototype, "add");
  const counts = vi.spyOn(Summary.prototype, "add");
  onTestFinished(() => vi.restoreAllMocks());
  const [first, second] = await Promise.all([results(), results()]);
  expect([first.total.trips, second]).toEqual([3000, first]);
  await roundTrip();
  const later = await results();
  expect([later.total.trips, later.trips[0].gross, reads.mock.calls.length]).toEqual([3001, -1, 6002]);
  expect(counts).toHaveBeenCalledTimes(3001);

  await server.restart();
  expect(await results()).toEqual(later);
});

test("busted fills and a reset leave Results at once", async () => {
  const { server, trader, results, roundTrip } = await startWithPast(200);
  await roundTrip();
  expect((await results()).total.trips).toBe(101);
  await server.services.db.updateTable("fills").set({ isBusted: 1 }).where("symbol", "=", "VALE3").execute();
  expect((await results()).total.trips).toBe(100);
  await trader.post("/simulator/reset");
  await roundTrip();
  expect((await results()).total.trips).toBe(1);
});
