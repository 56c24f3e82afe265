import { Cell } from "@pregao/client";
import { type ComponentRef, useCallback, useEffect, useEffectEvent, useRef, useState } from "react";
import type { GestureResponderEvent, ScrollView, ViewProps } from "react-native";
import { haptics } from "../../platform";
import { ROW_HEIGHT } from "./quote-row";

const FRAME_MS = 16;
/** Points scrolled each frame for each point that the held row is into the edge, which is half a row deep. */
const EDGE_SPEED = 0.25;

const clamp = (value: number, low: number, high: number) => Math.max(low, Math.min(high, value));

/**
 * Drags a held row to another place, scrolling at the edges. It works from the rows' fixed height, so only those
 * on screen need to exist; the sorting libraries mount and measure them all.
 */
export function useReordering(rowCount: number, onMove: (symbol: string, toIndex: number) => void) {
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const [held, setHeld] = useState<{ symbol: string; toIndex: number }>();
  const [heldTop] = useState(() => new Cell(0));
  const view = useRef({ offset: 0, height: 0 }).current;
  /** `grip` is the finger's place in the scrolled content, less the row's top. */
  const drag = useRef<{ symbol: string; fromIndex: number; grip: number; fingerY?: number }>(undefined);
  const heldIndex = () => Math.round(heldTop.get() / ROW_HEIGHT);

  function follow(fingerY: number) {
    if (!drag.current) return;
    drag.current.fingerY = fingerY;
    const previousIndex = heldIndex();
    heldTop.set(clamp(fingerY + view.offset - drag.current.grip, 0, (rowCount - 1) * ROW_HEIGHT));
    if (heldIndex() !== previousIndex) setHeld({ symbol: drag.current.symbol, toIndex: heldIndex() });
  }

  const scrollAtEdges = useEffectEvent(() => {
    const fingerY = drag.current?.fingerY;
    if (fingerY === undefined) return;
    const top = heldTop.get() - view.offset;
    const depth = top - clamp(top, ROW_HEIGHT / 2, view.height - 1.5 * ROW_HEIGHT);
    const farthest = Math.max(view.offset, rowCount * ROW_HEIGHT - view.height);
    const offset = clamp(view.offset + depth * EDGE_SPEED, 0, farthest);
    if (offset === view.offset) return;
    view.offset = offset;
    scroller.current?.scrollTo({ y: offset, animated: false });
    follow(fingerY);
  });

  const isHolding = held !== undefined;
  useEffect(() => {
    if (!isHolding) return;
    const timer = setInterval(scrollAtEdges, FRAME_MS);
    return () => clearInterval(timer);
  }, [isHolding]);

  const putBack = useCallback(() => {
    drag.current = undefined;
    setHeld(undefined);
  }, []);

  const pickUp = useCallback(
    (symbol: string, fromIndex: number, { nativeEvent }: GestureResponderEvent) => {
      haptics.tick();
      heldTop.set(fromIndex * ROW_HEIGHT);
      drag.current = { symbol, fromIndex, grip: nativeEvent.pageY + view.offset - heldTop.get() };
      setHeld({ symbol, toIndex: fromIndex });
    },
    [heldTop, view],
  );

  /** A row's own press also ends when the list takes the finger over from it. */
  const endPress = useCallback(() => {
    if (drag.current?.fingerY === undefined) putBack();
  }, [putBack]);

  const dragProps: ViewProps = {
    onMoveShouldSetResponderCapture({ nativeEvent }) {
      follow(nativeEvent.pageY);
      return drag.current !== undefined;
    },
    // On Android, true keeps the scroll view from taking the touch.
    onResponderGrant: () => true,
    onResponderTerminationRequest: () => false,
    onResponderMove: ({ nativeEvent }) => follow(nativeEvent.pageY),
    onResponderRelease() {
      if (drag.current && drag.current.fromIndex !== heldIndex()) onMove(drag.current.symbol, heldIndex());
      putBack();
    },
    onResponderTerminate: putBack,
  };

  return { scroller, view, held, heldTop, pickUp, endPress, dragProps };
}
