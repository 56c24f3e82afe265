import type { Logger } from "pino";
import type { ServerOptions } from "../../options";
import type { Feed } from "../feed";
import { BridgeFeed } from "./bridge";
import { DemoFeed } from "./demo";
import { openReplayFeed } from "./replay";

function addressOf(feed: string): { host: string; port: number } {
  const url = URL.canParse(feed) ? new URL(feed) : undefined;
  if (!url?.hostname || !url.port)
    throw new Error("--feed needs a host and a port, as in tcp://127.0.0.1:9000.");
  return { host: url.hostname.replace(/^\[|\]$/g, ""), port: Number(url.port) };
}

export async function openFeed(options: ServerOptions, log: Logger): Promise<Feed> {
  const { feed, clock } = options;
  if (feed === "demo") return new DemoFeed(clock);
  if (feed.startsWith("replay:")) return openReplayFeed(feed.slice("replay:".length), options, log);
  if (feed.startsWith("tcp://")) return new BridgeFeed(addressOf(feed), clock, log);
  throw new Error("--feed must be demo, replay:FILE or tcp://HOST:PORT.");
}
