import { InvalidArgumentError, Option } from "commander";
import envPaths from "env-paths";
import type { z } from "zod";

/** A flag that can also be set from the environment: `--max-streams-per-user` by PREGAO_MAX_STREAMS_PER_USER. */
export function flag(spelling: string, description: string, schema?: z.ZodType): Option {
  const option = new Option(spelling, description);
  option.env(`PREGAO_${option.name().toUpperCase().replaceAll("-", "_")}`);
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
