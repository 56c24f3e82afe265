import { addDays, brasilia, pricedAs } from "@pregao/core";
import type { ReplayDay } from "@pregao/protocol";
import type { Archive } from "../history/archive";
import { LIVE_MARKET_ID } from "../market/feed";
import { DemoFeed } from "../market/feeds/demo";
import { demoRecording } from "../market/feeds/demo/recording";
import { type Recording, storedRecording } from "../market/feeds/replay/recording";
import type { Market } from "../market/market";

const MAX_LISTED = 200;
const DEMO_DAYS = 10;
const DEMO_SYMBOLS = ["WINFUT", "WDOFUT", "PETR4", "VALE3"];

/** The days that can be replayed: imported, recorded, or on the demo feed its own. */
export class ReplayDays {
  constructor(
    private readonly market: Market,
    private readonly archive: Archive,
  ) {}

  async list(prefix: string): Promise<ReplayDay[]> {
    const stored = await this.stored()
      .select(["symbol", "date"])
      .where("symbol", "like", `${prefix}%`)
      .groupBy(["date", "symbol"])
      .orderBy("date", "desc")
      .orderBy((day) => day.fn.max("tradeCount"), "desc")
      .limit(MAX_LISTED)
      .execute();
    return [...this.demoDays().filter(({ symbol }) => symbol.startsWith(prefix)), ...stored].slice(
      0,
      MAX_LISTED,
    );
  }

  async recordingOf({ symbol, date }: ReplayDay): Promise<Recording | undefined> {
    const { feed } = this.market;
    const day = await this.stored()
      .selectAll()
      .where("symbol", "=", symbol)
      .where("date", "=", date)
      .orderBy("qty", "desc")
      .executeTakeFirst();
    if (day) return storedRecording(this.archive, [day]);
    const isDemoDay =
      feed instanceof DemoFeed &&
      date < this.market.tradingDay() &&
      (await feed.pastBars(symbol, "D", brasilia.instant(date), brasilia.instant(date) + 1)).length > 0;
    return isDemoDay ? demoRecording(feed, symbol, date) : undefined;
  }

  private stored() {
    return this.archive.days(LIVE_MARKET_ID).where("hasTrades", "=", 1);
  }

  private demoDays(): ReplayDay[] {
    if (!(this.market.feed instanceof DemoFeed)) return [];
    const dates = Array.from({ length: DEMO_DAYS }, (_, ago) => addDays(this.market.tradingDay(), -1 - ago));
    return dates.flatMap((date) => DEMO_SYMBOLS.map((series) => ({ symbol: pricedAs(series, date), date })));
  }
}
