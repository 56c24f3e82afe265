import { catalogueSymbols, searchInstruments } from "@pregao/core";
import { findInstruments, getBrokers } from "@pregao/protocol";
import type { History } from "../history";
import type { Services } from "../services";

const DEFAULT_RESULTS = 40;

export function addInstrumentRoutes({ route, market }: Services, history: History): void {
  route(findInstruments, async ({ query: { q = "", limit = DEFAULT_RESULTS } }) => {
    const symbols = [
      ...market.symbols(),
      ...catalogueSymbols(market.tradingDay()),
      ...(await history.symbols()),
    ];
    return searchInstruments(q, symbols, limit);
  });

  route(getBrokers, () => market.rules.brokers);
}
