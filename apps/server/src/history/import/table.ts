import {
  brasilia,
  describeInstrument,
  type EpochMs,
  type Instrument,
  type IsoDate,
  type Price,
  SYMBOL_PATTERN,
} from "@pregao/core";
import { type DSV, dsvFormat } from "d3-dsv";
import { type Layout, layoutOf } from "./layouts";
import { isFuture, readFilePrice } from "./numbers";
import { remembering } from "./remembering";
import { FileError } from "./texts";
import { type DateOrder, dateOrderOf, looksLikeDate, readDate, readTime, splitDateTime } from "./times";

const FORMATS = [";", "\t", ",", "|"].map((separator) => ({ separator, dsv: dsvFormat(separator) }));
const MAX_LINES_BEFORE_TABLE = 50;

export interface ReadOptions {
  /** Names the symbol of a file that does not. */
  symbol?: string;
  dateOrder?: DateOrder;
}

/** Where a column stands in a row, if the table has it. Rows are read by place, as names cost a look-up for each cell. */
export type Place = number | undefined;

/** A list of trades that has lost its symbol column may mix many, so only a name that B3 could list will do for it. */
function symbolFromName(name: string, { kind }: Layout): string | undefined {
  const words = name
    .toUpperCase()
    .replace(/\.\w+$/, "")
    .split(/[^A-Z0-9]+/);
  const instruments = words.filter(Boolean).map(describeInstrument);
  const listed = instruments.find((instrument) => instrument.kind !== "other") ?? instruments.find(isFuture);
  return (listed ?? (kind === "trades" ? undefined : instruments[0]))?.symbol;
}

const isVisibleAscii = (code: number): boolean => code > 32 && code < 127;

/** Asking this is quicker than trimming a cell that needs none. */
const isPlain = (cell: string): boolean =>
  cell === "" || (isVisibleAscii(cell.charCodeAt(0)) && isVisibleAscii(cell.charCodeAt(cell.length - 1)));

/** A table of a known layout, and the row of it that is being read. */
export class Table {
  line = 0;
  private cells: string[] = [];
  private rowSymbol: ReturnType<typeof this.instrumentOf> | undefined;
  private dateOrder: DateOrder | undefined;

  private readonly instrumentOf = remembering((text) => {
    const symbol = text.toUpperCase();
    if (!SYMBOL_PATTERN.test(symbol))
      throw new FileError(text ? `"${text}" is not a symbol` : "the symbol is missing. Add --symbol");
    const instrument = describeInstrument(symbol);
    const decimalMark = this.layout.kind === "trades" || this.layout.isProfit ? "," : ".";
    return { instrument, priceOf: remembering((price) => readFilePrice(price, instrument, decimalMark)) };
  });

  private readonly dayOf = remembering((text) => {
    const date = readDate(splitDateTime(text)[0], this.dateOrder);
    return { date, midnightMs: brasilia.instant(date) };
  });

  private constructor(
    readonly layout: Layout,
    private readonly format: { separator: string; dsv: DSV },
    /** The header, or the first row where there is none. */
    private readonly firstLine: { number: number; cells: string[] },
    private readonly fallbackSymbol: string,
  ) {}

  /** Finds the table in a file's first lines, below any title. */
  static find(start: string, fileName: string, options: ReadOptions): Table {
    for (const [at, line] of start.split("\n", MAX_LINES_BEFORE_TABLE).entries()) {
      const splits = FORMATS.map((format) => ({
        format,
        cells: (format.dsv.parseRows(line)[0] ?? []).map((cell) => cell.trim()),
      }));
      for (const { format, cells } of splits) {
        const layout = layoutOf(cells);
        if (!layout) continue;
        const table = new Table(
          layout,
          format,
          { number: at + 1, cells },
          options.symbol ?? symbolFromName(fileName, layout) ?? "",
        );
        table.dateOrder = options.dateOrder ?? table.dateOrderIn(start);
        return table;
      }
      // A row of data is no title, and skipping it would lose it without a word.
      if (splits.some(({ cells }) => cells.filter(Boolean).length >= 5 && cells.some(looksLikeDate))) {
        throw new FileError(
          "this row fits no known layout of trades or bars. Is a column or the header missing?",
          at + 1,
        );
      }
    }
    throw new FileError("no table of trades or bars was found. See docs/import.md for the layouts");
  }

  /** Calls `onRow` with each row of data in `piece` as the current one. */
  read(piece: string, onRow: () => void): void {
    const { firstLine, layout } = this;
    const hasQuotes = piece.includes('"');
    this.format.dsv.parseRows(piece, (cells) => {
      this.line++;
      this.cells = cells;
      this.rowSymbol = undefined;
      if (this.line < firstLine.number + Number(layout.hasHeader) || this.isFiller()) return undefined;
      if (cells.length > layout.width && cells.slice(layout.width).some((cell) => cell.trim() !== "")) {
        throw new FileError(
          `the row has ${cells.length} cells where ${layout.width} were expected. Is "${this.format.separator}" also inside a number?`,
        );
      }
      // It would swallow the rows below it without a word.
      if (hasQuotes && cells.some((cell) => cell.includes("\n"))) throw new FileError("a quote is left open");
      onRow();
      return undefined;
    });
  }

  text(at: Place): string {
    const cell = at === undefined ? "" : (this.cells[at] ?? "");
    return isPlain(cell) ? cell : cell.trim();
  }

  get firstCell(): string {
    return this.cells.find(Boolean)?.trim() ?? "";
  }

  instrument(): Instrument {
    return this.symbolReader().instrument;
  }

  price(at: Place): Price {
    return this.symbolReader().priceOf(this.text(at));
  }

  /** With `isTimeNeeded` false, a row with only a date is at midnight. */
  when(isTimeNeeded = true): { date: IsoDate; midnightMs: EpochMs; timeMs: EpochMs } {
    const at = this.layout.columns;
    const isApart = at.date !== undefined && at.time !== undefined;
    const [dateText, time] = isApart
      ? [this.text(at.date), this.text(at.time)]
      : splitDateTime(this.dateText());
    const { date, midnightMs } = this.dayOf(dateText);
    const isDaily = time === "" && !isTimeNeeded && !isApart;
    return { date, midnightMs, timeMs: midnightMs + (isDaily ? 0 : readTime(time)) };
  }

  private symbolReader() {
    const { symbol } = this.layout.columns;
    this.rowSymbol ??= this.instrumentOf(symbol === undefined ? this.fallbackSymbol : this.text(symbol));
    return this.rowSymbol;
  }

  private dateText(): string {
    const { date, time } = this.layout.columns;
    return this.text(date ?? time);
  }

  /** An empty row, or the header again where two exports were joined. */
  private isFiller(): boolean {
    const { cells, firstLine, layout } = this;
    const first = this.text(0);
    if (first !== "" && first !== firstLine.cells[0]) return false;
    if (cells.every((cell) => cell.trim() === "")) return true;
    return layout.hasHeader && firstLine.cells.every((name, at) => name === (cells[at]?.trim() ?? ""));
  }

  private dateOrderIn(start: string): DateOrder | undefined {
    for (const cells of this.format.dsv.parseRows(start)) {
      this.cells = cells;
      const order = dateOrderOf(this.dateText());
      if (order) return order;
    }
    return this.layout.isProfit && this.format.separator === ";" ? "dmy" : undefined;
  }
}
