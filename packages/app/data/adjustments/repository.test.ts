import { findLogContent } from "@dabba/app/data/logs/detail-repository";
import { listLogs } from "@dabba/app/data/logs/list-repository";
import { createTestDatabase } from "@dabba/app/test/database";
import { seedBlend, seedCookLog } from "@dabba/app/test/seed";
import { buildSpiceLine } from "@dabba/domain/test/builders";
import { deleteAdjustment } from "./repository";

const adjustSpice = (lineIndex, line, id = undefined) => ({
  id,
  target: "spice",
  lineIndex,
  line: buildSpiceLine(line),
});

async function createAdjustedLog(adjustments) {
  const database = await createTestDatabase();
  const logId = await seedCookLog(database, await seedBlend(database), { adjustments });
  return { database, log: await findLogContent(database, logId) };
}

test("leaves the snapshot unchanged", async () => {
  const { log } = await createAdjustedLog([adjustSpice(0, { amount: "3" })]);
  expect(log.snapshot.spices).toMatchObject([{ amount: "1" }]);
});

test("keeps only the latest adjustment of each line and of the salt", async () => {
  const { log } = await createAdjustedLog([
    adjustSpice(0, { amount: "2" }),
    { target: "ingredient", lineIndex: 0, line: null },
    { target: "salt", saltGrams: "4" },
    { target: "salt", saltGrams: "5" },
    adjustSpice(0, { amount: "3" }),
  ]);
  expect(log.adjustments).toMatchObject([
    { target: "spice", line: { amount: "3" } },
    { target: "ingredient", line: null },
    { target: "salt", saltGrams: "5" },
  ]);
});

test("edits an added line by id and keeps its position", async () => {
  const { log } = await createAdjustedLog([
    adjustSpice(null, { name: "Clove" }, "added"),
    adjustSpice(null, { name: "Mace" }),
    adjustSpice(null, { name: "Ajwain" }, "added"),
  ]);
  expect(log.adjustments.map(({ line }) => line.name)).toEqual(["Ajwain", "Mace"]);
});

test("makes an added spice searchable until it is undone", async () => {
  const { database, log } = await createAdjustedLog([adjustSpice(null, { name: "Mace" }, "added")]);
  expect((await listLogs(database, { search: "mace" })).items).toHaveLength(1);
  await deleteAdjustment(database, log.id, "added");
  expect((await listLogs(database, { search: "mace" })).items).toHaveLength(0);
  expect((await findLogContent(database, log.id)).adjustments).toEqual([]);
});
