import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { rm } from "node:fs/promises";
import { join } from "node:path";
import { DAY_MS } from "@pregao/core";
import fc from "fast-check";
import { describe, expect, it, onTestFinished } from "vitest";
import { runCli } from "../../../testing/cli";
import { startTestServer, tempFolder } from "../../../testing/server";
import { stepAside, storageFlagsOf } from "../../../testing/storage";
import { startTrader } from "../../testing/trader";
import { readFixSettings } from "./settings";
import { becomes, linkIs, startRealMode } from "./testing/real-trader";
import { fromBroker, startStandInBroker } from "./testing/stand-in";

const PASSWORD = { PREGAO_BROKER_PASSWORD: "sé=nha" };

describe("Logging on", () => {
  it("speaks B3's dialect, and carries its numbers over a restart", async () => {
    const { broker, server, trader, restingBuy } = await startRealMode({ env: PASSWORD, query: "&firm=308" });
    expect(`${broker.heard[0]}`).toMatch(
      /^35=A\|49=PREGAO\|56=BROKER\|34=1\|52=\d{8}-[\d:.]{12}\|98=0\|108=30\|95=/,
    );
    expect([95, 96, 141].map((tag) => broker.heard[0].text(tag))).toEqual(["6", "sé=nha", undefined]);
    const { order } = await restingBuy();
    expect(`${broker.heardOf("D")[0]}`.replace(/\|(52|60)=[^|]*/g, "")).toBe(
      `35=D|49=PREGAO|56=BROKER|34=2|11=${order.id}|453=3|448=PREGAO|447=D|452=36|448=308|447=D|452=7|448=DMA1|447=D|452=54` +
        `|1=${trader.brokerAccount}|55=PETR4|54=1|38=100|40=2|44=37.4|59=0`,
    );
    expect(order.id.length).toBeLessThanOrEqual(20);

    await server.restart();
    await linkIs(trader, undefined);
    expect(broker.heard.map((message) => message.type + message.text(34))).toEqual(["A1", "D2", "53", "A4"]);
  });

  it("can give a user name, ask for a reset and send market orders as type K", async () => {
    const query = "&username=desk&reset=true&market=K";
    const { broker, server, trader } = await startRealMode({ env: PASSWORD, query });
    await becomes(trader, await trader.buy(100, "PETR4"), { status: "filled" });
    await server.restart();
    await linkIs(trader, undefined);
    const logons = broker.heardOf("A").map((logon) => [553, 554, 96, 141].map((tag) => logon.text(tag)));
    expect(logons).toEqual([
      ["desk", "sé=nha", undefined, "Y"],
      ["desk", "sé=nha", undefined, undefined],
    ]);
    expect(broker.heardOf("D")[0].text(40)).toBe("K");
  });

  it("trades over TLS, and sends nothing to a broker whose certificate it does not trust", async () => {
    const folder = await tempFolder();
    onTestFinished(() => rm(folder, { recursive: true }));
    const [key, cert] = ["key.pem", "cert.pem"].map((file) => join(folder, file));
    const request = "req -x509 -newkey ec -pkeyopt ec_paramgen_curve:prime256v1 -nodes -subj /CN=broker";
    const names = ["-addext", "subjectAltName=IP:127.0.0.1", "-keyout", key, "-out", cert];
    execFileSync("openssl", [...request.split(" "), ...names], { stdio: "ignore" });
    const tls = { key: readFileSync(key), cert: readFileSync(cert) };
    const { broker, server, trader } = await startRealMode({ tls, query: `&tls=true&ca=${cert}` });
    await becomes(trader, await trader.buy(100, "PETR4"), { status: "filled" });

    const before = broker.connectionCount;
    await server.restart({ broker: `${broker.url}&tls=true` });
    await expect.poll(() => broker.connectionCount).toBeGreaterThan(before + 1);
    expect(broker.heardOf("A")).toHaveLength(1);
  });

  it("keeps trying while the Logon is refused", async () => {
    const { broker, trader } = await startRealMode();
    broker.refusal = "Wrong password";
    broker.send("5");
    await expect.poll(() => broker.heardOf("A").length).toBeGreaterThan(2);
    await linkIs(trader, "broker_down");
    broker.refusal = undefined;
    await linkIs(trader, undefined);
  });

  it("does not call the broker on a feed that is not live", async () => {
    const broker = await startStandInBroker();
    const server = await startTestServer({ broker: broker.url, feed: "demo", logLevel: "silent" });
    onTestFinished(() => server.stop().then(broker.stop));
    const trader = await startTrader(server, "real", { brokerAccount: "1" });
    expect(await trader.buy(100, "PETR4")).toMatchObject({ status: "rejected", reasonCode: "feed_not_live" });
    expect(broker.connectionCount).toBe(0);
  });

  it.each([
    ["tcp://host:1?sender=A&target=B", "must look like fix://"],
    ["fix://host?sender=A&target=B", "must look like fix://"],
    ["fix://host:1?sender=A", "target is missing"],
    ["fix://host:1?sender=A%0149=X&target=B", "sender must be printable"],
    ["fix://host:1?sender=A&target=B&frim=3", "frim"],
    ["fix://me:secret@host:1?sender=A&target=B", "takes no password"],
  ])("refuses the address %s", (address, cause) =>
    expect(readFixSettings(address, {})).rejects.toThrow(cause),
  );
});

describe("A link that fails", () => {
  it("sends heartbeats, answers a test request, and drops a broker that has gone silent", async () => {
    const { broker, trader } = await startRealMode({ query: "&heartbeat=1" });
    broker.send("1", [[112, "ping"]]);
    await expect.poll(() => broker.heardOf("0").map((beat) => beat.text(112))).toEqual(["ping", undefined]);
    broker.isMuted = true;
    await linkIs(trader, "broker_down");
    expect(broker.heardOf("1").length).toBeGreaterThan(0);
  });

  it("refuses new orders and changes while it is down, and delivers a cancel once it is back", async () => {
    const { broker, exchange, trader, restingBuy } = await startRealMode();
    const { order } = await restingBuy();
    broker.close();
    await linkIs(trader, "broker_down");
    expect(await trader.buy(100, "PETR4")).toMatchObject({ status: "rejected", reasonCode: "broker_down" });
    expect(await trader.modify(order, { price: 37.3 })).toMatchObject({ code: "broker_down" });
    await trader.cancel(order);
    broker.isClosed = false;
    await becomes(trader, order, { status: "cancelled" });
    expect(exchange.requests.map((request) => request.type + (request.text(43) ?? ""))).toEqual(["D", "FY"]);
  });

  it("applies nothing past a gap until it is filled", async () => {
    const { broker, exchange, trader, restingBuy } = await startRealMode({ query: "&heartbeat=2" });
    const { order, atBroker } = await restingBuy(300);
    broker.isMuted = true;
    exchange.fill(atBroker, 37.4, 100);
    broker.isMuted = false;
    broker.loses = ({ type }) => type === "2";
    exchange.fill(atBroker, 37.39, 100);
    await linkIs(trader, "broker_down");
    expect(await trader.order(order)).toMatchObject({ filledQty: 0 });
    broker.loses = undefined;
    await becomes(trader, order, { filledQty: 200 });
    expect((await trader.account()).fills).toMatchObject([{ price: 37.4 }, { price: 37.39 }]);
  });

  it("takes the fills that came while the server was stopped", async () => {
    const { broker, exchange, server, trader, restingBuy } = await startRealMode();
    const { order, atBroker } = await restingBuy();
    broker.close();
    exchange.fill(atBroker, 37.4);
    await server.restart();
    broker.isClosed = false;
    await becomes(trader, order, { status: "filled" });
  });

  it("never sends a lost order or change again, and tells the user of each", async () => {
    const { broker, exchange, trader, restingBuy } = await startRealMode();
    const { order } = await restingBuy();
    broker.loses = ({ type }) => type === "D" || type === "G";
    const lost = await trader.buy(100, "PETR4");
    await trader.modify(order, { price: 37.3 });
    await becomes(trader, lost, { status: "rejected", reasonCode: "undelivered" });
    await expect.poll(() => trader.notices).toMatchObject([{ code: "modify_refused" }]);
    expect(exchange.live).toMatchObject([{ price: 37.4 }]);
    await expect.poll(() => exchange.requests.at(-1).text(41)).toBe(lost.id);
  });

  it("ends in agreement when the broker acts on skipped requests after all", async () => {
    const { broker, exchange, trader, restingBuy } = await startRealMode();
    const { order } = await restingBuy();
    const queued = [];
    broker.loses = (message) => "DG".includes(message.type) && queued.push(message);
    exchange.intercept = () => queued.splice(0).forEach((request) => void exchange.handle(request));
    await trader.modify(order, { price: 37.3 });
    const skipped = await trader.buy(100, "PETR4", 37.2);
    await expect.poll(() => exchange.orders.get(skipped.id)?.end).toBe("4");
    await becomes(trader, order, { status: "open", price: 37.3 });
  });

  it("settles requests that the broker passed over without asking for them, but not one that it has as pending", async () => {
    const { broker, exchange, trader, restingBuy } = await startRealMode();
    const { order } = await restingBuy();
    exchange.intercept = (request) =>
      request.count(38) !== 200 || exchange.report(exchange.open(request), "A");
    const [lost, pending] = [await trader.buy(100, "PETR4"), await trader.buy(200, "PETR4", 37.3)];
    await trader.cancel(order);
    await expect.poll(() => exchange.requests).toHaveLength(4);
    exchange.intercept = undefined;
    broker.send("5");
    await becomes(trader, lost, { status: "rejected", reasonCode: "undelivered" });
    await becomes(trader, order, { status: "cancelled" });
    expect(await trader.order(pending)).toMatchObject({ status: "pending" });
  });

  it("places a bracket's exits again if they were lost on the way", async () => {
    const { broker, exchange, trader } = await startRealMode();
    let lostCount = 0;
    broker.loses = (message) => message.type === "D" && message.text(54) === "2" && ++lostCount <= 2;
    await trader.buy(100, "PETR4", undefined, { bracket: { targetTicks: 20, stopTicks: 10 } });
    await expect.poll(() => exchange.live).toMatchObject([{ stopPrice: 37.42 }, { price: 37.72 }]);
  });

  it("finishes a Zero position that the drop interrupted", async () => {
    const { broker, exchange, trader, restingBuy } = await startRealMode();
    await becomes(trader, await trader.buy(100, "PETR4"), { status: "filled" });
    await restingBuy();
    exchange.intercept = ({ type }) => void (type === "F" && broker.close());
    await trader.flatten("PETR4");
    await linkIs(trader, "broker_down");
    broker.isClosed = false;
    await expect.poll(() => trader.positions()).toMatchObject([{ qty: 0 }]);
  });

  it("sends a Zero position again that the broker left resting, with no other input", async () => {
    const { exchange, trader } = await startRealMode();
    await becomes(trader, await trader.buy(100, "PETR4"), { status: "filled" });
    exchange.intercept = (request) =>
      exchange.requests.length === 2 && exchange.report(exchange.open(request), "0");
    await trader.flatten("PETR4");
    await expect.poll(() => trader.positions()).toMatchObject([{ qty: 0 }]);
    expect(exchange.requests.map(({ type }) => type)).toEqual(["D", "D", "F", "D"]);
  });

  it("logs out and on again after a number that is too low", async () => {
    const { broker, exchange, trader, restingBuy } = await startRealMode();
    const { order, atBroker } = await restingBuy(200);
    exchange.fill(atBroker, 37.4, 100);
    broker.writeRaw(fromBroker("8", broker.nextOut - 1, atBroker.lastReport).encode());
    await expect.poll(() => broker.heardOf("A")).toHaveLength(2);
    expect(broker.heardOf("5")[0].text(58)).toBe("MsgSeqNum too low, expecting 4 but received 3");
    await becomes(trader, order, { filledQty: 100 });
  });

  it("stays off when the broker has lost its count, until the operator sets the numbers", async () => {
    const { broker, server, trader, restingBuy } = await startRealMode();
    await restingBuy();
    broker.close();
    Object.assign(broker, { nextOut: 1, isClosed: false });
    await expect.poll(() => broker.heardOf("5")).toHaveLength(1);
    const args = ["broker", "sequence", "--next-in", "3", ...storageFlagsOf(server)];
    expect(await runCli(args)).toMatchObject({ code: 1 });
    expect(broker.heardOf("A")).toHaveLength(2);

    const comeBack = await stepAside(server);
    expect((await runCli(args)).stdout).toContain("next in 3,");
    await comeBack();
    await linkIs(trader, undefined);
  });

  it("starts each day at 1, with the night's cancels and the broker's early reports", async () => {
    const { broker, exchange, server, trader, restingBuy } = await startRealMode();
    const cancelled = await restingBuy(100, 37.4, { validity: "gtc" });
    const filled = await restingBuy(100, 37.39, { validity: "gtc" });
    broker.close();
    await linkIs(trader, "broker_down");
    await trader.cancel(cancelled.order);
    server.clock.offsetMs = DAY_MS;
    broker.startDay();
    exchange.fill(filled.atBroker, 37.39);
    broker.isClosed = false;

    await expect.poll(() => cancelled.atBroker.end).toBe("4");
    expect(broker.heardOf("A").map((logon) => logon.text(34))).toEqual(["1", "1"]);
    server.clock.offsetMs = 0;
    await becomes(trader, cancelled.order, { status: "cancelled" });
    await becomes(trader, filled.order, { status: "filled" });
  });

  it("halts new risk when a fill cannot be read", async () => {
    const { exchange, trader, restingBuy } = await startRealMode();
    exchange.report((await restingBuy()).atBroker, "F", { 31: "much", 32: 100 });
    await linkIs(trader, "halted");
  });

  it("halts new risk when the broker says that it has skipped reports", async () => {
    const { broker, trader } = await startRealMode();
    broker.send("4", [
      [123, "Y"],
      [36, broker.nextOut + 1],
      [35033, "Y"],
    ]);
    await linkIs(trader, "halted");
  });

  it("halts new risk when an account cannot take a fill", async () => {
    const { exchange, server, trader, restingBuy } = await startRealMode();
    const { order, atBroker } = await restingBuy();
    await trader.cancel(order);
    await becomes(trader, order, { status: "cancelled" });
    await server.services.db.deleteFrom("orders").where("id", "=", order.id).execute();
    exchange.fill(atBroker, 37.4);
    await linkIs(trader, "halted");
  });

  it("counts once a fill with no trade date that is sent again after our day has changed", async () => {
    const { broker, exchange, server, trader, restingBuy } = await startRealMode();
    const { order, atBroker } = await restingBuy(300, 37.4, { validity: "gtc" });
    const fill = (id) => ({ 17: id, 31: 37.4, 32: 100, 75: undefined, 60: "20270106-17:00:00.000" });
    exchange.report(atBroker, "F", fill("first"));
    await becomes(trader, order, { filledQty: 100 });
    broker.close();
    await linkIs(trader, "broker_down");
    server.clock.offsetMs = DAY_MS;
    broker.startDay();
    broker.isClosed = false;
    await expect.poll(() => broker.heardOf("A")).toHaveLength(2);
    server.clock.offsetMs = 0;
    exchange.report(atBroker, "F", fill("first"));
    exchange.end(atBroker, "4");
    await becomes(trader, order, { status: "cancelled", filledQty: 100 });
  });

  it("does not book another account's fill that comes under an order number used before", async () => {
    const { exchange, trader, restingBuy } = await startRealMode();
    const { order, atBroker } = await restingBuy();
    exchange.report(atBroker, "F", { 11: "DESK-1", 1: "77", 31: 37.4, 32: 100 });
    exchange.end(atBroker, "4", { 11: "DESK-2" });
    await becomes(trader, order, { status: "cancelled", filledQty: 0 });
  });

  it("trades on after noise, oversized frames and well-framed nonsense", async () => {
    const { broker, trader, restingBuy } = await startRealMode({ query: "&heartbeat=1" });
    const { order } = await restingBuy();
    const tags = [7, 16, 17, 19, 31, 32, 37, 38, 39, 40, 41, 44, 45, 58, 75, 99, 112, 150, 378, 379];
    const values = [
      "0",
      "1",
      "4",
      "8",
      "F",
      "G",
      "H",
      "D",
      "-1",
      "1e400",
      "99999999999",
      "0.001",
      "ÿ",
      "x".repeat(999),
    ];
    const fields = fc.array(fc.tuple(fc.constantFrom(...tags), fc.constantFrom(...values)), {
      maxLength: 12,
    });
    const nonsense = fc.tuple(fc.constantFrom(..."0123889jsA"), fc.boolean(), fields, fc.uint8Array());
    for (const [type, isAboutOrder, body, noise] of fc.sample(nonsense, 500)) {
      broker.writeRaw(noise);
      broker.send(type, isAboutOrder ? [[11, order.id], ...body] : body);
    }
    broker.writeRaw(
      Buffer.concat([Buffer.from("8=FIX.4.4\x019=9000000\x01"), Buffer.alloc(4_000_000, "35=8\x01")]),
    );
    broker.send("1", [[112, "still there"]]);
    await expect.poll(() => broker.heardOf("0").map((beat) => beat.text(112))).toContain("still there");

    await trader.flatten("PETR4");
    await expect.poll(async () => (await trader.position("PETR4"))?.qty ?? 0).toBe(0);
    expect(await trader.get("/health")).toMatchObject({ status: 200 });
  });
});
