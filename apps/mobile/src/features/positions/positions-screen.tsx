import { describeInstrument, type Money } from "@pregao/core";
import type { PositionView } from "@pregao/protocol";
import { router, useIsFocused, useLocalSearchParams } from "expo-router";
import { ScrollView, View } from "react-native";
import { useFormat, useTexts } from "../../i18n";
import { useMode } from "../../session";
import {
  Chip,
  EmptyState,
  Figure,
  makeStyles,
  margins,
  Screen,
  signColour,
  Tabs,
  Text,
  Touchable,
} from "../../ui";
import { ResultsTab } from "../results/results-tab";
import { openInstrument } from "../shell/open-instrument";
import { AccountGate, describeHolding, useAccount, useMarked, useTrader } from "../ticket";
import { texts } from "./texts";

function Gain({ label, money }: { label: string; money: Money }) {
  return <Figure label={label} value={useFormat().signedMoney(money)} colour={signColour(money)} />;
}

function Total({ positions }: { positions: PositionView[] }) {
  const t = useTexts(texts);
  const format = useFormat();
  const styles = useStyles();
  const sum = (part: "openPnl" | "realizedDayPnl" | "dayFees") =>
    positions.reduce((total, held) => total + held[part], 0);
  const gross = sum("openPnl") + sum("realizedDayPnl");
  return (
    <View testID="position-total" style={[styles.block, styles.total]}>
      <View>
        <Text size="table" colour="muted">
          {t("total")}
        </Text>
        <Text size="title" weight="bold" colour={gross === 0 ? "text" : signColour(gross)}>
          {format.signedCurrency(gross)}
        </Text>
      </View>
      <View style={styles.line}>
        <Gain label={t("open")} money={sum("openPnl")} />
        <Gain label={t("realized")} money={sum("realizedDayPnl")} />
        <Figure label={t("fees")} value={format.money(-sum("dayFees"))} colour="muted" />
        <Gain label={t("net")} money={gross - sum("dayFees")} />
      </View>
    </View>
  );
}

function PositionRow({ position, disabled }: { position: PositionView; disabled: boolean }) {
  const t = useTexts(texts);
  const format = useFormat();
  const styles = useStyles();
  const trader = useTrader();
  const mode = useMode();
  const { symbol, qty } = position;
  const instrument = describeInstrument(symbol);
  const held = describeHolding(qty) ?? t("flat");
  return (
    <View testID="position-row" style={[styles.block, styles.position]}>
      <View style={styles.line}>
        <Touchable
          aria-label={`${symbol}, ${held}`}
          onPress={() => openInstrument(symbol)}
          style={styles.name}
        >
          <Text size="price" weight="bold">
            {symbol}
          </Text>
          <Text weight="semibold" colour={signColour(qty)}>
            {held}
          </Text>
        </Touchable>
        {qty !== 0 && (
          <Chip
            label={t("flatten")}
            aria-label={t("flattenSymbol", { symbol })}
            disabled={disabled}
            onPress={() => trader.exit("flatten", mode, symbol, true)}
          />
        )}
      </View>
      <View style={styles.line}>
        <Figure
          label={t("average")}
          value={format.averagePrice(qty === 0 ? null : position.avgPrice, instrument)}
        />
        <Figure label={t("last")} value={format.price(position.last, instrument)} />
        <Gain label={t("open")} money={position.openPnl} />
        <Gain label={t("realized")} money={position.realizedDayPnl} />
      </View>
    </View>
  );
}

function Positions() {
  const t = useTexts(texts);
  const account = useAccount();
  const positions = useMarked(account.positions, useIsFocused());
  if (positions.length === 0) return <EmptyState icon="position" title={t("empty")} />;
  const openFirst = [...positions].sort((a, b) => Number(a.qty === 0) - Number(b.qty === 0));
  return (
    <ScrollView>
      <Total positions={positions} />
      {openFirst.map((position) => (
        <PositionRow key={position.symbol} position={position} disabled={account.status !== "fresh"} />
      ))}
    </ScrollView>
  );
}

export function PositionsScreen() {
  const t = useTexts(texts);
  // The tab is in the address, so that leaving a replay can open its results.
  const tab = useLocalSearchParams<{ tab?: string }>().tab === "results" ? "results" : "today";
  const tabs = (["today", "results"] as const).map((value) => ({ value, label: t(`tab.${value}`) }));
  return (
    <Screen
      title={t("title")}
      tabs={
        <Tabs
          tabs={tabs}
          value={tab}
          onChange={(next) => router.setParams({ tab: next, account: undefined })}
        />
      }
    >
      {tab === "results" ? (
        <ResultsTab />
      ) : (
        <AccountGate>
          <Positions />
        </AccountGate>
      )}
    </Screen>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  block: { paddingHorizontal: margins.list, paddingBottom: 14 },
  total: { gap: 12, paddingTop: 14, backgroundColor: colours.surface },
  position: { paddingTop: 4, borderBottomWidth: 1, borderColor: colours.line },
  line: { flexDirection: "row", gap: 4 },
  name: { flex: 1, minHeight: 44, flexDirection: "row", alignItems: "center", gap: 10 },
}));
