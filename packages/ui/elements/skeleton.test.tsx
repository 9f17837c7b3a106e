import { act, render, screen } from "@testing-library/react-native";
import { Skeleton } from "./skeleton";

beforeEach(() => jest.useFakeTimers());

test("shows nothing for a read of under 200 ms", async () => {
  await render(<Skeleton />);
  await act(() => jest.advanceTimersByTime(199));
  expect(screen.queryByRole("progressbar")).toBeNull();
});

test("appears after 200 ms", async () => {
  await render(<Skeleton />);
  await act(() => jest.advanceTimersByTime(200));
  expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
});
