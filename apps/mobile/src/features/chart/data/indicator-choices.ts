import type { IndicatorChoice } from "@pregao/chart";
import { type Bar, brasilia, type Instrument, type IsoDate, type Price } from "@pregao/core";
import { findIndicator, type IndicatorInputs, isValidParam } from "@pregao/indicators";
import type { ChartIndicator } from "@pregao/protocol";

const FIRST_BROKER = 3;

/** What indicators need besides bars. */
export interface OutsideInputs extends Pick<IndicatorInputs, "priorSettlement" | "ptax"> {
  brokerFlows?: ReadonlyMap<number, IndicatorInputs["brokerFlow"]>;
}

export const brokerOf = ({ code, broker }: ChartIndicator): number | undefined =>
  findIndicator(code)?.needs.includes("brokerFlow") ? (broker ?? FIRST_BROKER) : undefined;

/** For each day, the figure of the one before. */
export function figuresOfDayBefore(
  days: [IsoDate, Price][],
  today: IsoDate | undefined,
): Map<IsoDate, Price> {
  const dates = days.map(([date]) => date);
  if (today && today > (dates.at(-1) ?? today)) dates.push(today);
  return new Map(dates.slice(1).map((date, before) => [date, days[before]?.[1] ?? 0]));
}

/** No feed gives the settlement price, which the close stands in for. */
export const priorCloses = (days: readonly Bar[], today: IsoDate | undefined) =>
  figuresOfDayBefore(
    days.map(({ timeMs, close }) => [brasilia.date(timeMs), close]),
    today,
  );

/** A layout may have been written by a script, so what it gets wrong is left out or takes its default. */
export function chooseIndicators(
  saved: readonly ChartIndicator[],
  instrument: Instrument,
  { priorSettlement, ptax, brokerFlows }: OutsideInputs,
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
      ptax,
      brokerFlow: brokerFlows?.get(brokerOf(one) ?? 0),
      anchorMs: one.anchor,
      reaisPerPoint: instrument.centavosPerPoint / 100,
    };
    return [{ saved: one, definition, params: Object.fromEntries(params), inputs }];
  });
}
