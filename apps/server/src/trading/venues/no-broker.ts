import { isLiveFeed } from "@pregao/core";
import type { Market } from "../../market/market";
import type { Venue } from "./venue";

/** Real mode with nowhere to send an order. It refuses, and never falls back to simulation. */
export const noBroker = (market: Market): Venue => ({
  blockedBy: () => (isLiveFeed(market.source.kind) ? "no_broker" : "feed_not_live"),
});
