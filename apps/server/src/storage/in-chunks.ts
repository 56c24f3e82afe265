/** Keeps a statement well under the number of parameters that SQLite and PostgreSQL allow. */
const ROWS_PER_STATEMENT = 512;

/** Each chunk's length is a power of two, so that a few prepared statements serve any number of rows. */
export async function inChunks<Row>(rows: Row[], insert: (chunk: Row[]) => { execute(): Promise<unknown> }) {
  for (let start = 0, length = ROWS_PER_STATEMENT; start < rows.length; start += length) {
    while (start + length > rows.length) length /= 2;
    await insert(rows.slice(start, start + length)).execute();
  }
}
