import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen, waitFor } from "@testing-library/react-native";
import * as Store from "expo-iap";
import * as Notifications from "expo-notifications";
import * as SecureStore from "expo-secure-store";
import { Platform } from "react-native";
import { openApp, press, signIn, user } from "./testing/phone";

test("sign-in masks the CPF and refuses a wrong one without a request", async () => {
  await openApp();
  await signIn("52998224726");
  expect(screen.getByLabelText("CPF")).toHaveDisplayValue("529.982.247-26");
  expect(screen.getByText(/CPF inválido/)).toBeOnTheScreen();
  expect(fetch).not.toHaveBeenCalled();
});

test("signing in keeps the token in the keychain, and out of the cache", async () => {
  await openApp();
  await signIn();
  expect(await screen.findByText("PETR4")).toBeOnTheScreen();
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith("token", "secret", expect.anything());
  expect(JSON.stringify(jest.mocked(AsyncStorage.setItem).mock.calls)).not.toMatch(/secret|52998224725/);
});

test("a phone keeps the key that marks it as known, and shows it at the next sign-in", async () => {
  const { sent } = await openApp();
  await screen.findByLabelText("CPF");
  jest.mocked(SecureStore.getItemAsync).mockResolvedValueOnce("from before");
  await signIn();
  await screen.findByText("PETR4");
  expect(sent[0].body.deviceKey).toBe("from before");
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith("deviceKey", "this phone", expect.anything());
});

describe("buying in the phone's store", () => {
  const unlicensed = { ...user, isLicensed: false, licenceType: null, licenceExpiresAt: null };
  const purchase = { productId: "yearly", purchaseState: "purchased", purchaseToken: "receipt" };

  async function checkOut(receiptAnswer: object) {
    const subscription = null;
    const app = await openApp({
      "/me": unlicensed,
      "/subscription": { user: unlicensed, subscription },
      "/subscription/receipts": receiptAnswer,
    });
    await signIn();
    expect(await screen.findByText("R$ 599,90")).toBeOnTheScreen();
    await press("Assinar");
    await waitFor(() => expect(Store.requestPurchase).toHaveBeenCalled());
    return app;
  }
  const storeSays = (listener, news: object) => act(async () => jest.mocked(listener).mock.lastCall[0](news));

  test("binds the purchase to the user, and finishes it only once the server has taken it", async () => {
    const { sent } = await checkOut({ user, subscription: null });
    expect(jest.mocked(Store.requestPurchase).mock.lastCall[0].request).toMatchObject({
      apple: { appAccountToken: user.id },
      google: { obfuscatedAccountId: user.id, subscriptionOffers: [{ offerToken: "offer" }] },
    });
    await storeSays(Store.purchaseUpdatedListener, purchase);
    expect(await screen.findByText("PETR4")).toBeOnTheScreen();
    expect(sent.at(-1).body).toEqual({
      store: Platform.OS === "ios" ? "apple" : "google",
      receipt: "receipt",
    });
    expect(Store.finishTransaction).toHaveBeenCalledWith({ purchase, isConsumable: false });
  });

  test("a purchase that completed while the app was closed is sent without opening Subscribe", async () => {
    jest.mocked(Store.getAvailablePurchases).mockResolvedValueOnce([purchase]);
    const { sent } = await openApp({ "/subscription/receipts": { user, subscription: null } });
    await signIn();
    await waitFor(() => expect(Store.finishTransaction).toHaveBeenCalled());
    expect(sent.at(-1)).toMatchObject({ path: "/subscription/receipts", body: { receipt: "receipt" } });
  });

  test.each([
    ["refused by the server", Store.purchaseUpdatedListener, purchase, /pertence a outra conta/],
    [
      "pending",
      Store.purchaseUpdatedListener,
      { ...purchase, purchaseState: "pending" },
      /Pagamento pendente/,
    ],
    ["cancelled", Store.purchaseErrorListener, { code: "user-cancelled" }, /Compra cancelada/],
  ])("a purchase that is %s stays on Subscribe, unfinished", async (_how, listener, news, notice) => {
    await checkOut({ code: "purchase_of_another_account", message: "" });
    await storeSays(listener, news);
    expect(await screen.findByText(notice)).toBeOnTheScreen();
    expect(Store.finishTransaction).not.toHaveBeenCalled();
  });
});

test("permission to notify is asked only on enabling, and a tap opens its event", async () => {
  const { sent } = await openApp();
  await signIn();
  await press("Ajustes", "tab");
  await screen.findByText("Notificações");
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  await press("Notificações", "switch");
  await waitFor(() =>
    expect(sent).toContainEqual({
      method: "PUT",
      path: "/push/device",
      body: { token: "ExponentPushToken[phone]", language: "pt" },
    }),
  );
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);

  const data = { kind: "event", date: "2027-01-27", eventId: "copom-2027-01-27" };
  const [onTap] = jest.mocked(Notifications.addNotificationResponseReceivedListener).mock.lastCall;
  await act(async () => onTap({ notification: { request: { content: { data } } } }));
  expect(await screen.findByText("27/01/2027")).toBeOnTheScreen();
});
