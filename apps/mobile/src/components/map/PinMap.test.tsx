import { ApiClient, Device, systemClock } from "@fieldvisit/device";
import { NavigationContainer } from "@react-navigation/native";
import { notifyManager, QueryClientProvider } from "@tanstack/react-query";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import Constants from "expo-constants";
import { Platform, Text } from "react-native";
import { KitProvider } from "@/components/ui";
import { createQueryClient, DeviceContext, followDevice } from "@/hooks/device";
import { openSqlite } from "../../../../../packages/device/test/support/sqlite";
import { PinMap } from "./PinMap";

// The library's views are native, so plain views take their props.
jest.mock("react-native-maps", () => {
  const { useImperativeHandle } = jest.requireActual("react");
  const { View } = jest.requireActual("react-native");
  const view = (testID) => (props) => <View {...props} testID={testID} />;
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimate }));
    return <View {...props} testID="native-map" />;
  }
  return { __esModule: true, default: MapView, Marker: view("marker"), Polyline: view("line"), UrlTile: view("tiles") };
});
jest.mock("expo-constants", () => ({ __esModule: true, default: {} }));
jest.mock("expo-file-system", () => ({
  Paths: { cache: "file:///cache" },
  Directory: jest.fn((...parts) => ({ uri: parts.join("/") })),
}));
// Background services play no part in a map.
jest.mock("@/background/companions", () => ({}));
const mockAnimate = jest.fn();

const TILES = "https://tiles.example.test/{z}/{x}/{y}.png";
const pin = (text, lat) => ({
  id: text,
  text,
  label: `Stop ${text}`,
  tone: "primary",
  point: { lat, lng: -74 },
  onPress: jest.fn(),
});
const [first, second] = [pin("1", 4.6), pin("2", 4.7)];
let device, config;

// The store answers in its own time, which may be between two of a test's steps.
notifyManager.setNotifyFunction((notify) => act(notify));

beforeEach(async () => {
  Constants.expoConfig = { extra: { hasGoogleMapsKey: true } };
  config = { mapTileUrl: null, mapTileAttribution: null };
  const fetch = async () => {
    if (!device.sync.status.getState().online) throw new Error("No connection");
    return { ok: true, json: async () => config };
  };
  const api = new ApiClient({ url: "", fetch, clock: systemClock }, { user: { id: "rep" } }, {});
  device = await Device.open({ sql: openSqlite(), api, newId: () => "" });
});

/** As after a restart: only the device's store remembers anything. */
function open(props) {
  const client = createQueryClient();
  // The cache's timers would keep Jest running.
  client.setQueryDefaults([], { gcTime: Infinity });
  followDevice(client, device);
  const wrapper = ({ children }) => (
    <KitProvider>
      <DeviceContext value={device}>
        <QueryClientProvider client={client}>
          <NavigationContainer>{children}</NavigationContainer>
        </QueryClientProvider>
      </DeviceContext>
    </KitProvider>
  );
  render(map(props), { wrapper });
}
const map = (props) => (
  <PinMap label="Stops" pins={[first, second]} {...props}>
    <Text>The list</Text>
  </PinMap>
);
const remembered = (name) => device.read((db) => db.setting(name));

test("pins and the user's position are drawn in view, on the system's own map", async () => {
  open({ position: { lat: 4.5, lng: -74 } });
  const { initialRegion, mapType } = (await screen.findByTestId("native-map")).props;
  expect(initialRegion.latitude).toBeCloseTo(4.6);
  expect(initialRegion.latitudeDelta).toBeGreaterThan(0.2);
  expect(mapType).toBe("standard");
  expect(screen.queryByTestId("tiles")).toBeNull();
  expect(screen.getByLabelText("Your position").props.coordinate).toEqual({ latitude: 4.5, longitude: -74 });
  expect(screen.getByLabelText("Stop 2")).toHaveTextContent("2");
  fireEvent.press(screen.getByLabelText("Stop 2"));
  expect(second.onPress).toHaveBeenCalledTimes(1);
});

test("the view moves to a focused pin, but not because a pin moved", async () => {
  open();
  await screen.findByTestId("native-map");
  mockAnimate.mockClear();
  screen.rerender(map({ pins: [pin("2", 4.8), first] }));
  expect(mockAnimate).not.toHaveBeenCalled();
  screen.rerender(map({ focus: "2" }));
  expect(mockAnimate).toHaveBeenCalledWith(expect.objectContaining({ latitude: 4.7 }));
});

test("a crowd is drawn as counts, which open into the pins in view", async () => {
  const town = Array.from({ length: 300 }, (_, index) => pin(`T${index}`, 4 + index / 100_000));
  open({ pins: [...town, pin("Far", 11), { ...pin("Chosen", 4), raised: true }] });
  const crowd = await screen.findByLabelText(/^300 close together/);
  const drawn = () => screen.getAllByTestId("marker").map((marker) => marker.props.accessibilityLabel);
  expect(drawn()).toEqual(expect.arrayContaining(["Stop Far", "Stop Chosen"]));
  fireEvent.press(crowd);
  expect(mockAnimate).toHaveBeenLastCalledWith(expect.objectContaining({ latitude: expect.closeTo(4) }));

  const region = { latitude: 4, longitude: -74, latitudeDelta: 0.00003, longitudeDelta: 0.00003 };
  fireEvent(screen.getByTestId("native-map"), "regionChangeComplete", region);
  expect(drawn().sort()).toEqual(["Stop Chosen", "Stop T0", "Stop T1"]);
});

test("with no Google Maps key, Android mounts no map and shows the list", async () => {
  Constants.expoConfig.extra.hasGoogleMapsKey = false;
  open();
  await (Platform.OS === "android" ? screen.findByText(/has no map/) : screen.findByTestId("native-map"));
  await waitFor(async () => expect(await remembered("config")).toEqual(config));
  expect(screen.queryAllByTestId("native-map")).toHaveLength(Platform.OS === "android" ? 0 : 1);
  expect(screen.getByText("The list")).toBeOnTheScreen();
});

test("offline, an area seen before is drawn from cached tiles, and any other gives way to the list", async () => {
  config = { mapTileUrl: TILES, mapTileAttribution: "© Example Maps" };
  open();
  expect((await screen.findByTestId("tiles")).props).toMatchObject({ urlTemplate: TILES, offlineMode: false });
  await waitFor(async () => expect(await remembered("mapDrawnAt")).toEqual(first.point));
  screen.unmount();

  device.sync.setConnected(false);
  open();
  expect((await screen.findByTestId("tiles")).props).toMatchObject({
    urlTemplate: TILES,
    tileCachePath: "file:///cache/map-tiles",
    offlineMode: true,
  });
  expect(screen.getByText("© Example Maps")).toBeOnTheScreen();
  screen.unmount();

  open({ pins: [pin("1", 11)] });
  await screen.findByText(/No map of this area is saved/);
  expect(screen.queryByTestId("native-map")).toBeNull();
  act(() => device.sync.status.setState({ online: true }));
  await screen.findByTestId("native-map");
});
