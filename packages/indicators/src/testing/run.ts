import { type Bar, brasilia, MINUTE_MS, toPrice } from "@pregao/core";
import { BarColumns, findIndicator, type IndicatorInputs, RunningIndicator } from "../index";

interface BarSketch extends Partial<Omit<Bar, "timeMs">> {
  close: number;
  /** Brasília's date and time, as in "2027-01-05 10:00". By default, a minute after the bar before. */
  at?: string;
}

/** Bars from decimal prices. A plain number is a bar that traded only at that price. */
export function makeBars(sketches: readonly (BarSketch | number)[]): Bar[] {
  let timeMs = brasilia.instant("2027-01-04", "08:59");
  return sketches.map((sketch) => {
    const {
      at,
      close,
      open = close,
      high = close,
      low = close,
      turnover = 0,
      ...rest
    } = typeof sketch === "number" ? ({ close: sketch } as BarSketch) : sketch;
    timeMs = at ? brasilia.instant(at.slice(0, 10), at.slice(11)) : timeMs + MINUTE_MS;
    const prices = { open: toPrice(open), high: toPrice(high), low: toPrice(low), close: toPrice(close) };
    return {
      timeMs,
      ...prices,
      qty: 100,
      buyQty: 0,
      sellQty: 0,
      tradeCount: 0,
      turnover: toPrice(turnover),
      ...rest,
    };
  });
}

/** Starts an indicator written as `code:param,param`. */
export function start(spec: string, columns: BarColumns, inputs?: IndicatorInputs): RunningIndicator {
  const [code, values] = spec.split(":");
  const definition = findIndicator(code);
  const params = values?.split(",").map((value, k) => [definition.params[k].key, Number(value)]) ?? [];
  return new RunningIndicator(definition, columns, Object.fromEntries(params), inputs);
}

/** The outputs by key, rounded to four places, with null for NaN. */
export function run(spec: string, sketches: readonly (BarSketch | number)[], inputs?: IndicatorInputs) {
  const { definition, outputs } = start(spec, BarColumns.from(makeBars(sketches)), inputs);
  const rounded = (value: number) => (Number.isNaN(value) ? null : Number(value.toFixed(4)) + 0);
  return Object.fromEntries(definition.outputs.map(({ key }, k) => [key, Array.from(outputs[k], rounded)]));
}

/** Every optional input, made up to cover these bars. */
export function inputsFor(bars: readonly Bar[]): IndicatorInputs {
  const sessions = new Map(bars.map((bar) => [brasilia.date(bar.timeMs), bar.open]));
  const flowOf = ({ qty, high, low }: Bar) => ({
    buyQty: qty,
    sellQty: 1,
    buyTurnover: qty * low,
    sellTurnover: high,
  });
  return {
    priorSettlement: sessions,
    ptax: sessions,
    openInterest: sessions,
    brokerFlow: new Map(bars.map((bar) => [bar.timeMs, flowOf(bar)])),
    anchorMs: bars[bars.length >> 1]?.timeMs,
  };
}
