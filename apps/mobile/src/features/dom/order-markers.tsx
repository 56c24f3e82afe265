import type { Order, OrderTerms, Price } from "@pregao/core";
import { memo, useRef, useState } from "react";
import { type GestureResponderEvent, View, type ViewStyle } from "react-native";
import { useFormat, useTexts } from "../../i18n";
import { haptics } from "../../platform";
import { makeStyles, Text, useTheme } from "../../ui";
import { useInstrument } from "../instrument/context";
import {
  describeOrder,
  movedTo,
  restingPrice,
  useTrader,
  useUnansweredTickets,
  useWorkingOrders,
} from "../ticket";
import { MARKER_WIDTH, ROW_HEIGHT } from "./ladder-row";
import { texts } from "./texts";

/** A finger that travels less than this has tapped. */
const TAP_SLOP = 8;
/** Keeps a browser from scrolling the ladder under a drag. Phones ignore it. */
const NO_BROWSER_SCROLL = { touchAction: "none" } as ViewStyle;

interface MarkersProps {
  topOf(price: Price): number;
  disabled: boolean;
  onDragChange(isDragging: boolean): void;
}

/** The orders on one side at one price. Tickets with no answer yet count in `qty`, but cannot be acted on. */
interface Group {
  terms: OrderTerms;
  price: Price;
  qty: number;
  isStop: boolean;
  orders: Order[];
}

function Marker({ group, topOf, disabled, onDragChange }: MarkersProps & { group: Group }) {
  const t = useTexts(texts);
  const format = useFormat();
  const styles = useStyles();
  const trader = useTrader();
  const { traded } = useInstrument();
  const { terms, price, qty, isStop, orders } = group;
  const colour = useTheme().colours[terms.side];
  const [ticksMoved, setTicksMoved] = useState(0);
  const drag = useRef({ startY: 0, ticks: 0, isTap: true });
  const [first, ...others] = orders;
  const cancel = () => first && trader.cancel(first, ...others);

  function begin({ nativeEvent }: GestureResponderEvent) {
    drag.current = { startY: nativeEvent.pageY, ticks: 0, isTap: true };
    onDragChange(true);
    // On Android, true keeps the scroll view from taking the touch.
    return true;
  }

  function follow({ nativeEvent }: GestureResponderEvent) {
    const rise = drag.current.startY - nativeEvent.pageY;
    const ticks = Math.round(rise / ROW_HEIGHT);
    if (ticks !== drag.current.ticks) haptics.tick();
    drag.current = { ...drag.current, ticks, isTap: drag.current.isTap && Math.abs(rise) < TAP_SLOP };
    setTicksMoved(ticks);
  }

  function settle() {
    onDragChange(false);
    setTicksMoved(0);
  }

  async function release() {
    const { isTap, ticks } = drag.current;
    onDragChange(false);
    if (isTap) await cancel();
    else if (ticks !== 0) {
      // One at a time, since each may have a question to ask.
      for (const order of orders) await trader.modify(order, movedTo(order, price + ticks * traded.tick));
    }
    setTicksMoved(0);
  }

  const isLive = !disabled && orders.length > 0;
  return (
    <View
      accessible
      role="button"
      testID="order-marker"
      aria-label={t("cancel", { order: describeOrder({ ...terms, qty }) })}
      aria-disabled={!isLive}
      accessibilityActions={[{ name: "activate" }]}
      onAccessibilityAction={cancel}
      onStartShouldSetResponder={() => isLive}
      onResponderTerminationRequest={() => false}
      onResponderGrant={begin}
      onResponderMove={follow}
      onResponderRelease={release}
      onResponderTerminate={settle}
      style={[
        styles.target,
        styles[terms.side],
        NO_BROWSER_SCROLL,
        { top: topOf(price + ticksMoved * traded.tick) },
      ]}
    >
      <View
        style={[
          styles.marker,
          { borderColor: colour },
          !isStop && { backgroundColor: colour },
          !isLive && styles.waiting,
        ]}
      >
        <Text size="table" weight="bold" colour={isStop ? terms.side : "onFill"} numberOfLines={1}>
          {`${format.volume(qty)} ${orders.length > 0 ? "×" : "…"}`}
        </Text>
      </View>
    </View>
  );
}

/** Tap one to cancel it, or drag it to another price. Stops are outlined. */
export const OrderMarkers = memo(function OrderMarkers(props: MarkersProps) {
  const { traded } = useInstrument();
  const working = useWorkingOrders(traded.symbol);
  const unanswered = useUnansweredTickets().filter(({ symbol }) => symbol === traded.symbol);

  const groups = new Map<string, Group>();
  for (const terms of [...working, ...unanswered]) {
    const price = restingPrice(terms);
    if (price === undefined) continue;
    const key = `${terms.side} ${price}`;
    const isStop = terms.type === "stop_limit";
    const group = groups.get(key) ?? { terms, price, isStop, qty: 0, orders: [] };
    group.qty += terms.qty - ("id" in terms ? terms.filledQty : 0);
    if ("id" in terms) group.orders.push(terms);
    groups.set(key, group);
  }
  return [...groups].map(([key, group]) => <Marker key={key} group={group} {...props} />);
});

const useStyles = makeStyles(() => ({
  target: { position: "absolute", width: MARKER_WIDTH, height: ROW_HEIGHT, padding: 3, userSelect: "none" },
  buy: { left: 0 },
  sell: { right: 0 },
  marker: { flex: 1, alignItems: "center", justifyContent: "center", borderRadius: 7, borderWidth: 1 },
  waiting: { opacity: 0.55 },
}));
