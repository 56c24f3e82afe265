import { describe, expect, it } from "vitest";
import { runCli } from "../testing/cli";
import { storageFlagsOf } from "../testing/storage";
import { asTrader, startTrader } from "./testing/trader";
import { becomes, linkIs, startRealMode, startRealTrader } from "./venues/fix/testing/real-trader";

const operate = (server, ...args: string[]) => runCli(["broker", ...args, ...storageFlagsOf(server)]);

describe("Real mode", () => {
  it("never sends the broker anything from the simulator", async () => {
    const { broker, trader, restingBuy } = await startRealMode();
    const simulated = asTrader(trader, "sim");
    await simulated.buy(100, "PETR4", undefined, { bracket: { targetTicks: 5, stopTicks: 5 } });
    await simulated.modify(await simulated.buy(100, "PETR4", 37.3), { price: 37.2 });
    await simulated.reverse("PETR4");
    await simulated.flatten("PETR4");
    await simulated.cross({ symbol: "PETR4", qty: 100, price: 37.4 });
    expect((await simulated.account()).fills).toHaveLength(4);

    const { order } = await restingBuy();
    expect(broker.heard.map((message) => message.text(11))).toEqual([undefined, order.id]);
    expect(await trader.positions()).toEqual([]);
  });

  it("trades each user's own broker account, and none for a user without one", async () => {
    const { exchange, server, trader } = await startRealMode();
    const other = await startRealTrader(server);
    const unbanked = await startTrader(server, "real");
    await becomes(trader, await trader.buy(100, "PETR4", undefined, { account: other.brokerAccount }), {
      status: "filled",
    });
    await becomes(other, await other.sell(200, "PETR4"), { status: "filled" });
    expect(await unbanked.buy(100, "PETR4")).toMatchObject({
      status: "rejected",
      reasonCode: "no_broker_account",
    });
    expect([trader, other].map(({ brokerAccount }) => exchange.position(brokerAccount))).toEqual([100, -200]);
    expect(exchange.requests).toHaveLength(2);
  });

  it.each([null, "555"])("closes a position where it was opened, once the account is %s", async (next) => {
    const { exchange, server, trader } = await startRealMode();
    await becomes(trader, await trader.buy(200, "PETR4"), { status: "filled" });
    await server.services.db
      .updateTable("users")
      .set({ brokerAccount: next })
      .where("id", "=", trader.id)
      .execute();
    await server.restart();
    await linkIs(trader, "halted");
    await trader.pin("PETR4", 37.51, 37.52);
    expect(await trader.buy(100, "PETR4")).toMatchObject({ status: "rejected", reasonCode: "halted" });
    await becomes(trader, await trader.sell(100, "PETR4"), { status: "filled" });
    await trader.flatten("PETR4");
    await expect.poll(() => trader.positions()).toMatchObject([{ qty: 0 }]);
    expect(exchange.position(trader.brokerAccount)).toBe(0);

    await linkIs(trader, next ? undefined : "no_broker_account");
    await trader.buy(100, "PETR4");
    await expect.poll(() => exchange.position("555")).toBe(next ? 100 : 0);
  });

  it("refuses an entry that would meet the user's own order, and clears the way for an exit", async () => {
    const { exchange, trader, restingBuy } = await startRealMode();
    const { order } = await restingBuy(100, 37.51);
    expect(await trader.sell(100, "PETR4")).toMatchObject({ status: "rejected", reasonCode: "self_trade" });
    await becomes(trader, await trader.buy(100, "PETR4"), { status: "filled" });
    await becomes(trader, await trader.sell(100, "PETR4"), { status: "filled" });
    await becomes(trader, order, { status: "cancelled" });
    expect(exchange.requests.map(({ type }) => type)).toEqual(["D", "D", "F", "D"]);
  });

  it("halts new risk at the operator's word, through a restart, and still cancels and closes", async () => {
    const { server, trader, restingBuy } = await startRealMode();
    await becomes(trader, await trader.buy(300, "PETR4"), { status: "filled" });
    const { order } = await restingBuy();
    expect(await operate(server, "halt")).toMatchObject({ code: 0 });
    expect(await trader.buy(100, "PETR4")).toMatchObject({ status: "rejected", reasonCode: "halted" });

    await server.restart();
    await linkIs(trader, "halted");
    await trader.pin("PETR4", 37.51, 37.52);
    expect((await operate(server, "status")).stdout).toMatch(/^Halted since .*\nSession PREGAO>BROKER/);
    expect(await trader.modify(order, { qty: 200 })).toMatchObject({ code: "halted" });
    expect(await trader.reverse("PETR4")).toMatchObject([{ reasonCode: "halted" }]);
    expect(await asTrader(trader, "sim").buy(100, "PETR4")).toMatchObject({ status: "filled" });
    await trader.cancel(order);
    await becomes(trader, order, { status: "cancelled" });
    await becomes(trader, await trader.sell(100, "PETR4"), { status: "filled" });
    await trader.flatten("PETR4");
    await expect.poll(() => trader.positions()).toMatchObject([{ qty: 0 }]);

    await operate(server, "resume");
    await becomes(trader, await trader.buy(100, "PETR4"), { status: "filled" });
  });

  it("cancels an exit that outlives its position under a halt, and keeps one that still has some", async () => {
    const { server, trader } = await startRealMode();
    await becomes(trader, await trader.buy(200, "PETR4"), { status: "filled" });
    await operate(server, "halt");
    const target = await trader.sell(200, "PETR4", 38);
    await becomes(trader, await trader.sell(100, "PETR4"), { status: "filled" });
    await becomes(trader, target, { status: "open" });
    await becomes(trader, await trader.sell(100, "PETR4"), { status: "filled" });
    await becomes(trader, target, { status: "cancelled", reasonCode: "halted" });
  });

  it("refuses to halt a folder where no server has run", async () => {
    const { code, stderr } = await runCli(["broker", "halt", "--data", "no-such-folder"]);
    expect([code, stderr]).toEqual([1, expect.stringContaining("No server has run in no-such-folder")]);
  });

  it("keeps an audit trail of commands and reports, with no password, that outlives the user", async () => {
    const { server, trader, restingBuy } = await startRealMode({
      env: { PREGAO_BROKER_PASSWORD: "hunter2" },
    });
    const { order } = await restingBuy();
    await trader.buy(150, "PETR4");
    await trader.cancel(order);
    await becomes(trader, order, { status: "cancelled" });
    await asTrader(trader, "sim").buy(100, "PETR4");

    const { stdout } = await operate(server, "audit", "--user", trader.cpf);
    const entries = stdout
      .trim()
      .split("\n")
      .map((line) => JSON.parse(line));
    expect(entries.map(({ kind, detail }) => `${kind} ${detail}`)).toEqual([
      expect.stringMatching(`^command {"type":"place".*"orders":\\[{"id":"${order.id}"`),
      expect.stringMatching(`^sent 35=D.*11=${order.id}`),
      expect.stringMatching(/^received 35=8.*150=0/),
      expect.stringMatching(/^command .*"qty":150.*"refusal":"lot_size"/),
      expect.stringMatching(/^command {"type":"cancel"/),
      expect.stringMatching(/^sent 35=F/),
      expect.stringMatching(/^received 35=8.*150=4/),
    ]);

    expect(await trader.post("/me/deletion", { confirm: "delete my account" })).toMatchObject({
      status: 200,
    });
    const everything = (await operate(server, "audit")).stdout;
    expect(everything).toContain(stdout);
    expect(everything).toContain("96=***");
    expect(everything).not.toContain("hunter2");
    expect((await operate(server, "audit", "--to", "2020-01-01")).stdout).toBe("");
  });
});
