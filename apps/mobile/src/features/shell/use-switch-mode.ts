import type { Mode } from "@pregao/core";
import { useTexts } from "../../i18n";
import { useSession } from "../../session";
import { confirm } from "../../ui";
import { describeProblem } from "../ticket";
import { texts } from "./texts";

/** Goes to a mode, asking first if that means real money. Answers whether the app is now in it. */
export function useSwitchMode(): (mode: Mode) => Promise<boolean> {
  const t = useTexts(texts);
  const session = useSession();
  return async (mode) => {
    if (mode === session.mode.get()) return true;
    const { blockedBy } = session.live.accounts.of("real").view.get();
    const body = blockedBy ? `${t("goReal.body")}\n\n${describeProblem(blockedBy)}` : t("goReal.body");
    const question = { title: t("goReal.title"), body, confirmLabel: t("goReal.confirm") };
    if (mode === "real" && !(await confirm(question))) return false;
    session.setMode(mode);
    return true;
  };
}
