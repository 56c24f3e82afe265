import { brasilia, describeInstrument, HOUR_MS } from "@pregao/core";
import {
  BarColumns,
  findIndicator,
  INDICATORS,
  type Need,
  RunningIndicator,
  resolveParams,
} from "@pregao/indicators";
import type { Command } from "commander";
import { readBarFile } from "../history/import/read-file";
import type { ReadOptions } from "../history/import/table";
import { dataFlag, dateOrderFlag, flag } from "./flags";

const NEEDS: Record<Need, string> = {
  volume: "traded quantity",
  aggressor: "volume by aggressor",
  tradeCount: "trade counts",
  turnover: "financial volume",
  priorSettlement: "settlement prices",
  ptax: "PTAX rates",
  openInterest: "open interest",
  brokerFlow: "trades by broker",
  anchor: "an anchor time",
};

const catalogue = () =>
  INDICATORS.map(({ code, name, params }) => ({
    code,
    name: name.pt,
    englishName: name.en,
    params: params.map(({ key, name: _label, choices, ...range }) => ({
      name: key,
      ...range,
      choices: choices?.map(({ en }) => en),
    })),
  }));

/** Reads `rsi:14` or `macd:12,26,9`. A parameter left out or empty takes its default. */
function parseRequest(request: string) {
  const [code = "", ...rest] = request.toLowerCase().split(":");
  const definition = findIndicator(code);
  if (!definition) throw new Error(`There is no indicator "${code}". Run "pregao indicator" for the list.`);
  const texts = rest.length > 0 ? rest.join(":").split(",") : [];
  const keys = definition.params.map(({ key }) => key);
  if (texts.length > keys.length) {
    throw new Error(`${code} takes ${keys.length > 0 ? `only ${keys.join(", ")}` : "no parameters"}.`);
  }
  const given = keys.map((key, k) => [key, texts[k]?.trim() ? Number(texts[k]) : undefined]);
  return { definition, params: resolveParams(definition, Object.fromEntries(given)) };
}

/** ISO 8601 on Brasília's clock, as in the file. */
function timeCell(timeMs: number): string {
  const offsetMs = brasilia.offsetMs(timeMs);
  return `${new Date(timeMs + offsetMs).toISOString().slice(0, 19)}-0${-offsetMs / HOUR_MS}:00`;
}

/** Fourteen digits keep every real figure and drop floating-point noise. */
const valueCell = (value = Number.NaN): string =>
  Number.isNaN(value) ? "" : String(Number(value.toPrecision(14)));

export function addIndicatorCommand(program: Command): void {
  async function print(request: string | undefined, file: string | undefined, flags: ReadOptions) {
    if (request === undefined) return console.log(JSON.stringify(catalogue(), null, 2));
    const { definition, params } = parseRequest(request);
    if (file === undefined) throw new Error(`Name a bar file, as in "pregao indicator ${request} bars.csv".`);
    const { symbol, bars } = await readBarFile(file, flags);
    const { outputs, noData } = new RunningIndicator(definition, BarColumns.from(bars), params, {
      reaisPerPoint: describeInstrument(symbol).centavosPerPoint / 100,
    });
    if (noData) throw new Error(`${definition.code} needs ${NEEDS[noData]}, which ${file} does not give.`);
    const header = ["time", ...definition.outputs.map(({ key }) => key)];
    const rows = bars.map(({ timeMs }, i) => [
      timeCell(timeMs),
      ...outputs.map((values) => valueCell(values[i])),
    ]);
    console.log([header, ...rows].map((cells) => cells.join(",")).join("\n"));
  }

  program
    .command("indicator")
    .description("list the indicators, or compute one over a bar file as CSV")
    .argument("[code[:p,p...]]", "the indicator and its parameters, as in rsi:14")
    .argument("[file]", "a file of bars")
    .addOption(flag("--symbol <symbol>", "the symbol, where the file has several or names none"))
    .addOption(dateOrderFlag())
    .addOption(dataFlag())
    .action(print);
}
