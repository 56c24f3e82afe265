import type { Clock, ExchangeRules } from "@pregao/core";
import type { StorageLocation } from "./storage/store";

export interface ServerOptions extends StorageLocation {
  host: string;
  port: number;
  /** `demo`, `replay:FILE`, `tcp://HOST:PORT`, `cedro://HOST:PORT` or `delayed`. */
  feed: string;
  /** Market seconds per real second in a replay. */
  speed: number;
  /** `fix://HOST:PORT?sender=ID&target=ID`. Without it, real orders are refused. */
  broker?: string;
  licenceGateway?: string;
  /** Whether public sources of news, currencies, indices and events may be called. */
  online: boolean;
  /** `nats://…`, through which the nodes of one platform talk. */
  nats?: string;
  metricsHost?: string;
  metricsPort?: number;
  maxStreamsPerUser: number;
  /** Addresses of the proxies whose X-Forwarded-For is believed, separated by commas. */
  trustProxy?: string;
  rules: ExchangeRules;
  logLevel: string;
  /** The app's web build. Without it only the API is served. */
  webRoot?: string;
  /** Where secrets and the settings of outside services come from. */
  env: Record<string, string | undefined>;
  /** Real time, which tokens and licences go by. Market time is the feed's. */
  clock: Clock;
}
