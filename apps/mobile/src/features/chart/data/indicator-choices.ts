import type { IndicatorChoice } from "@pregao/chart";
import { type Bar, brasilia, type Instrument, type IsoDate, type Price } from "@pregao/core";
import { findIndicator, isValidParam } from "@pregao/indicators";
import type { ChartIndicator } from "@pregao/protocol";

/** For each day, the close of the one before. No feed gives the settlement price, which this stands in for. */
export function priorCloses(days: readonly Bar[], today: IsoDate | undefined): Map<IsoDate, Price> {
  const dates = days.map((day) => brasilia.date(day.timeMs));
  if (today && today > (dates.at(-1) ?? today)) dates.push(today);
  return new Map(dates.slice(1).map((date, before) => [date, (days[before] as Bar).close]));
}

/** A layout may have been written by a script, so what it gets wrong is left out or takes its default. */
export function chooseIndicators(
  saved: readonly ChartIndicator[],
  instrument: Instrument,
  priorSettlement: ReadonlyMap<IsoDate, Price> | undefined,
): (IndicatorChoice & { saved: ChartIndicator })[] {
  return saved.flatMap((one) => {
    const definition = findIndicator(one.code);
    if (!definition) return [];
    const params = definition.params.map((param) => {
      const value = one.params[param.key];
      return [param.key, isValidParam(param, value) ? value : param.default];
    });
    const inputs = {
      priorSettlement,
      anchorMs: one.anchor,
      reaisPerPoint: instrument.centavosPerPoint / 100,
    };
    return [{ saved: one, definition, params: Object.fromEntries(params), inputs }];
  });
}
