import { createHmac } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { connect, type NatsConnection } from "@nats-io/transport-node";
import { loadSigningKey } from "../identity/sessions";
import { type Node, type Role, startFollower, startOwner } from "../roles";
import { Door } from "./door";
import { currentEpoch, LEASE_MS, takeLease } from "./lease";
import { Tenure } from "./tenure";

const POLL_INTERVAL_MS = 400;
/** Long enough for every other node to have tried for the lease. */
const STAND_BACK_MS = 5 * POLL_INTERVAL_MS;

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

  private readonly door: Door;
  /** The subject on which the owner keeps repeating its epoch. */
  private readonly announcements: string;
  private epoch: number | undefined;
  /** The term that this node holds, from before its role has started. */
  private tenure: Tenure | undefined;
  /** A reading of `performance.now()`. */
  private mayOwnFromMs = 0;
  private isStopping = false;
  private watching: Promise<void> | undefined;

  private constructor(
    private readonly node: Node,
    private readonly nats: NatsConnection | undefined,
    /** Keeps platforms that share a NATS server apart. */
    private readonly subjectPrefix: string,
  ) {
    this.door = new Door(node.options);
    this.announcements = `${subjectPrefix}.epoch`;
    nats?.subscribe(this.announcements, {
      callback: (error, message) => void (error ?? this.hearAnnouncement(Number(message.string()))),
    });
  }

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
    this.door.close();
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
    if (this.role && this.tenure?.isOver === false) {
      this.nats?.publish(this.announcements, `${this.tenure.epoch}`);
      return;
    }
    // A node that failed to start as the owner would otherwise take the lease back before any other could.
    if (this.tenure && !this.role) this.mayOwnFromMs = performance.now() + STAND_BACK_MS;
    if (this.tenure) await this.leaveRole();
    const taken = performance.now() < this.mayOwnFromMs ? undefined : await takeLease(this.node.db);
    const epoch = taken ?? (await currentEpoch(this.node.db));
    if (this.role && epoch === this.epoch) return;

    await this.leaveRole();
    this.epoch = epoch;
    const node = { ...this.node, door: this.door };
    const term = this.nats && { nats: this.nats, subject: `${this.subjectPrefix}.${epoch}` };
    if (taken !== undefined) {
      this.tenure = new Tenure(node.db, epoch, (reason) => {
        node.log.warn({ epoch, reason }, "This node is no longer the owner");
        this.silence();
      });
      this.role = await startOwner(node, this.tenure, term);
    } else if (term) {
      this.role = await startFollower(node, term);
    }
    node.log.info({ epoch, isOwner: taken !== undefined }, "A new term began");
  }

  /** An owner that is cut off from the database alone can learn only here that it has been replaced. */
  private hearAnnouncement(epoch: number): void {
    if (this.tenure && epoch > this.tenure.epoch) this.tenure.end("Another node has begun a later term");
  }

  private silence(): void {
    this.door.shut();
    this.role?.stopServingFollowers?.();
  }

  private async leaveRole(): Promise<void> {
    if (!this.isStopping) this.silence();
    const { role, tenure } = this;
    this.role = this.tenure = undefined;
    await role?.stop().catch((error) => this.node.log.error(error, "A role did not stop cleanly"));
    await tenure?.release();
  }
}
