import { z } from "zod";
import { doneSchema, endpoint } from "./endpoint";
import { idField, instantField, moneyField, textField } from "./fields";
import { userSchema } from "./identity";

const PHONE_STORES = ["apple", "google"] as const;
const STORES = [...PHONE_STORES, "test"] as const;
export type PhoneStoreName = (typeof PHONE_STORES)[number];
export type StoreName = (typeof STORES)[number];

const subscriptionSchema = z.object({
  userId: z.string(),
  productId: z.string(),
  store: z.enum(STORES),
  /** In `grace` the store is retrying a failed renewal, and access goes on meanwhile. */
  status: z.enum(["active", "grace", "expired"]),
  startedAt: instantField,
  expiresAt: instantField,
});
export type Subscription = z.output<typeof subscriptionSchema>;

const entitlementSchema = z.object({ user: userSchema, subscription: subscriptionSchema.nullable() });
export type Entitlement = z.output<typeof entitlementSchema>;

const planSchema = z.object({
  productId: z.string(),
  /** The stores whose purchases this server takes. */
  stores: z.array(z.enum(STORES)),
  /** What the test store shows. A phone's store names its own price. */
  testPrice: moneyField,
});
export type Plan = z.output<typeof planSchema>;

export const getPlan = endpoint({
  method: "GET",
  path: "/subscription/plan",
  summary: "The yearly mobile plan and where it can be bought",
  access: "user",
  response: planSchema,
});

export const getEntitlement = endpoint({
  method: "GET",
  path: "/subscription",
  summary: "The user's licence and subscription",
  access: "user",
  response: entitlementSchema,
});

export const submitReceipt = endpoint({
  method: "POST",
  path: "/subscription/receipts",
  summary: "Verifies Apple's signed transaction or Google's purchase token, and grants what it paid for",
  access: "user",
  body: z.object({ store: z.enum(PHONE_STORES), receipt: textField(32_768).min(1) }),
  response: entitlementSchema,
});

export const buyInTestStore = endpoint({
  method: "POST",
  path: "/subscription/test-purchases",
  summary: "Adds a year without payment, on the demo and replay feeds only",
  access: "user",
  body: z.object({ clientId: idField, productId: z.string() }),
  response: entitlementSchema,
});

export const notifyFromApple = endpoint({
  method: "POST",
  path: "/subscription/notifications/apple",
  summary: "Takes App Store Server Notifications V2, which are signed",
  access: "public",
  body: z.object({ signedPayload: z.string().max(131_072) }),
  response: doneSchema,
});

export const notifyFromGoogle = endpoint({
  method: "POST",
  path: "/subscription/notifications/google",
  summary: "Takes Google Play's developer notifications from an authenticated Pub/Sub push",
  access: "public",
  body: z.object({ message: z.object({ data: z.string().max(16_384) }) }),
  response: doneSchema,
});
