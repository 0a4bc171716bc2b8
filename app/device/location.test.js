import { hasServicesEnabledAsync, watchPositionAsync } from "expo-location";
import { location } from "./location";

jest.mock("expo-location", () => ({
  Accuracy: { High: 4 },
  hasServicesEnabledAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

test("passes on the coordinates and their time", async () => {
  const listener = jest.fn();
  await location.watchPosition(listener);

  watchPositionAsync.mock.lastCall[1]({
    coords: { latitude: 10.98, longitude: 106.65, altitude: 12 },
    timestamp: 1000,
  });

  expect(listener).toHaveBeenCalledWith({ latitude: 10.98, longitude: 106.65, timestamp: 1000 });
});

test("removes the subscription when stopped", async () => {
  const subscription = { remove: jest.fn() };
  watchPositionAsync.mockResolvedValue(subscription);

  (await location.watchPosition(jest.fn()))();

  expect(subscription.remove).toHaveBeenCalled();
});

test.each([
  [true, false],
  [false, true],
])(
  "with location services enabled %s, allows the settings dialog: %s",
  async (isEnabled, expected) => {
    hasServicesEnabledAsync.mockResolvedValue(isEnabled);

    await location.watchPosition(jest.fn());

    expect(watchPositionAsync.mock.lastCall[0].mayShowUserSettingsDialog).toBe(expected);
  },
);
