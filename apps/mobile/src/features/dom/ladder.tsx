import { type Price, roundToTick } from "@pregao/core";
import { useMemo, useState } from "react";
import { ScrollView, StyleSheet, View, type ViewStyle } from "react-native";
import { useFormat, useTexts } from "../../i18n";
import { useTerminal } from "../../session";
import { useCell } from "../../state/cell";
import { Chip } from "../../ui";
import { useInstrument } from "../instrument/context";
import { usePosition, useTradingState } from "../ticket";
import { LadderFigures } from "./ladder-figures";
import { type LadderKit, LadderRow, MARKER_WIDTH } from "./ladder-row";
import { OrderMarkers } from "./order-markers";
import { texts } from "./texts";
import { useLadderScroll } from "./use-ladder-scroll";
import { useLadderTouches } from "./use-ladder-touches";

/** A browser would scroll to keep a row in place as the ladder recentres, which reads as the user scrolling away. */
const NO_SCROLL_ANCHORING = { overflowAnchor: "none" } as ViewStyle;

export function Ladder({ centre, last, height }: { centre: Price; last: Price | null; height: number }) {
  const t = useTexts(texts);
  const { watched, traded } = useInstrument();
  const format = useFormat();
  const isBookFresh = useCell(useTerminal().market.book(watched.symbol).isFresh);
  const { canEnter, canExit } = useTradingState(traded.symbol);
  const position = usePosition(traded.symbol);
  const [isDragging, setDragging] = useState(false);
  const scroll = useLadderScroll(centre, watched.tick, height);
  const touches = useLadderTouches(scroll.isSettled);
  const disabled = !canEnter || !isBookFresh;
  const kit = useMemo<LadderKit>(
    () => ({ t, writePrice: (price) => format.price(price, watched), disabled, touches }),
    [t, format, watched, disabled, touches],
  );
  const average = position?.qty ? roundToTick(position.avgPrice, watched.tick) : undefined;

  return (
    <>
      <ScrollView
        testID="ladder"
        style={NO_SCROLL_ANCHORING}
        tabIndex={0}
        scrollEnabled={!isDragging}
        showsVerticalScrollIndicator={false}
        scrollsToTop={false}
        {...scroll.scrollProps}
      >
        <View style={{ height: scroll.contentHeight }}>
          <View style={[styles.rows, { top: scroll.topOf(scroll.prices[0] ?? centre) }]}>
            <LadderFigures symbol={watched.symbol} prices={scroll.prices}>
              {scroll.prices.map((price) => (
                <LadderRow
                  key={price}
                  price={price}
                  isLast={price === last}
                  isAverage={price === average}
                  kit={kit}
                />
              ))}
            </LadderFigures>
          </View>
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

const styles = StyleSheet.create({
  rows: { position: "absolute", left: MARKER_WIDTH, right: MARKER_WIDTH },
  recentre: { position: "absolute", bottom: 0, alignSelf: "center" },
});
