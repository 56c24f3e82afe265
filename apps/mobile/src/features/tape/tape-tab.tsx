import { Cell } from "@pregao/client";
import { type InstrumentClass, TAPE_VIEWS } from "@pregao/core";
import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useFormat, useTexts } from "../../i18n";
import { useConnection } from "../../session";
import { useCell } from "../../state/cell";
import { Button, Chip, EmptyState, margins, Segmented, Sheet, Stepper, Text, useIsLandscape } from "../../ui";
import { useInstrument } from "../instrument/context";
import { PositionStrip } from "../instrument/position-strip";
import { AggressionMeter, BrokerBalances } from "./flow";
import { texts } from "./texts";
import { TradeList } from "./trade-list";

const VIEWS = [...TAPE_VIEWS, "brokers"] as const;
/** From this height there is room for the position as well as a useful run of trades. */
const TALL_SCREEN_HEIGHT = 720;
const PRESET_LOTS = [1, 5, 10, 50, 100];

// These outlive the tab, which is unmounted whenever another is shown.
const chosenView = new Cell<(typeof VIEWS)[number]>("analytic");
const minQtyByClass = new Cell<Partial<Record<InstrumentClass, number>>>({});

export function TapeTab() {
  const t = useTexts(texts);
  const format = useFormat();
  const { watched } = useInstrument();
  const aggressor = useConnection().source?.aggressor;
  const isLandscape = useIsLandscape();
  const isTall = useWindowDimensions().height >= TALL_SCREEN_HEIGHT;
  const view = useCell(chosenView);
  const minQty = useCell(minQtyByClass)[watched.class] ?? 1;
  const setMinQty = (qty: number) => minQtyByClass.set({ ...minQtyByClass.get(), [watched.class]: qty });
  const [isFiltering, setFiltering] = useState(false);

  if (aggressor === "unavailable") return <EmptyState icon="info" title={t("unavailable")} />;
  return (
    <>
      {isTall && <PositionStrip />}
      <View style={isLandscape && styles.oneLine}>
        <Segmented
          label={t("viewLabel")}
          value={view}
          onChange={(next) => chosenView.set(next)}
          options={VIEWS.map((value) => ({ value, label: t(`view.${value}`) }))}
          style={[styles.views, isLandscape && styles.half]}
        />
        <View style={[styles.toolbar, isLandscape && styles.half]}>
          <AggressionMeter />
          <Chip
            label={t("minQty", { qty: format.volume(minQty) })}
            selected={minQty > 1}
            onPress={() => setFiltering(true)}
          />
        </View>
      </View>
      {aggressor === "inferred" && (
        <Text size="label" colour="warning" align="center">
          {t("inferred")}
        </Text>
      )}
      {view === "brokers" ? (
        <BrokerBalances />
      ) : (
        <TradeList key={`${view} ${minQty}`} view={view} minQty={minQty} />
      )}
      <Sheet open={isFiltering} title={t("minQtyTitle")} onClose={() => setFiltering(false)}>
        <View style={styles.presets}>
          {PRESET_LOTS.map((lots) => (lots === 1 ? 1 : lots * watched.lot)).map((qty) => (
            <Chip
              key={qty}
              label={qty === 1 ? t("showAll") : format.quantity(qty)}
              selected={qty === minQty}
              onPress={() => {
                setMinQty(qty);
                setFiltering(false);
              }}
            />
          ))}
        </View>
        <Stepper label={t("minQtyTitle")} value={minQty} step={watched.lot} min={1} onChange={setMinQty} />
        <Button label={t("done")} tone="primary" onPress={() => setFiltering(false)} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: "row", alignItems: "center", gap: 10, paddingHorizontal: margins.instrument },
  views: { marginHorizontal: margins.instrument, marginTop: 6 },
  oneLine: { flexDirection: "row" },
  half: { flex: 1, marginTop: 0 },
  presets: { flexDirection: "row", flexWrap: "wrap", columnGap: 6 },
});
