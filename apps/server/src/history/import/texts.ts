import { createReadStream } from "node:fs";
import { open, stat } from "node:fs/promises";
import { basename } from "node:path";
import { pipeline, type Readable } from "node:stream";
import { promisify } from "node:util";
import { DecodeStream } from "encoding-sniffer";
import yauzl from "yauzl";

const MAX_UNZIPPED_BYTES = 8 * 2 ** 30;
const MAX_ZIP_ENTRIES = 1000;
const MAX_LINE_LENGTH = 64 * 1024;
/** Fewer reads mean fewer waits, but V8 handles a string of 128 KB or more as a large object. */
const BYTES_PER_READ = 120 * 1024;

/** A fault in the user's file, at a line where one can be named. */
export class FileError extends Error {
  constructor(
    message: string,
    public line?: number,
  ) {
    super(message);
  }
}

export interface TextFile {
  name: string;
  /** Whole lines, many at a time, each ending in "\n". */
  pieces: AsyncIterable<string>;
}

/** Told the share of the file that has been read, from 0 to 1. */
export type OnProgress = (share: number) => void;

/** A "\r" at the very end stays, since it may be half of a "\r\n". */
const withPlainLineEnds = (text: string): string =>
  text.includes("\r") ? text.replace(/\r\n|\r(?!$)/g, "\n") : text;

async function* piecesOf(bytes: Readable, onBytes: (count: number) => void): AsyncGenerator<string> {
  const text = pipeline(bytes, new DecodeStream({ defaultEncoding: "utf-8" }), () => undefined);
  bytes.on("data", (chunk) => onBytes(chunk.length));
  let rest = "";
  for await (const chunk of text) {
    const all = withPlainLineEnds(rest + chunk);
    const end = all.lastIndexOf("\n");
    rest = all.slice(end + 1);
    if (rest.length > MAX_LINE_LENGTH)
      throw new FileError("a line is over 64 KB long, so this is not a table of trades or bars");
    // Joining copies the slice into a string of its own, which is quicker to read a character at a time.
    if (end >= 0) yield [all.slice(0, end), "\n"].join("");
  }
  if (rest !== "") yield `${rest.replace(/\r$/, "")}\n`;
}

async function isZip(path: string): Promise<boolean> {
  const file = await open(path);
  const { buffer } = await file.read(Buffer.alloc(4), 0, 4, 0).finally(() => file.close());
  return buffer.equals(Buffer.from("PK\x03\x04"));
}

function listEntries(zip: yauzl.ZipFile): Promise<yauzl.Entry[]> {
  if (zip.entryCount > MAX_ZIP_ENTRIES) throw new FileError(`the zip has over ${MAX_ZIP_ENTRIES} files`);
  const entries: yauzl.Entry[] = [];
  return new Promise((resolve, reject) => {
    zip.on("entry", (entry) => entries.push(entry)).on("error", reject);
    zip.on("end", () =>
      resolve(entries.filter(({ fileName }) => !/\/$|^__MACOSX\/|(^|\/)\./.test(fileName))),
    );
  });
}

/** The file as text, or each file within it if it is a zip. */
export async function* textFilesIn(path: string, onProgress: OnProgress): AsyncGenerator<TextFile> {
  let readBytes = 0;
  const progressOf = (totalBytes: number) => (count: number) => {
    readBytes += count;
    onProgress(readBytes / totalBytes);
  };
  if (!(await isZip(path))) {
    yield {
      name: basename(path),
      pieces: piecesOf(
        createReadStream(path, { highWaterMark: BYTES_PER_READ }),
        progressOf((await stat(path)).size),
      ),
    };
    return;
  }

  const zip = await promisify<string, yauzl.Options, yauzl.ZipFile>(yauzl.open)(path, { autoClose: false });
  try {
    const entries = await listEntries(zip);
    // yauzl fails an entry that outgrows its stated size, so the stated sizes can be trusted.
    const totalBytes = entries.reduce((sum, entry) => sum + entry.uncompressedSize, 0);
    if (totalBytes > MAX_UNZIPPED_BYTES) throw new FileError("it unzips to more than 8 GB");
    if (entries.some(({ fileName }) => fileName === "[Content_Types].xml")) {
      throw new FileError("this is an Excel workbook. Save it as CSV");
    }
    for (const entry of entries) {
      const bytes = await promisify<yauzl.Entry, Readable>(zip.openReadStream.bind(zip))(entry);
      yield { name: basename(entry.fileName), pieces: piecesOf(bytes, progressOf(totalBytes)) };
    }
  } finally {
    zip.close();
  }
}
