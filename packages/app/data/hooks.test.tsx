import { useDatabase } from "@dabba/app/provider/database";
import { QueryProvider } from "@dabba/app/provider/query";
import { ServicesContext } from "@dabba/app/provider/services";
import { createTestDatabase } from "@dabba/app/test/database";
import { createFaultySqlite } from "@dabba/app/test/faulty-sqlite";
import { seedBlend, seedCookLog } from "@dabba/app/test/seed";
import { act, waitFor } from "@testing-library/react-native";
import { router, Stack } from "expo-router";
import { renderRouter } from "expo-router/testing-library";
import { useDeleteBlend } from "./blends/queries";
import { getUsage } from "./limits/repository";
import { useFinishLog, useLog, useLogList, useSetRating, useStartCook } from "./logs/queries";
import { useAddPhotos } from "./photos/queries";

jest.mock("@dabba/app/provider/database", () => ({ useDatabase: jest.fn() }));
jest.mock("sonner-native", () => ({ toast: { error: jest.fn() } }));

/** Renders a list route with a log route pushed over it. `hooks` holds their latest results. */
async function renderLogOverList() {
  const connection = createFaultySqlite();
  const database = await createTestDatabase(connection);
  useDatabase.mockReturnValue(database);
  const blend = await seedBlend(database);
  const logId = await seedCookLog(database, blend, { photoPaths: ["a.jpg"] });
  const services = {
    crashReporter: { captureError: jest.fn() },
    notifications: { cancelLogNotifications: jest.fn() },
    photoStorage: { importPhoto: jest.fn(async (uri) => `copy-${uri}`), deletePhotos: jest.fn() },
  };
  const hooks = {};

  await renderRouter({
    _layout: () => (
      <ServicesContext value={services}>
        <QueryProvider>
          <Stack />
        </QueryProvider>
      </ServicesContext>
    ),
    index: function ListRoute() {
      Object.assign(hooks, { logs: useLogList().query.data, startCook: useStartCook() });
      return null;
    },
    log: function LogRoute() {
      Object.assign(hooks, {
        log: useLog(logId).data,
        setRating: useSetRating(logId),
        addPhotos: useAddPhotos(),
        finishLog: useFinishLog(logId),
        deleteBlend: useDeleteBlend(blend.blendId),
      });
      return null;
    },
  });
  await waitFor(() => expect(hooks.logs).toHaveLength(1));
  await act(() => router.push("/log"));
  await waitFor(() => expect(hooks.log).toBeDefined());

  async function runMutation(name, variables = undefined) {
    await act(() => hooks[name].mutate(variables));
    await waitFor(() => expect(hooks[name].status).toMatch(/success|error/));
  }
  return { connection, database, blend, logId, hooks, runMutation, ...services };
}

describe("a rating", () => {
  test("shows before it is stored, and is reverted if the write fails", async () => {
    const { connection, hooks } = await renderLogOverList();
    const write = Promise.withResolvers();
    jest.spyOn(connection, "query").mockReturnValue(write.promise);

    await act(() => hooks.setRating.mutate({ axis: "heat", value: 4 }));
    await waitFor(() => expect(hooks.log.ratings).toEqual({ heat: 4 }));
    await act(() => write.reject(new Error("disk I/O error")));
    await waitFor(() => expect(hooks.log.ratings).toEqual({}));
  });

  test("refetches an unfocused list only when it is focused again", async () => {
    const { hooks, runMutation } = await renderLogOverList();
    await runMutation("setRating", { axis: "heat", value: 4 });
    expect(hooks.logs[0].ratings).toEqual({});

    await act(() => router.back());
    await waitFor(() => expect(hooks.logs[0].ratings).toEqual({ heat: 4 }));
  });
});

test("starts one cook for each visit to a screen, however often it is tapped", async () => {
  const { database, blend, runMutation } = await renderLogOverList();
  const input = { versionId: blend.versionId, servings: 2 };
  await runMutation("startCook", input);
  await runMutation("startCook", input);
  expect(await getUsage(database)).toEqual({ logCount: 2 });

  await act(() => router.back());
  await runMutation("startCook", input);
  expect(await getUsage(database)).toEqual({ logCount: 3 });
});

test("cancels a log's notifications when it is finished", async () => {
  const { logId, notifications, runMutation } = await renderLogOverList();
  await runMutation("finishLog");
  expect(notifications.cancelLogNotifications).toHaveBeenCalledWith([logId]);
});

describe("adding photos", () => {
  test("keeps the earlier ones and stores no row for a failed copy", async () => {
    const { hooks, logId, photoStorage, runMutation } = await renderLogOverList();
    photoStorage.importPhoto.mockResolvedValueOnce("b.jpg").mockRejectedValue(new Error("ENOENT"));
    await runMutation("addPhotos", { logId, uris: ["b.jpg", "c.jpg"] });
    await waitFor(() =>
      expect(hooks.log.photos).toMatchObject([{ path: "a.jpg" }, { path: "b.jpg" }]),
    );
  });

  test("deletes the copy if its row cannot be stored", async () => {
    const { connection, logId, photoStorage, runMutation } = await renderLogOverList();
    connection.failStatements();
    await runMutation("addPhotos", { logId, uris: ["b.jpg"] });
    expect(photoStorage.deletePhotos).toHaveBeenCalledWith(["copy-b.jpg"]);
  });
});

describe("deleting a blend", () => {
  test("deletes its photo files and cancels its notifications", async () => {
    const { logId, notifications, photoStorage, runMutation } = await renderLogOverList();
    await runMutation("deleteBlend");
    expect(photoStorage.deletePhotos).toHaveBeenCalledWith(["a.jpg"]);
    expect(notifications.cancelLogNotifications).toHaveBeenCalledWith([logId]);
  });

  test("keeps the files if the commit fails", async () => {
    const { connection, photoStorage, runMutation } = await renderLogOverList();
    connection.failStatements(/^commit/);
    await runMutation("deleteBlend");
    expect(photoStorage.deletePhotos).not.toHaveBeenCalled();
  });

  test("succeeds and reports the error if a file cannot be deleted", async () => {
    const { crashReporter, hooks, photoStorage, runMutation } = await renderLogOverList();
    photoStorage.deletePhotos.mockRejectedValue(new Error("EACCES"));
    await runMutation("deleteBlend");
    expect(hooks.deleteBlend.status).toBe("success");
    expect(crashReporter.captureError).toHaveBeenCalledWith(new Error("EACCES"));
  });
});
