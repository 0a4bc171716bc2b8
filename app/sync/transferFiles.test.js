import { Buffer } from "node:buffer";
import {
  backUp,
  createReportWithItem,
  getFileMd5,
  getPhotoRow,
  setUpSyncTests,
  takePhoto,
  waitFor,
  waitUntilSynced,
} from "../../dev/testing/sync/syncHelpers";
import { updateRow } from "../database/applyLocalChange";
import { createItem } from "../database/items";
import { setPhotoName } from "../database/photos";
import { createEdit } from "../domain/editGeometry";
import { revertPhotoEdit, savePhotoEdit } from "../media/savePhotoEdit";

const MAX_FILE_BYTES = 50_000;

const { openPhone, setFaults } = setUpSyncTests({ MAX_FILE_BYTES, MAX_BATCH_EVENTS: 20 });

const sendUnchanged = (request, send) => send();
const isUploadOf = (request, photo) => request.method === "PUT" && request.url.includes(photo.id);

async function openPhoneWithPhotos() {
  const phone = await openPhone();
  const item = createReportWithItem(phone);
  const [photo, otherPhoto] = [await takePhoto(phone, item), await takePhoto(phone, item)];
  return { phone, item, photo, otherPhoto };
}

function waitForSyncState(phone, photo, syncState) {
  return waitFor(() => expect(getPhotoRow(phone, photo).syncState).toBe(syncState));
}

function waitForFailureCode(phone, { reportId }, code) {
  return waitFor(() => expect(phone.status.scopes[reportId].failureCode).toBe(code));
}

test("a cut-off upload fails, and succeeds on Retry", async () => {
  const { phone, photo } = await openPhoneWithPhotos();
  phone.interceptRequest = async (request, send) => {
    if (!isUploadOf(request, photo)) return send();
    const uri = `${phone.fileSystem.cacheDirectoryUri}cut-off`;
    await phone.fileSystem.writeBytes(
      uri,
      (await phone.fileSystem.readBytes(request.uri)).slice(0, 99),
    );
    return send({ uri });
  };
  phone.engine.backUpNow();
  await waitForFailureCode(phone, photo, "checksum_mismatch");
  expect(getPhotoRow(phone, photo)).toMatchObject({ syncState: "failed", cloudId: null });

  phone.interceptRequest = sendUnchanged;
  phone.engine.retry();
  await waitForSyncState(phone, photo, "synced");
});

test("an upload whose response is lost is repeated on schedule and makes one file", async () => {
  const { phone, photo } = await openPhoneWithPhotos();
  const cloudIds = [];
  phone.interceptRequest = async (request, send) => {
    const response = await send();
    if (!isUploadOf(request, photo)) return response;
    cloudIds.push(JSON.parse(response.body).cloudId);
    if (cloudIds.length === 1) throw new Error("The response was dropped");
    return response;
  };
  await backUp(phone);
  expect(cloudIds).toEqual(Array(2).fill(getPhotoRow(phone, photo).cloudId));
});

test("an oversized video fails alone", async () => {
  const phone = await openPhone();
  const item = createReportWithItem(phone);
  const bytes = Buffer.alloc(MAX_FILE_BYTES + 1, "....ftypisom");
  const video = await takePhoto(phone, item, { kind: "video", bytes });
  const photo = await takePhoto(phone, item);
  phone.engine.backUpNow();
  await waitForSyncState(phone, photo, "synced");
  await waitForFailureCode(phone, video, "file_too_large");
  expect(phone.status.backupState.lastCompletedAt).toBeNull();
});

test("a full server disk fails that upload alone", async () => {
  const { phone, photo, otherPhoto } = await openPhoneWithPhotos();
  await setFaults({ isDiskFull: true, pathPrefix: `/media/${photo.id}` });
  phone.engine.backUpNow();
  await waitForSyncState(phone, otherPhoto, "synced");
  await waitForFailureCode(phone, photo, "server_storage_full");
});

test("a photo whose file is missing on disk fails alone", async () => {
  const { phone, photo, otherPhoto } = await openPhoneWithPhotos();
  phone.fileSystem.remove(phone.mediaStorage.getUri(photo.originalPath));
  phone.engine.backUpNow();
  await waitForSyncState(phone, otherPhoto, "synced");
  await waitForFailureCode(phone, photo, "file_missing");
});

test("an edited copy that is missing on disk does not hold back its original", async () => {
  const { phone, photo } = await openPhoneWithPhotos();
  const { editedPath } = await savePhotoEdit(phone, photo, createEdit(photo));
  phone.fileSystem.remove(phone.mediaStorage.getUri(editedPath));
  phone.engine.backUpNow();
  await waitForFailureCode(phone, photo, "file_missing");
  expect(getPhotoRow(phone, photo).cloudId).not.toBeNull();
});

test("a Revert during the upload of the edit leaves the photo synced", async () => {
  const { phone, photo } = await openPhoneWithPhotos();
  await backUp(phone);
  phone.interceptRequest = (request, send) => {
    if (!isUploadOf(request, photo)) return send();
    revertPhotoEdit(phone, photo.id);
    throw new Error("The file was removed during its upload");
  };
  await savePhotoEdit(phone, photo, createEdit(photo));
  await waitFor(() => expect(getPhotoRow(phone, photo).editId).toBeNull());
  await waitUntilSynced(phone);
  expect(getPhotoRow(phone, photo).syncState).toBe("synced");
});

test("a change does not wait behind a stalled upload", async () => {
  const { phone, photo } = await openPhoneWithPhotos();
  phone.interceptRequest = (request, send) =>
    request.method === "PUT"
      ? new Promise((_, reject) => request.signal.addEventListener("abort", reject))
      : send();
  phone.engine.backUpNow();
  await waitForSyncState(phone, photo, "uploading");
  setPhotoName(phone.database, photo.id, "Renamed");
  await waitFor(async () => {
    const params = { scope: photo.reportId, since: 0 };
    const { rows } = (await phone.api.get("/sync/changes", { params })).data;
    expect(rows.find((row) => row.id === photo.id).fields.name).toBe("Renamed");
  });
});

test("a rejected create keeps its photo as failed, and is sent again on Retry", async () => {
  const { phone, photo, otherPhoto } = await openPhoneWithPhotos();
  updateRow(phone.database, "photo", photo.id, { barcodes: [{ unknownField: 1 }] });
  phone.engine.backUpNow();
  await waitForSyncState(phone, otherPhoto, "synced");
  expect(getPhotoRow(phone, photo).syncState).toBe("failed");

  updateRow(phone.database, "photo", photo.id, { barcodes: null });
  phone.engine.retry();
  await waitForSyncState(phone, photo, "synced");
});

test("a server with a lower batch limit gets smaller batches", async () => {
  const { phone, item, photo } = await openPhoneWithPhotos();
  for (let index = 0; index < 50; index += 1) {
    createItem(phone.database, item.reportId, { name: `Item ${index}` });
  }
  await backUp(phone);
  expect(getPhotoRow(phone, photo).syncState).toBe("synced");
});

describe("a download", () => {
  async function openNewPhone() {
    const { phone, photo } = await openPhoneWithPhotos();
    await backUp(phone);
    return { newPhone: await openPhone({ account: phone.account }), photo };
  }

  test("is discarded if its checksum is wrong", async () => {
    const { newPhone, photo } = await openNewPhone();
    newPhone.interceptRequest = (request, send) =>
      request.uri ? newPhone.fileSystem.writeBytes(request.uri, Buffer.from("damaged")) : send();
    await newPhone.engine.restore();
    await waitForFailureCode(newPhone, photo, "checksum_mismatch");
    expect(getFileMd5(newPhone, photo.originalPath)).toBeNull();
  });

  test("waits until the phone has space", async () => {
    const { newPhone, photo } = await openNewPhone();
    newPhone.switches.setState({ freeBytes: 1_000_000 });
    await newPhone.engine.restore();
    await waitForFailureCode(newPhone, photo, "device_storage_full");

    newPhone.switches.setState({ freeBytes: 1e9 });
    newPhone.engine.retry();
    await waitUntilSynced(newPhone);
    expect(getFileMd5(newPhone, photo.originalPath)).not.toBeNull();
  });
});
