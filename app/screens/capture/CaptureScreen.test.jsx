import { act, fireEvent, screen } from "@testing-library/react-native";
import { press, renderCaptureScreen } from "../../../dev/testing/renderCaptureScreen";
import { getAccountSettings, updateAccountSettings } from "../../database/accountSettings";
import { listDescriptionLists } from "../../database/descriptionLists";
import { CAMERA_TIMEOUT_MS } from "../../media/createCameraSession";

const PLANNED_REPORT = {
  title: "Lot A",
  items: [{ name: "Carton", requiredDescriptions: ["Front view", "Label"] }],
};

const turnOnGpsStamp = ({ database }) => updateAccountSettings(database, { stampGps: true });

afterEach(() => jest.useRealTimers());

describe("choosing what to shoot", () => {
  test("names the photo after the item and description", async () => {
    const { shoot } = await renderCaptureScreen();
    await press("Side view");

    expect(await shoot()).toMatchObject([{ name: "Carton_Side view_01" }]);
    expect(screen.getByLabelText("Next file: Carton_Side view_02.jpg")).toBeTruthy();
  });

  test("the shutter of a report without items asks for one", async () => {
    const { shoot } = await renderCaptureScreen({ report: { title: "Lot A" } });
    await press("Take photo");
    fireEvent.changeText(screen.getByLabelText("Item name"), "Mug");
    await press("Add");

    expect(await shoot()).toMatchObject([{ name: "Mug_Front view_01" }]);
  });

  test("a typed description is selected and joins the user's list", async () => {
    const { database } = await renderCaptureScreen();
    await press("Search or type a description");
    fireEvent.changeText(
      screen.getByPlaceholderText("Search or type a description"),
      " Left  armrest",
    );
    await press("Use “Left armrest”");

    expect(screen.getByLabelText("Next file: Carton_Left armrest_01.jpg")).toBeTruthy();
    expect(listDescriptionLists(database)).toMatchObject([{ entries: ["Left armrest"] }]);
  });

  test("a Vietnamese interface shows translations under English chips", async () => {
    const { shoot } = await renderCaptureScreen({ language: "vi" });
    await press("Mặt bên");

    expect(await shoot()).toMatchObject([{ description: "Side view" }]);
  });

  test("the description language can differ from the report's", async () => {
    await renderCaptureScreen({ report: PLANNED_REPORT });
    await press("Camera options");
    await press("Tiếng Việt");
    await press("Close");

    expect(screen.getByLabelText("Next file: Carton_Mặt trước_01.jpg")).toBeTruthy();
  });
});

describe("shot list", () => {
  test("ticks a shot off and stays on it while auto-advance is off", async () => {
    const { shoot } = await renderCaptureScreen({ report: PLANNED_REPORT });
    await shoot();

    expect(screen.getByLabelText("Item: Carton · 1 of 2 shots")).toBeTruthy();
    expect(screen.getByLabelText("Next file: Carton_Front view_02.jpg")).toBeTruthy();
  });

  test("moves to the next missing shot while auto-advance is on", async () => {
    const { shoot } = await renderCaptureScreen({ report: PLANNED_REPORT });
    await press("Camera options");
    await press("Auto-advance");
    await press("Close");
    await shoot();

    expect(screen.getByLabelText("Next file: Carton_Label_01.jpg")).toBeTruthy();
  });
});

describe("faults", () => {
  test("twenty rapid shots with one timestamp keep their order, item and description", async () => {
    const { switches, waitForPhotos } = await renderCaptureScreen({
      switches: { isCameraHanging: true },
    });
    jest.useFakeTimers();
    const descriptions = Array.from({ length: 20 }, (_, index) =>
      index % 2 ? "Label" : "Top view",
    );
    for (const [index, description] of descriptions.entries()) {
      if (index === 10) {
        await press("Item: Carton");
        await press("Chair");
      }
      await press(description);
      await press("Take photo");
    }
    jest.useRealTimers();
    act(() => switches.setState({ isCameraHanging: false }));

    const photos = await waitForPhotos(20);
    expect(new Set(photos.map((photo) => photo.takenAt)).size).toBe(1);
    expect(photos.map((photo) => photo.name)).toEqual(
      descriptions.map(
        (description, index) =>
          `${index < 10 ? "Carton" : "Chair"}_${description}_0${Math.floor((index % 10) / 2) + 1}`,
      ),
    );
  });

  test("a shot that never settles times out, and the next one works", async () => {
    const { switches, shoot, t } = await renderCaptureScreen({
      switches: { isCameraHanging: true },
    });
    jest.useFakeTimers();
    await press("Take photo");
    await act(() => jest.advanceTimersByTimeAsync(CAMERA_TIMEOUT_MS));
    await act(() => jest.runOnlyPendingTimersAsync());
    jest.useRealTimers();
    expect(screen.getByText(t("capture.errors.timeout"))).toBeTruthy();

    act(() => switches.setState({ isCameraHanging: false }));
    expect(await shoot()).toMatchObject([{ sequenceNumber: 1 }]);
  });

  test("a full disk is named as the cause", async () => {
    const { listPhotos, t } = await renderCaptureScreen({ switches: { freeBytes: 1000 } });
    await press("Take photo");

    expect(screen.getByText(t("capture.errors.diskFull"))).toBeTruthy();
    expect(listPhotos()).toEqual([]);
  });

  test("low space is announced before the first shot", async () => {
    await renderCaptureScreen({ switches: { freeBytes: 300e6 } });

    expect(screen.getByText(/Only 300 MB is free/)).toBeTruthy();
  });

  test("closing waits for a shot that is still being taken", async () => {
    const { switches, waitForPhotos, getCurrentRoute } = await renderCaptureScreen({
      switches: { isCameraHanging: true },
    });
    await press("Take photo");
    await press("Close");
    expect(getCurrentRoute().name).toBe("Subject");

    act(() => switches.setState({ isCameraHanging: false }));
    await waitForPhotos(1);
    expect(getCurrentRoute().name).toBe("Previous");
  });

  test("Retry restarts a camera that failed to start", async () => {
    const { switches, shoot } = await renderCaptureScreen({
      switches: { hasCameraMountError: true },
    });
    act(() => switches.setState({ hasCameraMountError: false }));
    await press("Retry");

    expect(await shoot()).toHaveLength(1);
  });
});

describe("permissions and stamps", () => {
  test("a denied camera offers the settings", async () => {
    const { switches } = await renderCaptureScreen({ switches: { cameraPermission: "denied" } });
    await press("Open settings");

    expect(switches.calls).toContainEqual({ name: "openSettings" });
  });

  test("location is neither requested nor read while the GPS stamp is off", async () => {
    const { switches, shoot } = await renderCaptureScreen();

    expect(await shoot()).toMatchObject([{ latitude: null }]);
    expect(switches.calls).toEqual([]);
  });

  test("a photo gets coordinates while the GPS stamp is on", async () => {
    const { shoot } = await renderCaptureScreen({ prepare: turnOnGpsStamp });

    expect(await shoot()).toMatchObject([{ latitude: 10.9804, longitude: 106.6519 }]);
  });

  test("the shutter does not wait for a position", async () => {
    const { shoot } = await renderCaptureScreen({
      prepare: turnOnGpsStamp,
      switches: { position: null },
    });

    expect(await shoot()).toMatchObject([{ latitude: null }]);
  });

  test("a denied location turns the stamp off with a notice", async () => {
    const { database, t } = await renderCaptureScreen({
      prepare: turnOnGpsStamp,
      switches: { locationPermission: "denied" },
    });

    expect(screen.getByText(t("capture.notices.locationDenied"))).toBeTruthy();
    expect(getAccountSettings(database).stampGps).toBe(false);
  });
});

test("library photos are named like shots", async () => {
  const { waitForPhotos } = await renderCaptureScreen({
    switches: { pickedImages: ["mug-front", "mug-set"] },
  });
  await press("Camera options");
  await press("Add from photo library");

  expect(await waitForPhotos(2)).toMatchObject([
    { name: "Carton_Front view_01" },
    { name: "Carton_Front view_02" },
  ]);
});
