import { Cell } from "@pregao/client";
import { SYMBOL_PATTERN } from "@pregao/core";
import { useIsFocused, useLocalSearchParams } from "expo-router";
import { type ComponentType, useEffect, useState } from "react";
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

function Instrument({ symbol, linkedTab }: { symbol: string; linkedTab: TabName | undefined }) {
  const t = useTexts(texts);
  const terminal = useTerminal();
  const isLandscape = useIsLandscape();
  const isFocused = useIsFocused();
  const { desk, mini, isViaMini, setViaMini, crossMode, closeCross } = useDesk(symbol);
  const { watched, traded, qty } = desk;
  const [tab, setTab] = useState(linkedTab ?? lastTab.get());
  const [isSqueezed, setSqueezed] = useState(false);
  useEffect(() => lastTab.set(tab), [tab]);

  const Tab = TABS[tab];
  const tabs = (
    <Tabs
      tabs={TAB_NAMES.map((value) => ({ value, label: t(`tab.${value}`) }))}
      value={tab}
      onChange={setTab}
    />
  );
  return (
    <InstrumentContext value={desk}>
      <Screen back title={<InstrumentTitle instrument={watched} />} tabs={tabs}>
        <View
          style={styles.fill}
          onLayout={({ nativeEvent }) => setSqueezed(nativeEvent.layout.height < SQUEEZED_HEIGHT)}
        >
          {isFocused && <RefusalNote symbol={symbol} />}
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
      </Screen>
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
  return (
    <Instrument key={symbol} symbol={symbol} linkedTab={TAB_NAMES.find((name) => name === params.tab)} />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  tab: { flex: 1, overflow: "hidden" },
  via: { minHeight: 44, paddingVertical: 0, paddingHorizontal: margins.instrument + 4 },
});
