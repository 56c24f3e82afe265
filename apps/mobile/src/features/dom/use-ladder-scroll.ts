import type { Price } from "@pregao/core";
import { type ComponentRef, useCallback, useEffect, useLayoutEffect, useRef, useState } from "react";
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView } from "react-native";
import { ROW_HEIGHT } from "./ladder-row";

/** Rows either side of the anchor. WIN's daily limit is well within it. */
const REACH_ROWS = 5000;
const OVERSCAN_ROWS = 6;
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
  const rowOf = (price: Price) => REACH_ROWS + Math.round((anchor - price) / tick);
  const priceOf = (row: number): Price => anchor + (REACH_ROWS - row) * tick;
  const visibleRows = Math.ceil(height / ROW_HEIGHT);
  const centredRow = (row: number) => row - Math.floor((height / ROW_HEIGHT - 1) / 2);

  const [topRow, setTopRow] = useState(centredRow(REACH_ROWS));
  const [isFollowing, setFollowing] = useState(true);
  const [recentreCount, setRecentreCount] = useState(0);
  const [isHeld, setHeld] = useState(false);
  const motion = useRef({
    offset: 0,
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
    motion.current.offset = homeOffset;
    scrollView.current?.scrollTo({ y: homeOffset, animated: false });
  }, [homeOffset]);

  useLayoutEffect(() => {
    if (recentreCount > 0) motion.current.movedAt = performance.now();
    goHome();
  }, [goHome, recentreCount]);

  const rowsFromTop = rowOf(centre) - topRow;
  const isNearEdge = rowsFromTop < EDGE_ROWS || rowsFromTop >= visibleRows - EDGE_ROWS;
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
      setTopRow(Math.round(contentOffset.y / ROW_HEIGHT));
      if (Math.abs(contentOffset.y - motion.current.offset) < 2) return;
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

  const firstRow = Math.max(0, topRow - OVERSCAN_ROWS);
  const prices = Array.from({ length: visibleRows + 2 * OVERSCAN_ROWS }, (_, at) => priceOf(firstRow + at));
  return {
    scrollProps,
    contentHeight: (2 * REACH_ROWS + 1) * ROW_HEIGHT,
    prices: prices.filter((price) => price > 0),
    topOf: (price: Price) => rowOf(price) * ROW_HEIGHT,
    isSettled: useCallback(() => performance.now() - motion.current.movedAt > SETTLE_MS, []),
    isFollowing,
    recentre,
  };
}
