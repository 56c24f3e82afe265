import { DONE, getHealth } from "@pregao/protocol";
import { sql } from "kysely";
import type { Services } from "../services";
import { HttpError } from "./http-error";

/** Only the owner has this route, so a follower is ready when it reaches an owner that reaches the database. */
export function addHealthRoute({ route, db }: Services): void {
  route(getHealth, async () => {
    await sql`select 1`.execute(db).catch(() => {
      throw new HttpError(503, "not_ready", "The database cannot be reached.", 1);
    });
    return DONE;
  });
}
