import { onlineManager } from "@tanstack/react-query";
import { screen } from "@testing-library/react-native";
import { addSpice, changeAmount } from "../editor-interactions";
import { fillField, pressButton, pressControl } from "../interactions";
import { createTestApp } from "../test-app";

async function cookAndRate(ratingLabel: string) {
  await pressButton("Cook with this");
  await pressButton("Continue");
  await pressButton("Mark finished");
  await pressControl("radio", ratingLabel);
}

test("creates, cooks, rates, improves and compares a blend with the network off", async () => {
  const { services, launch } = await createTestApp();
  services.connectivity.isConnected = false;
  // A query or mutation in the default network mode would now pause.
  onlineManager.setOnline(false);
  await launch();

  await pressButton(/^Create/);
  await fillField("Name", "Weeknight curry");
  await addSpice("Cumin", "1", "tsp");
  await pressButton("Save");
  await cookAndRate("Heat 3");
  await pressButton("Improve from this log");
  await changeAmount("Cumin 1 tsp", "2");
  await pressButton(/^Save/);
  await cookAndRate("Heat 5");

  expect(await screen.findByText("Heat medium → very hot")).toBeOnTheScreen();
  expect(screen.getByText("Cumin +1 tsp")).toBeOnTheScreen();
});
