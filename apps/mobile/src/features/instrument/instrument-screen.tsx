import { Cell } from "@pregao/client";
import { describeInstrument, type Mode, miniContractFor, SYMBOL_PATTERN } from "@pregao/core";
import { useIsFocused, useLocalSearchParams } from "expo-router";
import { type ComponentType, useMemo, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useTexts } from "../../i18n";
import { useConnection, useSession, useSettings, useTerminal } from "../../session";
import { EmptyState, margins, Screen, SwitchRow, Tabs } from "../../ui";
import { ChartTab } from "../chart";
import { DomTab } from "../dom/dom-tab";
import { TapeTab } from "../tape/tape-tab";
import { CrossSheet } from "../ticket";
import { TradePadTab } from "../tradepad/tradepad-tab";
import { InstrumentContext, type InstrumentDesk } from "./context";
import { InstrumentTitle } from "./instrument-title";
import { RefusalNote } from "./refusal-note";
import { TabBoundary } from "./tab-boundary";
import { texts } from "./texts";
import { TradingBar } from "./trading-bar";

const TABS = { chart: ChartTab, dom: DomTab, tape: TapeTab, tradepad: TradePadTab } satisfies Record<
  string,
  ComponentType
>;
type TabName = keyof typeof TABS;
const TAB_NAMES = Object.keys(TABS) as TabName[];

const SHORT_SCREEN_HEIGHT = 480;

/** The next instrument opens on the tab that was used last. */
const lastTab = new Cell<TabName>("chart");

function Instrument({ symbol, linkedTab }: { symbol: string; linkedTab: TabName | undefined }) {
  const t = useTexts(texts);
  const session = useSession();
  const terminal = useTerminal();
  const { tradingDay } = useConnection();
  const { defaultQty } = useSettings();
  const { width, height } = useWindowDimensions();
  const isLandscape = height < SHORT_SCREEN_HEIGHT && width > height * 1.5;
  const isFocused = useIsFocused();
  const [tab, setTab] = useState(linkedTab ?? lastTab.get());
  const [crossMode, setCrossMode] = useState<Mode>();

  const watched = useMemo(() => describeInstrument(symbol), [symbol]);
  const mini = tradingDay && miniContractFor(symbol, tradingDay);
  const [isViaMini, setViaMini] = useState(!watched.tradable);
  const traded = useMemo(
    () => (mini && isViaMini ? describeInstrument(mini) : watched),
    [mini, isViaMini, watched],
  );

  // A quantity typed for one contract never carries over to another.
  const [typedQty, setTypedQty] = useState<{ symbol: string; qty: number }>();
  const usualQty = Math.ceil(defaultQty[traded.class] / traded.lot) * traded.lot;
  const qty = typedQty?.symbol === traded.symbol ? typedQty.qty : usualQty;
  const desk = useMemo<InstrumentDesk>(
    () => ({
      watched,
      traded,
      qty,
      setQty: (next) => setTypedQty({ symbol: traded.symbol, qty: next }),
      openCross: () => setCrossMode(session.mode.get()),
    }),
    [watched, traded, qty, session],
  );

  function choose(name: TabName) {
    lastTab.set(name);
    setTab(name);
  }

  const Tab = TABS[tab];
  const tabs = TAB_NAMES.map((value) => ({ value, label: t(`tab.${value}`) }));
  return (
    <InstrumentContext value={desk}>
      <Screen
        back
        wide={isLandscape}
        title={<InstrumentTitle instrument={watched} />}
        toolbar={<Tabs tabs={tabs} value={tab} onChange={choose} />}
      >
        {isFocused && <RefusalNote symbol={symbol} />}
        <View style={styles.tab}>
          <TabBoundary key={`${tab} ${traded.symbol} ${terminal.id}`}>{isFocused && <Tab />}</TabBoundary>
        </View>
        {mini && !(isLandscape && !watched.tradable) && (
          <SwitchRow
            label={t(isViaMini ? "viaOn" : "via", { symbol: mini })}
            value={isViaMini}
            onChange={setViaMini}
            style={styles.via}
          />
        )}
        <TradingBar isOneRow={isLandscape} />
      </Screen>
      {crossMode && (
        <CrossSheet
          mode={crossMode}
          instrument={traded}
          qty={qty}
          via={mini && !isViaMini ? { symbol: mini, choose: () => setViaMini(true) } : undefined}
          onClose={() => setCrossMode(undefined)}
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
  tab: { flex: 1, overflow: "hidden" },
  via: { minHeight: 44, paddingVertical: 0, paddingHorizontal: margins.instrument + 4 },
});
