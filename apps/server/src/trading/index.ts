import type { History } from "../history";
import type { ReplayOf } from "../practice";
import { intoOutbox } from "../push/outbox";
import type { Services } from "../services";
import { Desk } from "./desk";
import { settleExpiries } from "./expiries";
import { tradingPersonalData } from "./personal-data";
import { addTradingRoutes } from "./routes";
import { openBroker } from "./venues/broker";
import { Simulator } from "./venues/simulator";

export async function startTrading(services: Services, replayOf: ReplayOf, history: History): Promise<void> {
  const { market, db } = services;
  const host = { ...services, storeEvents: intoOutbox(services) };
  const desk = await Desk.open(host, market, {
    real: await openBroker(services),
    sim: (deliver) => new Simulator(market, deliver),
  });
  services.onStop(() => desk.stop());
  services.personalData.push(tradingPersonalData(db, desk));
  settleExpiries(services, desk, history);
  addTradingRoutes(services, desk, replayOf);
}
