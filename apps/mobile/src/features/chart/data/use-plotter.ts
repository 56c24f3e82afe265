import { describeStudies } from "@pregao/chart";
import type { Instrument } from "@pregao/core";
import type { ChartContent } from "@pregao/protocol";
import { useEffect, useMemo } from "react";
import { useLanguage, useTexts } from "../../../i18n";
import { useConnection, useTerminal } from "../../../session";
import { useTheme } from "../../../ui";
import { useBrokerNames } from "../../tape/use-broker-names";
import { indicatorTitle } from "../indicators/title";
import { brickOf } from "../layout/use-layout";
import { texts } from "../texts";
import { BarFeed } from "./bar-feed";
import type { ChartPort } from "./chart-port";
import { brokerOf, chooseIndicators } from "./indicator-choices";
import { Plotter, sourceTimeframe } from "./plotter";
import { isDollar, useIndicatorInputs } from "./use-indicator-inputs";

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
  const inputs = useIndicatorInputs(instrument, layout);
  const brokerName = useBrokerNames();
  const isInferred = useConnection().source?.aggressor === "inferred";

  const source = sourceTimeframe(layout);
  const feed = useMemo(() => new BarFeed(terminal, symbol, source), [terminal, symbol, source]);
  useEffect(() => feed.start(), [feed]);

  const plotter = useMemo(
    () => port && new Plotter(feed, { chartType, timeframe, brick }, port),
    [feed, port, chartType, timeframe, brick],
  );
  useEffect(() => plotter?.start(), [plotter]);

  useEffect(() => {
    const choices = chooseIndicators(indicators, instrument, inputs);
    plotter?.setIndicators({
      choices,
      describe: (running) =>
        describeStudies(running, colours, ({ definition, params, noData }, place) => {
          const saved = choices[place]?.saved;
          const broker = saved && brokerOf(saved);
          const title =
            indicatorTitle(definition, params, language) + (broker ? ` ${brokerName(broker)}` : "");
          const caveat = definition.needs.includes("priorSettlement")
            ? t("indicators.fromClose")
            : isInferred && definition.needs.includes("aggressor") && t("canvas.inferred");
          const lack = noData === "ptax" && !isDollar(instrument) ? "dollar" : noData;
          return {
            ...saved,
            title: caveat ? `${title} (${caveat})` : title,
            note: lack && t(`lacks.${lack}`),
          };
        }),
    });
  }, [plotter, indicators, instrument, inputs, brokerName, isInferred, colours, language, t]);

  return feed;
}
