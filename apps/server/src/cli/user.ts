import { text } from "node:stream/consumers";
import { cpfDigits, isValidCpf } from "@pregao/core";
import { MAX_PASSWORD_LENGTH } from "@pregao/protocol";
import type { Command } from "commander";
import { z } from "zod";
import { brokerAccountField, endOfDayField } from "../identity/licence-gateway";
import { hashPassword } from "../identity/passwords";
import { addUser } from "../identity/users";
import { accountsStore } from "../storage/database";
import { openStore } from "../storage/store";
import { databaseFlag, dataFlag, flag, locationOf, type StorageFlags } from "./flags";

interface Flags extends StorageFlags {
  name: string;
  licenceUntil?: number;
  brokerAccount?: string;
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

async function add(cpf: string, flags: Flags) {
  if (!isValidCpf(cpf))
    throw new Error("This is not a valid CPF: it needs 11 digits, with the right check digits.");
  const passwordHash = await hashPassword(await readPassword());
  const db = await openStore(accountsStore, locationOf(flags));
  await addUser(db, {
    cpf: cpfDigits(cpf),
    displayName: flags.name,
    origin: "local",
    passwordHash,
    licenceType: flags.licenceUntil === undefined ? null : "desktop",
    licenceUntilMs: flags.licenceUntil ?? null,
    brokerAccount: flags.brokerAccount ?? null,
  }).finally(() => db.destroy());
  console.log(`Added ${flags.name}${flags.licenceUntil === undefined ? ", with no licence" : ""}.`);
}

export function addUserCommands(program: Command): void {
  program
    .command("user")
    .description("manage local users")
    .command("add <cpf>")
    .description("add a local user, whose password comes on standard input")
    .addOption(
      flag("--name <name>", "the name shown in the app", z.string().trim().min(1)).makeOptionMandatory(),
    )
    .addOption(
      flag("--licence-until <YYYY-MM-DD>", "the licence's last day; without it, no licence", endOfDayField),
    )
    .addOption(flag("--broker-account <n>", "the user's account at the broker", brokerAccountField))
    .addOption(dataFlag())
    .addOption(databaseFlag())
    .action(add);
}
