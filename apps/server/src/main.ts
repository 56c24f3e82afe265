import { Command } from "commander";
import { version } from "../package.json";
import { STORAGE_FORMAT } from "./storage/format";

const oneLine = (text: string) =>
  `pregao: ${text
    .replace(/^error: /, "")
    .trim()
    .replace(/\s*\n\s*/g, " ")}\n`;

const FIRST_STEPS = `
First steps:
  pregao serve                                      a demo market, with a sign-in printed
  pregao serve --feed replay:trades.zip --speed 5   a recorded day
  pregao help COMMAND                               a command's flags and their variables`;

const program = new Command("pregao")
  .description("A phone terminal for day trading on B3")
  .version(`${version}, storage format ${STORAGE_FORMAT}`)
  .addHelpText("after", FIRST_STEPS)
  .configureOutput({ outputError: (text, write) => write(oneLine(text)) });

const COMMANDS = new Map([
  ["serve", async () => (await import("./cli/serve")).addServeCommand],
  ["user", async () => (await import("./cli/user")).addUserCommands],
  ["broker", async () => (await import("./cli/broker")).addBrokerCommands],
  ["import", async () => (await import("./cli/import")).addImportCommand],
  ["indicator", async () => (await import("./cli/indicator")).addIndicatorCommand],
  ["backup", async () => (await import("./cli/backup")).addBackupCommands],
]);

// Loading libraries is most of a small job's time, so a command named here loads only its own.
const named = COMMANDS.get(process.argv[2] ?? "");
for (const load of named ? [named] : COMMANDS.values()) (await load())(program);

await program.parseAsync().catch((error: Error) => program.error(error.message));
