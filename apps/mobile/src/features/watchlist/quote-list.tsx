import type { Readable } from "@pregao/client";
import { memo, type ReactNode, useEffect, useRef, useState } from "react";
import { type GestureResponderEvent, ScrollView, useWindowDimensions, View } from "react-native";
import Animated from "react-native-reanimated";
import { useTexts } from "../../i18n";
import { haptics } from "../../platform";
import { useCellWhile } from "../../state/cell";
import { makeStyles, Text, toast } from "../../ui";
import { type Edit, place, remove, replace } from "./edits";
import { QuoteRow, ROW_HEIGHT } from "./quote-row";
import { SwipeToRemove } from "./swipe-to-remove";
import { texts } from "./texts";
import { useReordering } from "./use-reordering";

/** Once the list has been scrolled, rows this far beyond the screen are drawn in advance. */
const DRAWN_AHEAD_ROWS = 8;
const HOLD_MS = 350;
const SLIDE = { transitionProperty: "top", transitionDuration: 120 } as const;

interface QuoteListProps {
  symbols: string[];
  /** A symbol that has just been added, to scroll to. */
  reveal?: string;
  onEdit(edit: Edit): void;
}

export function QuoteList({ symbols, reveal, onEdit }: QuoteListProps) {
  const t = useTexts(texts);
  const styles = useStyles();
  const screenRows = Math.floor(useWindowDimensions().height / ROW_HEIGHT);
  const [topRow, setTopRow] = useState(0);
  const { scroller, view, held, heldTop, pickUp, endPress, dragProps } = useReordering(
    symbols.length,
    (symbol, toIndex) => onEdit(place(symbol, toIndex)),
  );
  const toReveal = useRef(reveal);
  useEffect(() => {
    toReveal.current = reveal;
  }, [reveal]);

  const shownOrder = held ? place(held.symbol, held.toIndex)(symbols) : symbols;
  const shownIndexes = new Map(shownOrder.map((symbol, at) => [symbol, at]));
  // Rows keep their saved order in the tree during a drag, since moving one would end its touch.
  const rows = symbols.map((symbol, index) => {
    const shownIndex = shownIndexes.get(symbol) ?? index;
    const isHeld = symbol === held?.symbol;
    const rowsAway = isHeld ? 0 : Math.max(topRow - shownIndex, shownIndex - topRow - screenRows + 1);
    if (rowsAway > (topRow > 0 ? DRAWN_AHEAD_ROWS : 0)) return null;
    return (
      <Slot key={symbol} top={shownIndex * ROW_HEIGHT} isHeld={isHeld} heldTop={heldTop}>
        <EditableRow
          symbol={symbol}
          index={index}
          isInView={rowsAway <= 0}
          isHeld={isHeld}
          onEdit={onEdit}
          onHold={pickUp}
          onPressOut={endPress}
        />
      </Slot>
    );
  });

  return (
    <ScrollView
      ref={scroller}
      id="swipeable-list"
      testID="watchlist"
      scrollEnabled={!held}
      scrollEventThrottle={16}
      onLayout={({ nativeEvent }) => {
        view.height = nativeEvent.layout.height;
      }}
      onScroll={({ nativeEvent: { contentOffset } }) => {
        if (!held) view.offset = contentOffset.y;
        setTopRow(Math.floor(contentOffset.y / ROW_HEIGHT));
      }}
      onContentSizeChange={() => {
        if (toReveal.current) scroller.current?.scrollToEnd({ animated: false });
        toReveal.current = undefined;
      }}
    >
      <View style={{ height: symbols.length * ROW_HEIGHT }} {...dragProps}>
        {rows}
      </View>
      <Text size="label" colour="muted" align="center" style={styles.footer}>
        {t("gestures")}
      </Text>
    </ScrollView>
  );
}

interface SlotProps {
  top: number;
  isHeld: boolean;
  heldTop: Readable<number>;
  children: ReactNode;
}

function Slot({ top, isHeld, heldTop, children }: SlotProps) {
  const styles = useStyles();
  const fingerTop = useCellWhile(isHeld, heldTop);
  return (
    <Animated.View style={[styles.slot, isHeld ? [styles.held, { top: fingerTop }] : [SLIDE, { top }]]}>
      {children}
    </Animated.View>
  );
}

interface EditableRowProps extends Pick<QuoteListProps, "onEdit"> {
  symbol: string;
  index: number;
  isInView: boolean;
  isHeld: boolean;
  onHold(symbol: string, index: number, event: GestureResponderEvent): void;
  onPressOut(): void;
}

const EditableRow = memo(function EditableRow(props: EditableRowProps) {
  const { symbol, index, isInView, isHeld, onEdit, onHold, onPressOut } = props;
  const t = useTexts(texts);
  const styles = useStyles();
  const actions = {
    remove() {
      haptics.tick();
      onEdit(remove(symbol));
      toast({
        title: t("removed", { symbol }),
        action: { label: t("undo"), onPress: () => onEdit(place(symbol, index)) },
      });
    },
    moveUp: () => onEdit(place(symbol, index - 1)),
    moveDown: () => onEdit(place(symbol, index + 1)),
  };
  const names = Object.keys(actions) as (keyof typeof actions)[];

  return (
    <SwipeToRemove label={t("remove")} enabled={!isHeld} onRemove={actions.remove}>
      <View style={isHeld ? styles.lifted : styles.ground}>
        <QuoteRow
          symbol={symbol}
          isInView={isInView}
          onReplace={(successor) => onEdit(replace(symbol, successor))}
          delayLongPress={HOLD_MS}
          onLongPress={(event) => onHold(symbol, index, event)}
          onPressOut={onPressOut}
          accessibilityActions={names.map((name) => ({ name, label: t(name) }))}
          onAccessibilityAction={({ nativeEvent }) =>
            actions[nativeEvent.actionName as keyof typeof actions]?.()
          }
        />
      </View>
    </SwipeToRemove>
  );
});

const useStyles = makeStyles(({ colours }) => ({
  slot: { position: "absolute", left: 0, right: 0, height: ROW_HEIGHT },
  held: { zIndex: 1 },
  ground: { backgroundColor: colours.background },
  lifted: { backgroundColor: colours.surface },
  footer: { padding: 16 },
}));
