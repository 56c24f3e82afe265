import { existsSync } from "node:fs";
import { join } from "node:path";
import { pipeline } from "node:stream/promises";
import { brasilia, cpfDigits, DAY_MS } from "@pregao/core";
import type { Command, Option } from "commander";
import { z } from "zod";
import { findUserByCpf } from "../identity/users";
import { accountsStore, type Database } from "../storage/database";
import { openStore } from "../storage/store";
import { auditEntry, readAudit } from "../trading/audit";
import { haltedSince, setHalted } from "../trading/halt";
import { databaseFlag, dataFlag, flag, locationOf, type StorageFlags } from "./flags";
import { keepServersAway } from "./keep-servers-away";

const clock = { nowMs: Date.now };

interface Flags extends StorageFlags {
  from?: string;
  to?: string;
  user?: string;
  nextIn?: number;
  nextOut?: number;
}

async function halt(db: Database) {
  await setHalted(db, true, clock);
  console.log("New risk is halted in real mode. Cancelling and closing still work.");
}

async function resume(db: Database) {
  await setHalted(db, false, clock);
  console.log("Real mode takes new orders again.");
}

async function status(db: Database) {
  const sinceMs = await haltedSince(db);
  console.log(sinceMs ? `Halted since ${new Date(sinceMs).toISOString()}.` : "Not halted.");
  for (const { id, day, nextIn, nextOut } of await db.selectFrom("fixSessions").selectAll().execute()) {
    console.log(`Session ${id} on ${day}: next in ${nextIn}, next out ${nextOut}.`);
  }
}

async function setSequence(db: Database, { nextIn, nextOut, ...flags }: Flags) {
  if (!nextIn && !nextOut) throw new Error("Give --next-in, --next-out or both.");
  const release = await keepServersAway(locationOf(flags), db);
  try {
    await db.transaction().execute(async (trx) => {
      const today = trx.updateTable("fixSessions").where("day", "=", brasilia.date(clock.nowMs()));
      const { numUpdatedRows } = await today.set({ nextIn, nextOut }).executeTakeFirst();
      if (numUpdatedRows !== 1n) throw new Error("This needs exactly one FIX session to have started today.");
      await auditEntry(clock, "operator", `sequence ${JSON.stringify({ nextIn, nextOut })}`)(trx);
    });
  } finally {
    await release();
  }
  await status(db);
}

async function printAudit(db: Database, { from, to, user: cpf }: Flags) {
  const user = cpf === undefined ? undefined : await findUserByCpf(db, cpfDigits(cpf));
  if (cpf !== undefined && !user) throw new Error("No user has this CPF.");
  const fromMs = from ? brasilia.instant(from) : 0;
  const toMs = to ? brasilia.instant(to) + DAY_MS : Number.MAX_SAFE_INTEGER;
  async function* lines() {
    for await (const { atMs, ...entry } of readAudit(db, { fromMs, toMs, userId: user?.id })) {
      yield `${JSON.stringify({ time: new Date(atMs), ...entry })}\n`;
    }
  }
  await pipeline(lines, process.stdout, { end: false });
}

export function addBrokerCommands(program: Command): void {
  const broker = program.command("broker").description("operate real mode");
  function add(
    name: string,
    description: string,
    run: (db: Database, flags: Flags) => Promise<void>,
    options: Option[] = [],
  ) {
    const command = broker.command(name).description(description);
    for (const option of [...options, dataFlag(), databaseFlag()]) command.addOption(option);
    command.action(async (flags: Flags) => {
      const db = await openExisting(flags);
      await run(db, flags).finally(() => db.destroy());
    });
  }
  const date = z.iso.date("Expected YYYY-MM-DD");
  const sequence = z.coerce.number().int().min(1).max(2e9);

  add("halt", "refuse new risk at once, while cancelling and closing still work", halt);
  add("resume", "end a halt", resume);
  add("status", "show the halt and the FIX session's sequence numbers", status);
  add("audit", "print the audit trail of real orders, one JSON text per line", printAudit, [
    flag("--from <YYYY-MM-DD>", "the first day, in Brasília", date),
    flag("--to <YYYY-MM-DD>", "the last day", date),
    flag("--user <cpf>", "only this user's entries"),
  ]);
  add("sequence", "set today's FIX sequence numbers, while the server is stopped", setSequence, [
    flag("--next-in <n>", "the number that the broker will send next", sequence),
    flag("--next-out <n>", "the number that the broker expects next", sequence),
  ]);
}

/** A halt written to a mistyped folder would say that it had worked. */
async function openExisting(flags: StorageFlags): Promise<Database> {
  if (!flags.database && !existsSync(join(flags.data, "accounts.sqlite"))) {
    throw new Error(`No server has run in ${flags.data}. Name its folder with --data.`);
  }
  return openStore(accountsStore, locationOf(flags));
}
