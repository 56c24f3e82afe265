import { afterAll, describe, expect, it } from "vitest";
import { startTestServer } from "../../../testing/server";
import { describeLifeCycle } from "./testing/life-cycle";
import { quickFixObstacle, startQuickFix } from "./testing/quickfix";
import { becomes, startRealTrader } from "./testing/real-trader";

describe.skipIf(quickFixObstacle)(
  `QuickFIX${quickFixObstacle ? `, skipped as ${quickFixObstacle}` : ""}`,
  async () => {
    if (quickFixObstacle) return void it("runs the life cycle");
    const broker = await startQuickFix();
    const server = await startTestServer({ broker: broker.url, env: { PREGAO_BROKER_PASSWORD: "secret" } });
    afterAll(async () => {
      await server.stop();
      await broker.stop();
    });

    describeLifeCycle("QuickFIX", server, broker.exchange);

    it("found nothing wrong in any of those messages", () => {
      expect(new Set(broker.exchange.requests.map(({ type }) => type))).toEqual(new Set("DFG"));
      expect(broker.complaints()).toBe("");
    });

    it("does check them: it rejects an account that is not a number, and the user is told", async () => {
      const trader = await startRealTrader(server);
      await server.services.db
        .updateTable("users")
        .set({ brokerAccount: "X" })
        .where("id", "=", trader.id)
        .execute();
      const rejectReason = "Incorrect data format for value";
      await becomes(trader, await trader.buy(100, "PETR4"), { status: "rejected", rejectReason });
    });
  },
);
