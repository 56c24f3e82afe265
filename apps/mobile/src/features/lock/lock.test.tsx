import { act, screen, waitFor } from "@testing-library/react-native";
import { authenticateAsync, getEnrolledLevelAsync } from "expo-local-authentication";
import { keychain } from "expo-secure-store";
import { AppState } from "react-native";
import { openApp, press, signIn, user } from "../../testing/phone";

const LOCKED = "Conta real bloqueada";
const SWITCH = "Bloquear a conta real";

const phoneSays = (success: boolean) => jest.mocked(authenticateAsync).mockResolvedValue({ success });
const isRealShown = () => screen.queryByText("CONTA REAL") !== null;

async function stayAway(awayMs: number) {
  const tell = (state: string) =>
    act(async () => {
      for (const [event, listener] of jest.mocked(AppState.addEventListener).mock.calls)
        if (event === "change") listener(state);
    });
  await tell("inactive");
  await tell("background");
  jest.setSystemTime(Date.now() + awayMs);
  await tell("active");
}

async function openInRealMode({ isLockOn }: { isLockOn: boolean }) {
  if (isLockOn) keychain.set("realLock", "on");
  await openApp({ "/me": { ...user, mode: "real" } });
  await signIn();
}

beforeEach(() => jest.mocked(getEnrolledLevelAsync).mockResolvedValue(3));

test("it is off until chosen, and then locks Real mode after a minute away but not before", async () => {
  await openInRealMode({ isLockOn: false });
  await press("Ajustes", "tab");
  await stayAway(3_600_000);
  expect([isRealShown(), jest.mocked(authenticateAsync).mock.calls]).toEqual([true, []]);

  phoneSays(true);
  await press(SWITCH, "switch");
  await screen.findByRole("switch", { name: SWITCH, checked: true });
  phoneSays(false);
  await stayAway(55_000);
  expect(isRealShown()).toBe(true);
  await stayAway(60_000);
  expect(screen.getByText(LOCKED)).toBeOnTheScreen();
  expect(isRealShown()).toBe(false);

  phoneSays(true);
  await press("Desbloquear");
  await screen.findByRole("switch", { name: SWITCH, checked: true });
});

test("someone else gets the simulator, and can neither go back to Real nor turn the lock off", async () => {
  phoneSays(false);
  await openInRealMode({ isLockOn: true });
  await press("Ir para o simulador");
  await press("Ajustes", "tab");
  await press(SWITCH, "switch");
  await waitFor(() => expect(authenticateAsync).toHaveBeenCalledTimes(2));
  expect(keychain.has("realLock")).toBe(true);

  await press("Real", "radio");
  await press("Operar na conta real");
  await screen.findByText(LOCKED);
  expect(isRealShown()).toBe(false);
});

test("its owner gets in without a tap, and can turn it off", async () => {
  phoneSays(true);
  await openInRealMode({ isLockOn: true });
  await press("Ajustes", "tab");
  expect(authenticateAsync).toHaveBeenCalledTimes(1);
  await press(SWITCH, "switch");
  await screen.findByRole("switch", { name: SWITCH, checked: false });
  expect(keychain.has("realLock")).toBe(false);
});

test("a phone whose passcode was removed is not locked out, and cannot turn the lock on again", async () => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(0);
  await openInRealMode({ isLockOn: true });
  await press("Ajustes", "tab");
  await press(SWITCH, "switch");
  await screen.findByRole("switch", { name: SWITCH, checked: false });
  await press(SWITCH, "switch");
  expect(await screen.findByText(/Defina antes um bloqueio de tela/)).toBeOnTheScreen();
  expect(keychain.has("realLock")).toBe(false);
});
