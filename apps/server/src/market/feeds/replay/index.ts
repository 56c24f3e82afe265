import type { Logger } from "pino";
import type { ServerOptions } from "../../../options";
import type { Feed } from "../../feed";

export async function openReplayFeed(_file: string, _options: ServerOptions, _log: Logger): Promise<Feed> {
  throw new Error("Replay is not available yet.");
}
