import { barStartMs, DAY_MS, type Instrument, SECOND_MS, type Timeframe } from "@pregao/core";
import { findIndicator, type Need } from "@pregao/indicators";
import { type ChartContent, getBrokerFlow, getCandles, getPtax, type ResponseOf } from "@pregao/protocol";
import { useQueries, useQuery, useQueryClient } from "@tanstack/react-query";
import { useMemo } from "react";
import { useConnection, useTerminal } from "../../../session";
import { brokerOf, figuresOfDayBefore, type OutsideInputs, priorCloses } from "./indicator-choices";

const PRIOR_CLOSE_DAYS = 1000;
const BROKER_FLOW_DAYS = 7;
const BROKER_FLOW_REFRESH_MS = 3000;

type BrokerBars = ResponseOf<typeof getBrokerFlow>;

export const isDollar = (instrument: Instrument): boolean =>
  instrument.class === "dollar" || instrument.class === "miniDollar";

const answersOf = (results: { data?: BrokerBars }[]) => results.map(({ data }) => data);

function useBrokerBars(symbol: string, timeframe: Timeframe, brokers: number[]) {
  const { api, connection, id } = useTerminal();
  const queries = useQueryClient();
  return useQueries({
    combine: answersOf,
    queries: brokers.map((broker) => {
      const queryKey = ["brokerFlow", id, symbol, timeframe, broker];
      return {
        queryKey,
        refetchInterval: BROKER_FLOW_REFRESH_MS,
        async queryFn(): Promise<BrokerBars> {
          const held = queries.getQueryData<BrokerBars>(queryKey) ?? [];
          const nowMs = connection.marketNowMs();
          if (nowMs === undefined) return held;
          const firstMs = barStartMs(timeframe === "W" ? "W" : "D", nowMs - BROKER_FLOW_DAYS * DAY_MS);
          // Bars before the last one held can no longer change.
          const fromMs = held.at(-1)?.t ?? firstMs;
          const query = {
            symbol,
            timeframe,
            broker,
            from: fromMs / SECOND_MS,
            to: (nowMs + DAY_MS) / SECOND_MS,
          };
          return held.slice(0, -1).concat(await api.call(getBrokerFlow, { query }));
        },
      };
    }),
  });
}

/** Fetches what the layout's indicators need besides bars. */
export function useIndicatorInputs(instrument: Instrument, layout: ChartContent): OutsideInputs {
  const { api } = useTerminal();
  const { tradingDay } = useConnection();
  const { symbol } = instrument;
  const { indicators, chartType, timeframe } = layout;
  const isNeeded = (need: Need) => indicators.some(({ code }) => findIndicator(code)?.needs.includes(need));

  const { data: priorSettlement } = useQuery({
    queryKey: ["priorCloses", symbol, tradingDay],
    enabled: isNeeded("priorSettlement"),
    staleTime: Infinity,
    queryFn: async () =>
      priorCloses(
        await api.call(getCandles, { query: { symbol, timeframe: "D", limit: PRIOR_CLOSE_DAYS } }),
        tradingDay,
      ),
  });
  const { data: ptax } = useQuery({
    queryKey: ["ptax", symbol, tradingDay],
    enabled: isNeeded("ptax") && isDollar(instrument),
    queryFn: async () =>
      figuresOfDayBefore(
        (await api.call(getPtax)).map(({ date, price }) => [date, price]),
        tradingDay,
      ),
  });
  // A brick is no stretch of time, so it has no trades of its own.
  const brokers = useMemo(
    () => (chartType === "renko" ? [] : [...new Set(indicators.flatMap((one) => brokerOf(one) ?? []))]),
    [chartType, indicators],
  );
  const brokerBars = useBrokerBars(symbol, timeframe, brokers);

  return useMemo(() => {
    const flowOf = (at: number) => new Map(brokerBars[at]?.map((bar) => [bar.t, bar]));
    return { priorSettlement, ptax, brokerFlows: new Map(brokers.map((broker, at) => [broker, flowOf(at)])) };
  }, [priorSettlement, ptax, brokers, brokerBars]);
}
