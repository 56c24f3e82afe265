import { useMutation } from "@tanstack/react-query";
import { useTexts } from "../../i18n";
import { ownerCheck } from "../../platform/owner-check";
import { useCell } from "../../state/cell";
import { SwitchRow, toast } from "../../ui";
import { realLock } from "./real-lock";
import { texts } from "./texts";

export function LockSwitch() {
  const t = useTexts(texts);
  const state = useCell(realLock.state);
  const change = useMutation({
    async mutationFn(isOn: boolean) {
      if (isOn && !(await ownerCheck.isSetUp())) return toast({ tone: "warning", title: t("noScreenLock") });
      await realLock.turn(isOn);
    },
    onError: () => toast({ tone: "error", title: t("notSaved") }),
  });
  if (!ownerCheck.isSupported) return null;
  return (
    <SwitchRow
      label={t("label")}
      hint={t("hint")}
      value={state === "locked" || state === "open"}
      disabled={change.isPending}
      onChange={change.mutate}
    />
  );
}
