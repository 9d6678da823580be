import { company, launchApp, phone, see, signIn, stopApp } from "./support/app";
import { screen } from "@testing-library/react-native";
import { Paths } from "expo-file-system";

test("a restart keeps the user signed in, and a reinstall does not, though the keychain outlives it", async () => {
  await signIn(await company.hire("rep", "Rita Reyes"));
  await stopApp();
  await launchApp();
  await screen.findAllByRole("tab");

  await stopApp();
  for (const entry of Paths.document.list()) entry.delete();
  expect(phone.keychain.size).toBe(1);
  await launchApp();
  await see("Sign in");
  expect(phone.keychain.size).toBe(0);
});
