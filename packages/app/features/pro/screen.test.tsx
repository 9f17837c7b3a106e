import { delayMethod } from "@dabba/app/test/billing";
import { seedBlend, seedCookLogs } from "@dabba/app/test/seed";
import { fillField, findButton, pressButton } from "@dabba/mobile/test/interactions";
import { advanceTime, createTestApp } from "@dabba/mobile/test/test-app";
import { screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));

const BUY_LABEL = "Buy Pro · $4.99";
const CODE = "AB12-CD34-EF56-GH78";

async function openPro(url = "/pro") {
  const app = await createTestApp();
  await app.launch(url);
  await findButton(BUY_LABEL);
  return { ...app, ...app.services };
}

async function openProWithStoreOutcome(outcome) {
  const { services, launch } = await createTestApp();
  services.storeClient.outcome = outcome;
  await launch("/pro");
  await screen.findByText("Keep refining");
  return services;
}

async function submitCode(code) {
  await pressButton("Restore with code");
  await fillField("Restore code", code);
  await pressButton("Restore");
}

const findOwnedHeading = () => screen.findByRole("heading", { name: "You have Dabba Pro" });

describe("offer", () => {
  test.each([
    ["/pro?limit=logs", /^You have used all 10 free logs\./],
    ["/pro?limit=versions", /^This blend has used all 3 free versions\./],
  ])("%s shows the limit that was reached", async (url, expected) => {
    await openPro(url);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test("compares the limits", async () => {
    await openPro();

    expect(screen.getByLabelText("Cooking logs: 10 free, unlimited with Pro")).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Versions per blend: 3 free/)).toBeOnTheScreen();
  });

  test("shows a spinner for 20 s, then a timeout", async () => {
    await openProWithStoreOutcome("slow");
    expect(screen.getByRole("button", { name: "Getting the price…" })).toBeBusy();

    await advanceTime(20_000);

    expect(await screen.findByText(/^This is taking too long/)).toBeOnTheScreen();
  });

  test("loads the price on Try again after the store was unavailable", async () => {
    const { storeClient } = await openProWithStoreOutcome("unavailable");
    await screen.findByText(/^Purchases aren't available/);
    storeClient.outcome = "success";

    await pressButton("Try again");

    expect(await findButton(BUY_LABEL)).toBeEnabled();
  });

  test("loads the price when the connection returns", async () => {
    const { services, launch } = await createTestApp();
    services.connectivity.isConnected = false;
    await launch("/pro");
    await screen.findByText("Needs a connection");

    services.connectivity.isConnected = true;

    expect(await findButton(BUY_LABEL)).toBeEnabled();
  });
});

describe("purchase", () => {
  test("shows a restore code that can be copied", async () => {
    await openPro();

    await pressButton(BUY_LABEL);
    await pressButton("Copy code");

    expect(screen.getByText("TEST-0000-0000-0001")).toBeOnTheScreen();
    expect(setStringAsync).toHaveBeenCalledWith("TEST-0000-0000-0001");
  });

  test("disables every action while the payment sheet is open", async () => {
    const { storeClient } = await openPro();
    delayMethod(storeClient, "requestPurchase", 60_000);

    await pressButton(BUY_LABEL);
    await advanceTime(30_000);

    expect(screen.getByRole("button", { name: "Purchasing…" })).toBeDisabled();
    expect(screen.getByRole("button", { name: "Restore purchase" })).toBeDisabled();
    expect(screen.getByRole("button", { name: "Restore with code" })).toBeDisabled();
  });

  test.each([
    ["cancelled", "Cancelled. You weren't charged."],
    ["error", /^The store refused the purchase/],
  ])("offers Buy again when the store outcome is %s", async (outcome, expected) => {
    const { storeClient } = await openPro();
    storeClient.outcome = outcome;

    await pressButton(BUY_LABEL);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: BUY_LABEL })).toBeEnabled();
  });

  test("succeeds on Try again after a timeout", async () => {
    const { storeClient } = await openPro();
    storeClient.outcome = "slow";
    await pressButton(BUY_LABEL);
    await advanceTime(20_000);
    storeClient.outcome = "success";

    await pressButton("Try again");

    expect(await findOwnedHeading()).toBeOnTheScreen();
  });

  test("unlocks Pro when a pending payment is approved", async () => {
    const { storeClient } = await openProWithStoreOutcome("pending");
    await pressButton(BUY_LABEL);
    await screen.findByText(/^Your payment is pending/);

    storeClient.updateTransaction("purchased");

    expect(await findOwnedHeading()).toBeOnTheScreen();
  });

  test("closes after a limit opened it, and the cook continues", async () => {
    const { database, launch } = await createTestApp();
    const blend = await seedBlend(database);
    await seedCookLogs(database, blend, 10);
    await launch(`/blends/${blend.blendId}`);
    await pressButton("Cook with this");

    await pressButton(BUY_LABEL);

    expect(await findButton("Continue")).toBeOnTheScreen();
  });
});

describe("a payment during a server outage", () => {
  async function payDuringOutage() {
    const app = await openPro();
    app.api.outcome = "server-error";
    await pressButton(BUY_LABEL);
    await screen.findByText(/^Your purchase is safe/);
    app.api.outcome = "success";
    return app;
  }

  test("completes on Try again, without the payment sheet", async () => {
    const { storeClient } = await payDuringOutage();
    const requestPurchase = jest.spyOn(storeClient, "requestPurchase");

    await pressButton("Try again");

    expect(await findOwnedHeading()).toBeOnTheScreen();
    expect(requestPurchase).not.toHaveBeenCalled();
  });

  test("completes at the next launch", async () => {
    const { relaunch } = await payDuringOutage();

    await relaunch("/pro");

    expect(await findOwnedHeading()).toBeOnTheScreen();
  });

  test("completes on reconnect", async () => {
    const { connectivity } = await payDuringOutage();

    connectivity.isConnected = false;
    connectivity.isConnected = true;

    expect(await findOwnedHeading()).toBeOnTheScreen();
  });
});

describe("restore", () => {
  test("restores the store account's purchase", async () => {
    const { storeClient } = await openPro();
    storeClient.transaction = { id: "1", state: "purchased", isFinished: true };

    await pressButton("Restore purchase");

    expect(await findOwnedHeading()).toBeOnTheScreen();
  });

  test("reports a store account without a purchase", async () => {
    await openPro();

    await pressButton("Restore purchase");

    expect(await screen.findByText(/^This store account hasn't bought Pro/)).toBeOnTheScreen();
  });

  test("accepts a code in lower case without separators", async () => {
    const { api } = await openPro();
    api.purchases.push({ purchaseId: "1", restoreCode: CODE, isPro: true });

    await submitCode("ab12cd34ef56gh78");

    expect(await findOwnedHeading()).toBeOnTheScreen();
    expect(screen.getByText(CODE)).toBeOnTheScreen();
  });

  test.each([
    [CODE, /^That code doesn't match a purchase/],
    ["AB12-CD34", "A code has 16 letters and digits"],
  ])("keeps the rejected code %s in the field", async (code, expected) => {
    await openPro();

    await submitCode(code);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
    expect(screen.getByLabelText("Restore code")).toHaveDisplayValue(code);
  });

  test("needs a connection for a code", async () => {
    const { connectivity } = await openPro();
    connectivity.isConnected = false;

    await submitCode(CODE);

    expect(await screen.findByText("Needs a connection")).toBeOnTheScreen();
  });
});
