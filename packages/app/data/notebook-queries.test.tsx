import { useDatabase } from "@dabba/app/provider/database";
import { QueryProvider } from "@dabba/app/provider/query";
import { ServicesContext } from "@dabba/app/provider/services";
import { createTestDatabase } from "@dabba/app/test/database";
import { seedBlend, seedCookLogs } from "@dabba/app/test/seed";
import { QueryClient, QueryObserver, useQueryClient } from "@tanstack/react-query";
import { act, waitFor } from "@testing-library/react-native";
import { router, Stack } from "expo-router";
import { renderRouter } from "expo-router/testing-library";
import { useLog, useLogList } from "./logs/queries";
import { setNote } from "./logs/repository";
import { NOTEBOOK_KEY, refreshQueries } from "./notebook-queries";

jest.mock("@dabba/app/provider/database", () => ({ useDatabase: jest.fn() }));

/** Renders the first page of 13 logs. The route "/log" shows the newest, and "/blank" nothing. */
async function renderLogList() {
  const database = await createTestDatabase();
  useDatabase.mockReturnValue(database);
  const logId = (await seedCookLogs(database, await seedBlend(database), 13)).at(-1);
  const hooks = { renderedNotes: [] };

  await renderRouter({
    _layout: () => (
      <ServicesContext value={{}}>
        <QueryProvider>
          <Stack />
        </QueryProvider>
      </ServicesContext>
    ),
    index: function ListRoute() {
      const { query, loadNextPage } = useLogList();
      Object.assign(hooks, { logs: query.data, loadNextPage, queryClient: useQueryClient() });
      return null;
    },
    log: function LogRoute() {
      hooks.renderedNotes.push(useLog(logId).data?.note);
      return null;
    },
    blank: () => null,
  });
  await waitFor(() => expect(hooks.logs).toHaveLength(12));

  async function writeNote(note) {
    await setNote(database, logId, note);
    await act(() => refreshQueries(hooks.queryClient, NOTEBOOK_KEY));
  }
  return { hooks, writeNote };
}

describe("a log of a cached list", () => {
  test("has its data in the first render", async () => {
    const { hooks } = await renderLogList();
    await act(() => router.push("/log"));
    expect(hooks.renderedNotes[0]).toBe("");
  });

  test("is read again if a write has invalidated the list", async () => {
    const { hooks, writeNote } = await renderLogList();
    await act(() => router.push("/blank"));
    await writeNote("More lemon");

    await act(() => router.push("/log"));

    await waitFor(() => expect(hooks.renderedNotes.at(-1)).toBe("More lemon"));
    expect(hooks.renderedNotes).not.toContain("");
  });
});

describe("loadNextPage", () => {
  test("appends the next page", async () => {
    const { hooks } = await renderLogList();
    await act(() => hooks.loadNextPage());
    expect(hooks.logs).toHaveLength(13);
  });

  test("reads invalidated pages again before it appends", async () => {
    const { hooks, writeNote } = await renderLogList();
    await act(() => router.push("/blank"));
    await writeNote("More lemon");

    await act(() => hooks.loadNextPage());

    expect([hooks.logs.length, hooks.logs[0].note]).toEqual([13, "More lemon"]);
  });
});

test("refreshQueries discards the result of a read that started before it", async () => {
  const queryClient = new QueryClient();
  const read = Promise.withResolvers();
  const queryFn = jest.fn().mockReturnValueOnce(read.promise).mockResolvedValue("after");
  const observer = new QueryObserver(queryClient, { queryKey: NOTEBOOK_KEY, queryFn });
  const unsubscribe = observer.subscribe(() => {});

  refreshQueries(queryClient, NOTEBOOK_KEY);
  read.resolve("before");

  await waitFor(() => expect(observer.getCurrentResult().data).toBe("after"));
  unsubscribe();
  queryClient.clear();
});
