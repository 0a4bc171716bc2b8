import { screen } from "@testing-library/react-native";
import { createTestGroup } from "../../dev/testing/createTestGroup";
import { renderScreen } from "../../dev/testing/renderScreen";
import { requestMemberSync } from "../api/groups";
import { insertPhoto } from "../database/photos";
import { photos } from "../database/schema/reportTables";
import { useSyncStore } from "../stores/syncStore";
import GroupSyncSummary from "./GroupSyncSummary";

jest.mock("../api/groups");

function renderSummary({ account, report }) {
  useSyncStore.setState({ engine: { syncScope: jest.fn() } });
  return renderScreen(() => <GroupSyncSummary reportId={report.id} />, { account });
}

beforeEach(() => requestMemberSync.mockRejectedValue({ code: "network_error" }));

test("the leader sees whose photos have not arrived", async () => {
  const { account, report } = await createTestGroup({ role: "owner" });
  insertPhoto(account.database, { itemId: report.items[0].id, description: "Label" });
  account.database.orm.update(photos).set({ authorId: "colleague" }).run();
  await renderSummary({ account, report });
  expect(screen.getByText("1 photo has not arrived")).toBeOnTheScreen();
});

test("a failed refresh says that newer work may be missing", async () => {
  await renderSummary(await createTestGroup({ role: "owner" }));
  expect(screen.getByText(/newer work may be missing/)).toBeOnTheScreen();
});

test.each(["member", undefined])("role %s sees no summary", async (role) => {
  await renderSummary(await createTestGroup({ role }));
  expect(screen.queryByText("Your team")).toBeNull();
});
