import { syncBuiltinESMExports } from "node:module";
import FakeTimers from "@sinonjs/fake-timers";
import { OPEN_MARKET_MS } from "../../testing/bridge";

const realImmediate = setImmediate;
const realRandom = Math.random;
const TIMERS = ["Timeout", "Interval", "Immediate"].flatMap((kind) => [`set${kind}`, `clear${kind}`]);

/** Takes over the process's clocks, timers and `Math.random` until `restore`. */
export function takeOverTime(random: () => number) {
  const clock = FakeTimers.install({ now: OPEN_MARKET_MS, toFake: ["Date", "performance", ...TIMERS] });
  syncBuiltinESMExports();
  Math.random = random;

  return {
    /** Runs timers one at a time, letting all that each one started settle before the next. */
    async pass(ms: number) {
      let isOver = false;
      setTimeout(() => {
        isOver = true;
      }, ms);
      await new Promise(realImmediate);
      while (!isOver) {
        clock.next();
        await new Promise(realImmediate);
      }
    },
    restore() {
      clock.uninstall();
      syncBuiltinESMExports();
      Math.random = realRandom;
    },
  };
}
