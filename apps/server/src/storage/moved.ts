import { existsSync, writeFileSync } from "node:fs";
import { join } from "node:path";

// After a move, a command that lacks --database would halt, sign out or trade on the stale files, and report success.

const markerIn = (dataDir: string) => join(dataDir, "moved-to-postgres");

export const markAsMoved = (dataDir: string): void => writeFileSync(markerIn(dataDir), "", { mode: 0o600 });

export function refuseIfMoved(dataDir: string): void {
  const marker = markerIn(dataDir);
  if (!existsSync(marker)) return;
  throw new Error(
    `This data was moved to PostgreSQL. Give --database, or delete ${marker} to use the old files.`,
  );
}
