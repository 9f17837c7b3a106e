import { findLog } from "@dabba/app/data/logs/detail-repository";
import { seedBlend, seedCookLog, seedVersion } from "@dabba/app/test/seed";
import { changeAppState } from "@dabba/mobile/test/app-state";
import { fillField, findButton, pressButton, pressControl } from "@dabba/mobile/test/interactions";
import { advanceTime, createTestApp } from "@dabba/mobile/test/test-app";
import { fireEvent, screen } from "@testing-library/react-native";

const DECEMBER_27 = new Date(2024, 11, 27, 19).getTime();

/** Opens a log. With `previousLog`, the blend also has an earlier one, cooked on 27 Dec 2024. */
async function openLog({ previousLog, ...overrides } = {}) {
  const app = await createTestApp();
  const blend = await seedBlend(app.database);
  if (previousLog)
    await seedCookLog(app.database, blend, { cookedAt: DECEMBER_27, ...previousLog });
  const logId = await seedCookLog(app.database, blend, overrides);
  await app.launch(`/logs/${logId}`);
  await screen.findByRole("tab", { name: "Result" });
  return { ...app, ...app.services, blend, readLog: () => findLog(app.database, logId) };
}

describe("status", () => {
  test("a cooking log opens on Recipe", async () => {
    await openLog({ status: "cooking" });

    expect(screen.getByRole("tab", { name: "Recipe" })).toBeSelected();
  });

  test("Back to cooking returns a finished log to its checklist", async () => {
    await openLog({ status: "finished" });

    await pressButton("More actions");
    await pressButton("Back to cooking");

    expect(await screen.findByRole("checkbox", { name: "Cumin 1 tsp" })).toBeOnTheScreen();
  });

  test("Mark finished moves to Result and offers Improve", async () => {
    await openLog({ status: "cooking" });

    await pressButton("Mark finished");

    expect(await findButton("Improve from this log")).toBeOnTheScreen();
    expect(screen.getByRole("tab", { name: "Result" })).toBeSelected();
  });

  test("Improve opens Pro at the version limit", async () => {
    const { database, blend } = await openLog();
    await seedVersion(database, blend);
    await seedVersion(database, blend);

    await pressButton("Improve from this log");

    expect(await findButton(/^Buy Pro/)).toBeOnTheScreen();
  });
});

describe("ratings and comparison", () => {
  test("pressing the selected level clears the rating", async () => {
    const { readLog } = await openLog({ ratings: { heat: 4, aroma: 2 } });

    await pressControl("radio", "Heat 4");

    expect((await readLog()).ratings).toEqual({ aroma: 2 });
  });

  test("a rating that cannot be stored is reverted with a message", async () => {
    const { sqlite } = await openLog();
    sqlite.failStatements();

    await pressControl("radio", "Heat 4");

    expect(await screen.findByText("Couldn't save the rating.")).toBeOnTheScreen();
    expect(screen.getByRole("radio", { name: "Heat 4" })).not.toBeChecked();
  });

  test("marks the previous log's rating", async () => {
    await openLog({ previousLog: { ratings: { heat: 3 } } });

    expect(screen.getByHintText("Last time's rating")).toHaveAccessibleName("Heat 3");
  });

  test("lists a new rating among the changes, with the compared log's date", async () => {
    await openLog({ previousLog: { ratings: { heat: 3 } } });

    await pressControl("radio", "Heat 4");

    expect(screen.getByText("Heat medium → hot")).toBeOnTheScreen();
    expect(screen.getByText("27 Dec 2024")).toBeOnTheScreen();
  });

  test("a first cook shows no comparison", async () => {
    await openLog();

    expect(screen.getByText("First cook of this blend")).toBeOnTheScreen();
    expect(screen.queryByRole("radio", { name: "Better" })).toBeNull();
  });

  test("the comparison result toggles", async () => {
    const { readLog } = await openLog({ previousLog: {} });

    await pressControl("radio", "Better");
    expect((await readLog()).comparisonResult).toBe("better");

    await pressControl("radio", "Better");
    expect((await readLog()).comparisonResult).toBeNull();
  });

  test("stores the best log", async () => {
    const { readLog } = await openLog();

    await pressControl("checkbox", "My best so far");

    expect((await readLog()).isBest).toBe(true);
  });
});

describe("note", () => {
  test.each([
    ["after a pause in typing", () => advanceTime(400)],
    ["when the app enters the background", () => changeAppState("background")],
    ["on leaving the screen", () => pressButton("Back")],
  ])("is stored %s", async (_, triggerSave) => {
    const { readLog } = await openLog();
    await fillField("Note", "Less chilli");

    await triggerSave();

    expect((await readLog()).note).toBe("Less chilli");
  });

  test("does not stop Back from closing the screen once it is stored", async () => {
    await openLog();
    await fillField("Note", "Less chilli");

    await pressButton("Back");

    expect(screen.queryByLabelText("Note")).toBeNull();
  });

  test("survives a failed write and a change of tab, and is stored on retry", async () => {
    const { sqlite, readLog } = await openLog();
    sqlite.failStatements();
    await fillField("Note", "Less chilli");
    await advanceTime(400);
    await pressControl("tab", "Recipe");
    await pressControl("tab", "Result");

    sqlite.clearFault();
    await pressButton("Try again");

    expect((await readLog()).note).toBe("Less chilli");
  });

  test("blocks leaving while it cannot be stored", async () => {
    const { sqlite } = await openLog();
    sqlite.failStatements();
    await fillField("Note", "Less chilli");

    await pressButton("Back");
    await pressButton("Keep editing");

    expect(screen.getByLabelText("Note")).toHaveDisplayValue("Less chilli");
  });

  test("over 2,000 characters shows an error and is not truncated", async () => {
    await openLog();

    await fillField("Note", "a".repeat(2_001));

    expect(screen.getByRole("alert")).toHaveTextContent("Use 2,000 characters or fewer");
    expect(screen.getByText("2,001 of 2,000")).toBeOnTheScreen();
  });

  test("keeps the stored text when invalid changes are discarded", async () => {
    const { readLog } = await openLog({ note: "Good" });
    await fillField("Note", "a".repeat(2_001));

    await pressButton("Back");
    await pressButton("Discard");

    expect(screen.queryByLabelText("Note")).toBeNull();
    expect((await readLog()).note).toBe("Good");
  });

  test("does not keep a deleted log's screen open", async () => {
    await openLog();
    await fillField("Note", "a".repeat(2_001));

    await deleteLog();

    expect(await screen.findByRole("heading", { name: "Blends" })).toBeOnTheScreen();
  });
});

describe("photos", () => {
  async function addPhotos(sourceLabel = "Choose from library") {
    await pressButton("Add photo");
    await pressButton(sourceLabel);
  }

  test("accepts no more than six", async () => {
    const { photoPicker } = await openLog({ photoPaths: ["photos/first.jpg"] });
    photoPicker.uris = Array(9).fill("file:///picker/curry.jpg");

    await addPhotos();

    expect(await screen.findByText("6 of 6")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Add photo" })).toBeNull();
  });

  test("a cancelled picker changes nothing", async () => {
    const { photoPicker, readLog } = await openLog();
    photoPicker.outcome = "cancelled";

    await addPhotos();

    expect((await readLog()).photos).toEqual([]);
  });

  test("a picker failure shows a message", async () => {
    const { photoPicker } = await openLog();
    photoPicker.outcome = "error";

    await addPhotos();

    expect(await screen.findByText("Couldn't get the photo.")).toBeOnTheScreen();
  });

  test("a denied camera permission offers the system settings", async () => {
    const { permissions, systemSettings } = await openLog();
    permissions.camera = "denied";

    await addPhotos("Take a photo");
    await screen.findByText("Dabba can't use the camera");
    await pressButton("Open settings");

    expect(systemSettings.openCount).toBe(1);
  });

  test("the viewer removes the shown photo and its file", async () => {
    const { photoPicker, photoStorage } = await openLog();
    photoPicker.uris = ["file:///picker/curry.jpg", "file:///picker/dal.jpg"];
    await addPhotos();

    await pressButton("View photo 2");
    await pressButton("Remove photo");
    await pressButton("Remove");

    expect(await screen.findByText("1 of 6")).toBeOnTheScreen();
    expect([...photoStorage.files.keys()]).toEqual(["photos/imported-1.jpg"]);
  });
});

describe("menu", () => {
  test("changing the cook date keeps the time of day", async () => {
    const { readLog } = await openLog({ cookedAt: DECEMBER_27 });

    await pressButton("More actions");
    await pressButton("Change cook date");
    await fireEvent.changeText(screen.getByLabelText("Choose the cook date"), "2024-12-20");
    await pressButton("Save date");

    expect(await screen.findByText(/^Fri 20 Dec 2024/)).toBeOnTheScreen();
    expect((await readLog()).cookedAt).toBe(new Date(2024, 11, 20, 19).getTime());
  });

  test("opens the blend at the log's version", async () => {
    const { database, blend } = await openLog();
    await seedVersion(database, blend);

    await pressButton("More actions");
    await pressButton("Open blend");

    expect(await screen.findByText("Version 1")).toBeOnTheScreen();
  });

  test("deleting the log closes the screen", async () => {
    const { readLog } = await openLog();

    await deleteLog();

    expect(await readLog()).toBeNull();
    expect(await screen.findByRole("heading", { name: "Blends" })).toBeOnTheScreen();
  });
});

async function deleteLog() {
  await pressButton("More actions");
  await pressButton("Delete log");
  await screen.findByText("Delete this log?");
  await pressButton("Delete log");
}
