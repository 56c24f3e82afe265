import type { ChartEvent, Seen } from "@pregao/chart";
import { Cell } from "@pregao/client";
import type { ChartContent } from "@pregao/protocol";
import { useEffect, useState } from "react";
import { type LayoutChangeEvent, StyleSheet, View } from "react-native";
import { haptics } from "../../platform";
import { useCell } from "../../state/cell";
import { ErrorState, Loading, useIsLandscape } from "../../ui";
import { useInstrument } from "../instrument/context";
import { ChartCanvas } from "./canvas/chart-canvas";
import type { Fonts } from "./canvas/skia-pen";
import type { ChartPort } from "./data/chart-port";
import { followFootprints } from "./data/follow-footprints";
import { useCountdown } from "./data/use-countdown";
import { usePlotter } from "./data/use-plotter";
import { useProfile } from "./data/use-profile";
import { AppearanceSheet, ToolsSheet } from "./drawings/drawing-sheets";
import { useDrawings } from "./drawings/use-drawings";
import { IndicatorsSheet } from "./indicators/indicators-sheet";
import { TimeframeSheet, TypeSheet } from "./layout/form-sheets";
import { TemplatesSheet } from "./layout/templates-sheet";
import { type ChangeLayout, useLayout } from "./layout/use-layout";
import { Description, FeedState } from "./overlays";
import { type SheetName, Toolbar } from "./toolbar";
import { PriceSheet } from "./trading/price-sheet";
import { useChartTrading } from "./trading/use-chart-trading";
import { useScene } from "./use-scene";

export { loadFonts } from "./canvas/load-fonts";

/** It outlives the tab, so that the next chart is drawn without waiting to be measured. */
const chartSize = new Cell({ width: 0, height: 0 });

function measure({ nativeEvent }: LayoutChangeEvent) {
  const { width, height } = nativeEvent.layout;
  const known = chartSize.get();
  if (width !== known.width || height !== known.height) chartSize.set({ width, height });
}

export function LoadedChart({ fonts }: { fonts: Fonts }) {
  const { query, layout, change } = useLayout(useInstrument().watched.symbol);
  if (layout) return <Workspace layout={layout} fonts={fonts} onChange={change} />;
  return query.isError ? <ErrorState onRetry={query.refetch} /> : <Loading />;
}

function Workspace({
  layout,
  fonts,
  onChange,
}: {
  layout: ChartContent;
  fonts: Fonts;
  onChange: ChangeLayout;
}) {
  const desk = useInstrument();
  const instrument = desk.watched;
  const [port, setPort] = useState<ChartPort>();
  const size = useCell(chartSize);
  const [canvasCount, setCanvasCount] = useState(0);
  const isLandscape = useIsLandscape();
  const [sheet, setSheet] = useState<SheetName>();
  const [seen] = useState(() => new Cell<Seen | undefined>(undefined));
  const drawings = useDrawings(layout.drawings, (next) => onChange({ drawings: next }));
  const scene = useScene(port, { instrument, layout, drawings, qty: desk.qty, size });
  const feed = usePlotter(port, instrument, layout);
  const trading = useChartTrading(port);
  useCountdown(port, instrument, layout.timeframe);
  useProfile(port, instrument.symbol, layout, seen);
  // Heikin-Ashi bars are not where the trades were, so only plain candles have footprints.
  const hasFootprints = layout.chartType === "candle";
  useEffect(
    () => (port && hasFootprints ? followFootprints(feed, seen, port) : undefined),
    [port, hasFootprints, feed, seen],
  );

  function handle(event: ChartEvent) {
    if (event.type === "viewed") seen.set(event);
    else if (event.type === "nearOldest") void feed.loadOlder();
    else if (event.type === "stepped" || event.type === "orderGrabbed") haptics.tick();
    else if (event.type === "drawn") drawings.add(event.drawing);
    else if (event.type === "drawingChanged") drawings.change(event.index, event.drawing);
    else if (event.type === "selected") drawings.select(event.index);
    else trading.handle(event);
  }

  const onClose = () => setSheet(undefined);
  const editing = { instrument, layout, onChange, onClose };
  return (
    <View style={[styles.fill, isLandscape && styles.sideways]}>
      <Toolbar isRail={isLandscape} layout={layout} drawings={drawings} onOpen={setSheet} />
      <View testID="chart" style={styles.fill} onLayout={measure}>
        {size.height > 0 && (
          <ChartCanvas
            key={canvasCount}
            onLost={() => setCanvasCount(canvasCount + 1)}
            fonts={fonts}
            firstScene={scene}
            onPort={setPort}
            onEvent={handle}
          />
        )}
        <Description seen={seen} instrument={instrument} />
        <FeedState feed={feed} />
      </View>
      {sheet === "timeframe" && <TimeframeSheet {...editing} />}
      {sheet === "type" && (
        <TypeSheet {...editing} seen={seen} onFootprints={(isWanted) => port?.zoomToFootprints(isWanted)} />
      )}
      {sheet === "templates" && <TemplatesSheet {...editing} />}
      {sheet === "tools" && <ToolsSheet drawings={drawings} onClose={onClose} />}
      {sheet === "indicators" && (
        <IndicatorsSheet
          indicators={layout.indicators}
          firstInViewMs={() => seen.get()?.fromMs}
          onChange={(indicators) => onChange({ indicators })}
          onClose={onClose}
        />
      )}
      {drawings.isStyling && drawings.chosen && (
        <AppearanceSheet
          drawing={drawings.chosen}
          onDone={(styled) => {
            drawings.setStyling(false);
            drawings.change(drawings.selected, styled);
          }}
        />
      )}
      {trading.picked && <PriceSheet {...trading.picked} desk={desk} onClose={trading.closePicked} />}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, sideways: { flexDirection: "row" } });
