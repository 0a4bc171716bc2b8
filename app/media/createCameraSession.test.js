import { CAMERA_TIMEOUT_MS, createCameraSession } from "./createCameraSession";

const PICTURE = { uri: "file:///cache/1.jpg" };
const VIDEO = { uri: "file:///cache/1.mp4" };
const hangForever = () => new Promise(() => {});

function createReadySession(view) {
  const session = createCameraSession();
  session.setView(view);
  session.handleReady();
  return session;
}

function createRecordingView() {
  let finishRecording;
  return {
    recordAsync: jest.fn(() => new Promise((resolve) => (finishRecording = resolve))),
    stopRecording: () => finishRecording(VIDEO),
  };
}

async function startRecording(session, options) {
  const controller = new AbortController();
  const recording = session.recordVideo({
    maxFileSize: 100,
    signal: controller.signal,
    onStart: () => {},
    ...options,
  });
  session.handleReady();
  await jest.advanceTimersByTimeAsync(0);
  return { recording, controller };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("a shot pressed before the camera is ready waits for it", async () => {
  const session = createCameraSession();
  const picture = session.capturePhoto();
  session.setView({ takePictureAsync: async () => PICTURE });
  session.handleReady();

  await expect(picture).resolves.toBe(PICTURE);
});

test("a picture that never settles times out and remounts the camera", async () => {
  const session = createReadySession({ takePictureAsync: hangForever });
  const outcome = session.capturePhoto().catch((error) => error);
  await jest.advanceTimersByTimeAsync(CAMERA_TIMEOUT_MS);

  expect(await outcome).toMatchObject({ code: "timeout" });
  expect(session.store.getState()).toMatchObject({ mountKey: 1, status: "starting" });
});

test("a recording may run longer than the timeout", async () => {
  const { recording, controller } = await startRecording(createReadySession(createRecordingView()));
  await jest.advanceTimersByTimeAsync(CAMERA_TIMEOUT_MS * 10);
  controller.abort();

  await expect(recording).resolves.toBe(VIDEO);
});

test("a recording that ignores the stop request times out", async () => {
  const session = createReadySession({ recordAsync: hangForever, stopRecording: () => {} });
  const { recording, controller } = await startRecording(session);
  const outcome = recording.catch((error) => error);
  controller.abort();
  await jest.advanceTimersByTimeAsync(CAMERA_TIMEOUT_MS);

  expect(await outcome).toMatchObject({ code: "timeout" });
});

test("a recording that reaches its size limit resolves without a stop request", async () => {
  const view = createRecordingView();
  const { recording } = await startRecording(createReadySession(view));
  view.stopRecording();

  await expect(recording).resolves.toBe(VIDEO);
  expect(view.recordAsync).toHaveBeenCalledWith(expect.objectContaining({ maxFileSize: 100 }));
});

test("the microphone is attached only during a recording with sound", async () => {
  const session = createReadySession(createRecordingView());
  const { recording, controller } = await startRecording(session, { hasSound: true });
  expect(session.store.getState().isMuted).toBe(false);

  controller.abort();
  await recording;
  expect(session.store.getState().isMuted).toBe(true);
});

test("a shot queued behind a recording is taken in picture mode", async () => {
  const session = createReadySession({
    takePictureAsync: async () => session.store.getState().mode,
  });
  session.setMode("video");
  const modeAtShot = session.capturePhoto();
  session.handleReady();

  await expect(modeAtShot).resolves.toBe("picture");
});
