import type { Instrument } from "@pregao/core";
import { BRACKET_UNITS, type BracketPreset, MAX_BRACKET_PRESETS } from "@pregao/protocol";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useFormat, useTexts } from "../../i18n";
import { useMode, useSession, useSettings } from "../../session";
import {
  Button,
  Chip,
  Field,
  IconButton,
  readAmount,
  Segmented,
  Sheet,
  SwitchRow,
  spellAmount,
} from "../../ui";
import { usePosition, useTrader } from "../ticket";
import { BRACKET_PARTS, termsOf, ticksOf, worthOfTicks } from "./bracket";
import { texts } from "./texts";

const FIRST_PRESET: BracketPreset = { name: "", unit: "ticks", target: 20, stop: 10 };

const formOf = ({ name, unit, ...distances }: BracketPreset) => ({
  name,
  unit,
  typed: Object.fromEntries(BRACKET_PARTS.map((part) => [part, spellAmount(distances[part])])),
});

interface BracketSheetProps {
  instrument: Instrument;
  qty: number;
  onClose(): void;
}

export function BracketSheet({ instrument, qty, onClose }: BracketSheetProps) {
  const t = useTexts(texts);
  const format = useFormat();
  const trader = useTrader();
  const mode = useMode();
  const { changeSettings } = useSession();
  const { bracketPresets: presets, activeBrackets } = useSettings();
  const heldQty = Math.abs(usePosition(instrument.symbol)?.qty ?? 0);
  const [isOn, setOn] = useState(true);
  const [form, setForm] = useState(formOf(activeBrackets[instrument.class] ?? FIRST_PRESET));

  const distances = Object.fromEntries(
    BRACKET_PARTS.map((part) => [part, readAmount(form.typed[part] ?? "")]),
  );
  const preset: BracketPreset = { name: form.name.trim(), unit: form.unit, ...distances };
  const isValid =
    !Object.values(distances).some(Number.isNaN) && termsOf(preset, instrument, qty) !== undefined;
  const others = presets.filter(({ name }) => name !== preset.name);

  function finish() {
    const { [instrument.class]: _, ...kept } = activeBrackets;
    void changeSettings({ activeBrackets: isOn ? { ...kept, [instrument.class]: preset } : kept });
    onClose();
  }

  async function protect() {
    const terms = termsOf(preset, instrument, heldQty);
    if (terms && (await trader.protect(mode, instrument.symbol, terms))) onClose();
  }

  function hintOf(distance: number | undefined) {
    const ticks = ticksOf(distance, form.unit, instrument, qty);
    return ticks
      ? t("ticks", {
          ticks: format.quantity(ticks),
          money: format.currency(worthOfTicks(instrument, ticks, qty)),
        })
      : "\u00a0";
  }

  return (
    <Sheet title={`${t("title")} · ${format.quantity(qty)} ${instrument.symbol}`} onClose={onClose}>
      <SwitchRow label={t("enabled")} value={isOn} onChange={setOn} />
      {presets.length > 0 && (
        <View style={styles.wrap}>
          {presets.map((saved) => (
            <Chip
              key={saved.name}
              label={saved.name}
              selected={saved.name === preset.name}
              onPress={() => setForm(formOf(saved))}
            />
          ))}
        </View>
      )}
      <Segmented
        label={t("unit.label")}
        value={form.unit}
        onChange={(unit) => setForm({ ...form, unit })}
        options={BRACKET_UNITS.map((value) => ({ value, label: t(`unit.${value}`) }))}
      />
      <View style={styles.wrap}>
        {BRACKET_PARTS.map((part) => (
          <Field
            key={part}
            label={t(`part.${part}`)}
            inputMode="decimal"
            selectTextOnFocus
            value={form.typed[part]}
            onChangeText={(text) => setForm({ ...form, typed: { ...form.typed, [part]: text } })}
            hint={hintOf(distances[part])}
            error={Number.isNaN(distances[part]) ? t("invalid") : undefined}
            style={styles.half}
          />
        ))}
      </View>
      <Field
        hideLabel
        label={t("name")}
        placeholder={t("name")}
        maxLength={24}
        value={form.name}
        onChangeText={(name) => setForm({ ...form, name })}
        trailing={
          <>
            {others.length < presets.length && (
              <IconButton
                icon="trash"
                label={t("remove", { name: preset.name })}
                onPress={() => changeSettings({ bracketPresets: others })}
              />
            )}
            <Chip
              label={t("save")}
              disabled={!isValid || !preset.name || others.length >= MAX_BRACKET_PRESETS}
              onPress={() => changeSettings({ bracketPresets: [...others, preset] })}
              style={styles.save}
            />
          </>
        }
      />
      {heldQty > 0 && <Button label={t("applyToPosition")} disabled={!isValid} onPress={protect} />}
      <Button label={t("done")} tone="primary" disabled={isOn && !isValid} onPress={finish} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  wrap: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  half: { width: "45%", flexGrow: 1 },
  save: { marginRight: 6 },
});
