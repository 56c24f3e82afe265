import { urlToHttpOptions } from "node:url";
import type { Logger } from "pino";
import { readSourceSettings } from "../../content/sources/fetch-source";
import type { Archive } from "../../history/archive";
import { daysOfImport, importFile } from "../../history/import/import-file";
import type { ServerOptions } from "../../options";
import type { Feed } from "../feed";
import { BridgeFeed } from "./bridge";
import { CedroFeed } from "./cedro";
import { readCedroSettings } from "./cedro/settings";
import { DelayedFeed } from "./delayed";
import { DemoFeed } from "./demo";
import { ReplayFeed } from "./replay";
import { storedRecording } from "./replay/recording";

function addressOf(feed: string): { host: string; port: number } {
  const url = URL.canParse(feed) ? new URL(feed) : undefined;
  if (!url?.hostname || !url.port)
    throw new Error("--feed needs a host and a port, as in tcp://127.0.0.1:9000.");
  if (url.username || url.password || url.search)
    throw new Error("--feed takes only a host and a port. Logins come from the environment.");
  return { host: urlToHttpOptions(url).hostname ?? "", port: Number(url.port) };
}

async function openReplay(file: string, { speed, clock }: ServerOptions, archive: Archive, log: Logger) {
  const { id, leftOut } = await importFile(archive, file);
  if (leftOut) log.warn(`Some symbols were left out of the replay, as ${leftOut}.`);
  const traded = await daysOfImport(archive, id).selectAll().where("hasTrades", "=", 1).execute();
  if (traded.length === 0) throw new Error(`${file} holds bars, and a replay needs trades.`);
  return new ReplayFeed(`replay-${id}`, await storedRecording(archive, traded), speed, clock, log);
}

export async function openFeed(options: ServerOptions, archive: Archive, log: Logger): Promise<Feed> {
  const { feed, clock } = options;
  if (feed === "demo") return new DemoFeed(clock);
  if (feed.startsWith("replay:")) return openReplay(feed.slice("replay:".length), options, archive, log);
  if (feed === "delayed") return new DelayedFeed(readSourceSettings(options.env), clock, log);
  if (feed.startsWith("tcp://")) return new BridgeFeed(addressOf(feed), clock, log);
  if (feed.startsWith("cedro://"))
    return new CedroFeed(readCedroSettings(addressOf(feed), options.env), clock, log);
  throw new Error("--feed must be demo, replay:FILE, tcp://HOST:PORT, cedro://HOST:PORT or delayed.");
}
