import type { Price } from "@pregao/core";
import { type ComponentRef, useCallback, useEffect, useLayoutEffect, useMemo, useRef, useState } from "react";
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView } from "react-native";
import { ROW_HEIGHT } from "./ladder-row";

/** Rows either side of the anchor. WIN's daily limit is well within it. */
const REACH_ROWS = 5000;
/** Rows drawn beyond each edge. A ladder that follows the price redraws them all, so it keeps few until touched. */
const OVERSCAN_ROWS = { following: 1, touched: 6 };
/** The price is followed once it comes this close to an edge. */
const EDGE_ROWS = 2;
/** The ladder keeps still for this long after a touch, so that a second tap finds the same price. */
const STILL_AFTER_TOUCH_MS = 1500;
/** A touch this soon after the ladder moved was stopping it, or was aimed at another price. */
const SETTLE_MS = 200;

/** Lays prices out on a long scroll, and keeps the last price in view until the user scrolls away from it. */
export function useLadderScroll(centre: Price, tick: Price, height: number) {
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const [anchor, setAnchor] = useState(centre);
  const rowOf = useCallback(
    (price: Price) => REACH_ROWS + Math.round((anchor - price) / tick),
    [anchor, tick],
  );
  const priceOf = (row: number): Price => anchor + (REACH_ROWS - row) * tick;
  const visibleRows = Math.ceil(height / ROW_HEIGHT);
  const centredRow = (row: number) => row - Math.floor((height / ROW_HEIGHT - 1) / 2);

  const [topRow, setTopRow] = useState(centredRow(REACH_ROWS));
  const [isFollowing, setFollowing] = useState(true);
  const [recentreCount, setRecentreCount] = useState(0);
  const [isHeld, setHeld] = useState(false);
  const motion = useRef({
    offset: 0,
    /** A phone may report the offset before the last `scrollTo` after it, which is no scroll by the user. */
    formerOffset: Number.NaN,
    movedAt: Number.NEGATIVE_INFINITY,
    release: undefined as ReturnType<typeof setTimeout> | undefined,
  });

  function recentre() {
    setAnchor(centre);
    setTopRow(centredRow(REACH_ROWS));
    setFollowing(true);
    setRecentreCount((count) => count + 1);
  }

  const homeOffset = centredRow(REACH_ROWS) * ROW_HEIGHT;
  const goHome = useCallback(() => {
    if (motion.current.offset !== homeOffset) motion.current.formerOffset = motion.current.offset;
    motion.current.offset = homeOffset;
    scrollView.current?.scrollTo({ y: homeOffset, animated: false });
  }, [homeOffset]);

  useLayoutEffect(() => {
    if (recentreCount > 0) motion.current.movedAt = performance.now();
    // Following the price moves the anchor and not the scroll, and scrolling would force a layout.
    if (motion.current.offset !== homeOffset) goHome();
  }, [goHome, homeOffset, recentreCount]);

  const rowsFromTop = rowOf(centre) - topRow;
  // A short ladder would otherwise be all edge, and move at every tick.
  const edgeRows = Math.min(EDGE_ROWS, Math.floor(visibleRows / 4));
  const isNearEdge = rowsFromTop < edgeRows || rowsFromTop >= visibleRows - Math.max(1, edgeRows);
  if (isFollowing && !isHeld && isNearEdge && centre !== anchor) recentre();

  useEffect(() => () => clearTimeout(motion.current.release), []);

  function letGo() {
    clearTimeout(motion.current.release);
    motion.current.release = setTimeout(() => setHeld(false), STILL_AFTER_TOUCH_MS);
  }

  const scrollProps = {
    ref: scrollView,
    scrollEventThrottle: 16,
    onContentSizeChange: goHome,
    onScroll({ nativeEvent: { contentOffset } }: NativeSyntheticEvent<NativeScrollEvent>) {
      const isAt = (offset: number) => Math.abs(contentOffset.y - offset) < 2;
      if (isAt(motion.current.formerOffset) && !isAt(motion.current.offset)) return;
      motion.current.formerOffset = Number.NaN;
      setTopRow(Math.round(contentOffset.y / ROW_HEIGHT));
      if (isAt(motion.current.offset)) return;
      motion.current.offset = contentOffset.y;
      motion.current.movedAt = performance.now();
      setFollowing(false);
    },
    onTouchStart() {
      clearTimeout(motion.current.release);
      setHeld(true);
    },
    onTouchEnd: letGo,
    onTouchCancel: letGo,
  };

  const overscan = OVERSCAN_ROWS[isFollowing && !isHeld ? "following" : "touched"];
  const highest = priceOf(Math.max(0, topRow - overscan));
  const rowCount = Math.min(visibleRows + 2 * overscan, Math.ceil(highest / tick));
  const prices = useMemo(
    () => Array.from({ length: rowCount }, (_, at): Price => highest - at * tick),
    [rowCount, highest, tick],
  );
  return {
    scrollProps,
    contentHeight: (2 * REACH_ROWS + 1) * ROW_HEIGHT,
    prices,
    topOf: useCallback((price: Price) => rowOf(price) * ROW_HEIGHT, [rowOf]),
    isSettled: useCallback(() => performance.now() - motion.current.movedAt > SETTLE_MS, []),
    isFollowing,
    recentre,
  };
}
