import { createFakeCameraView } from "./createFakeCameraView";
import FakeDatePicker from "./FakeDatePicker";

/** Returns `services` with the fakes that need React Native: `CameraView` and `DatePicker`. */
export function addFakeComponents(services, environment) {
  return {
    ...services,
    camera: { ...services.camera, CameraView: createFakeCameraView(environment) },
    pickers: { ...services.pickers, DatePicker: FakeDatePicker },
  };
}
