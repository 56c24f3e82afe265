import { randomUUID } from "node:crypto";
import {
  chartContentSchema,
  chartSetupSchema,
  DONE,
  deleteChartLayout,
  deleteChartTemplate,
  getChartLayout,
  listChartTemplates,
  MAX_CHART_LAYOUTS,
  MAX_CHART_TEMPLATES,
  saveChartLayout,
  saveChartTemplate,
} from "@pregao/protocol";
import { HttpError, notFound } from "../http/http-error";
import type { Services } from "../services";
import { userTransaction } from "../storage/user-transaction";
import type { ChartTables } from "./tables";

type Table = keyof ChartTables;

const LIMITS = {
  chartLayouts: { most: MAX_CHART_LAYOUTS, noun: "layouts" },
  chartTemplates: { most: MAX_CHART_TEMPLATES, noun: "templates" },
};

export async function addChartRoutes({ route, db, personalData }: Services): Promise<void> {
  const rowsOf = (table: Table, userId: string) =>
    db.selectFrom(table).selectAll().where("userId", "=", userId);

  /** Adds or replaces by name, and answers the row's id. */
  const save = (table: Table, userId: string, name: string, content: unknown) =>
    userTransaction(db, userId, async (trx) => {
      const { most, noun } = LIMITS[table];
      const { others } = await trx
        .selectFrom(table)
        .select(({ fn }) => fn.countAll().as("others"))
        .where("userId", "=", userId)
        .where("name", "!=", name)
        .executeTakeFirstOrThrow();
      if (Number(others) >= most) {
        throw new HttpError(422, `too_many_${noun}`, `A user can have ${most} chart ${noun}.`);
      }
      const json = JSON.stringify(content);
      const { id } = await trx
        .insertInto(table)
        .values({ id: randomUUID(), userId, name, json })
        .onConflict((conflict) => conflict.columns(["userId", "name"]).doUpdateSet({ json }))
        .returning("id")
        .executeTakeFirstOrThrow();
      return id;
    });

  for (const [table, nameField] of [
    ["chartLayouts", "symbol"],
    ["chartTemplates", "name"],
  ] as const) {
    personalData.push({
      name: table,
      export: async (userId) =>
        (await rowsOf(table, userId).execute()).map((row) => ({
          [nameField]: row.name,
          ...JSON.parse(row.json),
        })),
    });
  }

  route(getChartLayout, async ({ user, params: { symbol } }) => {
    const row = await rowsOf("chartLayouts", user.id).where("name", "=", symbol).executeTakeFirst();
    return row
      ? { id: row.id, userId: user.id, symbol, ...chartContentSchema.parse(JSON.parse(row.json)) }
      : null;
  });

  route(saveChartLayout, async ({ user, params: { symbol }, body }) => {
    const id = await save("chartLayouts", user.id, symbol, chartContentSchema.encode(body));
    return { id, userId: user.id, symbol, ...body };
  });

  route(deleteChartLayout, async ({ user, params: { symbol } }) => {
    await db.deleteFrom("chartLayouts").where("userId", "=", user.id).where("name", "=", symbol).execute();
    return DONE;
  });

  route(listChartTemplates, async ({ user }) => {
    const rows = await rowsOf("chartTemplates", user.id).execute();
    // Each database sorts text in its own way.
    return rows
      .sort((a, b) => a.name.localeCompare(b.name, "pt-BR"))
      .map(({ id, name, json }) => ({ id, name, ...chartSetupSchema.parse(JSON.parse(json)) }));
  });

  route(saveChartTemplate, async ({ user, body: { name, ...setup } }) => {
    const id = await save("chartTemplates", user.id, name, chartSetupSchema.encode(setup));
    return { id, name, ...setup };
  });

  route(deleteChartTemplate, async ({ user, params: { id } }) => {
    const owned = db.deleteFrom("chartTemplates").where("userId", "=", user.id).where("id", "=", id);
    if ((await owned.executeTakeFirst()).numDeletedRows === 0n) throw notFound("template");
    return DONE;
  });
}
