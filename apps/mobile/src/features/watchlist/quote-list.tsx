import { Cell } from "@pregao/client";
import { useIsFocused } from "expo-router";
import { useCallback, useEffect, useRef, useState, useSyncExternalStore } from "react";
import { useWindowDimensions, View } from "react-native";
import Animated, { useAnimatedRef } from "react-native-reanimated";
import Sortable, { type SortableGridRenderItem } from "react-native-sortables";
import { useTexts } from "../../i18n";
import { haptics } from "../../platform";
import { makeStyles, Text, toast } from "../../ui";
import { type Edit, place, remove, replace } from "./edits";
import { QuoteRow, ROW_HEIGHT } from "./quote-row";
import { SwipeToRemove } from "./swipe-to-remove";
import { texts } from "./texts";

/** Rows this far beyond the screen are drawn in advance, and the rest are blank space. */
const DRAWN_AHEAD_ROWS = 8;
const HOLD_MS = 350;

interface QuoteListProps {
  symbols: string[];
  /** A symbol that has just been added, to scroll to. */
  reveal?: string;
  onEdit(edit: Edit): void;
}

/** Scrolling changes these without a render, and only the rows that cross an edge hear of it. */
interface Viewport {
  topRow: Cell<number>;
  heldSymbol: Cell<string | undefined>;
}

export function QuoteList({ symbols, reveal, onEdit }: QuoteListProps) {
  const t = useTexts(texts);
  const styles = useStyles();
  const scroller = useAnimatedRef<Animated.ScrollView>();
  const [viewport] = useState<Viewport>(() => ({
    topRow: new Cell(0),
    heldSymbol: new Cell<string | undefined>(undefined),
  }));
  const toReveal = useRef(reveal);
  useEffect(() => {
    toReveal.current = reveal;
  }, [reveal]);

  const renderItem = useCallback<SortableGridRenderItem<string>>(
    ({ item, index }) => <Slot symbol={item} index={index} viewport={viewport} onEdit={onEdit} />,
    [viewport, onEdit],
  );

  return (
    <Animated.ScrollView
      ref={scroller}
      id="swipeable-list"
      testID="watchlist"
      scrollEventThrottle={32}
      onScroll={({ nativeEvent }) =>
        viewport.topRow.set(Math.floor(nativeEvent.contentOffset.y / ROW_HEIGHT))
      }
      onContentSizeChange={() => {
        if (toReveal.current) scroller.current?.scrollToEnd({ animated: false });
        toReveal.current = undefined;
      }}
    >
      <Sortable.Grid
        data={symbols}
        renderItem={renderItem}
        scrollableRef={scroller}
        overDrag="vertical"
        dragActivationDelay={HOLD_MS}
        activationAnimationDuration={120}
        dropAnimationDuration={120}
        activeItemScale={1.02}
        enableActiveItemSnap={false}
        itemEntering={null}
        itemExiting={null}
        onDragStart={({ key }) => {
          haptics.tick();
          viewport.heldSymbol.set(key);
        }}
        onDragEnd={({ key, fromIndex, toIndex }) => {
          viewport.heldSymbol.set(undefined);
          if (toIndex !== fromIndex) onEdit(place(key, toIndex));
        }}
      />
      <Text size="label" colour="muted" align="center" style={styles.footer}>
        {t("gestures")}
      </Text>
    </Animated.ScrollView>
  );
}

interface SlotProps extends Pick<QuoteListProps, "onEdit"> {
  symbol: string;
  index: number;
  viewport: Viewport;
}

function Slot({ symbol, index, viewport: { topRow, heldSymbol }, onEdit }: SlotProps) {
  const t = useTexts(texts);
  const styles = useStyles();
  const isFocused = useIsFocused();
  const screenRows = Math.floor(useWindowDimensions().height / ROW_HEIGHT);
  const presence = useSyncExternalStore(topRow.subscribe, () => {
    const rowsAway = Math.max(topRow.get() - index, index - topRow.get() - screenRows + 1);
    if (rowsAway <= 0 || heldSymbol.get() === symbol) return "visible";
    return rowsAway <= DRAWN_AHEAD_ROWS ? "near" : "far";
  });
  if (presence === "far") return <View style={styles.slot} />;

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
    <SwipeToRemove label={t("remove")} onRemove={actions.remove}>
      <View style={styles.slot}>
        <QuoteRow
          symbol={symbol}
          isVisible={isFocused && presence === "visible"}
          onReplace={(successor) => onEdit(replace(symbol, successor))}
          accessibilityActions={names.map((name) => ({ name, label: t(name) }))}
          onAccessibilityAction={({ nativeEvent }) =>
            actions[nativeEvent.actionName as keyof typeof actions]?.()
          }
        />
      </View>
    </SwipeToRemove>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  slot: { height: ROW_HEIGHT, backgroundColor: colours.background },
  footer: { padding: 16 },
}));
