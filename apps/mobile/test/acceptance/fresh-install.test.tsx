import { screen } from "@testing-library/react-native";
import { pressButton } from "../interactions";
import { createTestApp } from "../test-app";

test("a fresh install shows the guide, and Skip opens the empty blend list", async () => {
  const { launch } = await createTestApp({ guideDone: false });
  await launch();
  expect(await screen.findByRole("heading", { name: "Write your blend" })).toBeOnTheScreen();

  await pressButton("Skip");

  expect(await screen.findByText("No blends yet")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Create a blend" })).toBeOnTheScreen();
});
