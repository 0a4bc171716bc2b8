import { act, screen } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { press, renderCaptureScreen } from "../../../dev/testing/renderCaptureScreen";

/** Renders Capture and returns a function that gives the props of its CameraView. */
async function renderCameraControls() {
  const { services } = await renderCaptureScreen();
  return () => screen.UNSAFE_getByType(services.camera.CameraView).props;
}

test("the flash button cycles through automatic, on and torch", async () => {
  const getCameraProps = await renderCameraControls();
  const settings = [];
  for (const name of ["Flash off", "Flash automatic", "Flash on", "Torch on"]) {
    await press(name);
    settings.push([getCameraProps().flash, getCameraProps().enableTorch]);
  }

  expect(settings).toEqual([
    ["auto", false],
    ["on", false],
    ["off", true],
    ["off", false],
  ]);
});

test("pinching out zooms in, up to the camera's limit", async () => {
  const getCameraProps = await renderCameraControls();
  const events = [{ scale: 1 }, { scale: 1 }, { scale: 4 }, { scale: 100 }];
  act(() => fireGestureHandler(getByGestureTestId("viewfinder-pinch"), events));

  expect(getCameraProps().zoom).toBe(1);
});

test("the zoom button zooms in and back out", async () => {
  const getCameraProps = await renderCameraControls();
  await press("Zoom, 1×");
  await press("Zoom, +25%");

  expect(getCameraProps().zoom).toBe(0);
});

test("landscape shots follow the phone although the screen is locked to portrait", async () => {
  const getCameraProps = await renderCameraControls();

  expect(getCameraProps().responsiveOrientationWhenOrientationLocked).toBe(true);
});
