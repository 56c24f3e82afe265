import {
  Candles,
  HeikinAshi,
  type IndicatorChoice,
  Renko,
  Series,
  type Shape,
  type Study,
} from "@pregao/chart";
import { barStartMs, type Price, type Timeframe } from "@pregao/core";
import type { RunningIndicator } from "@pregao/indicators";
import type { ChartContent } from "@pregao/protocol";
import type { BarFeed } from "./bar-feed";
import type { ChartPort } from "./chart-port";

export interface Form extends Pick<ChartContent, "chartType" | "timeframe"> {
  brick: Price;
}

/** Renko is built from the closes of bars finer than its own timeframe. */
export function sourceTimeframe({ chartType, timeframe }: Omit<Form, "brick">): Timeframe {
  if (chartType !== "renko") return timeframe;
  return timeframe === "D" || timeframe === "W" ? "15m" : "1m";
}

function shapeOf({ chartType, timeframe, brick }: Form): Shape {
  if (chartType === "renko") return new Renko(brick, (timeMs) => barStartMs(timeframe, timeMs));
  return chartType === "heikin_ashi" ? new HeikinAshi() : new Candles();
}

interface Indicators {
  choices: readonly IndicatorChoice[];
  describe(running: readonly RunningIndicator[]): Study[];
}

/** Carries a feed's bars, shaped and with their indicators, to the chart. */
export class Plotter {
  private series: Series | undefined;
  private indicators: Indicators = { choices: [], describe: () => [] };
  private lacks = "";

  constructor(
    private readonly feed: BarFeed,
    private readonly form: Form,
    private readonly port: ChartPort,
  ) {}

  /** Answers how to stop. */
  start(): () => void {
    this.port.clear();
    return this.feed.listen({
      onReset: () => {
        this.series = new Series(shapeOf(this.form), this.feed.bars);
        this.setIndicators(this.indicators);
      },
      onBar: (bar) => {
        this.series?.take(bar);
        this.send(false);
      },
    });
  }

  setIndicators(indicators: Indicators): void {
    this.indicators = indicators;
    const hasOlderBars = this.feed.hasOlder;
    this.series?.setIndicators(
      indicators.choices.map((choice) => ({ ...choice, inputs: { ...choice.inputs, hasOlderBars } })),
    );
    this.send(true);
  }

  private send(areIndicatorsNew: boolean): void {
    const { series, port } = this;
    if (!series) return;
    const lacks = series.indicators.map((indicator) => indicator.noData).join();
    if (areIndicatorsNew || lacks !== this.lacks)
      port.change({ studies: this.indicators.describe(series.indicators) });
    this.lacks = lacks;
    port.patch(series.patch());
    port.change({ last: this.feed.bars.at(-1)?.close ?? null });
  }
}
