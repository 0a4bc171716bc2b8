import {
  Accuracy,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
} from "expo-location";

// An inspector stands still for minutes, so updates must not depend on movement.
const WATCH_OPTIONS = { accuracy: Accuracy.High, distanceInterval: 0, timeInterval: 10_000 };

/** @type {import("./services").Location} */
export const location = {
  getPermission: () => getForegroundPermissionsAsync(),
  requestPermission: () => requestForegroundPermissionsAsync(),

  async watchPosition(listener) {
    // By default Android asks for network location at every start, and refuses GPS after a "No".
    const mayShowUserSettingsDialog = !(await hasServicesEnabledAsync());
    const options = { ...WATCH_OPTIONS, mayShowUserSettingsDialog };
    const subscription = await watchPositionAsync(options, ({ coords, timestamp }) =>
      listener({ latitude: coords.latitude, longitude: coords.longitude, timestamp }),
    );
    return () => subscription.remove();
  },
};
