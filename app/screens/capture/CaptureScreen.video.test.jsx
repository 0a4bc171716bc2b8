import { act, screen, waitFor } from "@testing-library/react-native";
import { AppState } from "react-native";
import { press, renderCaptureScreen } from "../../../dev/testing/renderCaptureScreen";
import { getPhotoFileName } from "../../domain/photoNaming";

async function setAppState(state) {
  AppState.currentState = state;
  await act(async () => {
    for (const [eventName, listener] of AppState.addEventListener.mock.calls) {
      if (eventName === "change") listener(state);
    }
  });
}

async function startRecording(buttonName) {
  await press(buttonName);
  await screen.findByLabelText("Stop and save video", {}, { timeout: 20_000 });
}

afterEach(() => setAppState("active"));

test("a video is named by the photo rule, as .mp4", async () => {
  const { waitForPhotos } = await renderCaptureScreen();
  await startRecording("Record video");
  await press("Stop recording");

  expect((await waitForPhotos(1)).map(getPhotoFileName)).toEqual(["Carton_Front view_01.mp4"]);
});

test("the microphone is requested at the first recording, not on entering video mode", async () => {
  const { switches, waitForPhotos } = await renderCaptureScreen();
  await press("Video");
  expect(switches.calls).toEqual([]);

  await startRecording("Start recording");
  await press("Stop and save video");
  await waitForPhotos(1);
  expect(switches.calls).toEqual([
    { name: "requestPermission", permission: "microphonePermission" },
    { name: "recordVideo", mute: false },
  ]);
});

test("the microphone is not requested while sound is off", async () => {
  const { switches, waitForPhotos } = await renderCaptureScreen();
  await press("Video");
  await press("Record sound");
  await startRecording("Start recording");
  await press("Stop and save video");
  await waitForPhotos(1);

  expect(switches.calls).toEqual([{ name: "recordVideo", mute: true }]);
});

test("a denied microphone records silently and says so", async () => {
  const { switches, waitForPhotos, t } = await renderCaptureScreen({
    switches: { microphonePermission: "denied" },
  });
  await startRecording("Record video");
  expect(screen.getByText(t("capture.notices.microphoneDenied"))).toBeTruthy();

  await press("Stop and save video");
  await waitForPhotos(1);
  expect(switches.calls).toContainEqual({ name: "recordVideo", mute: true });
});

test("closing the screen stops the recording and saves it first", async () => {
  const { waitForPhotos, getCurrentRoute } = await renderCaptureScreen();
  await startRecording("Record video");
  await press("Close");

  expect(await waitForPhotos(1)).toMatchObject([{ kind: "video" }]);
  expect(getCurrentRoute().name).toBe("Previous");
});

test("the screen stays open when the video cannot be saved on closing", async () => {
  const { switches, getCurrentRoute, t } = await renderCaptureScreen();
  await startRecording("Record video");
  act(() => switches.setState({ freeBytes: 1000 }));
  await press("Close");

  expect(await screen.findByText(t("capture.errors.diskFull"))).toBeTruthy();
  expect(getCurrentRoute().name).toBe("Subject");
});

test("leaving the app stops the recording and saves it before the camera unmounts", async () => {
  const { fileSystem, waitForPhotos } = await renderCaptureScreen();
  const { move } = fileSystem;
  const cameraCounts = [];
  fileSystem.move = (sourceUri, destinationUri) => {
    const isVideo = destinationUri.endsWith(".mp4");
    if (isVideo) cameraCounts.push(screen.queryAllByTestId("camera").length);
    return move(sourceUri, destinationUri);
  };
  await startRecording("Record video");
  await setAppState("background");
  await waitForPhotos(1);

  expect(cameraCounts).toEqual([1]);
  expect(screen.queryByTestId("camera")).toBeNull();
});

test("closing the screen before a recording has begun cancels it", async () => {
  const { services, switches, getCurrentRoute } = await renderCaptureScreen();
  let resolvePermission;
  services.camera.getMicrophonePermission = () =>
    new Promise((resolve) => (resolvePermission = resolve));
  await press("Record video");
  await press("Close");
  switches.setState({ microphonePermission: "granted" });
  await act(async () => resolvePermission({ granted: true }));

  await waitFor(() => expect(getCurrentRoute().name).toBe("Previous"), { timeout: 5000 });
  expect(switches.calls).toEqual([]);
});

test("a recording that the phone ends is saved, with a notice", async () => {
  const { switches, waitForPhotos, t } = await renderCaptureScreen();
  await startRecording("Record video");
  await act(async () => switches.setState({ isRecordingInterrupted: true }));
  await waitForPhotos(1);

  expect(screen.getByText(t("capture.notices.videoInterrupted"))).toBeTruthy();
});
