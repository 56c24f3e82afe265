import { text } from "node:stream/consumers";
import { cpfDigits, isValidCpf } from "@pregao/core";
import { MAX_PASSWORD_LENGTH } from "@pregao/protocol";
import type { Command } from "commander";
import { z } from "zod";
import { brokerAccountField, endOfDayField } from "../identity/licence-gateway";
import { hashPassword } from "../identity/passwords";
import { addUser, findUserByCpf } from "../identity/users";
import { accountsStore, type Database } from "../storage/database";
import { openStore } from "../storage/store";
import { databaseFlag, dataFlag, flag, locationOf, type StorageFlags } from "./flags";

interface Flags extends StorageFlags {
  name: string;
  licenceUntil?: number;
  brokerAccount?: string;
}

interface ChangeFlags extends StorageFlags {
  licenceUntil?: number;
  password?: boolean;
  signOut?: boolean;
}

async function readPassword(): Promise<string> {
  const password = process.stdin.isTTY
    ? await (await import("@inquirer/password")).default({ message: "Password" })
    : (await text(process.stdin)).replace(/\r?\n$/, "");
  if (password === "" || password.length > MAX_PASSWORD_LENGTH) {
    throw new Error(`Give a password of 1 to ${MAX_PASSWORD_LENGTH} characters on standard input.`);
  }
  return password;
}

/** Runs `work` with the CPF's digits and the database, which a server may be using meanwhile. */
async function withUsers(
  cpf: string,
  flags: StorageFlags,
  work: (db: Database, cpf: string) => Promise<unknown>,
) {
  if (!isValidCpf(cpf))
    throw new Error("This is not a valid CPF: it needs 11 digits, with the right check digits.");
  const db = await openStore(accountsStore, locationOf(flags));
  await work(db, cpfDigits(cpf)).finally(() => db.destroy());
}

const licenceOf = (licenceUntilMs: number) => ({ licenceType: "desktop", licenceUntilMs }) as const;

const add = (maskedCpf: string, flags: Flags) =>
  withUsers(maskedCpf, flags, async (db, cpf) => {
    await addUser(db, {
      cpf,
      displayName: flags.name,
      origin: "local",
      passwordHash: await hashPassword(await readPassword()),
      brokerAccount: flags.brokerAccount ?? null,
      ...(flags.licenceUntil !== undefined && licenceOf(flags.licenceUntil)),
    });
    console.log(`Added ${flags.name}${flags.licenceUntil === undefined ? ", with no licence" : ""}.`);
  });

const set = (maskedCpf: string, flags: ChangeFlags) =>
  withUsers(maskedCpf, flags, async (db, cpf) => {
    const { licenceUntil, password, signOut } = flags;
    if (licenceUntil === undefined && !password && !signOut) {
      throw new Error("Give --licence-until, --password or --sign-out.");
    }
    const user = await findUserByCpf(db, cpf);
    if (!user) throw new Error("There is no user with this CPF.");
    if (password && user.origin !== "local") throw new Error("This user's password is not kept here.");
    const passwordHash = password ? await hashPassword(await readPassword()) : undefined;
    await db.transaction().execute(async (trx) => {
      const row = trx.updateTable("users").where("id", "=", user.id);
      if (licenceUntil !== undefined) await row.set(licenceOf(licenceUntil)).execute();
      if (password) await row.set({ passwordHash }).execute();
      // Whoever knew the old password must not stay signed in.
      if (password || signOut) await trx.deleteFrom("sessions").where("userId", "=", user.id).execute();
    });
    console.log(`Changed ${user.displayName}.`);
  });

export function addUserCommands(program: Command): void {
  const user = program.command("user").description("manage users");
  const command = (name: string, description: string) =>
    user
      .command(`${name} <cpf>`)
      .description(description)
      .addOption(flag("--licence-until <YYYY-MM-DD>", "the licence's last day", endOfDayField))
      .addOption(dataFlag())
      .addOption(databaseFlag());
  command("add", "add a local user, whose password comes on standard input")
    .addOption(
      flag("--name <name>", "the name shown in the app", z.string().trim().min(1)).makeOptionMandatory(),
    )
    .addOption(flag("--broker-account <n>", "the user's account at the broker", brokerAccountField))
    .action(add);
  command("set", "renew or end a licence, change a password, or sign a user out")
    .option("--password", "take a new password from standard input, and end every session")
    .option("--sign-out", "end every session, as for a lost phone")
    .action(set);
}
