import type { Mode } from "@pregao/core";
import { resetSimulator } from "@pregao/protocol";
import { useMutation } from "@tanstack/react-query";
import { useTexts } from "../../i18n";
import { showFailure, useApi, useSession, useSettings } from "../../session";
import { confirm, Row, SwitchRow, toast } from "../../ui";
import { LimitsRow, RealisticFillsRow } from "../protection/account-rules";
import { DefaultQuantities } from "./default-quantities";
import { texts } from "./texts";

function OneTapSwitch({ mode }: { mode: Mode }) {
  const t = useTexts(texts);
  const { changeSettings } = useSession();
  const { oneTap } = useSettings();

  async function change(isOn: boolean) {
    const question = { title: t("oneTap.question"), body: t("oneTap.warning") };
    const isRisky = isOn && mode === "real";
    if (isRisky && !(await confirm({ ...question, confirmLabel: t("oneTap.confirm") }))) return;
    await changeSettings({ oneTap: { [mode]: isOn } });
  }

  return (
    <SwitchRow label={t(`oneTap.${mode}`)} hint={t("oneTap.hint")} value={oneTap[mode]} onChange={change} />
  );
}

function SimulatorReset() {
  const t = useTexts(texts);
  const api = useApi();
  const reset = useMutation({
    mutationFn: () => api.call(resetSimulator),
    onSuccess: () => toast({ tone: "success", title: t("reset.done") }),
    onError: (error): void => showFailure(t("reset.failed"), error, () => reset.mutate()),
  });

  async function ask() {
    const question = { title: t("reset.question"), body: t("reset.warning") };
    if (await confirm({ ...question, confirmLabel: t("reset.confirm"), tone: "sell" })) reset.mutate();
  }

  return <Row label={t("reset.label")} disabled={reset.isPending} onPress={ask} />;
}

export function TradingSettings() {
  return (
    <>
      <DefaultQuantities />
      <OneTapSwitch mode="sim" />
      <OneTapSwitch mode="real" />
      <LimitsRow mode="sim" />
      <LimitsRow mode="real" />
      <RealisticFillsRow />
      <SimulatorReset />
    </>
  );
}
