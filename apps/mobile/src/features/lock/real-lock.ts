import { Cell } from "@pregao/client";
import { MINUTE_MS } from "@pregao/core";
import { translator } from "../../i18n";
import { onForegroundChange, secretStore } from "../../platform";
import { ownerCheck } from "../../platform/owner-check";
import { texts } from "./texts";

/** The choice belongs to the phone, so it outlives a sign-out and never reaches the server. */
const IS_ON_KEY = "realLock";
/** Long enough to answer a message in the middle of a trade. */
const MAX_AWAY_MS = MINUTE_MS;

const t = translator(texts);

/** Removing a phone's passcode takes that passcode, so a phone without one is not kept locked for ever. */
const isOwner = async (prompt: string) => !(await ownerCheck.isSetUp()) || ownerCheck.passes(prompt);

/** The optional lock on Real mode. */
class RealLock {
  readonly state = new Cell<"reading" | "off" | "locked" | "open">(
    ownerCheck.isSupported ? "reading" : "off",
  );
  private leftAtMs: number | undefined;

  /** Locks now if the lock is on, and again after each absence, until the returned function is called. */
  readonly watch = (): (() => void) => {
    secretStore.read(IS_ON_KEY).then(
      (isOn) => this.state.set(isOn ? "locked" : "off"),
      () => this.state.set("locked"),
    );
    return onForegroundChange((isForeground) => {
      const awayMs = Math.abs(Date.now() - (this.leftAtMs ?? Date.now()));
      this.leftAtMs = isForeground ? undefined : (this.leftAtMs ?? Date.now());
      if (awayMs >= MAX_AWAY_MS && this.state.get() === "open") this.state.set("locked");
    });
  };

  readonly unlock = async (): Promise<void> => {
    if (await isOwner(t("prompt")).catch(() => false)) this.open();
  };

  /** Either change needs the owner. Throws if it cannot be saved. */
  async turn(isOn: boolean): Promise<void> {
    if (!(await isOwner(t("confirmChange")))) return;
    await (isOn ? secretStore.write(IS_ON_KEY, "on") : secretStore.remove(IS_ON_KEY));
    if (isOn) this.open();
    else this.state.set("off");
  }

  private open(): void {
    // The system's own question takes the app out of the foreground, which is no absence.
    this.leftAtMs = undefined;
    this.state.set("open");
  }
}

export const realLock = new RealLock();
