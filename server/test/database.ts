import { Client } from "pg";
import { afterAll, beforeAll, beforeEach } from "vitest";
import { dropDatabase, generateTemporaryDatabaseUrl, prepareDatabase } from "../dev/database.ts";

/** Gives the calling test file its own migrated database, emptied before each test. */
export function setUpTestDatabase() {
  const url = generateTemporaryDatabaseUrl();
  const client = new Client(url);

  beforeAll(async () => {
    await prepareDatabase(url);
    await client.connect();
  });
  beforeEach(async () => {
    await client.query("delete from feedback; delete from purchases");
  });
  afterAll(async () => {
    await client.end();
    await dropDatabase(url);
  });

  return { url, queryRows: async (statement: string) => (await client.query(statement)).rows };
}
