import { describeInstrument, type Order, type Price } from "@pregao/core";
import { useState } from "react";
import { useFormat, useTexts } from "../../i18n";
import { Button, Sheet, Stepper, Text } from "../../ui";
import { PriceField, priceIn } from "./price-field";
import { texts } from "./texts";
import { useTrader } from "./trader";
import { describeOrder } from "./words";

export function ModifySheet({ order, onClose }: { order: Order; onClose(): void }) {
  const t = useTexts(texts);
  const format = useFormat();
  const trader = useTrader();
  const instrument = describeInstrument(order.symbol);
  const spell = (price: Price | undefined) => (price === undefined ? "" : format.price(price, instrument));
  const [qty, setQty] = useState(order.qty);
  const [priceText, setPriceText] = useState(spell(order.price));
  const [stopText, setStopText] = useState(spell(order.stopPrice));
  const [isSending, setSending] = useState(false);

  const hasTrigger = order.type === "stop_limit" && !order.isTriggered;
  const price = priceIn(priceText, instrument);
  const stopPrice = priceIn(stopText, instrument);
  // Only what changed is sent, so that it cannot undo a change made meanwhile from elsewhere.
  const change = {
    ...(qty !== order.qty && { qty }),
    ...(price !== order.price && { price }),
    ...(hasTrigger && stopPrice !== order.stopPrice && { stopPrice }),
  };
  const values: (number | undefined)[] = Object.values(change);

  async function send() {
    setSending(true);
    if (await trader.modify(order, change)) onClose();
    else setSending(false);
  }

  return (
    <Sheet title={t("modify.title")} onClose={onClose}>
      <Text weight="semibold">{describeOrder(order)}</Text>
      <Text size="table" colour="muted">
        {t("modify.totalQty")}
        {order.filledQty > 0 && ` · ${t("modify.filled", { qty: format.quantity(order.filledQty) })}`}
      </Text>
      <Stepper label={t("modify.totalQty")} value={qty} step={instrument.lot} onChange={setQty} />
      {hasTrigger && (
        <PriceField
          label={t("field.stopPrice")}
          instrument={instrument}
          text={stopText}
          onChange={setStopText}
        />
      )}
      {order.type !== "market" && (
        <PriceField
          label={t("field.price")}
          instrument={instrument}
          text={priceText}
          onChange={setPriceText}
        />
      )}
      <Button
        label={t("modify.confirm")}
        tone="primary"
        busy={isSending}
        disabled={values.length === 0 || values.includes(undefined)}
        onPress={send}
      />
    </Sheet>
  );
}
