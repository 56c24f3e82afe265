import { Command } from "commander";
import { addBackupCommands } from "./cli/backup";
import { addImportCommand } from "./cli/import";
import { addIndicatorCommand } from "./cli/indicator";
import { addServeCommand } from "./cli/serve";
import { addUserCommands } from "./cli/user";

const oneLine = (text: string) =>
  `pregao: ${text
    .replace(/^error: /, "")
    .trim()
    .replace(/\s*\n\s*/g, " ")}\n`;

const program = new Command("pregao")
  .description("A phone terminal for day trading on B3")
  .configureOutput({ outputError: (text, write) => write(oneLine(text)) });

addServeCommand(program);
addUserCommands(program);
addImportCommand(program);
addIndicatorCommand(program);
addBackupCommands(program);

await program.parseAsync().catch((error: Error) => program.error(error.message));
