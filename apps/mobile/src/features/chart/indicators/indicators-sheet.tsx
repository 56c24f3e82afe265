import type { EpochMs } from "@pregao/core";
import { findIndicator, type IndicatorDefinition, resolveParams } from "@pregao/indicators";
import { type ChartIndicator, MAX_CHART_INDICATORS } from "@pregao/protocol";
import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useLanguage, useTexts } from "../../../i18n";
import { Button, Chip, Sheet, Text, TOUCH_SIZE } from "../../../ui";
import { SWATCHES } from "../swatches";
import { texts } from "../texts";
import { Catalogue } from "./catalogue";
import { IndicatorEditor } from "./indicator-editor";
import { indicatorTitle } from "./title";

interface IndicatorsSheetProps {
  indicators: ChartIndicator[];
  firstInViewMs(): EpochMs | undefined;
  onChange(indicators: ChartIndicator[]): void;
  onClose(): void;
}

/** A single line takes a colour that no other line on the chart has, so that two averages can be told apart. */
function distinctColors({ outputs, placement }: IndicatorDefinition, others: ChartIndicator[]) {
  const [only, second] = outputs;
  if (!only || second || only.colorBy || placement === "pane") return undefined;
  const { yellow, purple, teal, blue, grey } = SWATCHES;
  const taken = others.flatMap(({ colors }) => Object.values(colors ?? {}));
  const free = [yellow, purple, teal, blue, grey].find((color) => !taken.includes(color));
  return free ? { [only.key]: free } : undefined;
}

export function IndicatorsSheet({ indicators, firstInViewMs, onChange, onClose }: IndicatorsSheetProps) {
  const t = useTexts(texts);
  const language = useLanguage();
  const [editing, setEditing] = useState(-1);
  const edited = indicators[editing];
  const editedDefinition = edited && findIndicator(edited.code);

  function add(definition: IndicatorDefinition) {
    const anchor = definition.needs.includes("anchor") ? firstInViewMs() : undefined;
    const colors = distinctColors(definition, indicators);
    onChange([...indicators, { code: definition.code, params: resolveParams(definition), colors, anchor }]);
  }

  if (edited) {
    return (
      <Sheet
        key="editor"
        title={editedDefinition?.name[language] ?? edited.code}
        onClose={() => setEditing(-1)}
      >
        {editedDefinition && (
          <IndicatorEditor
            definition={editedDefinition}
            indicator={edited}
            firstInViewMs={firstInViewMs}
            onChange={(changed) => onChange(indicators.map((one) => (one === edited ? changed : one)))}
          />
        )}
        <View style={styles.chips}>
          <Button
            label={t("indicators.remove")}
            tone="danger"
            style={styles.button}
            onPress={() => {
              setEditing(-1);
              onChange(indicators.filter((one) => one !== edited));
            }}
          />
          <Button label={t("done")} tone="primary" style={styles.button} onPress={onClose} />
        </View>
      </Sheet>
    );
  }

  const chips = indicators.map(({ code, params }, place) => {
    const definition = findIndicator(code);
    return { place, title: definition ? indicatorTitle(definition, params, language) : code };
  });
  return (
    <Sheet key="catalogue" tall title={t("indicators.title")} onClose={onClose}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.added}
      >
        {chips.length === 0 && <Text colour="muted">{t("indicators.none")}</Text>}
        {chips.map(({ place, title }) => (
          <Chip
            key={place}
            selected
            icon="edit"
            label={title}
            aria-label={t("indicators.edit", { title })}
            onPress={() => setEditing(place)}
          />
        ))}
      </ScrollView>
      <Catalogue
        added={indicators.map(({ code }) => code)}
        isFull={indicators.length >= MAX_CHART_INDICATORS}
        onAdd={add}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", gap: 8 },
  added: { minHeight: TOUCH_SIZE, alignItems: "center", gap: 6 },
  button: { flex: 1 },
});
