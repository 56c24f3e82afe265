import { InvalidArgumentError, Option } from "commander";
import envPaths from "env-paths";
import { z } from "zod";
import type { StorageLocation } from "../storage/store";

const variableOf = (option: Option) => `PREGAO_${option.name().toUpperCase().replaceAll("-", "_")}`;

/** A flag that can also be set from the environment: `--max-streams-per-user` by PREGAO_MAX_STREAMS_PER_USER. */
export function flag(spelling: string, description: string, schema?: z.ZodType): Option {
  const option = new Option(spelling, description);
  option.env(variableOf(option));
  if (!schema) return option;
  return option.argParser((text) => {
    const { data, error } = schema.safeParse(text);
    if (error) throw new InvalidArgumentError(`${error.issues[0]?.message}.`);
    return data;
  });
}

export const dataFlag = (): Option =>
  flag("--data <dir>", "the folder for the database, keys and market history").default(
    envPaths("pregao", { suffix: "" }).data,
  );

/** Not parsed here, since a parser's error would print the URL and any password in it. */
export const databaseFlag = (): Option =>
  flag(
    "--database <url>",
    "postgres://USER@HOST/NAME in place of SQLite; the password comes from PGPASSWORD",
  );

export interface StorageFlags {
  data: string;
  database?: string;
}

export const locationOf = ({ data, database }: StorageFlags): StorageLocation => ({
  dataDir: data,
  database,
});

/** An on-off flag. Commander alone would take PREGAO_ONLINE=false for on. */
export function switchFlag(spelling: string, description: string): Option {
  const option = new Option(spelling, description);
  const variable = variableOf(option);
  return option.default(z.stringbool().catch(false).parse(process.env[variable]), `off; env: ${variable}`);
}

export const dateOrderFlag = (): Option =>
  flag(
    "--date-order <order>",
    "how to read a date such as 01/02/2027 where the file does not settle it",
  ).choices(["dmy", "mdy"]);
