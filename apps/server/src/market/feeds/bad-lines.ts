import type { Logger } from "pino";

/** Counts the lines that a feed had to skip. */
export class BadLines {
  count = 0;

  constructor(private readonly log: Logger) {}

  add(): void {
    const count = ++this.count;
    // Logging at 1, 10, 100… keeps a broken source from flooding the log.
    if (Number.isInteger(Math.log10(count))) this.log.warn({ count }, "Skipped bad lines from the feed");
  }
}
