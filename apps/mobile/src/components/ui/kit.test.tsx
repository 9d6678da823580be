import { zodResolver } from "@hookform/resolvers/zod";
import { mockAndroidDialogDateChange } from "@react-native-community/datetimepicker/jest";
import { createNavigationContainerRef, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { DeviceEventEmitter, KeyboardAvoidingView, Platform, ScrollView, TextInput } from "react-native";
import { z } from "zod";
import {
  Button,
  confirm,
  DateField,
  FormNumber,
  KitProvider,
  MultiSelectField,
  QuantityStepper,
  Screen,
  SelectField,
  Sheet,
  TextField,
  useLeaveGuard,
} from "@/components/ui";

const show = (element) => render(element, { wrapper: KitProvider });
const press = (name, role = "button") => fireEvent.press(screen.getByRole(role, { name }));
const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

function Controlled({ as: Control, initial, ...props }) {
  const [value, setValue] = useState(initial);
  return <Control {...props} value={value} onChange={setValue} />;
}

test("the stepper stops at its limits and says which", () => {
  const onLimit = jest.fn();
  show(<Controlled as={QuantityStepper} label="Units" initial={2} max={3} onLimit={onLimit} />);
  press("Increase Units");
  expect(onLimit).not.toHaveBeenCalled();
  press("Increase Units");
  expect(screen.getByLabelText("Units")).toHaveDisplayValue("3");
  type("Units", "1");
  press("Decrease Units");
  expect(screen.getByLabelText("Units")).toHaveDisplayValue("1");
  type("Units", "40");
  expect(screen.getByLabelText("Units")).toHaveDisplayValue("3");
  expect(onLimit.mock.calls).toEqual([["max"], ["min"], ["max"]]);
});

test("the stepper keeps its number when left empty or given letters", () => {
  show(<Controlled as={QuantityStepper} label="Units" initial={2} max={9} />);
  type("Units", "x");
  type("Units", "");
  fireEvent(screen.getByLabelText("Units"), "blur");
  expect(screen.getByLabelText("Units")).toHaveDisplayValue("2");
});

const towns = ["Ávila", "Burgos", "Cádiz", "Girona", "Huesca", "Jaén", "León", "Lugo", "Málaga"].map((label) => ({
  value: label,
  label,
}));

test("a long select is searched whatever the accents, and closes on a choice", async () => {
  show(<Controlled as={SelectField} label="Town" initial={null} options={towns} />);
  press("Town: Choose");
  type("Search", "MALA");
  await waitFor(() => expect(screen.getAllByRole("radio")).toHaveLength(1));
  press("Málaga", "radio");
  expect(screen.getByRole("button", { name: "Town: Málaga" })).toBeOnTheScreen();
  expect(screen.queryByRole("radio")).toBeNull();
});

test("a multiple select keeps the order of choosing", () => {
  show(<Controlled as={MultiSelectField} label="Towns" initial={["Burgos"]} options={towns.slice(0, 3)} />);
  press("Towns: Burgos");
  for (const town of ["Cádiz", "Ávila", "Burgos"]) press(town, "checkbox");
  press("Done");
  expect(screen.getByRole("button", { name: "Towns: Cádiz, Ávila" })).toBeOnTheScreen();
});

test.each([
  ["Delete", true],
  ["Cancel", false],
])("a question over a sheet is asked once, and %s answers %s", async (button, expected) => {
  show(<Sheet open title="Entry" onClose={jest.fn()} />);
  let answer;
  act(() => void (answer = confirm({ title: "Delete it?", confirmLabel: "Delete" })));
  press(button);
  expect(await answer).toBe(expected);
  expect(screen.queryByText("Delete it?")).toBeNull();
});

test("the date field gives the calendar day that was picked", async () => {
  show(<Controlled as={DateField} label="Expiry" initial="2027-01-06" />);
  const picked = new Date(2027, 1, 28, 23, 30);
  if (Platform.OS === "android") mockAndroidDialogDateChange(picked);
  press("Expiry: 6 Jan 2027");
  if (Platform.OS === "ios") {
    fireEvent(screen.UNSAFE_getByProps({ display: "inline" }), "valueChange", {}, picked);
    press("Done");
  }
  expect(await screen.findByRole("button", { name: "Expiry: 28 Feb 2027" })).toBeOnTheScreen();
});

test("a number takes a decimal comma, and a whole number no separator", async () => {
  const onSave = jest.fn();
  function Form() {
    const { control, handleSubmit } = useForm({ resolver: zodResolver(z.object({ lat: z.number(), units: z.int() })) });
    return (
      <>
        <FormNumber control={control} name="lat" label="Latitude" decimal signed />
        <FormNumber control={control} name="units" label="Units" />
        <Button label="Save" onPress={handleSubmit((values) => onSave(values))} />
      </>
    );
  }
  show(<Form />);
  type("Latitude", "-12,50");
  type("Units", "1,000");
  press("Save");
  await screen.findByText("Enter a whole number, with no separators");
  expect(screen.getByLabelText("Latitude")).toHaveDisplayValue("-12,50");
  type("Units", "1000");
  press("Save");
  await waitFor(() => expect(onSave).toHaveBeenCalledWith({ lat: -12.5, units: 1000 }));
});

test("a changed form is left only once that is confirmed", async () => {
  const Stack = createNativeStackNavigator();
  const navigation = createNavigationContainerRef();
  const Home = () => <Screen title="Home" />;
  function Form() {
    useLeaveGuard(true);
    return <Screen title="Form" />;
  }
  show(
    <NavigationContainer ref={navigation}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home" component={Home} />
        <Stack.Screen name="Form" component={Form} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  expect(screen.queryByRole("button", { name: "Back" })).toBeNull();
  act(() => navigation.navigate("Form"));
  press("Back");
  await act(async () => press("Keep editing"));
  expect(navigation.getCurrentRoute().name).toBe("Form");
  press("Back");
  await act(async () => press("Discard"));
  expect(navigation.getCurrentRoute().name).toBe("Home");
});

test("the keyboard lifts a screen's main action, and the focused field is scrolled clear of it", async () => {
  show(
    <Screen testID="screen" footer={<Button label="Save" onPress={jest.fn()} />}>
      <Controlled as={TextField} label="Note" initial="" />
    </Screen>,
  );
  const layout = { x: 0, y: 0, width: 375, height: 667 };
  const frame = screen.UNSAFE_getByType(KeyboardAvoidingView).children[0];
  await act(async () => frame.props.onLayout({ persist: jest.fn(), nativeEvent: { layout } }));
  // Jest lays nothing out. These are a field from 500 to 600, in a scroll view of which 220 is left.
  const scroll = screen.UNSAFE_getByType(ScrollView).instance;
  scroll.getNativeScrollRef = () => ({ measure: (answer) => answer(0, 0, 375, 220) });
  const field = { measureLayout: (_viewport, answer) => answer(0, 500, 375, 100) };
  const focused = jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValue(field);

  const keyboard = { duration: 0, endCoordinates: { screenX: 0, screenY: 367, width: 375, height: 300 } };
  await act(async () =>
    ["keyboardWillShow", "keyboardDidShow"].forEach((name) => DeviceEventEmitter.emit(name, keyboard)),
  );
  focused.mockRestore();

  expect(screen.getByTestId("screen")).toHaveStyle({ paddingBottom: 300 });
  const [{ y }] = scroll.scrollTo.mock.lastCall;
  expect(y).toBeLessThanOrEqual(500);
  expect(y + 220).toBeGreaterThanOrEqual(600);
});
