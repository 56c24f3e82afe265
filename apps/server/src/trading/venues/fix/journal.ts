import { brasilia, type Clock, type IsoDate } from "@pregao/core";
import type { Database } from "../../../storage/database";
import { auditEntry } from "../../audit";
import type { FixRequestRow } from "../../broker-tables";
import { isKeptOffTheBroker } from "../../halt";
import { all, type Write } from "../venue";
import { type Field, FixMessage, fixTime } from "./message";
import { REQUEST_TYPES } from "./requests";
import type { FixSettings } from "./settings";
import { MsgType, Tag } from "./tags";

export interface SentRequest extends Omit<FixRequestRow, "fields"> {
  body: FixMessage;
}

export type NewRequest = Pick<SentRequest, "id" | "type" | "userId" | "orderId" | "amendmentCount" | "body">;

/** A numbered message. It may go on the wire once `write` is committed, and `advance` has been told. */
export interface Outgoing {
  seq: number;
  bytes: Buffer;
  write: Write;
}

const UNAUDITED: readonly (string | undefined)[] = [MsgType.Heartbeat, MsgType.TestRequest];

const parseRequest = ({ fields, ...row }: FixRequestRow): SentRequest => ({
  ...row,
  body: new FixMessage(JSON.parse(fields)),
});

/** What a FIX session must not forget: its day, its two sequence numbers, and every request that it made. */
export class Journal {
  static async open(db: Database, settings: FixSettings, clock: Clock): Promise<Journal> {
    const id = `${settings.sender}>${settings.target}`;
    const fresh = { id, day: brasilia.date(clock.nowMs()), nextIn: 1, nextOut: 1 };
    // Written even if it is there, so that a node that has lost its lease fails here.
    const { day, nextIn, nextOut } = await db.transaction().execute((trx) =>
      trx
        .insertInto("fixSessions")
        .values(fresh)
        .onConflict((conflict) => conflict.column("id").doUpdateSet({ id }))
        .returningAll()
        .executeTakeFirstOrThrow(),
    );
    return new Journal(db, settings, clock, id, day, nextIn, nextOut);
  }

  private constructor(
    private readonly db: Database,
    private readonly settings: FixSettings,
    private readonly clock: Clock,
    private readonly sessionId: string,
    public day: IsoDate,
    /** These two only ever say what is committed. */
    public nextIn: number,
    public nextOut: number,
  ) {}

  get isDayOver(): boolean {
    return brasilia.date(this.clock.nowMs()) > this.day;
  }

  /** Whether it came from a backup, and the operator has not vouched for it yet. */
  isInDoubt(): Promise<boolean> {
    return isKeptOffTheBroker(this.db);
  }

  commit(...writes: Write[]): Promise<unknown> {
    return this.db.transaction().execute(all(...writes));
  }

  /** The broker cannot ask for an earlier day's messages, so its unanswered requests lose their numbers. */
  async startDay(): Promise<void> {
    const numbers = { day: brasilia.date(this.clock.nowMs()), nextIn: 1, nextOut: 1 };
    const unnumber: Write = (trx) =>
      trx
        .updateTable("fixRequests")
        .set({ seq: 0 })
        .where((eb) => eb.and({ sessionId: this.sessionId, state: "sent" }))
        .execute();
    await this.commit(this.store(numbers), this.skip(1, this.nextOut), unnumber);
    Object.assign(this, numbers);
  }

  /** A message under our header. One that is sent again keeps its number and says so. */
  frame(type: string, seq: number, body: readonly Field[], isRepeat = false): FixMessage {
    const now = fixTime(this.clock.nowMs());
    return new FixMessage([
      [Tag.MsgType, type],
      [Tag.SenderCompID, this.settings.sender],
      [Tag.TargetCompID, this.settings.target],
      [Tag.MsgSeqNum, seq],
      [Tag.PossDupFlag, isRepeat ? "Y" : undefined],
      [Tag.SendingTime, now],
      [Tag.OrigSendingTime, isRepeat ? (new FixMessage(body).text(Tag.TransactTime) ?? now) : undefined],
      ...body,
    ]);
  }

  /** Numbers a message, `ahead` places after the next one. Until it is committed, the number stays free. */
  number(type: string, body: readonly Field[], ahead = 0, userId?: string): Outgoing {
    const seq = this.nextOut + ahead;
    const message = this.frame(type, seq, body);
    return {
      seq,
      bytes: message.encode(),
      write: all(this.store({ nextOut: seq + 1 }), this.audit("sent", message, userId)),
    };
  }

  numberRequest({ body, ...request }: NewRequest, ahead = 0): Outgoing {
    const outgoing = this.number(REQUEST_TYPES[request.type], body.fields, ahead, request.userId);
    const { id, type, userId, orderId, amendmentCount } = request;
    const place = { sessionId: this.sessionId, day: this.day, seq: outgoing.seq };
    const fields = JSON.stringify(body.fields.filter(([, value]) => value !== undefined));
    const remember: Write = (trx) =>
      trx
        .insertInto("fixRequests")
        .values({ id, type, userId, orderId, amendmentCount, ...place, state: "sent", fields })
        .onConflict((conflict) => conflict.column("id").doUpdateSet(place))
        .execute();
    return { ...outgoing, write: all(outgoing.write, remember) };
  }

  advance({ seq }: Outgoing): void {
    this.nextOut = seq + 1;
  }

  audit(kind: "sent" | "received", message: FixMessage, userId?: string): Write {
    return UNAUDITED.includes(message.type) ? all() : auditEntry(this.clock, kind, `${message}`, userId);
  }

  received(nextIn: number, message: FixMessage, userId?: string): Write {
    return all(this.store({ nextIn }), this.audit("received", message, userId));
  }

  /** `brokerOrderId` is given when the broker took the request. */
  settle({ id }: SentRequest, brokerOrderId?: string): Write {
    return (trx) =>
      trx.updateTable("fixRequests").set({ state: "settled", brokerOrderId }).where("id", "=", id).execute();
  }

  /** Marks the unanswered orders and replaces in a range as never to be sent again. */
  skip(fromSeq: number, toSeq: number): Write {
    const { day } = this;
    return (trx) =>
      trx
        .updateTable("fixRequests")
        .set({ state: "skipped" })
        .where((eb) => eb.and({ sessionId: this.sessionId, day, state: "sent" }))
        .where((eb) => eb.between("seq", fromSeq, toSeq))
        .where("type", "!=", "cancel")
        .execute();
  }

  async unanswered(state: "sent" | "skipped"): Promise<SentRequest[]> {
    const rows = this.db.selectFrom("fixRequests").selectAll().where("state", "=", state);
    return (await rows.where("sessionId", "=", this.sessionId).orderBy("id").execute()).map(parseRequest);
  }

  /** The latest request that matches. A sequence number is one of today's. */
  async find(
    by: { id: string } | { brokerOrderId: string } | { seq: number },
  ): Promise<SentRequest | undefined> {
    const filter = "seq" in by ? { ...by, sessionId: this.sessionId, day: this.day } : by;
    const row = await this.db
      .selectFrom("fixRequests")
      .selectAll()
      .where((eb) => eb.and(filter))
      .orderBy("id", "desc")
      .executeTakeFirst();
    return row && parseRequest(row);
  }

  private store(numbers: { day?: IsoDate; nextIn?: number; nextOut?: number }): Write {
    return (trx) => trx.updateTable("fixSessions").set(numbers).where("id", "=", this.sessionId).execute();
  }
}
