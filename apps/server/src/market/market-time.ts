import { SECOND_MS } from "@pregao/core";
import type { Services } from "../services";

const SAVE_INTERVAL_MS = SECOND_MS;

/** Starts the market from where its clock last stood, and keeps saving that. */
export async function resumeMarket({ db, market, options, log, onStop }: Services): Promise<void> {
  const marketId = market.id;
  await market.start(
    await db.selectFrom("marketClocks").selectAll().where("marketId", "=", marketId).executeTakeFirst(),
  );

  async function save() {
    const reading = { marketMs: Math.floor(market.nowMs()), realMs: options.clock.nowMs() };
    await db
      .insertInto("marketClocks")
      .values({ marketId, ...reading })
      .onConflict((conflict) => conflict.column("marketId").doUpdateSet(reading))
      .execute()
      .catch((error) => log.error(error, "Market time could not be saved"));
  }

  const timer = setInterval(save, SAVE_INTERVAL_MS);
  onStop(async () => {
    clearInterval(timer);
    await market.stop();
    await save();
  });
}
