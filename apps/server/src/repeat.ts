import { setTimeout as sleep } from "node:timers/promises";
import type { Services } from "./services";

/** Runs a job now and after each pause until the server stops. Runs never overlap, and a failure is logged. */
export function repeat(
  { log, onStop }: Pick<Services, "log" | "onStop">,
  pauseMs: number,
  job: (stopping: AbortSignal) => Promise<void>,
): void {
  const stop = new AbortController();
  const { signal } = stop;
  const finished = (async () => {
    while (!signal.aborted) {
      await job(signal).catch((error) => log.error(error));
      await sleep(pauseMs, undefined, { signal }).catch(() => {});
    }
  })();
  onStop(() => {
    stop.abort();
    return finished;
  });
}
