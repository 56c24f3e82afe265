import { describeInstrument, type Mode, miniContractFor } from "@pregao/core";
import { useMemo, useState } from "react";
import { useConnection, useSession, useSettings } from "../../session";
import type { InstrumentDesk } from "./context";

/** What is watched, where its orders go and in what size. */
export function useDesk(symbol: string) {
  const session = useSession();
  const { tradingDay } = useConnection();
  const { defaultQty } = useSettings();
  const [crossMode, setCrossMode] = useState<Mode>();

  const watched = useMemo(() => describeInstrument(symbol), [symbol]);
  const mini = tradingDay && miniContractFor(symbol, tradingDay);
  const [isViaMini, setViaMini] = useState(!watched.tradable);
  const traded = useMemo(
    () => (mini && isViaMini ? describeInstrument(mini) : watched),
    [mini, isViaMini, watched],
  );

  // A quantity typed for one contract never carries over to another.
  const [typedQty, setTypedQty] = useState<{ symbol: string; qty: number }>();
  const usualQty = Math.ceil(defaultQty[traded.class] / traded.lot) * traded.lot;
  const qty = typedQty?.symbol === traded.symbol ? typedQty.qty : usualQty;
  const desk = useMemo<InstrumentDesk>(
    () => ({
      watched,
      traded,
      qty,
      setQty: (next) => setTypedQty({ symbol: traded.symbol, qty: next }),
      openCross: () => setCrossMode(session.mode.get()),
    }),
    [watched, traded, qty, session],
  );
  return { desk, mini, isViaMini, setViaMini, crossMode, closeCross: () => setCrossMode(undefined) };
}
