import type { Seen } from "@pregao/chart";
import type { Readable } from "@pregao/client";
import { fromPrice, type Instrument, isExactPrice, MAX_PRICE, TIMEFRAMES, toPrice } from "@pregao/core";
import { CHART_TYPES, type ChartContent } from "@pregao/protocol";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useFormat, useLanguage, useTexts } from "../../../i18n";
import { useSelected } from "../../../state/cell";
import { Button, Field, Segmented, Sheet, SwitchRow } from "../../../ui";
import { readNumber, writeNumber } from "../indicators/title";
import { texts } from "../texts";
import { brickOf, type ChangeLayout } from "./use-layout";

interface FormSheetProps {
  instrument: Instrument;
  layout: ChartContent;
  onChange: ChangeLayout;
  onClose(): void;
}

export function TimeframeSheet({ layout, onChange, onClose }: FormSheetProps) {
  const t = useTexts(texts);
  return (
    <Sheet title={t("timeframe")} onClose={onClose}>
      <View style={styles.grid}>
        {TIMEFRAMES.map((timeframe) => (
          <Button
            key={timeframe}
            label={timeframe}
            tone={timeframe === layout.timeframe ? "primary" : "neutral"}
            aria-selected={timeframe === layout.timeframe}
            style={styles.cell}
            onPress={() => {
              onChange({ timeframe });
              onClose();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

interface TypeSheetProps extends FormSheetProps {
  seen: Readable<Seen | undefined>;
  onFootprints(isWanted: boolean): void;
}

export function TypeSheet(props: TypeSheetProps) {
  const { layout, onChange, onClose } = props;
  const isZoomedIn = useSelected(props.seen, (seen) => seen?.showsFootprints ?? false);
  const t = useTexts(texts);
  return (
    <Sheet title={t("chartType")} onClose={onClose}>
      <Segmented
        label={t("chartType")}
        options={CHART_TYPES.map((value) => ({ value, label: t(`types.${value}`) }))}
        value={layout.chartType}
        onChange={(chartType) => {
          onChange({ chartType });
          if (chartType !== "renko") onClose();
        }}
      />
      {layout.chartType === "renko" && <BrickField {...props} />}
      {layout.chartType === "candle" && layout.timeframe !== "D" && layout.timeframe !== "W" && (
        <SwitchRow
          label={t("footprint")}
          hint={t("footprintHint")}
          value={isZoomedIn}
          onChange={(isWanted) => {
            props.onFootprints(isWanted);
            onClose();
          }}
        />
      )}
      <SwitchRow
        label={t("profile")}
        hint={t("profileHint")}
        value={layout.showVolumeProfile}
        onChange={(showVolumeProfile) => onChange({ showVolumeProfile })}
      />
    </Sheet>
  );
}

function BrickField({ instrument, layout, onChange }: FormSheetProps) {
  const t = useTexts(texts);
  const format = useFormat();
  const language = useLanguage();
  const [text, setText] = useState(() => writeNumber(fromPrice(brickOf(layout, instrument)), language));

  function brickIn(typed: string) {
    const points = readNumber(typed);
    const brick = toPrice(points);
    return isExactPrice(points) && brick > 0 && brick <= MAX_PRICE && brick % instrument.tick === 0
      ? brick
      : undefined;
  }

  return (
    <Field
      label={t("brick")}
      inputMode="decimal"
      selectTextOnFocus
      value={text}
      hint={t("brickHint")}
      error={brickIn(text) ? undefined : t("brickRule", { tick: format.price(instrument.tick, instrument) })}
      onChangeText={(typed) => {
        setText(typed);
        const renkoBrick = brickIn(typed);
        if (renkoBrick) onChange({ renkoBrick });
      }}
    />
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  cell: { flexBasis: "22%", flexGrow: 1 },
});
