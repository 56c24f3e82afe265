import { Cell } from "@pregao/client";
import { describeInstrument, type Instrument, type Mode, miniContractFor } from "@pregao/core";
import { useMemo, useState } from "react";
import { useConnection, useMode, useSession, useSettings } from "../../session";
import { useCell } from "../../state/cell";
import type { InstrumentDesk } from "./context";

/** What is watched, where its orders go and in what size. */
export function useDesk(watched: Instrument) {
  const session = useSession();
  const { tradingDay } = useConnection();
  const { defaultQty } = useSettings();
  const [crossMode, setCrossMode] = useState<Mode>();

  const mini = tradingDay && miniContractFor(watched.symbol, tradingDay);
  const [isViaMini, setViaMini] = useState(!watched.tradable);
  const traded = useMemo(
    () => (mini && isViaMini ? describeInstrument(mini) : watched),
    [mini, isViaMini, watched],
  );

  const usualQty = Math.ceil(defaultQty[traded.class] / traded.lot) * traded.lot;
  // A size chosen for one contract never carries over to another, or from the simulator to real money.
  const qtyKey = `${useMode()} ${traded.symbol} ${usualQty}`;
  const qty = useCell(session.chosenQuantities)[qtyKey] ?? usualQty;
  const [orderForms] = useState<InstrumentDesk["orderForms"]>(() => new Cell({}));
  const desk = useMemo<InstrumentDesk>(
    () => ({
      watched,
      traded,
      qty,
      setQty: (next) => session.chosenQuantities.set({ ...session.chosenQuantities.get(), [qtyKey]: next }),
      orderForms,
      openCross: () => setCrossMode(session.mode.get()),
    }),
    [watched, traded, qty, qtyKey, orderForms, session],
  );
  return { desk, mini, isViaMini, setViaMini, crossMode, closeCross: () => setCrossMode(undefined) };
}
