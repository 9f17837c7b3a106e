import { ThemeScope } from "@dabba/ui/theme/theme-scope";
import { DateTimePicker } from "@expo/ui/community/datetime-picker";
import { render } from "@testing-library/react-native";
import { Platform } from "react-native";
import { DatePicker } from "./date-picker";

jest.mock("@expo/ui/community/datetime-picker", () => ({ DateTimePicker: jest.fn(() => null) }));

async function renderDatePicker() {
  const handlers = { onChange: jest.fn(), onClose: jest.fn() };
  await render(
    <ThemeScope scheme="dark">
      <DatePicker
        accessibilityLabel="Opened on"
        value="2026-01-01"
        maximumDate="2026-06-30"
        {...handlers}
      />
    </ThemeScope>,
  );
  return { ...handlers, nativeProps: DateTimePicker.mock.lastCall[0] };
}

it("passes both dates in the local time zone", async () => {
  const { nativeProps } = await renderDatePicker();

  expect(nativeProps.value).toEqual(new Date(2026, 0, 1));
  expect(nativeProps.maximumDate).toEqual(new Date(2026, 5, 30, 23, 59, 59, 999));
});

it.each([0, 23])("reports a selection at hour %i as its local calendar date", async (hour) => {
  const { nativeProps, onChange } = await renderDatePicker();

  nativeProps.onValueChange({}, new Date(2026, 2, 8, hour, 30));

  expect(onChange).toHaveBeenCalledWith("2026-03-08");
});

it("closes after a selection on Android only", async () => {
  const { nativeProps, onClose } = await renderDatePicker();

  nativeProps.onValueChange({}, new Date(2026, 2, 8));

  expect(onClose).toHaveBeenCalledTimes(Platform.select({ android: 1, ios: 0 }));
});

it("closes without a change when it is dismissed", async () => {
  const { nativeProps, onChange, onClose } = await renderDatePicker();

  nativeProps.onDismiss();

  expect(onClose).toHaveBeenCalledTimes(1);
  expect(onChange).not.toHaveBeenCalled();
});

it("follows the app's colour scheme", async () => {
  const { nativeProps } = await renderDatePicker();

  expect(nativeProps).toMatchObject({ themeVariant: "dark", accentColor: "#9BCB9A" });
});
