import { screen } from "@testing-library/react-native";
import { fillField, pressButton } from "../interactions";
import { createTestApp } from "../test-app";

test("feedback written in airplane mode is queued, and sent at the next launch", async () => {
  const { services, launch } = await createTestApp();
  services.connectivity.isConnected = false;
  await launch("/feedback");

  await fillField("Message", "Please add a shopping list");
  await pressButton("Send");
  expect(await screen.findByText("Queued")).toBeOnTheScreen();

  // The app ends first, so that the launch sends the report and not the reconnection.
  await screen.unmount();
  services.connectivity.isConnected = true;
  await launch("/feedback");

  expect(await screen.findByText("Sent")).toBeOnTheScreen();
  expect(services.api.receivedFeedback).toMatchObject([{ text: "Please add a shopping list" }]);
});
