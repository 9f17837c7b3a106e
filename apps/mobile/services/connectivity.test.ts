import { createConnectivity } from "./connectivity";

const mockDevice = { state: undefined, listener: undefined };

// NetInfo's JavaScript runs for real, over a mock of its native module.
jest.mock("@react-native-community/netinfo/lib/commonjs/internal/nativeInterface", () => ({
  configure: () => {},
  getCurrentState: async () => mockDevice.state,
  eventEmitter: {
    addListener(_eventName, listener) {
      mockDevice.listener = listener;
      return { remove: () => {} };
    },
  },
}));

const WIFI = { type: "wifi", isConnected: true };
const CELLULAR = { type: "cellular", isConnected: true };
const NO_NETWORK = { type: "none", isConnected: false };

function emitState(state) {
  mockDevice.state = state;
  mockDevice.listener(state);
}

async function startConnectivity(initialState) {
  mockDevice.state = initialState;
  const connectivity = createConnectivity();
  const listener = jest.fn();
  const unsubscribe = connectivity.addReconnectListener(listener);
  await connectivity.isOnline();
  return { connectivity, listener, unsubscribe };
}

beforeEach(() => {
  globalThis.fetch = jest.fn(async () => ({ status: 204 }));
});

test.each([
  [WIFI, true],
  [NO_NETWORK, false],
  [{ type: "unknown", isConnected: null }, true],
])("maps %j to isOnline %s", async (state, expected) => {
  const { connectivity } = await startConnectivity(state);

  expect(await connectivity.isOnline()).toBe(expected);
});

test("reads a change that the device did not emit", async () => {
  const { connectivity } = await startConnectivity(NO_NETWORK);

  mockDevice.state = WIFI;

  expect(await connectivity.isOnline()).toBe(true);
});

test("reports a reconnection once", async () => {
  const { listener } = await startConnectivity(NO_NETWORK);

  emitState(CELLULAR);
  emitState(WIFI);

  expect(listener).toHaveBeenCalledTimes(1);
});

test("does not report the initial state as a reconnection", async () => {
  const { listener } = await startConnectivity(WIFI);

  expect(listener).not.toHaveBeenCalled();
});

test("stops reporting after unsubscribing", async () => {
  const { listener, unsubscribe } = await startConnectivity(NO_NETWORK);

  unsubscribe();
  emitState(WIFI);

  expect(listener).not.toHaveBeenCalled();
});

test("sends no reachability request", async () => {
  await startConnectivity(WIFI);

  expect(fetch).not.toHaveBeenCalled();
});
