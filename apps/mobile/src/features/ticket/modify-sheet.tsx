import { describeInstrument, type Order, type Price } from "@pregao/core";
import { useState } from "react";
import { useFormat, useTexts } from "../../i18n";
import { Button, Labelled, Sheet, Stepper, Text } from "../../ui";
import { movedTo } from "./order-price";
import { PriceField, priceIn } from "./price-field";
import { QuoteChips } from "./quote-chips";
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
  const [isLimitTyped, setLimitTyped] = useState(false);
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

  /** The limit keeps its distance, as when the order is dragged, until the user sets it. */
  function moveTrigger(text: string) {
    setStopText(text);
    const trigger = priceIn(text, instrument);
    if (trigger && !isLimitTyped) setPriceText(spell(movedTo(order, trigger).price));
  }

  function typeLimit(text: string) {
    setPriceText(text);
    setLimitTyped(true);
  }

  async function send() {
    setSending(true);
    if (await trader.modify(order, change, "never")) onClose();
    else setSending(false);
  }

  return (
    <Sheet title={t("modify.title")} onClose={onClose}>
      <Text weight="semibold">{describeOrder(order)}</Text>
      <Labelled
        label={t("modify.totalQty")}
        aside={
          order.filledQty > 0 ? t("modify.filled", { qty: format.quantity(order.filledQty) }) : undefined
        }
      >
        <Stepper label={t("modify.totalQty")} value={qty} step={instrument.lot} onChange={setQty} />
      </Labelled>
      {hasTrigger && (
        <PriceField
          label={t("field.stopPrice")}
          instrument={instrument}
          text={stopText}
          onChange={moveTrigger}
        />
      )}
      {order.type !== "market" && (
        <PriceField label={t("field.price")} instrument={instrument} text={priceText} onChange={typeLimit} />
      )}
      {/* These also keep the quote fresh, without which a price that trades at once would get no warning. */}
      <QuoteChips instrument={instrument} onPick={hasTrigger ? moveTrigger : setPriceText} />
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
