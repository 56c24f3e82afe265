import type { Instrument, Mode } from "@pregao/core";
import { useState } from "react";
import { useFormat, useTexts } from "../../i18n";
import { useTerminal } from "../../session";
import { Button, Sheet, Text } from "../../ui";
import { PriceField, priceIn } from "./price-field";
import { texts } from "./texts";
import { useTrader } from "./trader";

interface CrossSheetProps {
  mode: Mode;
  instrument: Instrument;
  qty: number;
  /** Offered in Real mode, where a cross is barred: what Brazilian platforms mean by the name. */
  via?: { symbol: string; choose(): void };
  onClose(): void;
}

export function CrossSheet({ mode, instrument, qty, via, onClose }: CrossSheetProps) {
  const t = useTexts(texts);
  const format = useFormat();
  const trader = useTrader();
  const { symbol } = instrument;
  const last = useTerminal().market.quote(symbol).get()?.last;
  const [text, setText] = useState(last ? format.price(last, instrument) : "");
  const price = priceIn(text, instrument);

  function send() {
    onClose();
    void trader.place(
      { mode, symbol, qty, price, isCross: true, side: "buy", type: "limit", validity: "day" },
      "never",
    );
  }

  function tradeVia() {
    onClose();
    via?.choose();
  }

  return (
    <Sheet title={t("cross.title", { symbol })} onClose={onClose}>
      {mode === "real" ? (
        <>
          <Text prose role="alert" colour="warning">
            {t("problem.self_trade")}
          </Text>
          {via && <Button label={t("cross.via", { symbol: via.symbol })} tone="primary" onPress={tradeVia} />}
        </>
      ) : (
        <>
          <Text prose colour="muted">
            {t("cross.body", { qty: format.quantity(qty) })}
          </Text>
          <PriceField label={t("field.price")} instrument={instrument} text={text} onChange={setText} />
          <Button label={t("cross.confirm")} tone="primary" disabled={price === undefined} onPress={send} />
        </>
      )}
    </Sheet>
  );
}
