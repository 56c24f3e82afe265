import { type Account, type OrderReason, SECOND_MS, type VenueRequest } from "@pregao/core";
import { repeat } from "../../../repeat";
import type { Services } from "../../../services";
import { nextId } from "../../ids";
import { Clearance } from "../clearance";
import { all, type Deliver, type Venue, type VenueHost, type Write } from "../venue";
import type { Journal, Outgoing } from "./journal";
import { FixMessage } from "./message";
import { OrderReports } from "./order-reports";
import { requestFields } from "./requests";
import { Session } from "./session";
import type { FixSettings } from "./settings";

const ANNOUNCE_INTERVAL_MS = SECOND_MS / 4;

/** The broker as a venue. A request is numbered and stored in its order's own commit, and written straight after. */
export class FixVenue implements Venue {
  private readonly session: Session;
  private readonly clearance: Clearance;
  private readonly prepared = new WeakMap<VenueRequest, Outgoing>();
  private announced = { isUp: false, isHalted: false };

  constructor(
    private readonly services: Services,
    private readonly settings: FixSettings,
    private readonly journal: Journal,
    deliver: Deliver,
    private readonly host: VenueHost,
  ) {
    const { db, log, market, metrics } = services;
    const application = new OrderReports(services, journal, deliver);
    this.session = new Session({ settings, journal, application, inTurn: host.betweenBatches, log });
    this.clearance = new Clearance(db);
    metrics?.gauge("broker_up", "1 on the owner while the broker takes orders", () =>
      Number(this.session.isUp),
    );
    // Reports are dated by market time, which is valid only once the market runs.
    market.once("tick", () => this.session.start());
    repeat(services, ANNOUNCE_INTERVAL_MS, () => this.announceChange());
  }

  recall(userIds: string[]): Promise<void> {
    return this.clearance.recall(userIds);
  }

  blockedBy(account: Account): OrderReason | undefined {
    if (this.clearance.accountOf(account.userId) === null && !this.brokerAccountOf(account))
      return "no_broker_account";
    if (this.session.isUp) return undefined;
    // Whoever is told so must hear when it is over, however short the break.
    this.announced.isUp = false;
    return "broker_down";
  }

  isHalted(account: Account): boolean {
    return this.clearance.isHalted || this.clearance.formerAccountOf(account) !== undefined;
  }

  brokerAccountOf(account: Account): string | undefined {
    return this.clearance.formerAccountOf(account) ?? this.clearance.accountOf(account.userId) ?? undefined;
  }

  prepare(requests: VenueRequest[]): Write {
    const nowMs = this.services.options.clock.nowMs();
    const writes = requests.map((request, ahead) => {
      const { type, order } = request;
      const { userId, amendmentCount } = order;
      const id = type === "place" ? order.id : nextId();
      const account = order.atBroker?.account ?? this.clearance.accountOf(userId) ?? undefined;
      const body = new FixMessage(requestFields(request, { id, account, nowMs }, this.settings));
      const outgoing = this.journal.numberRequest(
        { id, type, userId, orderId: order.id, amendmentCount, body },
        ahead,
      );
      this.prepared.set(request, outgoing);
      return outgoing.write;
    });
    return all(...writes);
  }

  send(request: VenueRequest): void {
    const outgoing = this.prepared.get(request);
    if (outgoing) this.session.sendCommitted(outgoing);
  }

  stop(): Promise<void> {
    return this.session.stop();
  }

  private async announceChange(): Promise<void> {
    await this.clearance.recall([]);
    const now = { isUp: this.session.isUp, isHalted: this.clearance.isHalted };
    if (now.isUp === this.announced.isUp && now.isHalted === this.announced.isHalted) return;
    const userIds = await this.clearance.usersWithAnAccount();
    this.announced = now;
    this.host.reconsider(userIds.map((userId) => ({ userId, mode: "real" })));
  }
}
