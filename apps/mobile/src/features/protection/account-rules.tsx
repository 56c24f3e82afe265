import { brasilia, fromMoney, type Limits, type Mode, toMoney } from "@pregao/core";
import { configureAccount, type InputOf } from "@pregao/protocol";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useTexts } from "../../i18n";
import { useTerminal } from "../../session";
import { useCell } from "../../state/cell";
import { Button, Field, Row, readAmount, Sheet, SwitchRow, spellAmount, Text, toast } from "../../ui";
import { describeRefusal } from "../ticket";
import { texts } from "./texts";

const CAPPED_CLASSES = ["miniIndex", "miniDollar", "share"] as const;
const AMOUNTS = ["dailyLoss", "dailyGoal", ...CAPPED_CLASSES] as const;

function useConfigure() {
  const t = useTexts(texts);
  const { api } = useTerminal();
  return (body: InputOf<typeof configureAccount>["body"]) =>
    api.call(configureAccount, { body }).then(
      () => true,
      (error) => void toast({ tone: "error", title: t("notSaved"), body: describeRefusal(error, "") }),
    );
}

function LimitsSheet({ mode, limits, onClose }: { mode: Mode; limits: Limits; onClose(): void }) {
  const t = useTexts(texts);
  const configure = useConfigure();
  const nowMs = useTerminal().connection.marketNowMs();
  const inReais = (money: number | undefined) => spellAmount(money && fromMoney(money));
  const [time, setTime] = useState(limits.flattenAt ?? "");
  const [typed, setTyped] = useState<Record<string, string>>({
    dailyLoss: inReais(limits.dailyLoss),
    dailyGoal: inReais(limits.dailyGoal),
    ...Object.fromEntries(CAPPED_CLASSES.map((name) => [name, spellAmount(limits.positionCaps?.[name])])),
  });

  function amountOf(name: string) {
    const amount = readAmount(typed[name] ?? "");
    const isCap = name !== "dailyLoss" && name !== "dailyGoal";
    return isCap && amount && !Number.isInteger(amount) ? Number.NaN : amount;
  }
  const isTimeValid = /^(([01]\d|2[0-3]):[0-5]\d)?$/.test(time);
  const isPast = isTimeValid && time !== "" && nowMs !== undefined && time <= brasilia.time(nowMs);

  async function save() {
    const [dailyLoss, dailyGoal] = ["dailyLoss", "dailyGoal"]
      .map(amountOf)
      .map((reais) => reais && toMoney(reais));
    const caps = {
      ...limits.positionCaps,
      ...Object.fromEntries(CAPPED_CLASSES.map((name) => [name, amountOf(name)])),
    };
    const given = Object.entries(caps).flatMap(([name, cap]) => (cap ? [[name, cap]] : []));
    const positionCaps = given.length > 0 ? Object.fromEntries(given) : undefined;
    if (
      await configure({ mode, limits: { dailyLoss, dailyGoal, positionCaps, flattenAt: time || undefined } })
    )
      onClose();
  }

  return (
    <Sheet title={t(`limits.title.${mode}`)} onClose={onClose}>
      <Text prose colour="muted">
        {t("limits.hint")}
      </Text>
      <View style={styles.fields}>
        {AMOUNTS.map((name) => (
          <Field
            key={name}
            label={t(name === "dailyLoss" || name === "dailyGoal" ? `limits.${name}` : `limits.cap.${name}`)}
            inputMode={name === "dailyLoss" || name === "dailyGoal" ? "decimal" : "numeric"}
            placeholder={t("limits.unset")}
            value={typed[name]}
            onChangeText={(text) => setTyped({ ...typed, [name]: text })}
            error={Number.isNaN(amountOf(name)) ? t("invalid") : undefined}
            style={styles.half}
          />
        ))}
        <Field
          label={t("limits.flattenAt")}
          inputMode="numeric"
          placeholder={t("limits.unset")}
          maxLength={5}
          value={time}
          onChangeText={(text) => setTime(text.replace(/\D/g, "").replace(/^(\d\d)(?=\d)/, "$1:"))}
          error={isTimeValid ? undefined : t("limits.invalidTime")}
          style={styles.half}
        />
      </View>
      {isPast && (
        <Text prose role="alert" colour="warning">
          {t("limits.past")}
        </Text>
      )}
      <Button
        label={t("save")}
        tone="primary"
        disabled={!isTimeValid || AMOUNTS.map(amountOf).some(Number.isNaN)}
        onPress={save}
      />
    </Sheet>
  );
}

export function LimitsRow({ mode }: { mode: Mode }) {
  const t = useTexts(texts);
  const { limits, lockedBy, status } = useCell(useTerminal().accounts.of(mode).view);
  const [isOpen, setOpen] = useState(false);
  const state = lockedBy ? "locked" : Object.values(limits).some(Boolean) ? "on" : "none";
  return (
    <>
      <Row
        label={t(`limits.title.${mode}`)}
        value={t(`limits.${state}`)}
        disabled={status !== "fresh"}
        onPress={() => setOpen(true)}
      />
      {isOpen && <LimitsSheet mode={mode} limits={limits} onClose={() => setOpen(false)} />}
    </>
  );
}

export function RealisticFillsRow() {
  const t = useTexts(texts);
  const configure = useConfigure();
  const { hasRealisticFills, status } = useCell(useTerminal().accounts.of("sim").view);
  return (
    <SwitchRow
      label={t("realistic")}
      hint={t("realisticHint")}
      value={hasRealisticFills}
      disabled={status !== "fresh"}
      onChange={(isOn) => configure({ mode: "sim", hasRealisticFills: isOn })}
    />
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  half: { width: "45%", flexGrow: 1 },
});
