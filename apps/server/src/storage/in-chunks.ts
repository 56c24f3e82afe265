/** Keeps a statement well under the number of parameters that SQLite and PostgreSQL allow. */
const ROWS_PER_STATEMENT = 500;

export async function inChunks<Row>(rows: Row[], insert: (chunk: Row[]) => { execute(): Promise<unknown> }) {
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    await insert(rows.slice(start, start + ROWS_PER_STATEMENT)).execute();
  }
}
