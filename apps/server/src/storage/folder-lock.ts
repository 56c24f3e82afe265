import { join } from "node:path";
import Sqlite from "better-sqlite3";
import { createPrivateFile } from "./sqlite";

/**
 * Makes this process the only server on a data folder, until the function returned is called. The lock is
 * the operating system's, so it goes with the process however that ends.
 */
export function lockFolder(dataDir: string): () => void {
  const lock = new Sqlite(createPrivateFile(join(dataDir, "server.lock")), { timeout: 500 });
  try {
    lock.exec("pragma journal_mode = memory; begin exclusive");
  } catch (error) {
    lock.close();
    const isBusy = error instanceof Sqlite.SqliteError && error.code === "SQLITE_BUSY";
    throw isBusy
      ? new Error(`A server is already running on ${dataDir}. Stop it, or choose another --data.`)
      : error;
  }
  return () => void lock.close();
}
