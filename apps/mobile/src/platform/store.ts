import type { PhoneStoreName } from "@pregao/protocol";
import Constants from "expo-constants";
import {
  deepLinkToSubscriptions,
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  type Purchase,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
} from "expo-iap";
import { Platform } from "react-native";

export interface PaidPurchase {
  receipt: string;
  /** Until this is called, the store offers the purchase again at every start. */
  finish(): Promise<void>;
}

export type StorePurchase = PaidPurchase | "pending";
type Checkout = StorePurchase | "cancelled" | "owned";

export interface PhoneStore {
  name: PhoneStoreName;
  price(productId: string): Promise<string>;
  buy(productId: string, accountId: string): Promise<Checkout>;
  /** Asks the store for purchases made on other devices, which may ask for its password. */
  sync(): Promise<void>;
  owned(): Promise<StorePurchase[]>;
  /** Reports what arrives outside a checkout: renewals, and payments that were pending. */
  onPurchase(listener: (purchase: StorePurchase) => void): () => void;
  /** Opens the store's own page, the only place where a subscription is cancelled. */
  manage(productId: string): Promise<void>;
}

const CHECKOUT_ENDINGS: Partial<Record<ErrorCode, Checkout>> = {
  [ErrorCode.UserCancelled]: "cancelled",
  [ErrorCode.AlreadyOwned]: "owned",
  [ErrorCode.Pending]: "pending",
  [ErrorCode.DeferredPayment]: "pending",
};

let connection: Promise<unknown> | undefined;
let isCheckingOut = false;

function connect(): Promise<unknown> {
  connection ??= initConnection().catch((error) => {
    connection = undefined;
    throw error;
  });
  return connection;
}

function describe(purchase: Purchase): StorePurchase {
  if (purchase.purchaseState !== "purchased" || !purchase.purchaseToken) return "pending";
  return {
    receipt: purchase.purchaseToken,
    finish: () => finishTransaction({ purchase, isConsumable: false }),
  };
}

async function findProduct(sku: string) {
  await connect();
  const [product] = (await fetchProducts({ skus: [sku], type: "subs" })) ?? [];
  if (product?.type !== "subs") throw new Error("The store does not sell this subscription");
  return product;
}

async function buy(sku: string, accountId: string): Promise<Checkout> {
  const offerToken = (await findProduct(sku)).subscriptionOffers?.[0]?.offerTokenAndroid;
  const request = {
    apple: { sku, appAccountToken: accountId },
    google: {
      skus: [sku],
      obfuscatedAccountId: accountId,
      subscriptionOffers: offerToken ? [{ sku, offerToken }] : [],
    },
  };
  const listeners: { remove(): void }[] = [];
  isCheckingOut = true;
  try {
    return await new Promise<Checkout>((resolve, reject) => {
      function end(error: { code?: ErrorCode }) {
        const ending = error.code && CHECKOUT_ENDINGS[error.code];
        if (ending) resolve(ending);
        else reject(error);
      }
      // The outcome comes to the listeners, or as the call's own answer when they have seen it before.
      const take = (purchase?: Purchase) => purchase?.productId === sku && resolve(describe(purchase));
      listeners.push(purchaseUpdatedListener(take), purchaseErrorListener(end));
      requestPurchase({ type: "subs", request }).then((answer) => take([answer ?? []].flat()[0]), end);
    });
  } finally {
    isCheckingOut = false;
    for (const listener of listeners) listener.remove();
  }
}

export const phoneStore: PhoneStore | undefined = {
  name: Platform.OS === "ios" ? "apple" : "google",
  price: async (productId) => (await findProduct(productId)).displayPrice,
  buy,
  sync: () => connect().then(() => restorePurchases()),
  async owned() {
    await connect();
    return (await getAvailablePurchases()).map(describe);
  },
  onPurchase(listener) {
    const subscription = purchaseUpdatedListener((purchase) => isCheckingOut || listener(describe(purchase)));
    // A store that cannot be reached now is tried again by the next call.
    connect().catch(() => {});
    return () => subscription.remove();
  },
  async manage(skuAndroid) {
    await connect();
    await deepLinkToSubscriptions({ skuAndroid, packageNameAndroid: Constants.expoConfig?.android?.package });
  },
};
