import { isLiveFeed } from "@pregao/core";
import type { Services } from "../../services";
import { FixVenue } from "./fix/fix-venue";
import { Journal } from "./fix/journal";
import { readFixSettings } from "./fix/settings";
import { noBroker } from "./no-broker";
import type { OpenVenue } from "./venue";

/** Real mode's venue. */
export async function openBroker(services: Services): Promise<OpenVenue> {
  const { options, market, db, log } = services;
  const settings = options.broker && (await readFixSettings(options.broker, options.env));
  // Real accounts belong to the live market, so on any other feed a report would have nowhere to go.
  if (!settings || !isLiveFeed(market.source.kind)) {
    if (settings) log.warn("The broker is not called, because real orders need a live feed");
    return () => noBroker(market);
  }
  const journal = await Journal.open(db, settings, options.clock);
  return (deliver, host) => new FixVenue(services, settings, journal, deliver, host);
}
