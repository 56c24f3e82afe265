import { releaseLease, renewLease, takeLease } from "../cluster/lease";
import type { Database } from "../storage/database";
import { lockFolder } from "../storage/folder-lock";
import type { StorageLocation } from "../storage/store";

/** Keeps servers away until the function returned is called. */
export async function keepServersAway(
  { dataDir, database }: StorageLocation,
  db: Database,
): Promise<() => unknown> {
  if (!database) return lockFolder(dataDir);
  const epoch = await takeLease(db);
  if (epoch === undefined) throw new Error("A server is running on this database. Stop every node first.");
  const renewal = setInterval(() => renewLease(db, epoch).catch(() => undefined), 1000);
  return () => {
    clearInterval(renewal);
    return releaseLease(db, epoch);
  };
}
