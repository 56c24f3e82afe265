import { expect, onTestFinished } from "vitest";
import { startTestServer } from "../../../../testing/server";
import { asTrader } from "../../../../trading/testing/trader";
import { CEDRO_LOGIN, startCedro } from "./stand-in";

export const until = (read) => expect.poll(read, { interval: 5, timeout: 10_000 });

/** The real server on a stand-in that lists PETR4, with a signed-in trader. `arrange` runs before it connects. */
export async function startOnCedro(arrange = (_cedro): unknown => undefined, env = {}) {
  const clock = { offsetMs: 0, nowMs: () => Date.now() + clock.offsetMs };
  const cedro = await startCedro(clock);
  cedro.list("PETR4", 37.5, 37.51);
  await arrange(cedro);
  const server = await startTestServer({
    feed: cedro.feed,
    env: { ...CEDRO_LOGIN, ...env },
    clock,
    logLevel: "silent",
  });
  onTestFinished(() => server.stop().then(cedro.stop));
  const user = asTrader(await server.addUser());
  const { market } = server.services;
  let marks = 0;

  /** Resolves once each side has read all that the other has sent. */
  async function settled() {
    // The second round trip covers the commands that the lines before the first one caused.
    for (const symbol of [`MARK${++marks}`, `MARK${++marks}`]) {
      cedro.list(symbol, 1, 2);
      const release = market.watch(symbol);
      await until(() => market.currentQuote(symbol).last).toBe(200);
      release();
    }
  }

  /** A stream on which the symbol's snapshots have come, or been refused. */
  async function watch(s: string, ch?: string[]) {
    const stream = await user.stream();
    stream.send({ t: "sub", s, ch });
    await until(() => cedro.sent(`GQT ${s} `).length).toBeGreaterThan(0);
    await settled();
    return Object.assign(stream, { latest: (t: string) => until(() => stream.ofType(t).at(-1)) });
  }

  return { cedro, server, market, user, clock, settled, watch };
}
