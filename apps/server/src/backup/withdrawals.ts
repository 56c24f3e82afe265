import type { Database } from "../storage/database";

/**
 * Carries into a backup's copy the passwords that users have now, and ends the sessions that they have ended since.
 * Otherwise a restore would let a lost phone or a leaked password back in.
 */
export async function keepWithdrawals(copy: Database, present: Database): Promise<void> {
  const users = await present.selectFrom("users").select(["id", "passwordHash"]).execute();
  const userIds = new Set(users.map(({ id }) => id));
  const openIds = new Set((await present.selectFrom("sessions").select("id").execute()).map(({ id }) => id));
  await copy.transaction().execute(async (trx) => {
    for (const { id, passwordHash } of users) {
      await trx.updateTable("users").set({ passwordHash }).where("id", "=", id).execute();
    }
    for (const { id, userId } of await trx.selectFrom("sessions").select(["id", "userId"]).execute()) {
      if (userIds.has(userId) && !openIds.has(id))
        await trx.deleteFrom("sessions").where("id", "=", id).execute();
    }
  });
}
