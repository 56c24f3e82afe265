import { type Instrument, type Price, readPrice } from "@pregao/core";
import { useFormat, useTexts } from "../../i18n";
import { useTerminal } from "../../session";
import { Field, IconButton } from "../../ui";
import { texts } from "./texts";
import { describeProblem } from "./words";

interface PriceFieldProps {
  label: string;
  instrument: Instrument;
  text: string;
  onChange(text: string): void;
  /** A broken rule other than the price's own spelling and tick. */
  error?: string;
  /** Where stepping starts from while the field is empty, if not from the last price. */
  near?: Price | null;
}

/** The price that `text` says, if it is one that an order can have. */
export function priceIn(text: string, instrument: Instrument): Price | undefined {
  const price = readPrice(text, instrument);
  return typeof price === "number" && price % instrument.tick === 0 ? price : undefined;
}

/** A price that is typed or stepped by ticks. It echoes what it read, so a wrong mark is seen before sending. */
export function PriceField({ label, instrument, text, onChange, error, near }: PriceFieldProps) {
  const t = useTexts(texts);
  const format = useFormat();
  const { market } = useTerminal();
  const read = readPrice(text, instrument);
  const price = priceIn(text, instrument);
  const problem = typeof read === "string" ? read : "tick_size";
  const spelled = price === undefined ? text : format.price(price, instrument);
  const isMistyped = text !== "" && price === undefined;

  function step(ticks: number) {
    const from = typeof read === "number" ? read : (near ?? market.quote(instrument.symbol).get()?.last);
    if (!from) return;
    // From between two ticks, a step goes to the nearest one in its direction.
    const start = (ticks > 0 ? Math.floor : Math.ceil)(from / instrument.tick);
    const next = Math.max(1, start + ticks) * instrument.tick;
    onChange(format.price(next, instrument));
  }

  return (
    <Field
      label={label}
      inputMode="decimal"
      returnKeyType="done"
      selectTextOnFocus
      maxLength={14}
      value={text}
      onChangeText={onChange}
      aside={spelled === text ? undefined : t("readAs", { price: spelled })}
      error={isMistyped ? describeProblem(problem, instrument.symbol) : error}
      trailing={
        <>
          <IconButton icon="minus" label={`${label} −1 tick`} onPress={() => step(-1)} />
          <IconButton icon="plus" label={`${label} +1 tick`} onPress={() => step(1)} />
        </>
      }
    />
  );
}
