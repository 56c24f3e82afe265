import { once } from "node:events";
import { createServer } from "node:http";
import type { FastifyInstance } from "fastify";
import { Counter, collectDefaultMetrics, Gauge, Histogram, Registry } from "prom-client";
import type { UserEvents } from "./user-events";

/** Prometheus metrics, on a port of their own so that the public one never shows them. */
export class Metrics {
  private readonly registry = new Registry();
  private readonly requests = new Histogram({
    name: "pregao_http_request_seconds",
    help: "Time to answer an HTTP request",
    labelNames: ["method", "route", "status"],
    buckets: [0.002, 0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 1, 5],
    registers: [this.registry],
  });

  private readonly orderChanges = new Counter({
    name: "pregao_order_changes_total",
    help: "Committed changes to orders, by the status that they left",
    labelNames: ["mode", "status"],
    registers: [this.registry],
  });

  private readonly server = createServer(async (_request, response) => {
    response.setHeader("content-type", this.registry.contentType).end(await this.registry.metrics());
  });

  async listen(host: string | undefined, port: number): Promise<void> {
    collectDefaultMetrics({ register: this.registry });
    await once(this.server.listen(port, host ?? "127.0.0.1"), "listening");
  }

  stop(): void {
    this.server.close().closeAllConnections();
  }

  /** Replaces any gauge of that name, which a node's previous role may have left. */
  gauge(name: string, help: string, read: () => number): void {
    this.registry.removeSingleMetric(`pregao_${name}`);
    const gauge: Gauge = new Gauge({
      name: `pregao_${name}`,
      help,
      registers: [],
      collect: () => gauge.set(read()),
    });
    this.registry.registerMetric(gauge);
  }

  countOrders(userEvents: UserEvents): void {
    userEvents.on("account", (_userId, event) => {
      if (event.t === "order") this.orderChanges.inc({ mode: event.mode, status: event.status });
    });
  }

  timeRequests(app: FastifyInstance): void {
    app.addHook("onResponse", async ({ method, routeOptions }, reply) =>
      this.requests.observe(
        { method, route: routeOptions.url ?? "", status: reply.statusCode },
        reply.elapsedTime / 1000,
      ),
    );
  }
}
