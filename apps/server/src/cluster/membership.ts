import { createHmac } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { connect, type NatsConnection } from "@nats-io/transport-node";
import { loadSigningKey } from "../identity/sessions";
import { type Node, type Role, startFollower, startOwner } from "../roles";
import { currentEpoch, LEASE_MS, releaseLease, renewLease, takeLease } from "./lease";

const POLL_INTERVAL_MS = 400;

function connectToNats(servers: string, env: Node["options"]["env"]): Promise<NatsConnection> {
  const credentials = {
    user: env.PREGAO_NATS_USER,
    pass: env.PREGAO_NATS_PASSWORD,
    token: env.PREGAO_NATS_TOKEN,
  };
  const reconnection = { maxReconnectAttempts: -1, reconnectTimeWait: 250, pingInterval: 2000 };
  return connect({ servers: servers.split(","), ...credentials, ...reconnection }).catch((error: Error) => {
    throw new Error(`NATS cannot be reached: ${error.message}`);
  });
}

/**
 * Keeps this node in the role that the lease gives it. A new term means starting the role afresh, so an owner
 * always begins from what is stored.
 */
export class Membership {
  role: Role | undefined;

  private epoch: number | undefined;
  /** The term that this node holds, from before its role has started. */
  private heldEpoch: number | undefined;
  private isStopping = false;
  private watching: Promise<void> | undefined;
  private renewal: NodeJS.Timeout | undefined;

  private constructor(
    private readonly node: Node,
    private readonly nats: NatsConnection | undefined,
    /** Keeps platforms that share a NATS server apart. */
    private readonly subjectPrefix: string,
  ) {}

  static async join(node: Node): Promise<Membership> {
    const { nats, env } = node.options;
    const platformId = createHmac("sha256", await loadSigningKey(node.db))
      .update("platform")
      .digest("hex")
      .slice(0, 16);
    const membership = new Membership(
      node,
      nats ? await connectToNats(nats, env) : undefined,
      `pregao.${platformId}`,
    );
    await membership.start().catch(async (error) => {
      await membership.stop();
      throw error;
    });
    return membership;
  }

  async stop(): Promise<void> {
    this.isStopping = true;
    await this.watching;
    await this.leaveRole();
    await this.nats?.close();
  }

  private async start(): Promise<void> {
    // Without NATS this node can only own, so it waits out the lease of an owner that was killed.
    const deadline = performance.now() + 2 * LEASE_MS;
    for (await this.settle(); !this.role; await this.settle()) {
      if (performance.now() > deadline)
        throw new Error("Another server is using this database. Give each one --nats.");
      await sleep(POLL_INTERVAL_MS);
    }
    this.watching = this.watch();
  }

  private async watch(): Promise<void> {
    let hasFailed = false;
    while (!this.isStopping) {
      try {
        await this.settle();
        hasFailed = false;
      } catch (error) {
        if (!hasFailed) this.node.log.error(error, "This node's role could not be settled; retrying");
        hasFailed = true;
      }
      await sleep(POLL_INTERVAL_MS);
    }
  }

  private async settle(): Promise<void> {
    if (this.role?.services) {
      if (this.heldEpoch !== undefined) return;
      await this.leaveRole();
    }
    const taken = await takeLease(this.node.db);
    const epoch = taken ?? (await currentEpoch(this.node.db));
    if (this.role && epoch === this.epoch) return;

    await this.leaveRole();
    this.epoch = epoch;
    const term = this.nats && { nats: this.nats, subject: `${this.subjectPrefix}.${epoch}` };
    if (taken !== undefined) {
      this.hold(epoch);
      const fence = { epoch, onBroken: (reason: string) => this.abdicate(epoch, reason) };
      this.role = await startOwner(this.node, fence, term);
    } else if (term) {
      this.role = await startFollower(this.node, term);
    }
    // Port 0 must not mean another port in each term.
    if (this.role) this.node.options.port = Number(new URL(this.role.url).port || this.node.options.port);
    this.node.log.info({ epoch, isOwner: taken !== undefined }, "A new term began");
  }

  /** While the database is out of reach the owner carries on: it can commit nothing, and prices still flow. */
  private hold(epoch: number): void {
    this.heldEpoch = epoch;
    this.renewal = setInterval(async () => {
      const isHeld = await renewLease(this.node.db, epoch).catch(() => true);
      if (!isHeld) this.abdicate(epoch, "Another node has taken the lease");
    }, LEASE_MS / 4);
  }

  private abdicate(epoch: number, reason: string): void {
    if (this.heldEpoch !== epoch) return;
    this.node.log.warn({ epoch, reason }, "This node is no longer the owner");
    this.heldEpoch = undefined;
    this.role?.silence();
  }

  private async leaveRole(): Promise<void> {
    const { role, renewal, epoch } = this;
    this.role = this.renewal = undefined;
    if (!this.isStopping) role?.silence();
    await role?.stop().catch((error) => this.node.log.error(error, "A role did not stop cleanly"));
    clearInterval(renewal);
    this.heldEpoch = undefined;
    // Failing that, the lease runs out by itself.
    if (renewal && epoch !== undefined) await releaseLease(this.node.db, epoch).catch(() => undefined);
  }
}
