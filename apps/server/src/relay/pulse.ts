import { SECOND_MS } from "@pregao/core";
import { type ControlMessage, HEARTBEAT_INTERVAL_MS, type MarketPulse } from "@pregao/protocol";
import type { Market } from "../market/market";
import type { Publisher } from "./channel";
import { latestOnly } from "./market-channels";

/** Heartbeats travel the way prices do, so hearing them proves that whole path alive. */
export function openPulse(market: Market): Publisher {
  const pulse = (): MarketPulse => ({
    ts: Math.floor(market.nowMs()) / SECOND_MS,
    speed: market.feed.speed,
    day: market.tradingDay(),
    stale: market.isStale(),
  });
  const only = (message: ControlMessage) => () => [message];
  const heartbeats = latestOnly(
    () => [Math.floor(performance.now() / HEARTBEAT_INTERVAL_MS), market.isStale(), market.feed.speed].join(),
    () => only({ t: "heartbeat", ...pulse() }),
    () => undefined,
  );
  return { ...heartbeats, snapshot: () => only({ t: "ready", source: market.source, ...pulse() }) };
}
