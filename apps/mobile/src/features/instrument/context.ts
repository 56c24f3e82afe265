import type { Cell } from "@pregao/client";
import type { Instrument } from "@pregao/core";
import { createContext, use } from "react";
import type { OrderForm } from "../tradepad/order-form";

/** What the four tabs and the trading bar share. */
export interface InstrumentDesk {
  /** The instrument whose prices are shown. */
  watched: Instrument;
  /** Where orders go: the watched instrument, or the mini contract that it is traded via. */
  traded: Instrument;
  qty: number;
  setQty(qty: number): void;
  /** What is typed on the TradePad, by symbol. It outlasts a look at another tab. */
  orderForms: Cell<Record<string, OrderForm>>;
  /** Opens the cross order's sheet. */
  openCross(): void;
}

export const InstrumentContext = createContext<InstrumentDesk | null>(null);

export function useInstrument(): InstrumentDesk {
  const desk = use(InstrumentContext);
  if (!desk) throw new Error("An instrument tab was drawn outside the instrument screen");
  return desk;
}
