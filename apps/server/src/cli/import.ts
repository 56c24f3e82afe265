import { basename } from "node:path";
import { fromPrice } from "@pregao/core";
import { Presets, SingleBar } from "cli-progress";
import type { Command } from "commander";
import { Archive } from "../history/archive";
import { daysOfImport, importFile } from "../history/import/import-file";
import type { ReadOptions } from "../history/import/table";
import { type DayRow, historyStore } from "../history/tables";
import { openStore } from "../storage/store";
import {
  databaseFlag,
  dataFlag,
  dateOrderFlag,
  flag,
  locationOf,
  type StorageFlags,
  switchFlag,
} from "./flags";

type Flags = StorageFlags & ReadOptions & { json: boolean };

const MAX_DAYS_LISTED = 20;

const TOTALS = ["symbol", "date", "tradeCount", "qty", "open", "high", "low", "close"] as const;
type DayTotals = Pick<DayRow, (typeof TOTALS)[number]>;

const decimal = (price: number) => Number(fromPrice(price).toFixed(6));

const totalsOf = (day: DayTotals) => ({
  symbol: day.symbol,
  date: day.date,
  trades: day.tradeCount || null,
  qty: day.qty,
  open: decimal(day.open),
  high: decimal(day.high),
  low: decimal(day.low),
  close: decimal(day.close),
});

/** One line for each symbol and day. Where files overlap, it is the most complete one, as charts choose. */
function distinctDays(days: DayTotals[]): DayTotals[] {
  const byText = (a: string, b: string) => (a === b ? 0 : a < b ? -1 : 1);
  const byDay = (a: DayTotals, b: DayTotals) => byText(a.symbol, b.symbol) || byText(a.date, b.date);
  return days
    .toSorted((a, b) => byDay(a, b) || a.qty - b.qty)
    .filter((day, at, sorted) => {
      const next = sorted[at + 1];
      return !next || byDay(day, next) !== 0;
    });
}

function summarise(days: DayTotals[]): void {
  if (days.length <= MAX_DAYS_LISTED) console.table(days.map(totalsOf));
  const sum = (part: "tradeCount" | "qty") => days.reduce((total, day) => total + day[part], 0);
  const counts = {
    Symbols: new Set(days.map(({ symbol }) => symbol)).size,
    days: new Set(days.map(({ date }) => date)).size,
    trades: sum("tradeCount"),
    quantity: sum("qty"),
  };
  const given = Object.entries(counts).filter(([, count]) => count > 0);
  console.log(`${given.map(([name, count]) => `${name}: ${count.toLocaleString("en")}`).join(", ")}.`);
}

async function importFiles(paths: string[], flags: Flags) {
  const archive = new Archive(await openStore(historyStore, locationOf(flags)));
  const imported: DayTotals[][] = [];
  try {
    for (const path of paths) {
      const bar = new SingleBar(
        { format: "{bar} {percentage}% {name}", clearOnComplete: true },
        Presets.shades_classic,
      );
      bar.start(1, 0, { name: basename(path) });
      const { id, leftOut } = await importFile(archive, path, flags, (share) => bar.update(share)).finally(
        () => bar.stop(),
      );
      if (leftOut) console.error(`${path}: some symbols were left out, as ${leftOut}.`);
      imported.push(await daysOfImport(archive, id).select(TOTALS).execute());
    }
  } finally {
    await archive.db.destroy();
  }
  const days = distinctDays(imported.flat());
  if (flags.json) console.log(JSON.stringify(days.map(totalsOf)));
  else summarise(days);
}

export function addImportCommand(program: Command): void {
  program
    .command("import <file...>")
    .description("load files of trades or bars, zipped or not, for charts and replay")
    .addOption(flag("--symbol <symbol>", "the symbol, for a file that names none"))
    .addOption(dateOrderFlag())
    .addOption(switchFlag("--json", "print each symbol and day's totals as JSON"))
    .addOption(dataFlag())
    .addOption(databaseFlag())
    .action(importFiles);
}
