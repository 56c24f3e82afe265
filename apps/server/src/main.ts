import { Command } from "commander";
import { version } from "../package.json";
import { addBackupCommands } from "./cli/backup";
import { addBrokerCommands } from "./cli/broker";
import { addImportCommand } from "./cli/import";
import { addIndicatorCommand } from "./cli/indicator";
import { addServeCommand } from "./cli/serve";
import { addUserCommands } from "./cli/user";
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

addServeCommand(program);
addUserCommands(program);
addBrokerCommands(program);
addImportCommand(program);
addIndicatorCommand(program);
addBackupCommands(program);

await program.parseAsync().catch((error: Error) => program.error(error.message));
