import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { render } from "@testing-library/react-native";
import { Platform } from "react-native";
import { TimePicker } from "../../views/components/TimePicker";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const createPicker = () => (
  <TimePicker value={new Date(0)} onChange={jest.fn()} onClose={jest.fn()} />
);

test("Android opens its dialog once, however often the screen renders, and iOS opens none", () => {
  render(createPicker()).rerender(createPicker());

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(Platform.OS === "android" ? 1 : 0);
});
