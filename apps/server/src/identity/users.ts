import { randomUUID } from "node:crypto";
import type { EpochMs } from "@pregao/core";
import type { User } from "@pregao/protocol";
import type { Database } from "../storage/database";
import type { UserRow } from "./tables";

type NewUser = Pick<UserRow, "cpf" | "displayName" | "origin"> & Partial<UserRow>;

export const newUserRow = (user: NewUser): UserRow => ({
  id: randomUUID(),
  passwordHash: null,
  licenceType: null,
  licenceUntilMs: null,
  subscriptionUntilMs: null,
  brokerAccount: null,
  mode: "sim",
  ...user,
});

export const findUserByCpf = (db: Database, cpf: string): Promise<UserRow | undefined> =>
  db.selectFrom("users").selectAll().where("cpf", "=", cpf).executeTakeFirst();

export async function addUser(db: Database, user: NewUser): Promise<UserRow> {
  const row = newUserRow(user);
  const added = await db
    .insertInto("users")
    .values(row)
    .onConflict((conflict) => conflict.doNothing())
    .returning("id")
    .executeTakeFirst();
  if (added) return row;
  const isCpfTaken = await findUserByCpf(db, user.cpf);
  throw new Error(
    isCpfTaken ? "A user with this CPF already exists." : "Another user has this broker account.",
  );
}

/** Someone with both a licence and a subscription has access until the later of the two. */
export function describeUser(row: UserRow, nowMs: EpochMs): User {
  const isSubscriptionLater = (row.subscriptionUntilMs ?? 0) > (row.licenceUntilMs ?? 0);
  const licenceExpiresAt = isSubscriptionLater ? row.subscriptionUntilMs : row.licenceUntilMs;
  return {
    id: row.id,
    cpf: row.cpf,
    displayName: row.displayName,
    licenceType: isSubscriptionLater ? "mobile_sub" : row.licenceType,
    licenceExpiresAt,
    isLicensed: (licenceExpiresAt ?? 0) > nowMs,
    mode: row.mode,
  };
}
