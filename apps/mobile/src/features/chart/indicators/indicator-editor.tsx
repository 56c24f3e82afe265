import type { EpochMs } from "@pregao/core";
import { type IndicatorDefinition, isValidParam, type Param } from "@pregao/indicators";
import type { ChartIndicator } from "@pregao/protocol";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useFormat, useLanguage, useTexts } from "../../../i18n";
import { Chip, Field, Row, Segmented, Text } from "../../../ui";
import { brokerOf } from "../data/indicator-choices";
import { Swatches } from "../swatches";
import { texts } from "../texts";
import { BrokerPicker } from "./broker-picker";
import { readNumber, writeNumber } from "./title";

interface IndicatorEditorProps {
  definition: IndicatorDefinition;
  indicator: ChartIndicator;
  firstInViewMs(): EpochMs | undefined;
  onChange(indicator: ChartIndicator): void;
}

export function IndicatorEditor({ definition, indicator, firstInViewMs, onChange }: IndicatorEditorProps) {
  const t = useTexts(texts);
  const format = useFormat();
  const language = useLanguage();
  const change = (fields: Partial<ChartIndicator>) => onChange({ ...indicator, ...fields });
  const { anchor } = indicator;
  const broker = brokerOf(indicator);
  return (
    <>
      <View style={styles.wrap}>
        {definition.params.map((param) => (
          <ParamField
            key={param.key}
            param={param}
            value={indicator.params[param.key] ?? param.default}
            onChange={(value) => change({ params: { ...indicator.params, [param.key]: value } })}
          />
        ))}
      </View>
      {broker && <BrokerPicker value={broker} onChange={(chosen) => change({ broker: chosen })} />}
      {definition.needs.includes("anchor") && (
        <Row
          label={t("indicators.anchor")}
          value={anchor === undefined ? undefined : `${format.date(anchor)} ${format.minute(anchor)}`}
          onPress={() => change({ anchor: firstInViewMs() })}
        />
      )}
      {definition.placement === "price" && (
        <Segmented
          label={t("indicators.placement")}
          options={(["price", "pane"] as const).map((value) => ({ value, label: t(`indicators.${value}`) }))}
          value={indicator.placement ?? "price"}
          onChange={(placement) => change({ placement })}
        />
      )}
      {definition.outputs.map(({ key, name, color }) => (
        <Swatches
          key={key}
          label={name[language]}
          value={indicator.colors?.[key] ?? color}
          onChange={(chosen) => change({ colors: { ...indicator.colors, [key]: chosen } })}
        />
      ))}
    </>
  );
}

function ParamField({
  param,
  value,
  onChange,
}: {
  param: Param;
  value: number;
  onChange(value: number): void;
}) {
  const t = useTexts(texts);
  const language = useLanguage();
  const [text, setText] = useState(writeNumber(value, language));
  if (param.choices) {
    return (
      <View style={styles.choices}>
        <Text size="table" colour="muted">
          {param.name[language]}
        </Text>
        <View style={styles.wrap}>
          {param.choices.map((choice, index) => (
            <Chip
              key={choice.en}
              label={choice[language]}
              selected={index === value}
              onPress={() => onChange(index)}
            />
          ))}
        </View>
      </View>
    );
  }
  const range = { min: writeNumber(param.min, language), max: writeNumber(param.max, language) };
  return (
    <Field
      label={param.name[language]}
      inputMode={param.min < 0 ? "text" : param.integer ? "numeric" : "decimal"}
      selectTextOnFocus
      value={text}
      error={
        isValidParam(param, readNumber(text))
          ? undefined
          : t(param.integer ? "indicators.wholeRange" : "indicators.range", range)
      }
      onChangeText={(typed) => {
        setText(typed);
        if (isValidParam(param, readNumber(typed))) onChange(readNumber(typed));
      }}
      style={styles.field}
    />
  );
}

const styles = StyleSheet.create({
  wrap: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  field: { flexBasis: "45%", flexGrow: 1 },
  choices: { width: "100%" },
});
