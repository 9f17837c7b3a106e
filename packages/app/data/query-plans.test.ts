import { createTestDatabase, openTestSqlite } from "@dabba/app/test/database";
import { seedBlend, seedCookLogs } from "@dabba/app/test/seed";
import { findBlendHistory, listVersionHistory } from "./blend-history/repository";
import { listBlends } from "./blends/list-repository";
import { findBlend } from "./blends/repository";
import { findLastNote, findLog } from "./logs/detail-repository";
import { listCookedBlends, listCookingLogs, listLogs } from "./logs/list-repository";

/** A scan without an index of a table that grows with the number of logs or versions. */
const TABLE_SCAN = /^SCAN (cook_logs|cookLogs|earlier_logs|blendVersions|\w+_ratings)$|AUTOMATIC/;

async function explainRead(read) {
  const connection = openTestSqlite();
  const database = await createTestDatabase(connection);
  const blend = await seedBlend(database);
  const [logId] = await seedCookLogs(database, blend, 20);

  const query = jest.spyOn(connection, "query");
  await read(database, { blendId: blend.blendId, logId });
  const plans = [...query.mock.calls].map(async ([statement, parameters]) => {
    const rows = await connection.query(`explain query plan ${statement}`, parameters);
    return rows.map((row) => row.at(-1));
  });
  return Promise.all(plans);
}

test.each([
  ["listBlends", 2, (database) => listBlends(database)],
  ["findBlend", 2, (database, { blendId }) => findBlend(database, blendId)],
  ["listLogs", 2, (database) => listLogs(database)],
  ["findLog", 2, (database, { logId }) => findLog(database, logId)],
  ["listCookingLogs", 1, (database) => listCookingLogs(database)],
  ["listCookedBlends", 1, (database) => listCookedBlends(database)],
  ["findLastNote", 1, (database, { blendId }) => findLastNote(database, blendId)],
  ["findBlendHistory", 3, (database, { blendId }) => findBlendHistory(database, blendId)],
  ["listVersionHistory", 1, (database, { blendId }) => listVersionHistory(database, blendId)],
])("%s takes %i indexed statements", async (_name, statementCount, read) => {
  const plans = await explainRead(read);
  expect(plans).toHaveLength(statementCount);
  expect(plans.flat().filter((step) => TABLE_SCAN.test(step))).toEqual([]);
});

test.each([
  ["a later page", (database) => listLogs(database, {}, { cookedAt: 1, sequence: 1 })],
  ["a search", (database) => listLogs(database, { search: "cumin" })],
  ["a blend filter", (database, { blendId }) => listLogs(database, { blendId })],
])("listLogs reads %s in index order, without sorting", async (_case, read) => {
  const [pagePlan] = await explainRead(read);
  expect(pagePlan.join("\n")).not.toContain("TEMP B-TREE");
});
