import { getEntitlement } from "@dabba/app/data/entitlement/repository";
import { enqueueFeedback, listFeedback } from "@dabba/app/data/feedback/repository";
import { createTestDatabase } from "@dabba/app/test/database";
import { createFakeApi } from "@dabba/dev/fakes/api";
import { createFakeConnectivity } from "@dabba/dev/fakes/connectivity";
import { AxiosError } from "axios";
import { createFeedbackQueue } from "./feedback-queue";

const REPORT = { category: "bug", text: "The chart is blank", appVersion: "1.2.0" };
const NETWORK_ERROR = new AxiosError("Network Error", AxiosError.ERR_NETWORK);

async function createFixture(report = REPORT) {
  const database = await createTestDatabase();
  const connectivity = createFakeConnectivity();
  const api = createFakeApi(connectivity);
  const { flushQueue } = createFeedbackQueue({ database, api, connectivity, onStatusChange() {} });
  const getStatuses = async () => (await listFeedback(database)).map(({ status }) => status);
  await enqueueFeedback(database, report);
  return { database, connectivity, api, flushQueue, getStatuses };
}

test("posts the report with the install id", async () => {
  const { database, api, flushQueue } = await createFixture();

  await flushQueue();

  const { installId } = await getEntitlement(database);
  expect(api.receivedFeedback).toEqual([{ ...REPORT, installId }]);
});

test("omits an app version that is not attached", async () => {
  const { api, flushQueue } = await createFixture({ ...REPORT, appVersion: null });

  await flushQueue();

  expect(Object.keys(api.receivedFeedback[0])).toEqual(["category", "text", "installId"]);
});

test.each([
  ["success", "sent", true],
  ["client-error", "failed", true],
  ["server-error", "queued", false],
])("after a %s response the item is %s", async (outcome, status, isComplete) => {
  const { api, flushQueue, getStatuses } = await createFixture();
  api.outcome = outcome;

  expect(await flushQueue()).toBe(isComplete);
  expect(await getStatuses()).toEqual([status]);
});

test("keeps an item queued after a 200, which only a proxy would send", async () => {
  const { api, flushQueue, getStatuses } = await createFixture();
  jest.spyOn(api, "createFeedback").mockResolvedValue({ status: 200 });

  await flushQueue();

  expect(await getStatuses()).toEqual(["queued"]);
});

test("keeps an item queued while offline", async () => {
  const { connectivity, flushQueue, getStatuses } = await createFixture();
  connectivity.isConnected = false;

  await flushQueue();

  expect(await getStatuses()).toEqual(["queued"]);
});

test("repeats the idempotency key after a network error", async () => {
  const { database, api, flushQueue } = await createFixture();
  const createFeedback = jest.spyOn(api, "createFeedback").mockRejectedValueOnce(NETWORK_ERROR);

  await flushQueue();
  await flushQueue();

  const [{ id }] = await listFeedback(database);
  const keys = createFeedback.mock.calls.map(([, headers]) => headers["Idempotency-Key"]);
  expect(keys).toEqual([id, id]);
});

test("sends an item once when flushes overlap", async () => {
  const { api, flushQueue } = await createFixture();

  await Promise.all([flushQueue(), flushQueue(), flushQueue()]);

  expect(api.receivedFeedback).toHaveLength(1);
});

test("sends a later item when an earlier one stays queued", async () => {
  const { database, api, flushQueue } = await createFixture();
  await enqueueFeedback(database, { ...REPORT, text: "Please add a timer" });
  jest.spyOn(api, "createFeedback").mockRejectedValueOnce(NETWORK_ERROR);

  await flushQueue();

  expect(api.receivedFeedback).toMatchObject([{ text: "Please add a timer" }]);
});

describe("a failed item", () => {
  async function createFailedItemFixture() {
    const context = await createFixture();
    context.api.outcome = "client-error";
    await context.flushQueue();
    context.api.outcome = "success";
    return context;
  }

  test("is not retried", async () => {
    const { api, flushQueue } = await createFailedItemFixture();

    await flushQueue();

    expect(api.receivedFeedback).toEqual([]);
  });

  test("is replaced by its edited report", async () => {
    const { database, flushQueue } = await createFailedItemFixture();
    const [failedItem] = await listFeedback(database);

    await enqueueFeedback(database, { ...REPORT, text: "The pie chart is blank" }, failedItem.id);
    await flushQueue();

    expect(await listFeedback(database)).toMatchObject([
      { text: "The pie chart is blank", status: "sent" },
    ]);
  });
});
