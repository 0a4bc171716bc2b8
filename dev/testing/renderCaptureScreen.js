import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { listReportPhotos } from "../../app/database/photos";
import CaptureScreen from "../../app/screens/capture/CaptureScreen";
import { insertReports } from "../seed/seedReports";
import { createTestAccount } from "./createTestAccount";
import { renderScreen } from "./renderScreen";

const REPORT = { title: "Lot A", items: [{ name: "Carton" }, { name: "Chair" }] };
const SAVE_TIMEOUT_MS = 20_000;

/** Presses the topmost control with this accessibility label, or else this text. */
export async function press(name) {
  const control = screen.queryAllByLabelText(name).at(-1) ?? screen.getByText(name);
  fireEvent.press(control);
  await act(async () => {});
}

/**
 * Renders Capture on a seeded `report`. `prepare(account, report)` runs before the render and may
 * return route parameters.
 */
export async function renderCaptureScreen({
  report = REPORT,
  switches = {},
  prepare,
  ...options
} = {}) {
  const account = await createTestAccount();
  const [seededReport] = await insertReports(account, [report]);
  const params = { reportId: seededReport.id, ...(await prepare?.(account, seededReport)) };
  account.switches.setState(switches);
  const context = await renderScreen(CaptureScreen, {
    account,
    params,
    routeNames: ["Gallery"],
    ...options,
  });

  const listPhotos = () => listReportPhotos(account.database, seededReport.id);

  /** Resolves to the report's photos once there are `photoCount` of them. */
  async function waitForPhotos(photoCount) {
    await waitFor(() => expect(listPhotos()).toHaveLength(photoCount), {
      timeout: SAVE_TIMEOUT_MS,
    });
    await act(() =>
      Promise.all(
        listPhotos().map((photo) =>
          photo.kind === "video"
            ? account.mediaStorage.ensureRendition(photo, "thumbnail")
            : account.mediaStorage.prepareRenditions(photo),
        ),
      ),
    );
    return listPhotos();
  }

  /** Takes one photo and resolves to the report's photos. */
  async function shoot() {
    const photoCount = listPhotos().length + 1;
    await press(context.t("capture.takePhoto"));
    return waitForPhotos(photoCount);
  }

  return { ...context, report: seededReport, listPhotos, waitForPhotos, shoot };
}
