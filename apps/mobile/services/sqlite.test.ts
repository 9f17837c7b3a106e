import { openDatabaseAsync } from "expo-sqlite";
import { openSqlite } from "./sqlite";

jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));

async function openWithStatement(executeForRawResultAsync) {
  const statement = { executeForRawResultAsync, finalizeAsync: jest.fn() };
  openDatabaseAsync.mockResolvedValue({
    execAsync: jest.fn(),
    prepareAsync: async () => statement,
  });
  return { connection: await openSqlite(), statement };
}

it("returns positional rows and finalizes the statement", async () => {
  const { connection, statement } = await openWithStatement(async (parameters) => ({
    getAllAsync: async () => [parameters],
  }));
  expect(await connection.query("select ?, ?", [1, "cumin"])).toEqual([[1, "cumin"]]);
  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});

it("finalizes a statement that fails", async () => {
  const { connection, statement } = await openWithStatement(() =>
    Promise.reject(new Error("full")),
  );
  await expect(connection.query("select 1", [])).rejects.toThrow("full");
  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});
