import { getMe, listWatchlists, signOut, updateWatchlist } from "@pregao/protocol";
import { afterAll, beforeAll, expect, test, vi } from "vitest";
import WebSocket from "ws";
import { startTestServer, type TestServer } from "../../../apps/server/src/testing/server";
import { ApiError, NoAnswerError } from "./api";
import { retryDelayMs } from "./connection-machine";
import { startNetwork, startTerminal } from "./testing/terminal";

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

async function connected(options = {}) {
  const network = await startNetwork(server.url);
  const terminal = startTerminal(network.url, (await server.addUser()).token, options);
  const status = () => terminal.connection.state.get().status;
  await expect.poll(status).toBe("live");
  return { network, terminal, status };
}

test("tells a refusal from no answer", async () => {
  const { network, terminal } = await connected();
  const [list] = await terminal.api.call(listWatchlists);
  const saved = await terminal.api.call(updateWatchlist, { params: list, body: { symbols: ["PETR4"] } });
  expect(saved.symbols).toEqual(["PETR4"]);
  await expect(terminal.api.call(updateWatchlist, { params: { id: "none" }, body: {} })).rejects.toThrow(
    ApiError,
  );
  network.set("cut");
  await expect(terminal.api.call(getMe)).rejects.toThrow(NoAnswerError);
});

test("the book after a drop is the new snapshot, with nothing left of the old one", async () => {
  const { network, terminal, status } = await connected();
  const book = terminal.market.book("PETR4");
  book.subscribe(() => {});
  server.bridge.book("PETR4", [[37.55, 100, 1]], [[37.56, 100, 1]]);
  await expect.poll(() => book.get()?.bids).toEqual([[3755, 100, 1]]);

  network.set("cut");
  await expect.poll(status).toBe("disconnected");
  expect(book.isFresh.get()).toBe(false);
  server.bridge.book("PETR4", [[37.5, 200, 1]], [[37.51, 100, 1]]);
  await server.feedRead();
  network.set("up");
  terminal.connection.wake();
  await expect.poll(book.isFresh.get).toBe(true);
  expect(book.get()?.bids).toEqual([[3750, 200, 1]]);
});

test("a silent server counts as disconnected, and the client comes back by itself", async () => {
  const { network, terminal, status } = await connected();
  network.set("silent");
  await expect.poll(status).toBe("disconnected");
  expect(terminal.connection.state.get().lastHeardMs).toBeGreaterThanOrEqual(server.bridge.timeMs);
  network.set("up");
  await expect.poll(status).toBe("live");
});

test("the tape joins up across a short drop, and marks a long one as a gap", async () => {
  const { network, terminal, status } = await connected();
  const tape = terminal.market.tape("WING27");
  tape.subscribe(() => {});
  let qty = 0;
  async function printWhileCut(count: number) {
    network.set("cut");
    await expect.poll(status).toBe("disconnected");
    for (let at = 0; at < count; at++) server.bridge.trade("WING27", 186_440, ++qty);
    await server.feedRead();
    network.set("up");
    terminal.connection.wake();
    await expect.poll(() => tape.get()?.trades.at(-1)?.qty).toBe(qty);
  }

  await printWhileCut(2);
  await printWhileCut(3);
  expect(tape.get()).toMatchObject({ followsGap: false, trades: [1, 2, 3, 4, 5].map((qty) => ({ qty })) });
  await printWhileCut(1500);
  expect(tape.get()).toMatchObject({ followsGap: true, endSeq: 1506 });
});

test("listeners hear once a frame, however many trades came", async () => {
  const frames: (() => void)[] = [];
  const { terminal } = await connected({ requestFrame: (paint) => frames.push(paint) });
  const listener = vi.fn();
  const tape = terminal.market.tape("VALE3");
  tape.subscribe(listener);
  let heard = 0;
  terminal.connection.onMessage((message) => {
    if (message.t === "trade") heard += message.q.length;
  });
  await expect.poll(() => frames.length).toBe(1);
  for (let count = 0; count < 5000; count++) server.bridge.trade("VALE3", 70);
  await expect.poll(() => heard).toBe(5000);

  for (const paint of frames) paint();
  expect(listener).toHaveBeenCalledOnce();
  expect(tape.get()?.trades).toHaveLength(5000);
});

test("in the background prices stop and go stale, and they are back from a snapshot on return", async () => {
  const { terminal } = await connected();
  const book = terminal.market.book("BBAS3");
  book.subscribe(() => {});
  await expect.poll(book.isFresh.get).toBe(true);
  terminal.setForeground(false);
  await expect.poll(book.isFresh.get, { timeout: 15_000 }).toBe(false);

  const heard: string[] = [];
  terminal.connection.onMessage(({ t }) => heard.push(t));
  await expect.poll(() => heard).toContain("heartbeat");
  server.bridge.book("BBAS3", [[24, 100, 1]], []);
  await server.feedRead();
  heard.length = 0;
  await expect.poll(() => heard).toEqual(["heartbeat"]);

  terminal.setForeground(true);
  await expect.poll(book.isFresh.get).toBe(true);
  expect(book.get()?.bids).toEqual([[2400, 100, 1]]);
});

test("a phone that has slept replaces its socket without waiting for a time-out", async () => {
  const openSocket = vi.fn((url) => new WebSocket(url));
  const { terminal, status } = await connected({ openSocket });
  const now = vi.spyOn(Date, "now").mockReturnValue(Date.now() + 60_000);
  terminal.setForeground(true);
  now.mockRestore();
  expect([status(), openSocket.mock.calls.length]).toEqual(["disconnected", 2]);
  await expect.poll(status).toBe("live");
});

test("signing out elsewhere ends the stream for good", async () => {
  const onUnauthorized = vi.fn();
  const { terminal } = await connected({ onUnauthorized });
  await terminal.api.call(signOut);
  await expect.poll(() => onUnauthorized).toHaveBeenCalled();
});

test("backoff doubles up to 30 s, and jitter only shortens it", () => {
  expect([1, 2, 3, 5, 6, 50].map((failures) => retryDelayMs(failures, 0))).toEqual([
    1000, 2000, 4000, 16_000, 30_000, 30_000,
  ]);
  expect(retryDelayMs(6, 0.999)).toBeLessThan(30_000);
});
