// Import this before anything of the app's: it puts the native modules' mocks in place.
import "./nativeModules";
import { type ChildProcess, fork } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";
import { timeoutManager } from "@tanstack/react-query";
import { act, configure, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { App } from "@/App";
import { restoreSession, useSession } from "@/stores/session";
import { CLINIC, Company, type Person } from "../../../../e2e/support/company";
import { phone, positionAt, unboxPhone, wipePhone } from "./phone";

export { CLINIC, today } from "../../../../e2e/support/company";
export { phone, positionAt } from "./phone";

configure({ asyncUtilTimeout: 20_000 });

// The query cache's five-minute timers would keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (action, ms) => setTimeout(action, ms).unref(),
  setInterval: (action, ms) => setInterval(action, ms).unref(),
  clearTimeout,
  clearInterval,
});

let server: ChildProcess;

/** The real API on an in-memory database, shared by a file's tests: hire new people in each. */
export let company: Company;

beforeAll(async () => {
  server = fork(join(__dirname, "standInProcess.mts"), { execArgv: ["--import", "tsx"] });
  const [url] = await once(server, "message");
  company = await Company.at(url);
}, 120_000);

afterAll(() => server.disconnect());

beforeEach(() => {
  // The app answers a real server and its own timers whenever they come, which no `act` can enclose.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  unboxPhone().position = positionAt(CLINIC);
});

afterEach(async () => {
  await stopApp();
  await setNetwork("online");
  wipePhone();
});

/** Switches the stand-in, and tells the phone. `company` cannot reach the server either, unless it is online. */
export async function setNetwork(network: "online" | "offline" | "failing") {
  server.send(network);
  await once(server, "message");
  await act(async () => phone.networkListeners.forEach((listener) => listener({ isConnected: network !== "offline" })));
}

export const moveTo = (position: object) =>
  act(async () => {
    phone.position = position;
    phone.positionListeners.forEach((listener) => listener(position));
  });

let running: ReturnType<typeof render> | undefined;

/** Keeps only what is on disk and in the keychain. */
export async function stopApp() {
  running?.unmount();
  running = undefined;
  const session = useSession.getState();
  if (session.phase === "signedIn") await session.device.close();
  // The one state from which the session is read again, as it is in a new process.
  useSession.setState({ phase: "failed", error: null }, true);
}

export async function launchApp() {
  await restoreSession();
  running = render(<App />);
}

export const press = async (name: string | RegExp, role = "button") =>
  fireEvent.press(await screen.findByRole(role, { name }));

export const type = async (label: string | RegExp, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

export const see = (text: string | RegExp) => screen.findByText(text);

export async function signIn(person: Person) {
  await launchApp();
  await type("Company e-mail", person.user.email);
  await type("Password", person.password);
  await type("Server address", person.url);
  await press("Sign in");
  await waitFor(() => expect(screen.queryByText("Continue") ?? screen.queryAllByRole("tab")[0]).toBeDefined());
  // A representative's first run explains location sharing.
  if (screen.queryByText("Continue")) await press("Continue");
  await screen.findAllByRole("tab");
}
