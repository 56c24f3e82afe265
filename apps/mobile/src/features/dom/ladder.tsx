import type { Ticket } from "@pregao/client";
import { type BookLevel, EMPTY_BOOK, type Price, roundToTick, type Side } from "@pregao/core";
import { useMemo, useRef, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useFormat, useTexts } from "../../i18n";
import { useMode, useTerminal } from "../../session";
import { useCell } from "../../state/cell";
import { Chip } from "../../ui";
import { useInstrument } from "../instrument/context";
import { usePosition, useTrader, useTradingState } from "../ticket";
import { LadderRow, type LadderTouches } from "./ladder-row";
import { OrderMarkers } from "./order-markers";
import { texts } from "./texts";
import { useLadderScroll } from "./use-ladder-scroll";

const sizesOf = (levels: readonly BookLevel[]) => new Map(levels.map(([price, qty]) => [price, qty]));

/** Captures the order at touch-down, and sends that one whatever has changed by the time the finger lifts. */
function useLadderTouches(isSettled: () => boolean): LadderTouches {
  const trader = useTrader();
  const mode = useMode();
  const { traded, qty } = useInstrument();
  const touched = useRef<Ticket | "unsettled">(undefined);
  return useMemo(() => {
    const ticket = (side: Side, price: Price): Ticket => ({
      mode,
      symbol: traded.symbol,
      side,
      qty,
      price,
      type: "limit",
      validity: "day",
    });
    return {
      down(side, price) {
        touched.current = isSettled() ? ticket(side, price) : "unsettled";
      },
      press(side, price) {
        // A screen reader presses without touching down.
        const wanted = touched.current ?? ticket(side, price);
        touched.current = undefined;
        if (wanted !== "unsettled") void trader.place(wanted);
      },
    };
  }, [trader, mode, traded, qty, isSettled]);
}

export function Ladder({ centre, last, height }: { centre: Price; last: Price | null; height: number }) {
  const t = useTexts(texts);
  const { watched, traded } = useInstrument();
  const liveBook = useTerminal().market.book(watched.symbol);
  const { bids, asks } = useCell(liveBook) ?? EMPTY_BOOK;
  const format = useFormat();
  const volumes = useCell(useTerminal().market.volumes(watched.symbol));
  const isBookFresh = useCell(liveBook.isFresh);
  const { canEnter, canExit } = useTradingState(traded.symbol);
  const position = usePosition(traded.symbol);
  const [isDragging, setDragging] = useState(false);
  const scroll = useLadderScroll(centre, watched.tick, height);
  const touches = useLadderTouches(scroll.isSettled);

  const [bidSizes, askSizes] = [sizesOf(bids), sizesOf(asks)];
  const largest = Math.max(
    1,
    ...scroll.prices.map((price) => bidSizes.get(price) ?? askSizes.get(price) ?? 0),
  );
  // The scale moves in steps, or every change of the largest level would redraw every row.
  const fullQty = 1.5 ** Math.ceil(Math.log(largest) / Math.log(1.5));
  const tradedAt = (price: Price) => volumes?.get(price) ?? 0;
  const mostTraded = Math.max(1, ...scroll.prices.map(tradedAt));
  const average = position?.qty ? roundToTick(position.avgPrice, watched.tick) : undefined;

  return (
    <>
      <ScrollView
        testID="ladder"
        scrollEnabled={!isDragging}
        showsVerticalScrollIndicator={false}
        scrollsToTop={false}
        {...scroll.scrollProps}
      >
        <View style={{ height: scroll.contentHeight }}>
          {scroll.prices.map((price) => (
            <LadderRow
              key={price}
              instrument={watched}
              price={price}
              top={scroll.topOf(price)}
              bidQty={bidSizes.get(price)}
              askQty={askSizes.get(price)}
              fullQty={fullQty}
              traded={tradedAt(price) ? format.volume(tradedAt(price)) : ""}
              tradedPercent={5 * Math.ceil((20 * tradedAt(price)) / mostTraded)}
              isLast={price === last}
              isAverage={price === average}
              disabled={!canEnter || !isBookFresh}
              touches={touches}
            />
          ))}
          <OrderMarkers topOf={scroll.topOf} disabled={!canExit} onDragChange={setDragging} />
        </View>
      </ScrollView>
      {!scroll.isFollowing && (
        <Chip
          selected
          label={t("recentre")}
          icon="target"
          onPress={scroll.recentre}
          style={styles.recentre}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ recentre: { position: "absolute", bottom: 0, alignSelf: "center" } });
