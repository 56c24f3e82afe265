import type { Bar } from "@pregao/core";
import { BarSeries, barRowReader, readCotahistLine } from "./bar-rows";
import { type ReadOptions, Table } from "./table";
import { FileError, type OnProgress, type TextFile, textFilesIn } from "./texts";
import { TickSpool } from "./tick-spool";
import { tickRowReader, tradeRowReader } from "./trade-rows";

/** Everything that a file holds. Its spool must be closed. */
export interface FileContents {
  spool: TickSpool;
  series: BarSeries;
  /** Set by COTAHIST, in which a quiet symbol's days may be weeks apart. */
  isDaily: boolean;
}

interface Reader {
  read(piece: string): void;
  line(): number;
  /** Whether a closing line that the file's opening line promised is still to come. */
  isUnfinished(): boolean;
}

function cotahistReader({ series }: FileContents): Reader {
  let line = 0;
  let isClosed = false;
  return {
    line: () => line,
    isUnfinished: () => !isClosed,
    read(piece) {
      for (const text of piece.slice(0, -1).split("\n")) {
        line++;
        if (/^(00|99)COTAHIST/.test(text)) isClosed = text.startsWith("99");
        else if (text.trim() !== "") readCotahistLine(text, series);
      }
    },
  };
}

function tableReader(
  start: string,
  name: string,
  options: ReadOptions,
  { spool, series }: FileContents,
): Reader {
  const table = Table.find(start, name, options);
  const { kind } = table.layout;
  const readRow =
    kind === "bars"
      ? barRowReader(table, series)
      : (kind === "ticks" ? tickRowReader : tradeRowReader)(table, spool);
  let isUnfinished = kind === "oldTrades" && /^\W*RH /im.test(start);
  function readOldRow() {
    if (/^R[HT] /i.test(table.firstCell)) isUnfinished = /^RH/i.test(table.firstCell);
    else readRow();
  }
  return {
    line: () => table.line,
    isUnfinished: () => isUnfinished,
    read: (piece) => table.read(piece, kind === "oldTrades" ? readOldRow : readRow),
  };
}

/** Enough of a file to find its table in, however the stream happens to be cut. */
const START_LENGTH = 32 * 1024;

async function readText(
  { name, pieces }: TextFile,
  options: ReadOptions,
  contents: FileContents,
): Promise<void> {
  let reader: Reader | undefined;
  let start = "";
  function begin(): Reader {
    const isCotahist = start.trimStart().startsWith("00COTAHIST");
    contents.isDaily ||= isCotahist;
    reader = isCotahist ? cotahistReader(contents) : tableReader(start, name, options, contents);
    reader.read(start);
    return reader;
  }
  try {
    for await (const piece of pieces) {
      if (reader) reader.read(piece);
      else {
        start += piece;
        if (start.length >= START_LENGTH) begin();
      }
    }
    if ((reader ?? begin()).isUnfinished())
      throw new FileError("the file ends without its closing line, so it was cut short");
  } catch (error) {
    if (error instanceof FileError) error.line ??= reader?.line();
    throw error;
  }
}

/** Words any failure as one line that names the file, the line and the cause. */
export function describeFault(path: string, error: unknown): Error {
  const { code, message } = error as NodeJS.ErrnoException;
  const cause =
    code === "ENOENT" ? "there is no such file" : code === "EISDIR" ? "this is a folder" : message;
  const line = error instanceof FileError && error.line ? `, line ${error.line}` : "";
  // A cause quotes the file, whose control characters a terminal would obey.
  const sentence = cause.replace(/\p{Cc}/gu, "?").replace(/([^.?])$/, "$1.");
  return new Error(`${path}${line}: ${sentence}`, { cause: error });
}

export async function readMarketFile(
  path: string,
  options: ReadOptions,
  onProgress: OnProgress = () => undefined,
) {
  const contents: FileContents = { spool: new TickSpool(), series: new BarSeries(), isDaily: false };
  try {
    for await (const text of textFilesIn(path, onProgress)) await readText(text, options, contents);
    return contents;
  } catch (error) {
    contents.spool.close();
    throw error;
  }
}

/** One symbol's bars, oldest first, with adjusted prices as the file gives them. */
export async function readBarFile(
  path: string,
  options: ReadOptions,
): Promise<{ symbol: string; bars: Bar[] }> {
  try {
    const { spool, series } = await readMarketFile(path, options);
    spool.close();
    const all = [...series.drain()];
    const chosen =
      all.length > 1 ? all.find(({ symbol }) => symbol === options.symbol?.toUpperCase()) : all[0];
    if (chosen) return chosen;
    throw new FileError(
      all.length > 1 ? "it has several symbols. Choose one of them with --symbol" : "it has no bars",
    );
  } catch (error) {
    throw describeFault(path, error);
  }
}
