import type { Instrument } from "@pregao/core";
import { listAlerts } from "@pregao/protocol";
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { View } from "react-native";
import { useTexts } from "../../i18n";
import { describeFailure, usePractice, useSession } from "../../session";
import { Button, IconButton, Labelled, Row, Sheet, Stepper, Text } from "../../ui";
import { PriceField, priceIn } from "../ticket";
import { texts } from "./texts";
import { ALERTS_QUERY, describeAlert, useAlertActions } from "./use-alerts";

const USUAL_LARGE_LOTS = 100;

function Alerts({ instrument }: { instrument: Instrument }) {
  const t = useTexts(texts);
  const { live } = useSession();
  const { add, addAtPrice, remove } = useAlertActions();
  const alerts = useQuery({ ...ALERTS_QUERY, queryFn: () => live.api.call(listAlerts) });
  const [text, setText] = useState("");
  const [qty, setQty] = useState(USUAL_LARGE_LOTS * instrument.lot);
  const { symbol } = instrument;
  const price = priceIn(text, instrument);
  return (
    <>
      <PriceField label={t("price")} instrument={instrument} text={text} onChange={setText} />
      <Button
        label={t("atPrice")}
        disabled={price === undefined}
        onPress={() => price && addAtPrice(symbol, price)}
      />
      <Labelled label={t("size")}>
        <Stepper label={t("size")} value={qty} step={instrument.lot * 10} min={1} onChange={setQty} />
      </Labelled>
      <Button label={t("onLargeTrades")} onPress={() => add({ kind: "largeTrade", symbol, qty })} />
      <View>
        {alerts.data?.map(({ id, condition }) => {
          const alert = describeAlert("condition", condition);
          return (
            <Row
              key={id}
              label={alert}
              trailing={<IconButton icon="trash" label={t("remove", { alert })} onPress={() => remove(id)} />}
            />
          );
        })}
        {alerts.data?.length === 0 && <Text colour="muted">{t("none")}</Text>}
        {alerts.isError && <Text colour="sell">{describeFailure(alerts.error)}</Text>}
      </View>
    </>
  );
}

export function AlertsButton({ instrument }: { instrument: Instrument }) {
  const t = useTexts(texts);
  const [isOpen, setOpen] = useState(false);
  if (usePractice()) return null;
  return (
    <>
      <IconButton icon="bell" label={t("title")} onPress={() => setOpen(true)} />
      <Sheet open={isOpen} title={`${t("title")} · ${instrument.symbol}`} onClose={() => setOpen(false)}>
        <Alerts instrument={instrument} />
      </Sheet>
    </>
  );
}

/** For the sheet that opens on a price picked from the chart. */
export function AlertAtPriceRow({
  symbol,
  price,
  onDone,
}: {
  symbol: string;
  price: number | undefined;
  onDone(): void;
}) {
  const t = useTexts(texts);
  const { addAtPrice } = useAlertActions();
  if (usePractice()) return null;
  function add() {
    onDone();
    if (price) void addAtPrice(symbol, price);
  }
  return <Row label={t("atPrice")} disabled={price === undefined} onPress={add} />;
}
