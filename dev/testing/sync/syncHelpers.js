import { randomBytes } from "node:crypto";
import { setTimeout as delay } from "node:timers/promises";

import sharp from "sharp";

import { updateAccountSettings } from "../../../app/database/accountSettings";
import { getRow } from "../../../app/database/applyLocalChange";
import { countChangeEventsByScope } from "../../../app/database/changeEvents";
import { ENTITIES, SERVER_FIELDS } from "../../../app/database/entities";
import { countPendingTransfers } from "../../../app/database/fileTransfers";
import { createItem } from "../../../app/database/items";
import { createReport } from "../../../app/database/reports";
import { listScopeRows } from "../../../app/database/scopeRows";
import { getSyncScope, listSyncScopes } from "../../../app/database/syncScopes";
import { saveCapture } from "../../../app/media/saveCapture";
import { createTestPhone } from "./createTestPhone";
import { startTestServer } from "./startTestServer";

const WAIT_TIMEOUT_MS = 60_000;
const WAIT_INTERVAL_MS = 50;

/** Longer than the engine's push and status delays together. */
export const ENGINE_REACTION_MS = 600;

/** Resolves once `assert` stops throwing, or rejects with its last error. */
export async function waitFor(assert) {
  const deadline = performance.now() + WAIT_TIMEOUT_MS;
  for (;;) {
    try {
      return await assert();
    } catch (error) {
      if (performance.now() > deadline) throw error;
      await delay(WAIT_INTERVAL_MS);
    }
  }
}

/** Starts one server for the calling test file, and stops each test's phones after it. */
export function setUpSyncTests(serverSettings) {
  let server;
  const phones = [];
  beforeAll(async () => {
    server = await startTestServer(serverSettings);
  });
  afterEach(() => phones.splice(0).forEach((phone) => phone.engine.stop()));
  afterAll(() => server.stop());

  /** Opens an empty phone on `account`, or on a new account with `plan`. */
  async function openPhone({ account, plan = "pro" } = {}) {
    const phoneAccount = account ?? (await server.createAccount(plan));
    phones.push(await createTestPhone(server, phoneAccount, { isPro: plan === "pro" }));
    return phones.at(-1);
  }

  async function openPhoneWithPhoto({ cloudQuality = "original", ...photoOptions } = {}) {
    const phone = await openPhone();
    updateAccountSettings(phone.database, { cloudQuality });
    const item = createReportWithItem(phone);
    return { phone, item, photo: await takePhoto(phone, item, photoOptions) };
  }

  async function restoreOntoNewPhone(phone) {
    const newPhone = await openPhone({ account: phone.account });
    await restore(newPhone);
    return newPhone;
  }

  const setPlan = (phone, plan) => server.setPlan(phone.account, plan);
  const setFaults = (faults) => server.setFaults(faults);

  return { openPhone, openPhoneWithPhoto, restoreOntoNewPhone, setPlan, setFaults };
}

/** Returns the item of a new report; its `reportId` names the report. */
export function createReportWithItem({ database }, title = "Lot A") {
  const report = createReport(database, { title, date: "2027-01-11", language: "en" });
  return createItem(database, report.id, { name: "Carton" });
}

/** Files `bytes` as a capture. The default is a JPEG of noise, unlike any other. */
export async function takePhoto(phone, item, { width = 32, height = 24, bytes, ...fields } = {}) {
  const raw = { width, height, channels: 3 };
  const content =
    bytes ??
    (await sharp(randomBytes(width * height * 3), { raw })
      .jpeg()
      .toBuffer());
  const sourceUri = `${phone.fileSystem.cacheDirectoryUri}${phone.database.createId()}`;
  await phone.fileSystem.writeBytes(sourceUri, new Uint8Array(content));
  const photoFields = { kind: "photo", itemId: item.id, description: "Side view", width, height };
  return saveCapture(phone, { sourceUri, photoFields: { ...photoFields, ...fields } });
}

export function getPhotoRow({ database }, photo) {
  return getRow(database, "photo", photo.id);
}

/** Returns the MD5 of the file at the account-relative `path`, or null if there is none. */
export function getFileMd5({ fileSystem, mediaStorage }, path) {
  return path ? fileSystem.getMd5(mediaStorage.getUri(path)) : null;
}

export async function getImageWidth({ fileSystem, mediaStorage }, path) {
  const bytes = await fileSystem.readBytes(mediaStorage.getUri(path));
  return (await sharp(bytes).metadata()).width;
}

/** Returns the fields of a scope's rows that all phones must agree on, by row id. */
export function getSyncedRows({ database }, scopeId) {
  const entries = listScopeRows(database, getSyncScope(database, scopeId)).map(
    ({ entity, row }) => {
      const fields = [...ENTITIES[entity].writableFields, ...SERVER_FIELDS];
      return [row.id, Object.fromEntries(fields.map((field) => [field, row[field]]))];
    },
  );
  return Object.fromEntries(entries);
}

/**
 * Resolves once every enrolled scope of `phone` has nothing left to send or receive. The status
 * alone lags, and reads "synced" while a slow request has yet to show that the phone is behind.
 */
export async function waitUntilSynced(phone) {
  await waitFor(async () => {
    const requestCount = phone.requests.length;
    expect(phone.pendingRequestCount).toBe(0);
    await delay(ENGINE_REACTION_MS);
    expect(phone.requests).toHaveLength(requestCount);
    const scopeIds = listSyncScopes(phone.database).map((scope) => scope.id);
    for (const direction of ["upload", "download"]) {
      expect(countPendingTransfers(phone.database, direction, scopeIds)).toEqual([]);
    }
    expect(countChangeEventsByScope(phone.database).size).toBe(0);
    expect(new Set(Object.values(phone.status.scopes).map(({ state }) => state))).toEqual(
      new Set(["synced"]),
    );
  });
}

export async function backUp(phone) {
  phone.engine.backUpNow();
  await waitUntilSynced(phone);
}

export async function restore(phone) {
  await phone.engine.restore();
  await waitUntilSynced(phone);
}

export async function joinGroup(member, group) {
  const { data } = await member.api.post("/groups/join", { joinCode: group.joinCode });
  await member.engine.adoptScope(data);
}

/** Starts a group on the leader's report, lets `members` join, and resolves to the group. */
export async function startGroup(leader, reportId, members) {
  await leader.engine.enrolReport(reportId);
  const { data: scope } = await leader.api.post("/groups", { reportId });
  await leader.engine.adoptScope(scope);
  for (const member of members) await joinGroup(member, scope.group);
  return scope.group;
}
