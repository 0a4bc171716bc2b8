import { io } from "socket.io-client";
import {
  createReportWithItem,
  getFileMd5,
  getPhotoRow,
  joinGroup,
  setUpSyncTests,
  startGroup,
  takePhoto,
  waitFor,
  waitUntilSynced,
} from "../../dev/testing/sync/syncHelpers";
import { ReadOnlyScopeError } from "../database/applyLocalChange";
import { deleteItem, listItems } from "../database/items";
import { deletePhotos, listReportPhotos, setPhotoName } from "../database/photos";
import { getReport, updateReport } from "../database/reports";
import { getSyncScope } from "../database/syncScopes";
import { createEdit } from "../domain/editGeometry";
import { revertPhotoEdit, savePhotoEdit } from "../media/savePhotoEdit";

jest.mock("socket.io-client", () => ({ io: jest.fn(jest.requireActual("socket.io-client").io) }));

const { openPhone, setPlan } = setUpSyncTests();

async function openGroup() {
  const [leader, member] = [await openPhone(), await openPhone({ plan: "free" })];
  const item = createReportWithItem(leader);
  const photo = await takePhoto(leader, item);
  const group = await startGroup(leader, item.reportId, [member]);
  await waitFor(() => expect(getPhotoRow(member, photo).originalPath).not.toBeNull());
  await Promise.all([leader, member].map(waitUntilSynced));
  return { leader, member, item, photo, group, reportId: item.reportId };
}

function waitForName(phone, photo, name) {
  return waitFor(() => expect(getPhotoRow(phone, photo).name).toBe(name));
}

function waitUntilReadOnly(phone, reportId) {
  return waitFor(() => expect(phone.status.scopes[reportId].state).toBe("readOnly"));
}

async function removeMember({ leader, member, group }) {
  return (await leader.api.delete(`/groups/${group.id}/members/${member.accountId}`)).data;
}

test("starting a group sends that report and no other", async () => {
  const leader = await openPhone();
  const { reportId } = createReportWithItem(leader);
  createReportWithItem(leader, "Private");
  await startGroup(leader, reportId, []);
  await waitUntilSynced(leader);
  const scopes = await leader.engine.listRestorableScopes();
  expect(scopes.map((scope) => scope.id)).toEqual([reportId]);
});

test("a report stays local if the server refuses to enrol it", async () => {
  const phone = await openPhone({ plan: "free" });
  const { reportId } = createReportWithItem(phone);
  await expect(phone.engine.enrolReport(reportId)).rejects.toMatchObject({ code: "plan_required" });
  expect(getSyncScope(phone.database, reportId)).toBeUndefined();
});

test("a rename reaches the other phone over the socket", async () => {
  const { leader, member, photo } = await openGroup();
  await waitFor(() => expect(leader.status.isSocketConnected).toBe(true));
  setPhotoName(member.database, photo.id, "Renamed");
  await waitForName(leader, photo, "Renamed");
});

test("a rename reaches a phone without a socket by polling", async () => {
  const { leader, member, photo } = await openGroup();
  // A socket that never connects, as behind a proxy that blocks WebSocket upgrades.
  io.mockReturnValueOnce({ on: () => {}, disconnect: () => {} });
  leader.restart();
  await waitUntilSynced(leader);
  setPhotoName(member.database, photo.id, "Renamed");
  await waitForName(leader, photo, "Renamed");
  expect(leader.status.isSocketConnected).toBe(false);
});

test("an active group goes on after the leader's Pro lapses", async () => {
  const { leader, member, item } = await openGroup();
  await setPlan(leader, "free");
  leader.setConditions({ isPro: false });
  const photo = await takePhoto(leader, item);
  await waitFor(() => expect(getFileMd5(member, photo.originalPath)).not.toBeNull());
});

test("a delete beats a concurrent rename", async () => {
  const { leader, member, photo } = await openGroup();
  member.setConditions({ isOnline: false });
  deletePhotos(leader.database, [photo.id]);
  await waitUntilSynced(leader);
  setPhotoName(member.database, photo.id, "Renamed");
  member.setConditions({ isOnline: true });
  await waitUntilSynced(member);
  expect(getPhotoRow(member, photo).deletedAt).not.toBeNull();
});

test("a photo taken offline into an item that was deleted and purged is not lost", async () => {
  const { leader, member, item, reportId } = await openGroup();
  member.setConditions({ isOnline: false });
  const photo = await takePhoto(member, item);
  deleteItem(leader.database, item.id);
  await leader.engine.purgeDeleted([reportId]);
  member.setConditions({ isOnline: true });

  await waitFor(() => expect(getFileMd5(leader, photo.originalPath)).not.toBeNull());
  expect(listReportPhotos(leader.database, reportId).map(({ id }) => id)).toEqual([photo.id]);
  expect(listItems(leader.database, reportId).map(({ id }) => id)).toEqual([item.id]);
});

test("emptying Recently deleted keeps a member's deletion that the leader has not seen", async () => {
  const { leader, member, photo, reportId } = await openGroup();
  leader.setConditions({ isOnline: false });
  deletePhotos(member.database, [photo.id]);
  await waitUntilSynced(member);
  leader.setConditions({ isOnline: true });
  await leader.engine.purgeDeleted([reportId]);
  expect(getFileMd5(leader, photo.originalPath)).not.toBeNull();
});

test("an edit that wins over a concurrent Revert keeps its size", async () => {
  const { leader, member, photo } = await openGroup();
  const editedPhoto = await savePhotoEdit(leader, photo, createEdit(photo));
  await waitFor(() => expect(getPhotoRow(member, photo).editedPath).not.toBeNull());
  leader.setConditions({ isOnline: false });
  revertPhotoEdit(member, photo.id);
  await waitUntilSynced(member);
  const { editId } = await savePhotoEdit(leader, editedPhoto, createEdit(photo));
  leader.setConditions({ isOnline: true });
  await waitFor(() => expect(getPhotoRow(member, photo).editId).toBe(editId));
  expect(getPhotoRow(member, photo)).toMatchObject({ editedWidth: 32, editedHeight: 24 });
});

test("a join response that a pull has overtaken does not send the report again", async () => {
  const { leader, member, group, photo } = await openGroup();
  const { data: scope } = await member.api.post("/groups/join", { joinCode: group.joinCode });
  setPhotoName(leader.database, photo.id, "Renamed");
  await waitForName(member, photo, "Renamed");
  member.requests.length = 0;
  await member.engine.adoptScope(scope);
  expect(member.requests).not.toContain("POST /sync/changes");
});

test("a member keeps a read-only copy after the leader deletes their account", async () => {
  const { leader, member, photo, reportId } = await openGroup();
  await leader.api.post("/account/delete", { password: leader.account.password });
  await waitUntilReadOnly(member, reportId);
  expect(getFileMd5(member, photo.originalPath)).not.toBeNull();
});

test("a removed member keeps a read-only copy", async () => {
  const session = await openGroup();
  const { member, photo, reportId } = session;
  await removeMember(session);
  await waitUntilReadOnly(member, reportId);
  expect(() => setPhotoName(member.database, photo.id, "Renamed")).toThrow(ReadOnlyScopeError);
  expect(getFileMd5(member, photo.originalPath)).not.toBeNull();
});

test("a removed member's unsent photo is sent after joining again", async () => {
  const session = await openGroup();
  const { leader, member, item, reportId } = session;
  member.setConditions({ isOnline: false });
  const photo = await takePhoto(member, item);
  const group = await removeMember(session);
  member.setConditions({ isOnline: true });
  await waitUntilReadOnly(member, reportId);
  expect(member.status.scopes[reportId].unsentFileCount).toBe(1);

  await joinGroup(member, group);
  await waitFor(() => expect(getFileMd5(leader, photo.originalPath)).not.toBeNull());
});

test("the leader leaving closes the group and keeps the leader's copy editable", async () => {
  const { leader, member, group, reportId } = await openGroup();
  await leader.api.post(`/groups/${group.id}/leave`);
  await leader.engine.syncScope(reportId);
  await waitUntilReadOnly(member, reportId);
  await waitFor(() => expect(leader.status.scopes[reportId].isGroupActive).toBe(false));
  expect(updateReport(leader.database, reportId, { po: "4512" }).po).toBe("4512");
});

test("discarding a read-only copy removes its rows and files", async () => {
  const session = await openGroup();
  const { member, photo, reportId } = session;
  await removeMember(session);
  await waitUntilReadOnly(member, reportId);
  await member.engine.discardReportCopy(reportId);
  expect(getReport(member.database, reportId)).toBeUndefined();
  expect(getFileMd5(member, photo.originalPath)).toBeNull();
});
