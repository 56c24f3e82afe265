import { type Account, type FillRecord, isWorking, type OrderRecord, type Step } from "@pregao/core";
import type { Database } from "../storage/database";
import { inChunks } from "../storage/in-chunks";
import { commandKeyOf, nextId } from "./ids";
import { deleteFills, ERASED, WORKING } from "./queries";
import type { TradingTables } from "./tables";
import type { Write } from "./venues/venue";

function fillRow(accountId: string, fill: FillRecord): TradingTables["fills"] {
  const { id, orderId, symbol, side, price, qty, day, fee, low, high } = fill;
  const [serial, timeMs, isBusted] = [nextId(), Math.floor(fill.time), fill.isBusted ? 1 : 0] as const;
  return { accountId, id, serial, day, orderId, symbol, side, price, qty, timeMs, fee, low, high, isBusted };
}

/** What a batch of inputs has changed, in any number of accounts, until one transaction stores it. */
export class Changes {
  readonly accounts = new Map<string, Account>();
  readonly orders = new Map<string, { accountId: string; day: string; order: OrderRecord }>();
  private readonly fills = new Map<string, Map<string, FillRecord>>();
  private readonly rewrittenAccountIds = new Set<string>();
  private readonly exitCommands: TradingTables["exitCommands"][] = [];
  private readonly writes: Write[] = [];

  constructor(private readonly marketId: string) {}

  fillsOf(accountId: string): FillRecord[] {
    return [...(this.fills.get(accountId)?.values() ?? [])];
  }

  /** `before` is missing for an account that has never been stored. */
  addStep(accountId: string, before: Account | undefined, { account, orders, fills }: Step): void {
    this.accounts.set(accountId, account);
    const isRowSame = (
      [
        "day",
        "positions",
        "carried",
        "exits",
        "brackets",
        "limits",
        "lock",
        "hasRealisticFills",
        "brokerAccount",
      ] as const
    ).every((part) => before?.[part] === account[part]);
    if (!isRowSame) this.rewrittenAccountIds.add(accountId);
    for (const order of orders) this.orders.set(order.id, { accountId, day: account.day, order });
    for (const fill of fills) {
      this.fills.set(accountId, (this.fills.get(accountId) ?? new Map()).set(fill.id, fill));
    }
  }

  addExitCommand(accountId: string, clientId: string, ordersClientId: string): void {
    const commandKey = commandKeyOf(accountId, clientId);
    this.exitCommands.push({ accountId, commandKey, ordersKey: commandKeyOf(accountId, ordersClientId) });
  }

  /** Erased orders stay stored, unlisted, so that a repeated `clientId` still makes no second order. */
  addReset(accountId: string): void {
    this.addWrite(async (trx) => {
      await deleteFills(trx, accountId);
      await trx
        .updateTable("orders")
        .set({ listedUnder: ERASED })
        .where("accountId", "=", accountId)
        .where("listedUnder", "!=", ERASED)
        .execute();
    });
  }

  addWrite(write: Write): void {
    this.writes.push(write);
  }

  async commit(db: Database): Promise<void> {
    const count = this.rewrittenAccountIds.size + this.orders.size + this.exitCommands.length;
    if (count + this.writes.length === 0) return;
    await db.transaction().execute(async (trx) => {
      await this.storeAccounts(trx);
      await this.storeOrders(trx);
      await this.storeFills(trx);
      await inChunks(this.exitCommands, (chunk) => trx.insertInto("exitCommands").values(chunk));
      for (const write of this.writes) await write(trx);
    });
  }

  private storeAccounts(trx: Database): Promise<void> {
    const rows = [...this.accounts]
      .filter(([id]) => this.rewrittenAccountIds.has(id))
      .map(([id, { working: _storedApart, ...account }]) => {
        const { userId, mode } = account;
        return { id, userId, mode, marketId: this.marketId, json: JSON.stringify(account) };
      });
    return inChunks(rows, (chunk) =>
      trx
        .insertInto("accounts")
        .values(chunk)
        .onConflict((conflict) =>
          conflict.column("id").doUpdateSet((eb) => ({ json: eb.ref("excluded.json") })),
        ),
    );
  }

  private storeOrders(trx: Database): Promise<void> {
    const rows = [...this.orders.values()].map(({ accountId, day, order }) => ({
      id: order.id,
      accountId,
      commandKey: commandKeyOf(accountId, order.clientId),
      listedUnder: isWorking(order) ? WORKING : day,
      json: JSON.stringify(order),
    }));
    return inChunks(rows, (chunk) =>
      trx
        .insertInto("orders")
        .values(chunk)
        .onConflict((conflict) =>
          conflict.column("id").doUpdateSet((eb) => ({
            listedUnder: eb.ref("excluded.listedUnder"),
            json: eb.ref("excluded.json"),
          })),
        ),
    );
  }

  private storeFills(trx: Database): Promise<void> {
    const rows = [...this.fills.keys()].flatMap((id) => this.fillsOf(id).map((fill) => fillRow(id, fill)));
    return inChunks(rows, (chunk) =>
      trx
        .insertInto("fills")
        .values(chunk)
        .onConflict((conflict) =>
          conflict
            .columns(["id", "accountId"])
            .doUpdateSet((eb) => ({ isBusted: eb.ref("excluded.isBusted") })),
        ),
    );
  }
}
