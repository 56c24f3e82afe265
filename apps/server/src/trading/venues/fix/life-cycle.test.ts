import { afterAll } from "vitest";
import { startTestServer } from "../../../testing/server";
import { describeLifeCycle } from "./testing/life-cycle";
import { startStandInBroker } from "./testing/stand-in";

const broker = await startStandInBroker();
const server = await startTestServer({ broker: broker.url });
afterAll(async () => {
  await server.stop();
  await broker.stop();
});

describeLifeCycle("a stand-in broker", server, broker.exchange);
