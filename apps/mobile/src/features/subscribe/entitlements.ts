import { type Api, ApiError } from "@pregao/client";
import {
  buyInTestStore,
  type Entitlement,
  getEntitlement,
  type Plan,
  submitReceipt,
  type User,
} from "@pregao/protocol";
import { currentFormat, translator } from "../../i18n";
import { randomId } from "../../platform";
import { type PhoneStore, phoneStore, type StorePurchase } from "../../platform/store";
import { confirm } from "../../ui";
import { texts } from "./texts";

const t = translator(texts);

export type Outcome = "granted" | "pending" | "cancelled" | "nothing";

/** Buying access. Only the server grants it: its refusal is thrown as an `ApiError`. */
export interface Entitlements {
  readonly isTest: boolean;
  price(productId: string): Promise<string>;
  purchase(productId: string): Promise<Outcome>;
  restore(): Promise<Outcome>;
  /** Asks the server again, unprompted. When it does not answer, the session's cached licence stands. */
  checkEntitlements(): Promise<Outcome>;
  /** Delivers purchases that complete later, until the returned function is called. */
  watch?(): () => void;
}

export interface Buyer {
  api: Api;
  userId: string;
  setUser(user: User): void;
}

function take(buyer: Buyer, { user }: Entitlement): Outcome {
  buyer.setUser(user);
  return user.isLicensed ? "granted" : "nothing";
}

const askServer = async (buyer: Buyer) => take(buyer, await buyer.api.call(getEntitlement));

function storeEntitlements(store: PhoneStore, buyer: Buyer): Entitlements {
  /** A purchase is finished only once the server has it, so a lost answer loses no payment. */
  async function deliver(purchase: StorePurchase): Promise<Outcome> {
    if (purchase === "pending") return "pending";
    // The server acknowledges to Google too, and Apple offers an unfinished purchase again.
    const finish = () => purchase.finish().catch(() => {});
    try {
      const body = { store: store.name, receipt: purchase.receipt };
      const entitlement = await buyer.api.call(submitReceipt, { body });
      await finish();
      return take(buyer, entitlement);
    } catch (error) {
      const code = error instanceof ApiError && error.code;
      if (code === "purchase_pending") return "pending";
      // Left unfinished, an expired transaction would be handed back in place of every new purchase.
      if (code === "purchase_ended") await finish();
      throw error;
    }
  }

  async function deliverOwned(): Promise<Outcome> {
    const results = await Promise.allSettled((await store.owned()).map(deliver));
    const outcomes = results.flatMap((result) => (result.status === "fulfilled" ? result.value : []));
    if (outcomes.includes("granted") || (await askServer(buyer)) === "granted") return "granted";
    if (outcomes.includes("pending")) return "pending";
    const refusal = results.find((result) => result.status === "rejected");
    if (refusal) throw refusal.reason;
    return "nothing";
  }

  return {
    isTest: false,
    price: store.price,
    async purchase(productId) {
      const checkout = await store.buy(productId, buyer.userId);
      if (checkout === "cancelled") return checkout;
      return checkout === "owned" ? deliverOwned() : deliver(checkout);
    },
    restore: () => store.sync().then(deliverOwned),
    checkEntitlements: deliverOwned,
    // What fails here is still owned, so the next check delivers it.
    watch: () => store.onPurchase((purchase) => void deliver(purchase).catch(() => {})),
  };
}

function testEntitlements(plan: Plan, buyer: Buyer): Entitlements {
  const price = () => currentFormat().currency(plan.testPrice);
  // Kept until an answer comes, so that trying again cannot buy a second year.
  let clientId: string | undefined;
  return {
    isTest: true,
    price: async () => price(),
    async purchase(productId) {
      const body = t("testStoreBody", { price: price() });
      if (!(await confirm({ title: t("testStore"), body, confirmLabel: t("testStoreConfirm") }))) {
        return "cancelled";
      }
      clientId ??= randomId();
      const entitlement = await buyer.api.call(buyInTestStore, { body: { clientId, productId } });
      clientId = undefined;
      return take(buyer, entitlement);
    },
    restore: () => askServer(buyer),
    checkEntitlements: () => askServer(buyer),
  };
}

/** The phone's own store where the server takes it, else the test store, else nothing. */
export function entitlementsFor(plan: Plan, buyer: Buyer): Entitlements | undefined {
  if (phoneStore && plan.stores.includes(phoneStore.name)) return storeEntitlements(phoneStore, buyer);
  return plan.stores.includes("test") ? testEntitlements(plan, buyer) : undefined;
}
