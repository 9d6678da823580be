import { afterEach, expect, jest } from "@jest/globals";
import { setUpTests } from "react-native-reanimated";

setUpTests();

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

// Android's pickers are native dialogs: a test answers one with the library's `mockAndroidDialogDateChange`.
for (const name of ["DatePicker", "TimePicker", "MaterialDatePicker", "MaterialTimePicker"]) {
  jest.doMock(`@react-native-community/datetimepicker/src/specs/NativeModule${name}`, () => ({
    open: jest.fn(),
    dismiss: jest.fn(),
  }));
}

// Nothing is laid out under Jest, so lists are given a phone's size to fill.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(64),
  };
});

// React reports misuse, such as an update outside `act`, only on the console.
const consoleError = jest.spyOn(console, "error");
afterEach(() => expect(consoleError.mock.calls.splice(0)).toEqual([]));
