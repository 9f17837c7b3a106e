import { act } from "@testing-library/react-native";
import { AppState, type AppStateStatus } from "react-native";
import { advanceTime } from "./test-app";

/** Calls the `AppState` listeners that are still subscribed. React Native's mock only records them. */
export async function changeAppState(state: AppStateStatus) {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const activeCalls = calls.filter(
    (_, index) => results[index].value.remove.mock.calls.length === 0,
  );
  await act(async () => {
    for (const [eventName, listener] of activeCalls) if (eventName === "change") listener(state);
  });
  await advanceTime();
}
