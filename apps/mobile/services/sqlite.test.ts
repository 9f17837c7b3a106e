import { openDatabaseAsync } from "expo-sqlite";
import { MAX_PREPARED_STATEMENT_COUNT, openSqlite } from "./sqlite";

jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));

/** Opens a connection whose statements return their parameters as one row. */
async function openEchoConnection() {
  const finalizedSources = [];
  const execute = jest.fn(async (parameters) => ({ getAllAsync: async () => [parameters] }));
  const prepareAsync = jest.fn(async (source) => ({
    executeForRawResultAsync: execute,
    finalizeAsync: async () => finalizedSources.push(source),
  }));
  openDatabaseAsync.mockResolvedValue({ execAsync: jest.fn(), prepareAsync });
  return { connection: await openSqlite(), execute, prepareAsync, finalizedSources };
}

it("returns positional rows", async () => {
  const { connection } = await openEchoConnection();
  expect(await connection.query("select ?, ?", [1, "cumin"])).toEqual([[1, "cumin"]]);
});

it("prepares a repeated statement once", async () => {
  const { connection, prepareAsync, finalizedSources } = await openEchoConnection();
  await connection.query("select ?", [1]);
  expect(await connection.query("select ?", [2])).toEqual([[2]]);
  expect(prepareAsync).toHaveBeenCalledTimes(1);
  expect(finalizedSources).toEqual([]);
});

it("finalizes the least recently used statement when the cache is full", async () => {
  const { connection, finalizedSources } = await openEchoConnection();
  for (let index = 0; index <= MAX_PREPARED_STATEMENT_COUNT; index++) {
    await connection.query(`select ${index}`, []);
  }
  expect(finalizedSources).toEqual(["select 0"]);
});

it("finalizes a statement that fails", async () => {
  const { connection, execute, finalizedSources } = await openEchoConnection();
  execute.mockRejectedValueOnce(new Error("full"));
  await expect(connection.query("select 1", [])).rejects.toThrow("full");
  expect(finalizedSources).toEqual(["select 1"]);
});

it("prepares a statement again after it has failed", async () => {
  const { connection, execute, prepareAsync } = await openEchoConnection();
  execute.mockRejectedValueOnce(new Error("full"));
  await connection.query("select 1", []).catch(() => undefined);
  await connection.query("select 1", []);
  expect(prepareAsync).toHaveBeenCalledTimes(2);
});
