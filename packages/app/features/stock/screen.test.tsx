import { listStock } from "@dabba/app/data/stock/repository";
import { seedBlend, seedStockItem } from "@dabba/app/test/seed";
import { buildSpiceLine } from "@dabba/domain/test/builders";
import { fillField, findButton, pressButton, pressControl } from "@dabba/mobile/test/interactions";
import { advanceTime, createTestApp } from "@dabba/mobile/test/test-app";
import { fireEvent, screen } from "@testing-library/react-native";

const AGED_TURMERIC = { name: "Turmeric", openedOn: "2026-06-24" };

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 10, 23, 58) }));

async function openStock(items = []) {
  const app = await createTestApp();
  for (const item of items) await seedStockItem(app.database, item);
  await app.launch("/stock");
  return app;
}

describe("list", () => {
  test("orders spices as out of stock, aged, then ready", async () => {
    await openStock([{ name: "Bay leaf" }, AGED_TURMERIC, { name: "Zira", inStock: false }]);

    const rows = await screen.findAllByRole("button", { name: /opened/i });

    expect(rows.map((row) => row.props.accessibilityLabel)).toEqual([
      "Zira, Out of stock, No opened date",
      "Turmeric, Aged, Opened 24 Jun · 200 days",
      "Bay leaf, No opened date",
    ]);
  });

  test("counts the spices that are out of stock or aged", async () => {
    await openStock([{ name: "Bay leaf" }, AGED_TURMERIC, { name: "Zira", inStock: false }]);

    expect(await screen.findByText("3 spices · 2 need attention")).toBeOnTheScreen();
  });

  test("marks a spice aged when it passes the threshold at midnight", async () => {
    await openStock([{ openedOn: "2026-07-14" }]);
    await findButton("Cumin, Opened 14 Jul · 180 days");

    await advanceTime(180_000);

    expect(await findButton("Cumin, Aged, Opened 14 Jul · 181 days")).toBeOnTheScreen();
  });

  test("shares the out-of-stock and aged spices as text", async () => {
    const { services } = await openStock([{ name: "Bay leaf" }, AGED_TURMERIC, { inStock: false }]);

    await pressButton("Shopping list");

    expect(services.shareSheet.sharedTexts).toEqual([
      "Spices to buy\n- Cumin\n- Turmeric (opened 200 days ago)",
    ]);
  });

  test("adds the spices of existing blends from the empty state", async () => {
    const { database, launch } = await createTestApp();
    await seedBlend(database, { spices: [buildSpiceLine(), buildSpiceLine({ name: "Fennel" })] });
    await launch("/stock");

    await pressButton("Add 2 spices from my blends");

    expect(await screen.findByText("2 spices · all ready")).toBeOnTheScreen();
  });
});

describe("in-stock switch", () => {
  test("marks a spice out of stock without a prompt", async () => {
    await openStock([{}]);

    await pressControl("switch", "Cumin in stock");

    expect(await findButton("Cumin, Out of stock, No opened date")).toBeOnTheScreen();
    expect(screen.queryByText("Cumin is back in stock")).toBeNull();
  });

  test.each([
    ["Opened today", "2027-01-10"],
    ["Not opened yet", null],
    ["Keep 24 Jun 2026", "2026-06-24"],
  ])("restocking with %s stores openedOn %s", async (choice, openedOn) => {
    const { database } = await openStock([{ ...AGED_TURMERIC, inStock: false }]);

    await pressControl("switch", "Turmeric in stock");
    await pressButton(choice);

    expect(await listStock(database)).toMatchObject([{ inStock: true, openedOn }]);
  });
});

describe("form", () => {
  test("adds a suggested spice with a date and a note", async () => {
    await openStock();

    await pressButton("Add spice");
    await fillField("Name", "haldi");
    await pressButton("Turmeric");
    await pressButton("Opened on, Choose a date");
    await fireEvent.changeText(screen.getByLabelText("Opened date"), "2027-01-03");
    await fillField("Note", "Lakadong");
    await pressButton("Done");

    expect(await findButton("Turmeric, Opened 3 Jan · 7 days, Lakadong")).toBeOnTheScreen();
  });

  test.each([
    ["Opened today", "Turmeric, Opened today"],
    ["Clear the date", "Turmeric, No opened date"],
  ])("replaces the stored date with %s", async (action, expectedRow) => {
    await openStock([AGED_TURMERIC]);

    await pressButton(/^Turmeric/);
    await pressButton(action);
    await pressButton("Done");

    expect(await findButton(expectedRow)).toBeOnTheScreen();
  });

  test.each(["Add spice", "Cumin, No opened date"])(
    "rejects a duplicate name in the form opened by %s",
    async (buttonName) => {
      await openStock([{}, { name: "Épazote" }]);

      await pressButton(buttonName);
      await fillField("Name", " épazote ");
      await pressButton("Done");

      expect(await screen.findByRole("alert")).toHaveTextContent(
        "This spice is already in your stock",
      );
    },
  );

  test("keeps the input when the save fails", async () => {
    const { sqlite } = await openStock();
    await pressButton("Add spice");
    await fillField("Name", "Kalpasi");

    sqlite.failStatements();
    await pressButton("Done");

    expect(await screen.findByText("Couldn't save the spice.")).toBeOnTheScreen();
    expect(screen.getByDisplayValue("Kalpasi")).toBeOnTheScreen();
  });

  test("deletes a spice after a confirmation", async () => {
    await openStock([{}]);

    await pressButton(/^Cumin/);
    await pressButton("Delete");
    await pressButton("Delete spice");

    expect(await screen.findByText("No spices yet")).toBeOnTheScreen();
  });
});
