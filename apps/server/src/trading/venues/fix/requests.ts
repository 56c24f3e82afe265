import { type EpochMs, fromPrice, type OrderRecord, type Price, type VenueRequest } from "@pregao/core";
import { type Field, fixTime } from "./message";
import type { FixSettings } from "./settings";
import { FixSide, MsgType, OrdType, PartyRole, Tag, TimeInForce } from "./tags";

export const REQUEST_TYPES: Record<VenueRequest["type"], string> = {
  place: MsgType.NewOrderSingle,
  replace: MsgType.OrderCancelReplaceRequest,
  cancel: MsgType.OrderCancelRequest,
};

const PROPRIETARY_ID = "D";

function partiesOf({ sender, trader = sender, firm = sender, location }: FixSettings): Field[] {
  const parties = [
    [trader, PartyRole.EnteringTrader],
    [firm, PartyRole.EnteringFirm],
    [location, PartyRole.SenderLocation],
  ] as const;
  return [
    [Tag.NoPartyIDs, parties.length],
    ...parties.flatMap(([id, role]): Field[] => [
      [Tag.PartyID, id],
      [Tag.PartyIDSource, PROPRIETARY_ID],
      [Tag.PartyRole, role],
    ]),
  ];
}

const decimal = (price: Price | undefined) => (price === undefined ? undefined : fromPrice(price));

function termsOf(order: OrderRecord, { market }: FixSettings): Field[] {
  const { qty, price, stopPrice } = order.amendment ?? order;
  // The exchange holds a triggered stop as a plain limit order.
  const isStop = order.type === "stop_limit" && !order.isTriggered;
  return [
    [Tag.OrderQty, qty],
    [Tag.OrdType, order.type === "market" ? market : isStop ? OrdType.StopLimit : OrdType.Limit],
    [Tag.Price, decimal(price)],
    [Tag.StopPx, isStop ? decimal(stopPrice) : undefined],
    [Tag.TimeInForce, TimeInForce[order.validity]],
  ];
}

/** The body of the message that asks the broker for `request`. */
export function requestFields(
  { type, order }: VenueRequest,
  { id, account, nowMs }: { id: string; account: string | undefined; nowMs: EpochMs },
  settings: FixSettings,
): Field[] {
  const original: Field[] = [
    [Tag.OrigClOrdID, order.atBroker?.requestId ?? order.id],
    [Tag.OrderID, order.atBroker?.orderId],
  ];
  return [
    [Tag.ClOrdID, id],
    ...(type === "place" ? [] : original),
    ...partiesOf(settings),
    [Tag.Account, account],
    [Tag.Symbol, order.symbol],
    [Tag.Side, FixSide[order.side]],
    [Tag.TransactTime, fixTime(nowMs)],
    ...(type === "cancel" ? [[Tag.OrderQty, order.qty] as const] : termsOf(order, settings)),
  ];
}
