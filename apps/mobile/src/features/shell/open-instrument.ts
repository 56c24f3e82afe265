import { router } from "expo-router";
import { ignoreBounce } from "../../ui";

export function openInstrument(symbol: string): void {
  // It may open on the ladder, where a tap is an order.
  ignoreBounce();
  router.navigate(`/instrument/${symbol}`);
}
