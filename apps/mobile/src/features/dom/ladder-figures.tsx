import { type BookLevel, EMPTY_BOOK, type Price, type Side } from "@pregao/core";
import { createContext, memo, type ReactNode, use, useMemo } from "react";
import { View } from "react-native";
import { useFormat } from "../../i18n";
import { useTerminal } from "../../session";
import { useCell } from "../../state/cell";
import { makeStyles, Text, tint } from "../../ui";

// The figures change many times a second, so they reach their cells by context and the rows around them keep still.

interface Figure {
  text: string;
  percent: number;
}

type Figures = ReadonlyMap<Price, Figure>;

const NONE: Figures = new Map();
const DepthContext = createContext<Record<Side, Figures>>({ buy: NONE, sell: NONE });
const TradedContext = createContext(NONE);

/** The scale moves in steps, or every change of the largest figure would redraw every row. */
const scaleFor = (quantities: number[]) =>
  1.5 ** Math.ceil(Math.log(Math.max(1, ...quantities)) / Math.log(1.5));

interface FiguresProps {
  symbol: string;
  /** The prices that have a row, highest first. */
  prices: readonly Price[];
  children: ReactNode;
}

export function LadderFigures({ symbol, prices, children }: FiguresProps) {
  const format = useFormat();
  const { market } = useTerminal();
  const { bids, asks } = useCell(market.book(symbol)) ?? EMPTY_BOOK;
  const volumes = useCell(market.volumes(symbol));

  const depth = useMemo(() => {
    const [highest = 0, lowest = 0] = [prices[0], prices.at(-1)];
    const inView = (levels: readonly BookLevel[]) =>
      levels.filter(([price]) => price >= lowest && price <= highest);
    const fullQty = scaleFor(inView([...bids, ...asks]).map((level) => level[1]));
    // Zero marks a best price whose size the feed does not give.
    const figureOf = (qty: number): Figure =>
      qty
        ? { text: format.volume(qty), percent: Math.ceil((100 * qty) / fullQty) }
        : { text: "", percent: 100 };
    const side = (levels: readonly BookLevel[]) =>
      new Map(inView(levels).map(([price, qty]) => [price, figureOf(qty)]));
    return { buy: side(bids), sell: side(asks) };
  }, [bids, asks, prices, format]);

  const traded = useMemo(() => {
    const tradedAt = (price: Price) => volumes?.get(price) ?? 0;
    const fullQty = scaleFor(prices.map(tradedAt));
    const figureOf = (qty: number): Figure => ({
      text: format.volume(qty),
      percent: 5 * Math.ceil((20 * qty) / fullQty),
    });
    return new Map(prices.filter(tradedAt).map((price) => [price, figureOf(tradedAt(price))]));
  }, [volumes, prices, format]);

  return (
    <TradedContext value={traded}>
      <DepthContext value={depth}>{children}</DepthContext>
    </TradedContext>
  );
}

const DepthFigure = memo(function DepthFigure({ side, text, percent }: Figure & { side: Side }) {
  const styles = useStyles();
  return (
    <>
      <View style={[styles[side], { width: `${percent}%` }]} />
      <Text style={styles.qty}>{text}</Text>
    </>
  );
});

export function Depth({ side, price }: { side: Side; price: Price }) {
  const figure = use(DepthContext)[side].get(price);
  return figure && <DepthFigure side={side} text={figure.text} percent={figure.percent} />;
}

const TradedFigure = memo(function TradedFigure({ text, percent }: Figure) {
  const styles = useStyles();
  return (
    <>
      <Text testID="traded-volume" size="label" colour="accent" style={styles.traded}>
        {text}
      </Text>
      <View style={[styles.tradedBar, { width: `${percent}%` }]} />
    </>
  );
});

/** Today's volume at a price. */
export function Traded({ price }: { price: Price }) {
  const figure = use(TradedContext).get(price);
  return figure && <TradedFigure text={figure.text} percent={figure.percent} />;
}

const depthBar = { position: "absolute", top: 2, bottom: 2 } as const;

const useStyles = makeStyles(({ colours }) => ({
  buy: { ...depthBar, right: 0, backgroundColor: tint(colours.buy, 0.28) },
  sell: { ...depthBar, left: 0, backgroundColor: tint(colours.sell, 0.28) },
  qty: { paddingHorizontal: 8 },
  traded: { fontSize: 10, lineHeight: 11 },
  tradedBar: {
    position: "absolute",
    left: 0,
    bottom: 0,
    height: 2,
    backgroundColor: tint(colours.accent, 0.5),
  },
}));
