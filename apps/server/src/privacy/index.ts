import { DONE, deleteMyAccount, exportMyData } from "@pregao/protocol";
import { prepareDemoUsers } from "../identity/demo-accounts";
import type { Services } from "../services";
import type { Database } from "../storage/database";

const iso = (timeMs: number | null) => (timeMs === null ? null : new Date(timeMs).toISOString());

/** The user's own record and sign-ins, without the password's hash or anything that opens a session. */
async function exportAccount(db: Database, userId: string) {
  const { licenceUntilMs, subscriptionUntilMs, ...user } = await db
    .selectFrom("users")
    .select(["id", "cpf", "displayName", "brokerAccount", "mode", "licenceType"])
    .select(["licenceUntilMs", "subscriptionUntilMs"])
    .where("id", "=", userId)
    .executeTakeFirstOrThrow();
  const sessions = await db.selectFrom("sessions").selectAll().where("userId", "=", userId).execute();
  return {
    user: { ...user, licenceUntil: iso(licenceUntilMs), subscriptionUntil: iso(subscriptionUntilMs) },
    sessions: sessions.map(({ address, expiresAtMs }) => ({ address, expiresAt: iso(expiresAtMs) })),
  };
}

export async function addPrivacyRoutes({
  route,
  db,
  options,
  identity,
  personalData,
  userEvents,
}: Services): Promise<void> {
  async function assertErasable(userId: string) {
    for (const data of personalData) await data.assertErasable?.(userId);
  }

  route(exportMyData, async ({ user }) => {
    const exported: Record<string, unknown> = await exportAccount(db, user.id);
    for (const data of personalData) exported[data.name] = await data.export(user.id);
    return { exportedAt: iso(options.clock.nowMs()), ...exported };
  });

  route(deleteMyAccount, async ({ user }) => {
    await assertErasable(user.id);
    await db.deleteFrom("sessions").where("userId", "=", user.id).execute();
    userEvents.emit("access", user.id);
    // Another device may have sent an order just before its session ended.
    await assertErasable(user.id);
    for (const data of personalData) await data.erase?.(user.id);
    const deleted = await db.deleteFrom("users").where("id", "=", user.id).returning("origin").execute();

    // The demo sign-ins are printed at start, so they must go on working, with nothing in them.
    if (identity.demo && deleted[0]?.origin === "demo") {
      await prepareDemoUsers(db, identity.demo, options.clock.nowMs());
    }
    return { ...DONE, message: "The account is deleted. The audit trail of its real orders is kept." };
  });
}
