import { changeAppState } from "@dabba/mobile/test/app-state";
import { fillField, pressButton, pressControl } from "@dabba/mobile/test/interactions";
import { advanceTime, createTestApp } from "@dabba/mobile/test/test-app";
import { act, screen } from "@testing-library/react-native";
import Constants from "expo-constants";

const MESSAGE = "The chart is blank";

async function openFeedback() {
  Constants.expoConfig.version = "1.2.0";
  const app = await createTestApp();
  await app.launch("/feedback");
  return { ...app, ...app.services };
}

async function sendMessage(text = MESSAGE) {
  await fillField("Message", text);
  await pressButton("Send");
}

describe("form", () => {
  test("sends the category, text and app version", async () => {
    const { api } = await openFeedback();

    await pressControl("radio", "Bug report");
    await sendMessage(` ${MESSAGE}\n`);

    await screen.findByText("Sent");
    expect(api.receivedFeedback).toMatchObject([
      { category: "bug", text: MESSAGE, appVersion: "1.2.0" },
    ]);
  });

  test("clears the text after sending", async () => {
    await openFeedback();

    await sendMessage();

    await screen.findByText("Sent");
    expect(screen.getByLabelText("Message")).toHaveDisplayValue("");
  });

  test("omits the app version when its switch is off", async () => {
    const { api } = await openFeedback();

    await pressControl("switch", "Attach app version");
    await sendMessage();

    await screen.findByText("Sent");
    expect(api.receivedFeedback[0]).not.toHaveProperty("appVersion");
  });

  test("counts an emoji as one character", async () => {
    await openFeedback();

    await fillField("Message", "More 🍛");

    expect(screen.getByText("6 of 2,000 characters")).toBeOnTheScreen();
  });

  test.each([
    [9, "Write at least 10 characters"],
    [2_001, "Use 2,000 characters or fewer"],
  ])("rejects %i characters and keeps them", async (characterCount, expected) => {
    await openFeedback();
    const text = "a".repeat(characterCount);

    await sendMessage(text);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
    expect(screen.getByLabelText("Message")).toHaveDisplayValue(text);
  });

  test("sends one report on a double tap", async () => {
    const { api } = await openFeedback();
    await fillField("Message", MESSAGE);
    const { onClick } = screen.getByRole("button", { name: "Send" }).props;

    await act(() => {
      onClick({ nativeEvent: {} });
      onClick({ nativeEvent: {} });
    });

    await screen.findAllByText("Sent");
    expect(api.receivedFeedback).toHaveLength(1);
  });

  test("keeps the text when it cannot be saved", async () => {
    const { sqlite } = await openFeedback();
    sqlite.failStatements(/^insert into "feedback_items"/);

    await sendMessage();

    expect(await screen.findByText("Couldn't save your feedback.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Message")).toHaveDisplayValue(MESSAGE);
  });

  test("keeps unsent text after Back and Keep editing", async () => {
    await openFeedback();
    await fillField("Message", MESSAGE);

    await pressButton("Back");
    await pressButton("Keep editing");

    expect(screen.getByLabelText("Message")).toHaveDisplayValue(MESSAGE);
  });

  test("closes after Back and Discard", async () => {
    await openFeedback();
    await fillField("Message", MESSAGE);

    await pressButton("Back");
    await pressButton("Discard");

    expect(await screen.findByText("No blends yet")).toBeOnTheScreen();
  });
});

describe("a queued report", () => {
  async function sendDuringOutage() {
    const { api } = await openFeedback();
    api.outcome = "server-error";
    await sendMessage();
    await screen.findByText("Queued");
    return api;
  }

  test("is sent on reconnect", async () => {
    const { connectivity } = await openFeedback();
    connectivity.isConnected = false;
    await sendMessage();
    await screen.findByText("Queued");

    connectivity.isConnected = true;

    expect(await screen.findByText("Sent")).toBeOnTheScreen();
  });

  test("is retried after a short outage", async () => {
    const api = await sendDuringOutage();

    api.outcome = "success";
    await advanceTime(5_000);

    expect(await screen.findByText("Sent")).toBeOnTheScreen();
  });

  test("is sent on foreground after a long outage", async () => {
    const api = await sendDuringOutage();
    await advanceTime(60_000);

    api.outcome = "success";
    await changeAppState("active");

    expect(await screen.findByText("Sent")).toBeOnTheScreen();
  });
});

describe("a failed report", () => {
  async function sendRejectedMessage() {
    const { api } = await openFeedback();
    api.outcome = "client-error";
    await sendMessage();
    await screen.findByText("Failed");
    api.outcome = "success";
    return api;
  }

  test("is replaced when it is edited and sent again", async () => {
    const api = await sendRejectedMessage();

    await pressButton("Edit and send again");
    expect(screen.getByLabelText("Message")).toHaveDisplayValue(MESSAGE);
    await sendMessage("The pie chart is blank");

    await screen.findByText("Sent");
    expect(screen.queryByText("Failed")).not.toBeOnTheScreen();
    expect(api.receivedFeedback).toMatchObject([{ text: "The pie chart is blank" }]);
  });

  test("stays when editing stops and another report is sent", async () => {
    await sendRejectedMessage();
    await pressButton("Edit and send again");

    await pressButton("Stop editing");
    await sendMessage("Please add a timer");

    await screen.findByText("Sent");
    expect(screen.getByText(MESSAGE)).toBeOnTheScreen();
  });

  test("does not replace unsent text without a confirmation", async () => {
    await sendRejectedMessage();
    await fillField("Message", "Please add a timer");

    await pressButton("Edit and send again");

    expect(await screen.findByText("Discard your message?")).toBeOnTheScreen();
  });
});
