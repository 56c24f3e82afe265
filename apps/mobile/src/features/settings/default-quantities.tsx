import { describeInstrument, INSTRUMENT_CLASSES, type InstrumentClass } from "@pregao/core";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useTexts } from "../../i18n";
import { useSession, useSettings } from "../../session";
import { Row, Sheet, Stepper } from "../../ui";
import { texts } from "./texts";

const MAX_QTY = 1_000_000;

/** One ticker of each class, which gives the class's lot. */
const SAMPLES: Record<InstrumentClass, string> = {
  share: "PETR4",
  fractional: "PETR4F",
  fund: "BOVA11",
  option: "PETRA100",
  miniIndex: "WINZ30",
  index: "INDZ30",
  miniDollar: "WDOZ30",
  dollar: "DOLZ30",
  bitcoin: "BITZ30",
};

function QuantityRow({ instrumentClass }: { instrumentClass: InstrumentClass }) {
  const t = useTexts(texts);
  const { changeSettings } = useSession();
  const saved = useSettings().defaultQty[instrumentClass];
  const [unsaved, setUnsaved] = useState<number>();
  const { lot } = describeInstrument(SAMPLES[instrumentClass]);
  const label = t(`class.${instrumentClass}`);

  function change(qty: number) {
    const isWholeLots = qty > 0 && qty % lot === 0;
    setUnsaved(isWholeLots ? undefined : qty);
    if (isWholeLots) void changeSettings({ defaultQty: { [instrumentClass]: qty } });
  }

  return (
    <Row
      label={label}
      hint={unsaved === undefined ? undefined : t("notALot", { lot })}
      colour={unsaved === undefined ? "text" : "sell"}
      trailing={
        <Stepper
          label={label}
          value={unsaved ?? saved}
          step={lot}
          max={MAX_QTY}
          onChange={change}
          style={styles.stepper}
        />
      }
    />
  );
}

export function DefaultQuantities() {
  const t = useTexts(texts);
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Row label={t("defaultQty")} hint={t("defaultQtyHint")} onPress={() => setOpen(true)} />
      <Sheet open={isOpen} title={t("defaultQty")} onClose={() => setOpen(false)}>
        <View>
          {INSTRUMENT_CLASSES.map((instrumentClass) => (
            <QuantityRow key={instrumentClass} instrumentClass={instrumentClass} />
          ))}
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ stepper: { width: 164 } });
