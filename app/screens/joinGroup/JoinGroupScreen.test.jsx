import { act, screen } from "@testing-library/react-native";
import { createTestAccount } from "../../../dev/testing/createTestAccount";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { fillInput, pressButton } from "../../../dev/testing/screenActions";
import { joinGroup } from "../../api/groups";
import { useSyncStore } from "../../stores/syncStore";
import JoinGroupScreen from "./JoinGroupScreen";
import QrScanner from "./QrScanner";

jest.mock("../../api/groups");

async function renderJoinGroup(switches = {}) {
  const account = await createTestAccount();
  account.switches.setState(switches);
  useSyncStore.setState({ engine: { adoptScope: jest.fn() } });
  return renderScreen(JoinGroupScreen, { account, plan: "free", routeNames: ["Report"] });
}

async function submitCode(text) {
  fillInput("Or type the group code", text);
  await pressButton("Join group");
}

const scanText = (text) => act(async () => screen.UNSAFE_getByType(QrScanner).props.onScan(text));

beforeEach(() => joinGroup.mockReset().mockResolvedValue({ id: "report-1" }));

test("a typed code joins and opens the report", async () => {
  const { getCurrentRoute } = await renderJoinGroup();
  await submitCode("k7m2 9qxd 4tpa");
  expect(joinGroup).toHaveBeenCalledWith(expect.anything(), "K7M29QXD4TPA");
  expect(getCurrentRoute()).toMatchObject({ name: "Report", params: { reportId: "report-1" } });
});

test("an incomplete code is refused without a request", async () => {
  await renderJoinGroup();
  await submitCode("K7M2");
  expect(screen.getByText(/Enter the 12 letters and digits/)).toBeOnTheScreen();
  expect(joinGroup).not.toHaveBeenCalled();
});

test("a refused QR code that stays in view is tried once", async () => {
  joinGroup.mockRejectedValue({ code: "invalid_join_code" });
  await renderJoinGroup();
  await scanText("Lotmark group K7M2-9QXD-4TPA");
  await scanText("Lotmark group K7M2-9QXD-4TPA");
  expect(screen.getByText(/No open group has this code/)).toBeOnTheScreen();
  expect(joinGroup).toHaveBeenCalledTimes(1);
});

test("another QR code sends no request", async () => {
  await renderJoinGroup();
  await scanText("https://example.com");
  expect(joinGroup).not.toHaveBeenCalled();
});

test("without the camera permission the code can still be typed", async () => {
  await renderJoinGroup({ cameraPermission: "blocked" });
  expect(screen.getByRole("button", { name: "Open settings" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Join group" })).toBeEnabled();
});

test("joining offline says that it needs a connection", async () => {
  await renderJoinGroup({ isOnline: false });
  expect(screen.getByText("Joining a group needs a connection.")).toBeOnTheScreen();
});
