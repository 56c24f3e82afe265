import {
  type BrokerNames,
  isExactPrice,
  MAX_PRICE,
  type Price,
  toPrice,
  type VenueReport,
} from "@pregao/core";
import type { SentRequest } from "./journal";
import type { FixMessage } from "./message";
import { ExecType, MsgType, OrdStatus, OrdType, Tag, TimeInForce } from "./tags";

const MAX_REASON_LENGTH = 300;

const RESTATEMENT_TEXTS: Record<string, string> = {
  100: "Cancelled because the link to the broker dropped.",
  101: "Cancelled because the broker's session ended.",
  102: "Cancelled because the broker's session ended.",
  103: "Cancelled to keep you from trading with yourself.",
  105: "Cancelled from the broker's console.",
  107: "Cancelled to keep you from trading with yourself.",
  201: "Cancelled by the broker's risk control.",
  202: "Cancelled in a mass cancel at the broker.",
};

const CODE_TAGS = [Tag.OrdRejReason, Tag.CxlRejReason, Tag.BusinessRejectReason, Tag.SessionRejectReason];

/** A report that changes a position and cannot be read. It must not pass quietly. */
export class UnreadableReport extends Error {}

function reasonOf(message: FixMessage): string | undefined {
  const words = message
    .text(Tag.Text)
    ?.replace(/\p{Cc}/gu, " ")
    .trim();
  return (
    words?.slice(0, MAX_REASON_LENGTH) || RESTATEMENT_TEXTS[message.count(Tag.ExecRestatementReason) ?? ""]
  );
}

function refusalText(message: FixMessage): string {
  const code = CODE_TAGS.map((tag) => message.count(tag)).find((value) => value !== undefined);
  return reasonOf(message) ?? `Refused by the broker${code === undefined ? "" : `, code ${code}`}.`;
}

function priceIn(message: FixMessage, tag: number): Price | undefined {
  const decimal = message.decimal(tag);
  return decimal && isExactPrice(decimal) && toPrice(decimal) <= MAX_PRICE ? toPrice(decimal) : undefined;
}

/** How a request ends that the broker refused or never had. The order keeps its terms, unless it was new. */
export function refusalOf(request: SentRequest, text: string): VenueReport {
  if (request.type === "place") return { type: "rejected", reason: "venue", text };
  if (request.type === "replace")
    return { type: "replace_refused", amendmentCount: request.amendmentCount, text };
  return { type: "cancel_refused", text, requestId: request.body.text(Tag.OrigClOrdID) };
}

/** An ExecID is unique only within a trade date and an order, so it comes last after those. */
export const fillIdEnding = (orderId: string, execId: string): string => `-${orderId}-${execId}`;

/** A report that is sent again gives the same date, whichever day our session is in by then. */
const DATE_TAGS = [Tag.TradeDate, Tag.TransactTime, Tag.OrigSendingTime, Tag.SendingTime];

function fillOf(message: FixMessage, { orderId }: SentRequest): VenueReport {
  // AvgPx is not read: B3 sends 0 there.
  const price = priceIn(message, Tag.LastPx);
  const qty = message.count(Tag.LastQty);
  const execId = message.name(Tag.ExecID);
  if (!price || !qty || !execId) throw new UnreadableReport("A fill lacks a usable price, quantity or id");
  const tradeDate = DATE_TAGS.map((tag) => message.name(tag)?.match(/^\d{8}/)?.[0]).find(Boolean) ?? "";
  return { type: "filled", fillId: `${tradeDate}${fillIdEnding(orderId, execId)}`, price, qty };
}

function restatementOf(message: FixMessage, request: SentRequest): VenueReport {
  const qty = message.count(Tag.OrderQty) || undefined;
  const terms = { qty, price: priceIn(message, Tag.Price), stopPrice: priceIn(message, Tag.StopPx) };
  return { type: "restated", requestId: request.id, terms };
}

/** B3 announces a stop's trigger as the same order again, new, and now working as a limit. */
function triggerOf(message: FixMessage, { body }: SentRequest): VenueReport[] {
  const isWorking =
    message.text(Tag.WorkingIndicator) ?? (message.text(Tag.OrdType) === OrdType.Limit && "Y");
  return body.text(Tag.OrdType) === OrdType.StopLimit && isWorking === "Y" ? [{ type: "triggered" }] : [];
}

function bustOf(bustedFillId: string | undefined): VenueReport {
  if (!bustedFillId) throw new UnreadableReport("A bust names no fill that is stored");
  return { type: "busted", fillId: bustedFillId };
}

function executionOf(message: FixMessage, request: SentRequest, bustedFillId?: string): VenueReport[] {
  switch (message.text(Tag.ExecType)) {
    case ExecType.New:
    case ExecType.Suspended:
      return [{ type: "accepted" }, ...triggerOf(message, request)];
    case ExecType.Trade:
    case ExecType.PartialFill:
    case ExecType.Fill:
      return [fillOf(message, request)];
    case ExecType.TradeCancel:
      return [bustOf(bustedFillId)];
    case ExecType.TradeCorrect:
      return [bustOf(bustedFillId), restatementOf(message, request), fillOf(message, request)];
    case ExecType.Replace:
      return [{ type: "replaced", amendmentCount: request.amendmentCount }, restatementOf(message, request)];
    case ExecType.Restated:
      return [restatementOf(message, request), ...triggerOf(message, request)];
    case ExecType.Canceled:
      return [{ type: "cancelled", text: reasonOf(message) }];
    case ExecType.Expired:
      return [{ type: "expired" }];
    case ExecType.DoneForDay:
      return request.body.text(Tag.TimeInForce) === TimeInForce.gtc ? [] : [{ type: "expired" }];
    case ExecType.Rejected: {
      // Under a replace that was accepted, it is the order that is refused, as a stop can be once it triggers.
      const isOfOrder = request.state === "settled" && request.type === "replace" && request.brokerOrderId;
      return [refusalOf(isOfOrder ? { ...request, type: "place" } : request, refusalText(message))];
    }
    default:
      return [];
  }
}

/**
 * What one of the broker's messages says about the order of `request`: nothing, if it only says "pending".
 * `bustedFillId` is the fill that a bust or a correction names.
 */
export function reportsOf(message: FixMessage, request: SentRequest, bustedFillId?: string): VenueReport[] {
  if (message.type === MsgType.ExecutionReport) return executionOf(message, request, bustedFillId);
  const refusal = refusalOf(request, refusalText(message));
  // Any other status is left alone: in a refused cancel, "rejected" may describe the request and not the order.
  const status = message.text(Tag.OrdStatus);
  if (status === OrdStatus.Canceled) return [{ type: "cancelled" }, refusal];
  return status === OrdStatus.Expired ? [{ type: "expired" }, refusal] : [refusal];
}

/** What the broker calls the order, going by a report that does not refuse `request`. */
export function namesIn(message: FixMessage, request: SentRequest): BrokerNames | undefined {
  const execType = message.text(Tag.ExecType);
  const account = request.body.text(Tag.Account);
  if (message.type !== MsgType.ExecutionReport || execType === ExecType.Rejected || !account)
    return undefined;
  const requestId = execType === ExecType.Replace ? request.id : undefined;
  return { account, orderId: message.name(Tag.OrderID), requestId };
}
