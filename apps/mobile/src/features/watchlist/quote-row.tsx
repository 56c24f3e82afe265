import {
  continuousRoot,
  describeInstrument,
  frontContract,
  type Instrument,
  isExpired,
  parseContract,
  pricedAs,
} from "@pregao/core";
import { useIsFocused } from "expo-router";
import { useMemo } from "react";
import { Pressable, type PressableProps, View } from "react-native";
import { useFormat, useTexts } from "../../i18n";
import { useConnection, useTerminal } from "../../session";
import { useCell, useCellWhile } from "../../state/cell";
import { Chip, makeStyles, margins, signColour, Text, Touchable, tint, useTheme } from "../../ui";
import { openInstrument } from "../shell/open-instrument";
import { texts } from "./texts";
import { Trend } from "./trend";

export const ROW_HEIGHT = 68;
const ROOT_LENGTH = 3;

interface QuoteRowProps extends Omit<PressableProps, "style"> {
  symbol: string;
  /** Only a row that can be seen follows the market. */
  isInView: boolean;
  onReplace(successor: string): void;
}

export function QuoteRow({ symbol, onReplace, ...row }: QuoteRowProps) {
  const t = useTexts(texts);
  const format = useFormat();
  const styles = useStyles();
  const instrument = useMemo(() => describeInstrument(symbol), [symbol]);
  const today = useConnection().tradingDay;
  const contract = today && isExpired(instrument, today) ? parseContract(symbol) : undefined;
  if (!today || !contract) {
    const standsFor = today && continuousRoot(symbol) && pricedAs(symbol, today);
    return <LiveRow instrument={instrument} standsFor={standsFor} {...row} />;
  }

  const successor = frontContract(contract.root, today).symbol;
  const { isInView: _, ...actions } = row;
  return (
    <View testID={`watchlist-${symbol}`} style={styles.row}>
      <Pressable style={styles.expired} {...actions}>
        <Text size="price" weight="bold" colour="muted">
          {symbol}
        </Text>
        <Text size="label" colour="warning" numberOfLines={2}>
          {t("expired", { date: format.day(contract.lastTradingDay) })}
        </Text>
      </Pressable>
      <Chip label={t("rollTo", { symbol: successor })} onPress={() => onReplace(successor)} />
      <View style={styles.hairline} />
    </View>
  );
}

interface LiveRowProps extends Omit<QuoteRowProps, "symbol" | "onReplace"> {
  instrument: Instrument;
  /** The contract whose prices a continuous series shows. */
  standsFor?: string;
}

function LiveRow({ instrument, standsFor, isInView, ...actions }: LiveRowProps) {
  const { symbol } = instrument;
  const t = useTexts(texts);
  const format = useFormat();
  const styles = useStyles();
  const { colours } = useTheme();
  const isVisible = useIsFocused() && isInView;
  const liveQuote = useTerminal().market.quote(symbol);
  const quote = useCellWhile(isVisible, liveQuote);
  const isFresh = useCell(liveQuote.isFresh);

  const last = format.price(quote?.last, instrument);
  const changePct = quote?.last == null ? undefined : Number(quote.changePct.toFixed(2));
  const change = changePct === undefined ? "—" : format.percent(changePct);
  const colour = isFresh ? signColour(changePct ?? 0) : "muted";
  return (
    <Touchable
      testID={`watchlist-${symbol}`}
      aria-label={`${symbol}, ${last}, ${change}`}
      onPress={() => openInstrument(symbol)}
      style={styles.row}
      {...actions}
    >
      <View style={styles.left}>
        <Text size="price" weight="bold" numberOfLines={1}>
          {symbol}
          {standsFor && <Text size="label" colour="muted">{`  ${standsFor.slice(ROOT_LENGTH)}`}</Text>}
        </Text>
        <Text size="label" colour="muted" numberOfLines={1}>
          {format.price(quote?.bid, instrument)} / {format.price(quote?.ask, instrument)}
        </Text>
      </View>
      <View style={styles.trend}>
        <Trend symbol={symbol} colour={colour} isWanted={isVisible && quote !== undefined} />
      </View>
      <View style={styles.right}>
        <Text size="price" weight="bold" colour={isFresh ? "text" : "muted"}>
          {last}
        </Text>
        <Text size="label" colour="muted">
          {t("volume", { volume: format.volume(quote?.volume ?? 0) })}
        </Text>
      </View>
      <View style={[styles.change, { backgroundColor: tint(colours[colour], 0.12) }]}>
        <Text weight="bold" colour={colour}>
          {change}
        </Text>
      </View>
      <View style={styles.hairline} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  row: { height: ROW_HEIGHT, paddingHorizontal: margins.list, flexDirection: "row", alignItems: "center" },
  hairline: {
    position: "absolute",
    left: margins.list,
    right: margins.list,
    bottom: 0,
    height: 1,
    backgroundColor: colours.line,
  },
  left: { flexGrow: 1, gap: 3 },
  // With large text, the line's oldest part gives way before any figure does.
  trend: { flexShrink: 1, marginLeft: 4, alignItems: "flex-end", overflow: "hidden" },
  expired: { flex: 1 },
  right: { minWidth: 76, paddingLeft: 6, alignItems: "flex-end", gap: 3 },
  change: {
    minWidth: 70,
    marginLeft: 10,
    paddingHorizontal: 4,
    paddingVertical: 7,
    borderRadius: 8,
    alignItems: "center",
  },
}));
