import type { SymbolRefusal } from "@pregao/core";
import type { Logger } from "pino";
import type { Candles } from "./candles";
import type { Link } from "./link";
import type { Listings } from "./listings";
import type { Newsroom } from "./newsroom";
import { SERVICES } from "./subscription";
import type { Subscriptions } from "./subscriptions";

export interface Parts {
  link: Link;
  subscriptions: Subscriptions;
  candles: Candles;
  listings: Listings;
  newsroom: Newsroom;
  log: Logger;
}

const serviceOf = (command: string | undefined) => SERVICES.find((service) => service === command);

function refuseSymbol(parts: Parts, [command, symbol]: string[], refusal: SymbolRefusal) {
  const service = serviceOf(command);
  if (service) parts.subscriptions.refuse(service, symbol, refusal);
  else if (command === "GCH") parts.candles.refuse(symbol);
}

function forbid({ subscriptions, candles, listings, newsroom }: Parts, command: string | undefined) {
  const service = serviceOf(command);
  if (service) subscriptions.forbid(service);
  else if (command === "GCH") candles.forbid();
  else if (command === "MQC") listings.isForbidden = true;
  else if (command === "NEM") newsroom.isForbidden = true;
}

/**
 * A page of past trades is asked for only while no subscription waits, so it is the first `GQT` to be answered.
 * Its refusal must not cost the live trades.
 */
const isAboutPastTrades = ({ subscriptions }: Parts, [command, symbol]: string[]): boolean =>
  command === "GQT" && subscriptions.backfill.abandon(symbol);

/** Acts on `E:code[:detail…]`. Answers whether the code is a known one. */
export function handleError(parts: Parts, [, code, ...detail]: string[]): boolean {
  const { link, subscriptions, candles, listings, newsroom, log } = parts;
  const about = { code, detail: detail.join(":").slice(0, 100) };
  switch (code) {
    case "1":
    case "4":
    case "5":
    case "10":
    case "13":
    case "14":
      // Before the login is over, the command that an error quotes could be the password.
      log.error(
        link.isLoggedIn ? about : { code },
        "Cedro found a command malformed, which is a bug in Pregão",
      );
      if (detail.length === 0 || detail[0] === "GCH") candles.backOff();
      return true;
    case "2":
      if (!isAboutPastTrades(parts, detail)) refuseSymbol(parts, detail, "unknown_symbol");
      return true;
    case "16":
      newsroom.addText(detail[0]);
      return true;
    case "3":
    case "17":
      log.warn(about, "The Cedro contract does not permit this");
      if (isAboutPastTrades(parts, detail)) subscriptions.backfill.isForbidden = true;
      else if (code === "3" && detail[1]) refuseSymbol(parts, detail, "not_permitted");
      else forbid(parts, detail[0]);
      return true;
    case "19":
      log.warn(about, "The Cedro contract does not cover this symbol");
      for (const command of ["SQT", "GCH"])
        refuseSymbol(parts, [command, detail.at(-1) ?? ""], "not_permitted");
      return true;
    case "18":
      log.error(about, "The Cedro contract allows no more symbols at once");
      subscriptions.refuseNext(serviceOf(detail[0]) ?? "SQT", "too_many_symbols");
      return true;
    case "6":
    case "8":
      link.halt("the same user has logged in elsewhere.");
      return true;
    case "7":
    case "9":
      link.halt("access was withdrawn.");
      return true;
    case "11":
      link.backOff("server unavailable");
      return true;
    case "15":
      // A failed look-up is no reason to drop live prices. With none under way, a subscription must have failed.
      if (listings.abandon() || candles.isWaiting) candles.backOff();
      else if (!subscriptions.backfill.abandon()) link.backOff("database error");
      return true;
    case "12":
      link.moveTo(detail[0] ?? "");
      return true;
    default:
      return false;
  }
}
