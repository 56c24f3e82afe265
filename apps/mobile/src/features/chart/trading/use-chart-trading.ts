import type { ChartEvent, PriceLine } from "@pregao/chart";
import { type Mode, type Order, openPnl, type Price, positionSymbolOf, sideSign, worth } from "@pregao/core";
import { useEffect, useState } from "react";
import { useFormat, useTexts } from "../../../i18n";
import { useMode, useTerminal } from "../../../session";
import { useTheme } from "../../../ui";
import { useInstrument } from "../../instrument/context";
import {
  movedTo,
  restingPrice,
  useAccount,
  usePosition,
  useTrader,
  useTradingState,
  useWorkingOrders,
} from "../../ticket";
import type { ChartPort } from "../data/chart-port";
import { texts } from "../texts";
import { useAlertLines } from "./use-alert-lines";

export interface PickedPrice {
  mode: Mode;
  price: Price;
}

/** Draws the account on the chart, and carries out what is done to its lines. */
export function useChartTrading(port: ChartPort | undefined) {
  const t = useTexts(texts);
  const format = useFormat();
  const { colours } = useTheme();
  const { market } = useTerminal();
  const mode = useMode();
  const trader = useTrader();
  const { traded, watched } = useInstrument();
  const alerts = useAlertLines(watched.symbol);
  const { fills } = useAccount();
  const orders = useWorkingOrders(traded.symbol);
  const position = usePosition(traded.symbol);
  const { canExit } = useTradingState(traded.symbol);
  const [picked, setPicked] = useState<PickedPrice>();
  /** By order, where its line was dropped. It stays there until the server has answered. */
  const [wishes, setWishes] = useState<Readonly<Record<string, Price | undefined>>>({});

  useEffect(() => {
    const orderLines = orders.flatMap((order): PriceLine[] => {
      const price = wishes[order.id] ?? restingPrice(order);
      if (price === undefined) return [];
      const { id, side, role } = order;
      const qty = order.qty - order.filledQty;
      const isStop = role === "stop" || (order.stopPrice !== undefined && !order.isTriggered);
      const kind = t(role === "target" ? "trading.target" : isStop ? "trading.stop" : "trading.limit");
      const terms = `${kind} ${t(`trading.${side}`)} ${format.quantity(qty)}`;
      const wait = order.isHeld ? "held" : order.status === "pending" && "pending";
      const label = wait ? `${terms} · ${t(`trading.${wait}`)}` : terms;
      const line = { id, kind: "order", price, label, color: colours[side], isEditable: canExit } as const;
      if (!role || !position?.qty) return [line];
      const stake = { entry: position.avgPrice, gainPerUnit: worth(traded, -sideSign(side) * qty) };
      return [{ ...line, stake, color: isStop ? colours.sell : colours.buy }];
    });
    const others = [...orderLines, ...alerts.lines];
    if (!position?.qty) return port?.change({ lines: others });

    const quote = market.quote(traded.symbol);
    const held = `${t(position.qty > 0 ? "trading.buy" : "trading.sell")} ${format.quantity(Math.abs(position.qty))}`;
    const line = {
      id: "position",
      kind: "position",
      price: position.avgPrice,
      color: colours.accent,
    } as const;
    const show = () => {
      const last = quote.get()?.last ?? position.last;
      const label = last === null ? held : `${held} · ${format.signedMoney(openPnl(position, traded, last))}`;
      port?.change({ lines: [{ ...line, label, isEditable: false }, ...others] });
    };
    show();
    return quote.subscribe(show);
  }, [port, orders, alerts.lines, wishes, position, canExit, market, traded, colours, format, t]);

  useEffect(() => {
    const own = fills.filter(({ symbol }) => positionSymbolOf(symbol) === traded.positionSymbol);
    port?.change({ fills: own.map(({ time, price, side }) => ({ timeMs: time, price, side })) });
  }, [port, fills, traded]);

  async function move(order: Order, price: Price) {
    setWishes((all) => ({ ...all, [order.id]: price }));
    await trader.modify(order, movedTo(order, price));
    setWishes(({ [order.id]: wish, ...others }) =>
      wish === price ? others : { ...others, [order.id]: wish },
    );
  }

  function handle(event: ChartEvent) {
    if (event.type === "pricePicked") setPicked({ mode, price: event.price });
    void alerts.handle(event);
    const order = "id" in event && orders.find(({ id }) => id === event.id);
    if (order && event.type === "orderMoved") void move(order, event.price);
    if (order && event.type === "orderCancelled") void trader.cancel(order);
  }

  return { handle, picked, closePicked: () => setPicked(undefined) };
}
