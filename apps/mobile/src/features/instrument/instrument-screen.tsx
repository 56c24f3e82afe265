import { Cell } from "@pregao/client";
import { describeInstrument, type Instrument, SYMBOL_PATTERN } from "@pregao/core";
import { useIsFocused, useLocalSearchParams } from "expo-router";
import { type ComponentType, useEffect, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useTexts } from "../../i18n";
import { useTerminal } from "../../session";
import { EmptyState, margins, Screen, SwitchRow, Tabs, useIsLandscape } from "../../ui";
import { ChartTab } from "../chart";
import { DomTab } from "../dom/dom-tab";
import { TapeTab } from "../tape/tape-tab";
import { CrossSheet } from "../ticket";
import { TradePadTab } from "../tradepad/tradepad-tab";
import { InstrumentContext } from "./context";
import { InstrumentTitle } from "./instrument-title";
import { RefusalNote } from "./refusal-note";
import { TabBoundary } from "./tab-boundary";
import { texts } from "./texts";
import { TradingBar } from "./trading-bar";
import { useDesk } from "./use-desk";

const TABS = { chart: ChartTab, dom: DomTab, tape: TapeTab, tradepad: TradePadTab } satisfies Record<
  string,
  ComponentType
>;
type TabName = keyof typeof TABS;
const TAB_NAMES = Object.keys(TABS) as TabName[];

/** No phone is this short unless its keyboard is up. */
const SQUEEZED_HEIGHT = 330;

/** The next instrument opens on the tab that was used last. */
const lastTab = new Cell<TabName>("chart");

/** The tab and the trading bar. They are mounted anew for each symbol, so that no order being drafted survives. */
function Desk({ watched, tab }: { watched: Instrument; tab: TabName }) {
  const t = useTexts(texts);
  const terminal = useTerminal();
  const isLandscape = useIsLandscape();
  const isFocused = useIsFocused();
  const { desk, mini, isViaMini, setViaMini, crossMode, closeCross } = useDesk(watched);
  const { traded, qty } = desk;
  const [isSqueezed, setSqueezed] = useState(false);

  const Tab = TABS[tab];
  return (
    <InstrumentContext value={desk}>
      <View
        style={styles.fill}
        onLayout={({ nativeEvent }) => setSqueezed(nativeEvent.layout.height < SQUEEZED_HEIGHT)}
      >
        {isFocused && <RefusalNote symbol={watched.symbol} />}
        <View style={styles.tab}>
          <TabBoundary key={`${tab} ${traded.symbol} ${terminal.id}`}>{isFocused && <Tab />}</TabBoundary>
        </View>
        {mini && (
          <SwitchRow
            label={t(isViaMini ? "viaOn" : "via", { symbol: mini })}
            tabular
            value={isViaMini}
            onChange={setViaMini}
            style={styles.via}
          />
        )}
        <TradingBar isOneRow={isLandscape} standsAside={tab === "tradepad" && isSqueezed && !isLandscape} />
      </View>
      {crossMode && (
        <CrossSheet
          mode={crossMode}
          instrument={traded}
          qty={qty}
          via={mini && !isViaMini ? { symbol: mini, choose: () => setViaMini(true) } : undefined}
          onClose={closeCross}
        />
      )}
    </InstrumentContext>
  );
}

function TabbedInstrument({ symbol, linkedTab }: { symbol: string; linkedTab: TabName | undefined }) {
  const t = useTexts(texts);
  const watched = useMemo(() => describeInstrument(symbol), [symbol]);
  const [tab, setTab] = useState(linkedTab ?? lastTab.get());
  useEffect(() => lastTab.set(tab), [tab]);

  const tabs = useMemo(
    () => (
      <Tabs
        tabs={TAB_NAMES.map((value) => ({ value, label: t(`tab.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
    ),
    [t, tab],
  );
  return (
    <Screen back title={<InstrumentTitle key={symbol} instrument={watched} />} tabs={tabs}>
      <Desk key={symbol} watched={watched} tab={tab} />
    </Screen>
  );
}

export function InstrumentScreen() {
  const t = useTexts(texts);
  const params = useLocalSearchParams<{ symbol: string; tab?: string }>();
  const symbol = params.symbol.toUpperCase();
  if (!SYMBOL_PATTERN.test(symbol)) {
    return (
      <Screen back title="">
        <EmptyState icon="search" title={t("unknownSymbol")} />
      </Screen>
    );
  }
  const linkedTab = TAB_NAMES.find((name) => name === params.tab);
  // A link that names a tab starts afresh on it.
  return (
    <TabbedInstrument key={linkedTab && `${symbol} ${linkedTab}`} symbol={symbol} linkedTab={linkedTab} />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  tab: { flex: 1, overflow: "hidden" },
  via: { minHeight: 44, paddingVertical: 0, paddingHorizontal: margins.instrument + 4 },
});
