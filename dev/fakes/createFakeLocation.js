import { createFakePermission } from "./createFakePermission";

/** @returns {import("../../app/device/services").Location} */
export function createFakeLocation(switches) {
  const permission = createFakePermission(switches, "locationPermission");
  return {
    getPermission: permission.get,
    requestPermission: permission.request,

    async watchPosition(listener) {
      switches.calls.push({ name: "watchPosition" });
      if (!(await permission.get()).granted) throw new Error("Location permission is not granted");
      const reportPosition = ({ position }) => {
        if (position) listener({ timestamp: Date.now(), ...position });
      };
      reportPosition(switches.getState());
      return switches.subscribe(reportPosition);
    },
  };
}
