import { screen, userEvent } from "@testing-library/react-native";
import { createTestGroup } from "../../../dev/testing/createTestGroup";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { leaveGroup, removeMember, startGroup } from "../../api/groups";
import { useSyncStore } from "../../stores/syncStore";
import GroupScreen from "./GroupScreen";

jest.mock("../../api/groups");
jest.mock("../../hooks/useGroupRefresh", () => () => "current");

const engine = { enrolReport: jest.fn(), adoptScope: jest.fn(), syncScope: jest.fn() };

async function renderGroup({ plan, isOnline = true, unsentFileCount = 0, ...groupOptions } = {}) {
  const { account, report } = await createTestGroup(groupOptions);
  account.switches.setState({ isOnline });
  useSyncStore.setState({ engine, scopes: { [report.id]: { unsentFileCount } } });
  await renderScreen(GroupScreen, { account, plan, params: { reportId: report.id } });
  return report;
}

const pressButton = (name) => userEvent.press(screen.getAllByRole("button", { name }).at(-1));

beforeEach(() => jest.clearAllMocks());

test("starting enrols the report and adopts the server's group", async () => {
  startGroup.mockResolvedValue({ id: "scope" });
  const report = await renderGroup();
  await pressButton("Start group");
  expect(engine.enrolReport).toHaveBeenCalledWith(report.id);
  expect(engine.adoptScope).toHaveBeenCalledWith({ id: "scope" });
});

test("a free account sees the upgrade sheet, and nothing is uploaded", async () => {
  await renderGroup({ plan: "free" });
  await pressButton("Start group");
  expect(screen.getByText("Starting a group needs Pro")).toBeOnTheScreen();
  expect(engine.enrolReport).not.toHaveBeenCalled();
});

test("starting offline says that it needs a connection", async () => {
  await renderGroup({ isOnline: false });
  expect(screen.getByText("Starting a group needs a connection.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Start group" })).toBeDisabled();
});

test("the leader sees the code and its QR code", async () => {
  await renderGroup({ role: "owner" });
  expect(screen.getByText("K7M2-9QXD-4TPA")).toBeOnTheScreen();
  expect(screen.getByLabelText("QR code for joining this group")).toBeOnTheScreen();
});

test("removing a member first warns of their unsent photos", async () => {
  const report = await renderGroup({ role: "owner", colleague: { missingPhotoCount: 3 } });
  await pressButton("Remove colleague@example.com");
  expect(screen.getByText(/has not sent 3 photos yet/)).toBeOnTheScreen();
  await pressButton("Remove");
  expect(removeMember).toHaveBeenCalledWith(expect.anything(), report.id, "colleague");
});

test("closing first shows each member's last sync", async () => {
  await renderGroup({ role: "owner", colleague: { lastSyncedAt: null } });
  await pressButton("Close group");
  expect(screen.getByText("Has not synced yet")).toBeOnTheScreen();
  expect(leaveGroup).not.toHaveBeenCalled();
});

test("a member has no Remove button", async () => {
  await renderGroup({ role: "member" });
  expect(screen.queryByRole("button", { name: /Remove/ })).toBeNull();
});

test("leaving warns of this phone's unsent photos", async () => {
  await renderGroup({ role: "member", unsentFileCount: 2 });
  await pressButton("Leave group");
  expect(screen.getByText(/2 of your photos have not been sent/)).toBeOnTheScreen();
});

test("a member stays in the group when the last changes cannot be sent", async () => {
  engine.syncScope.mockRejectedValueOnce({ code: "network_error" });
  await renderGroup({ role: "member" });
  await pressButton("Leave group");
  await pressButton("Leave");
  expect(engine.syncScope).toHaveBeenCalledTimes(1);
  expect(leaveGroup).not.toHaveBeenCalled();
});

test("a former member sees the read-only notice", async () => {
  await renderGroup({ role: "formerMember" });
  expect(screen.getByText("You are no longer in this group")).toBeOnTheScreen();
});
