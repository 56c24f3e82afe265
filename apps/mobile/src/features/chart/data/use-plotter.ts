import { describeStudies } from "@pregao/chart";
import type { Instrument } from "@pregao/core";
import { findIndicator } from "@pregao/indicators";
import { type ChartContent, getCandles } from "@pregao/protocol";
import { useQuery } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";
import { useLanguage, useTexts } from "../../../i18n";
import { useConnection, useTerminal } from "../../../session";
import { useTheme } from "../../../ui";
import { indicatorTitle } from "../indicators/title";
import { brickOf } from "../layout/use-layout";
import { texts } from "../texts";
import { BarFeed } from "./bar-feed";
import type { ChartPort } from "./chart-port";
import { chooseIndicators, priorCloses } from "./indicator-choices";
import { Plotter, sourceTimeframe } from "./plotter";

const PRIOR_CLOSE_DAYS = 1000;

function usePriorCloses(symbol: string, layout: ChartContent) {
  const { api } = useTerminal();
  const { tradingDay } = useConnection();
  return useQuery({
    queryKey: ["priorCloses", symbol, tradingDay],
    enabled: layout.indicators.some(({ code }) => findIndicator(code)?.needs.includes("priorSettlement")),
    staleTime: Infinity,
    queryFn: async () =>
      priorCloses(
        await api.call(getCandles, { query: { symbol, timeframe: "D", limit: PRIOR_CLOSE_DAYS } }),
        tradingDay,
      ),
  }).data;
}

/** Keeps the chart's bars and indicators in step with the layout and the market. */
export function usePlotter(
  port: ChartPort | undefined,
  instrument: Instrument,
  layout: ChartContent,
): BarFeed {
  const terminal = useTerminal();
  const t = useTexts(texts);
  const language = useLanguage();
  const { colours } = useTheme();
  const { symbol } = instrument;
  const { chartType, timeframe, indicators } = layout;
  const brick = brickOf(layout, instrument);
  const closes = usePriorCloses(symbol, layout);

  const { feed, plotter } = useMemo(() => {
    const form = { chartType, timeframe, brick };
    const feed = new BarFeed(terminal, symbol, sourceTimeframe(form));
    return { feed, plotter: port && new Plotter(feed, form, port) };
  }, [terminal, port, symbol, chartType, timeframe, brick]);

  useEffect(() => plotter?.start(), [plotter]);

  useEffect(() => {
    const choices = chooseIndicators(indicators, instrument, closes);
    plotter?.setIndicators({
      choices,
      describe: (running) =>
        describeStudies(running, colours, ({ definition, params, noData }, place) => {
          const title = indicatorTitle(definition, params, language);
          return {
            ...choices[place]?.saved,
            title: definition.needs.includes("priorSettlement")
              ? t("indicators.fromClose", { title })
              : title,
            note: noData && t("indicators.noData", { need: t(`needs.${noData}`) }),
          };
        }),
    });
  }, [plotter, indicators, instrument, closes, colours, language, t]);

  return feed;
}
