import {
  EXIT_ROLES,
  INSTRUMENT_CLASSES,
  LOCK_REASONS,
  NOTICE_CODES,
  ORDER_REASONS,
  ORDER_STATUSES,
  ORDER_TYPES,
  SIDES,
  VALIDITIES,
} from "@pregao/core";
import { z } from "zod";
import { doneSchema, endpoint } from "./endpoint";
import {
  averagePriceField,
  idField,
  instantField,
  limitField,
  modeField,
  moneyField,
  priceField,
  symbolField,
} from "./fields";

/** Sending a `clientId` again returns the first answer and never acts twice. */
const commandSchema = z.object({ clientId: idField, mode: modeField });

const ticksField = z.int().min(1).max(100_000);

const bracketSchema = z
  .strictObject({
    targetTicks: ticksField,
    stopTicks: ticksField,
    trailTicks: ticksField,
    breakevenTicks: ticksField,
    stopOffsetTicks: z.int().min(0).max(10_000),
    chase: z.boolean(),
  })
  .partial()
  .refine(
    (terms) => terms.targetTicks ?? terms.stopTicks ?? terms.trailTicks ?? terms.breakevenTicks,
    "A bracket needs a target or a stop",
  );

const amountField = moneyField.refine((money) => money > 0 && money < 1e14, "An amount is above zero");

const limitsSchema = z
  .strictObject({
    dailyLoss: amountField,
    dailyGoal: amountField,
    positionCaps: z.partialRecord(z.enum(INSTRUMENT_CLASSES), z.int().min(1)),
    flattenAt: z.iso.time({ precision: -1 }),
  })
  .partial();

const orderRequestSchema = commandSchema.extend({
  symbol: symbolField,
  side: z.enum(SIDES),
  type: z.enum(ORDER_TYPES),
  qty: z.number(),
  price: priceField.optional(),
  stopPrice: priceField.optional(),
  validity: z.enum(VALIDITIES),
  bracket: bracketSchema.optional(),
});
export type OrderRequest = z.output<typeof orderRequestSchema>;

const orderSchema = orderRequestSchema.extend({
  id: z.string(),
  clientId: z.string(),
  userId: z.string(),
  status: z.enum(ORDER_STATUSES),
  filledQty: z.number(),
  avgFillPrice: averagePriceField.optional(),
  reasonCode: z.enum(ORDER_REASONS).optional(),
  rejectReason: z.string().optional(),
  isCross: z.boolean(),
  role: z.enum(EXIT_ROLES).optional(),
  isHeld: z.boolean(),
  isTriggered: z.boolean(),
  revision: z.number(),
  createdAt: instantField,
  updatedAt: instantField,
});

const fillSchema = z.object({
  id: z.string(),
  orderId: z.string(),
  symbol: z.string(),
  side: z.enum(SIDES),
  price: priceField,
  qty: z.number(),
  time: instantField,
});

const positionSchema = z.object({
  symbol: z.string(),
  qty: z.number(),
  avgPrice: averagePriceField,
  /** Price times signed quantity, from which a client keeps open P/L exact as the price moves. */
  cost: averagePriceField,
  last: priceField.nullable(),
  openPnl: moneyField,
  realizedDayPnl: moneyField,
  dayFees: moneyField,
});
export type PositionView = z.output<typeof positionSchema>;

const orderChangeSchema = z.object({
  price: priceField.optional(),
  stopPrice: priceField.optional(),
  /** The total, filled part included. */
  qty: z.number().optional(),
});
export type OrderChange = z.output<typeof orderChangeSchema>;

const byOrderId = z.object({ id: idField });
const bySymbol = z.object({ symbol: symbolField });
const byMode = z.object({ mode: modeField });

export const placeOrder = endpoint({
  method: "POST",
  path: "/orders",
  summary: "Places an order",
  // The licence is checked inside, so that a repeated clientId still gets its first answer.
  access: "user",
  body: orderRequestSchema,
  response: orderSchema,
});

export const placeCross = endpoint({
  method: "POST",
  path: "/orders/cross",
  summary: "Places a linked buy and sell at one price and quantity",
  access: "licensed",
  body: commandSchema.extend({ symbol: symbolField, qty: z.number(), price: priceField }),
  response: z.array(orderSchema),
});

export const listOrders = endpoint({
  method: "GET",
  path: "/orders",
  summary: "Today's and still working orders, newest first, or those that a clientId made",
  access: "user",
  query: byMode.extend({ limit: limitField(1000).optional(), clientId: idField.optional() }),
  response: z.array(orderSchema),
});

export const modifyOrder = endpoint({
  method: "PATCH",
  path: "/orders/:id",
  summary: "Changes a working order's prices or total quantity",
  access: "licensed",
  params: byOrderId,
  body: orderChangeSchema,
  response: orderSchema,
});

export const cancelOrder = endpoint({
  method: "DELETE",
  path: "/orders/:id",
  summary: "Cancels a working order",
  access: "user",
  params: byOrderId,
  response: orderSchema,
});

export const cancelAllOrders = endpoint({
  method: "POST",
  path: "/orders/cancel-all",
  summary: "Cancels every working order, or one symbol's",
  access: "user",
  body: byMode.extend({ symbol: symbolField.optional() }),
  response: z.array(orderSchema),
});

export const listPositions = endpoint({
  method: "GET",
  path: "/positions",
  summary: "Open positions and those closed today",
  access: "user",
  query: byMode,
  response: z.array(positionSchema),
});

export const flattenPosition = endpoint({
  method: "POST",
  path: "/positions/:symbol/flatten",
  summary: "Cancels the symbol's orders and closes its position. Answers with the closing orders sent so far",
  access: "user",
  params: bySymbol,
  body: commandSchema,
  response: z.array(orderSchema),
});

export const reversePosition = endpoint({
  ...flattenPosition,
  path: "/positions/:symbol/reverse",
  summary:
    "Cancels the symbol's orders and turns its position to the other side, with exits if a bracket is given",
  access: "licensed",
  body: commandSchema.extend({ bracket: bracketSchema.optional() }),
});

export const protectPosition = endpoint({
  method: "PUT",
  path: "/positions/:symbol/bracket",
  summary: "Gives an open position exits, counted from its average price, in place of any that it had",
  access: "user",
  params: bySymbol,
  body: byMode.extend({ bracket: bracketSchema }),
  response: doneSchema,
});

export const configureAccount = endpoint({
  method: "PATCH",
  path: "/account",
  summary: "Replaces a mode's daily limits, or turns the simulator's realistic fills on or off",
  access: "user",
  body: byMode.extend({ limits: limitsSchema.optional(), hasRealisticFills: z.boolean().optional() }),
  response: doneSchema,
});

export const getAccount = endpoint({
  method: "GET",
  path: "/account",
  summary: "A mode's orders, fills and positions at one moment",
  access: "user",
  query: byMode,
  response: z.object({
    orders: z.array(orderSchema),
    fills: z.array(fillSchema),
    positions: z.array(positionSchema),
    /** Why this mode takes no new orders at present. */
    blockedBy: z.enum(ORDER_REASONS).optional(),
    limits: limitsSchema,
    /** The limit that was reached today. */
    lockedBy: z.enum(LOCK_REASONS).optional(),
    hasRealisticFills: z.boolean(),
  }),
});

export const resetSimulator = endpoint({
  method: "POST",
  path: "/simulator/reset",
  summary: "Erases the simulator's orders, fills and positions on this market",
  access: "user",
  response: doneSchema,
});

/** What the stream says about a user's accounts, as soon as it is committed. */
export const accountEventSchema = z.discriminatedUnion("t", [
  // `fills` holds only those that this change brought.
  orderSchema.extend({ t: z.literal("order"), fills: z.array(fillSchema) }),
  positionSchema.extend({ t: z.literal("position"), mode: modeField }),
  z.object({
    t: z.literal("notice"),
    mode: modeField,
    code: z.enum(NOTICE_CODES),
    symbol: z.string(),
    orderId: z.string().optional(),
    message: z.string(),
  }),
  // The account changed as a whole (a reset, a new day, the broker's link): fetch it again.
  z.object({ t: z.literal("account"), mode: modeField }),
]);
export type AccountEvent = z.output<typeof accountEventSchema>;
