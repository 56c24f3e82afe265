import {
  changedSettings,
  defaultSettings,
  getSettings,
  type Settings,
  updateSettings,
} from "@pregao/protocol";
import type { NodeServices } from "../services";
import type { Database } from "../storage/database";
import { userTransaction } from "../storage/user-transaction";

export async function readSettings(db: Database, userId: string): Promise<Settings> {
  const row = await db.selectFrom("settings").select("json").where("userId", "=", userId).executeTakeFirst();
  return changedSettings(defaultSettings, row ? JSON.parse(row.json) : {});
}

export function addSettingsRoutes({ route, db, personalData }: NodeServices): void {
  personalData.push({ name: "settings", export: (userId) => readSettings(db, userId) });

  route(getSettings, ({ user }) => readSettings(db, user.id));

  route(updateSettings, ({ user, body }) =>
    userTransaction(db, user.id, async (trx) => {
      const settings = changedSettings(await readSettings(trx, user.id), body);
      const json = JSON.stringify(settings);
      await trx
        .insertInto("settings")
        .values({ userId: user.id, json })
        .onConflict((conflict) => conflict.column("userId").doUpdateSet({ json }))
        .execute();
      return settings;
    }),
  );
}
