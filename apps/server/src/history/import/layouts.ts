import { SYMBOL_PATTERN } from "@pregao/core";
import { looksLikeDate } from "./times";

/** Each column's names, best first, as B3, MetaTrader and Profit spell them. */
const COLUMN_NAMES = {
  symbol: ["CodigoInstrumento", "TckrSymb", "Ativo", "symbol"],
  date: ["DataNegocio", "TradDt", "Data", "date", "DataReferencia", "RptDt", "datetime"],
  time: ["HoraFechamento", "NtryTm", "Hora", "time"],
  price: ["PrecoNegocio", "GrssTradAmt", "Preço", "Preco", "price"],
  qty: ["QuantidadeNegociada", "TradQty", "Quantidade", "real_volume", "vol", "qty"],
  volume: ["volume"],
  tradeId: ["CodigoIdentificadorNegocio", "TradId"],
  action: ["AcaoAtualizacao", "UpdActn"],
  buyer: ["CodigoParticipanteComprador", "Comprador"],
  seller: ["CodigoParticipanteVendedor", "Vendedor"],
  tradeType: ["Tipo", "Agressor"],
  bid: ["bid"],
  ask: ["ask"],
  last: ["last"],
  flags: ["flags"],
  open: ["open", "Abertura"],
  high: ["high", "Máximo", "Maximo", "Máxima", "Maxima"],
  low: ["low", "Mínimo", "Minimo", "Mínima", "Minima"],
  close: ["close", "Fechamento"],
  buyerFlag: [],
  sellerFlag: [],
  crossFlag: [],
} satisfies Record<string, string[]>;

type Column = keyof typeof COLUMN_NAMES;

export interface Layout {
  /** `oldTrades` is B3's older file, and `ticks` is MetaTrader's. */
  kind: "trades" | "oldTrades" | "ticks" | "bars";
  columns: Partial<Record<Column, number>>;
  width: number;
  hasHeader: boolean;
  /** Profit writes the day first, and its newest row first. */
  isProfit: boolean;
}

/** Only ASCII letters count, so a word matches in whichever encoding its accents were saved. */
export const wordKey = (text: string): string => text.toLowerCase().replace(/[^a-z0-9]/g, "");

function byHeader(cells: string[]): Layout | undefined {
  const keys = cells.map(wordKey);
  const columns: Layout["columns"] = {};
  for (const [column, names] of Object.entries<string[]>(COLUMN_NAMES)) {
    const at = names.map((name) => keys.indexOf(wordKey(name))).find((index) => index >= 0);
    if (at !== undefined) columns[column as Column] = at;
  }
  const has = (...wanted: Column[]) => wanted.every((column) => column in columns);
  if (!has("date") && !has("time")) return undefined;
  const common = {
    columns,
    width: cells.length,
    hasHeader: true,
    isProfit: keys.includes("ativo") || keys.includes("comprador"),
  };
  if (has("open", "high", "low", "close")) return { kind: "bars", ...common };
  if (has("last", "volume")) return { kind: "ticks", ...common };
  return has("price", "qty") ? { kind: "trades", ...common } : undefined;
}

const SHAPES: { kind: Layout["kind"]; isProfit?: true; columns: (Column | null)[] }[] = [
  // biome-ignore format: a table reads better packed.
  { kind: "oldTrades", columns: [
    "date", "symbol", "tradeId", "price", "qty", "time", "action", null, null, null, "buyerFlag",
    null, null, null, "sellerFlag", "crossFlag", "buyer", "seller",
  ] },
  {
    kind: "bars",
    isProfit: true,
    columns: ["symbol", "date", "time", "open", "high", "low", "close", "volume", "qty"],
  },
  {
    kind: "bars",
    isProfit: true,
    columns: ["symbol", "date", "open", "high", "low", "close", "volume", "qty"],
  },
  { kind: "bars", columns: ["date", "open", "high", "low", "close", null, "qty"] },
];

function fits(column: Column | null, cell: string): boolean {
  if (column === "symbol") return SYMBOL_PATTERN.test(cell.toUpperCase());
  if (column === "date") return looksLikeDate(cell);
  if (column === "time") return cell.includes(":");
  return column === null || !cell.includes(":");
}

/** Files with no header are known by the shape of their first row, which empty columns may surround. */
function byShape(cells: string[]): Layout | undefined {
  const first = cells.findIndex(Boolean);
  const filled = cells.slice(first, cells.findLastIndex(Boolean) + 1);
  const shape = SHAPES.find(
    ({ columns }) =>
      columns.length === filled.length && columns.every((column, at) => fits(column, filled[at] ?? "")),
  );
  if (!shape) return undefined;
  const columns = Object.fromEntries(
    shape.columns.flatMap((column, at) => (column ? [[column, first + at]] : [])),
  );
  return {
    kind: shape.kind,
    columns,
    width: cells.length,
    hasHeader: false,
    isProfit: shape.isProfit ?? false,
  };
}

export const layoutOf = (cells: string[]): Layout | undefined => byHeader(cells) ?? byShape(cells);
