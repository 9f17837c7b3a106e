import { getUsage } from "@dabba/app/data/limits/repository";
import { seedBlend } from "@dabba/app/test/seed";
import { buildSpiceLine } from "@dabba/domain/test/builders";
import { fireEvent, screen } from "@testing-library/react-native";
import { findButton, pressButton, pressControl } from "../interactions";
import { createTestApp } from "../test-app";

test("aged and out-of-stock spices are flagged, and Continue still creates the log", async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 10, 12) });
  const { database, launch } = await createTestApp();
  await seedBlend(database, {
    spices: [buildSpiceLine({ name: "Turmeric" }), buildSpiceLine({ name: "Cumin" })],
  });
  await launch("/stock");
  await pressButton("Add 2 spices from my blends");
  await pressButton(/^Turmeric/);
  await pressButton(/^Opened on/);
  await fireEvent.changeText(screen.getByLabelText("Opened date"), "2026-06-24");
  await pressButton("Done");
  await pressControl("switch", "Cumin in stock");

  await pressControl("tab", "Blends");
  await pressButton(/^Weeknight curry/);
  await pressButton("Cook with this");

  expect(await screen.findByLabelText("Turmeric: Opened 200 days ago")).toBeOnTheScreen();
  expect(screen.getByLabelText("Cumin: Out of stock")).toBeOnTheScreen();

  await pressButton("Continue");

  expect(await findButton("Mark finished")).toBeOnTheScreen();
  expect(await getUsage(database)).toEqual({ logCount: 1 });
});
