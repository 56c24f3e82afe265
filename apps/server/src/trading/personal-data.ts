import { type Account, hasAnythingOpen } from "@pregao/core";
import { getAccount } from "@pregao/protocol";
import { HttpError } from "../http/http-error";
import type { PersonalData } from "../services";
import type { Database } from "../storage/database";
import type { Desk } from "./desk";
import { markPosition } from "./market-view";
import { deleteFills, fillsOf, loadAccounts, parseFill, parseOrder } from "./queries";

const hasRealExposure = (account: Account): boolean => account.mode === "real" && hasAnythingOpen(account);

/** Covers the user's accounts on every market, not only the one that is running. */
export function tradingPersonalData(db: Database, desk: Desk): PersonalData {
  const accountsOf = (userId: string, from = db) => from.selectFrom("accounts").where("userId", "=", userId);

  async function exportAccount(
    id: string,
    { positions, limits, hasRealisticFills }: Account,
    isRunning: boolean,
  ) {
    const orders = await db
      .selectFrom("orders")
      .select("json")
      .where("accountId", "=", id)
      .orderBy("id")
      .execute();
    const fills = await fillsOf(db, id).orderBy("serial").execute();
    const unmarked = isRunning ? undefined : { last: null, openPnl: 0 };
    return getAccount.response.encode({
      limits,
      hasRealisticFills,
      orders: orders.map(parseOrder),
      fills: fills.map(parseFill).filter((fill) => !fill.isBusted),
      positions: Object.values(positions).map((held) => ({
        ...markPosition(desk.market, held),
        ...unmarked,
      })),
    });
  }

  return {
    name: "trading",

    async export(userId) {
      const rows = await accountsOf(userId).select(["id", "mode", "marketId"]).execute();
      const accounts = await loadAccounts(db, "userId", userId);
      const exported = [];
      for (const { id, mode, marketId } of rows) {
        const account = accounts.get(id);
        if (!account) continue;
        exported.push({ mode, marketId, ...(await exportAccount(id, account, marketId === desk.market.id)) });
      }
      return exported;
    },

    async assertErasable(userId) {
      if (![...(await loadAccounts(db, "userId", userId)).values()].some(hasRealExposure)) return;
      throw new HttpError(
        409,
        "open_exposure",
        "Cancel your real orders and close your real positions first.",
      );
    },

    erase: (userId) =>
      desk.forgetSimulator(userId, () =>
        db.transaction().execute(async (trx) => {
          const simulated = accountsOf(userId, trx).where("mode", "=", "sim").select("id");
          for (const { id } of await simulated.execute()) await deleteFills(trx, id);
          for (const table of ["orders", "exitCommands"] as const) {
            await trx.deleteFrom(table).where("accountId", "in", simulated).execute();
          }
          await trx.deleteFrom("accounts").where("id", "in", simulated).execute();
        }),
      ),
  };
}
