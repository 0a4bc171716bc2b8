import { AsyncLocalStorage } from "node:async_hooks";
import { setTimeout as delay } from "node:timers/promises";
import { createRandom, listUserOperations } from "../../dev/testing/sync/randomOperations";
import {
  createReportWithItem,
  getFileMd5,
  getSyncedRows,
  restore,
  setUpSyncTests,
  startGroup,
  waitFor,
  waitUntilSynced,
} from "../../dev/testing/sync/syncHelpers";
import { updateAccountSettings } from "../database/accountSettings";
import { listReportPhotos } from "../database/photos";
import { listScopeFileRows } from "../database/scopeRows";

// The seed fixes the random choices. Requests interleave as the real network and server let them.
const SEEDS = (process.env.SIMULATION_SEEDS ?? "1,2").split(",").map(Number);
const STEP_COUNT = 250;
const STEP_DELAY_MS = 25;
const DROP_PROBABILITY = 0.08;
const QUIET_PERIOD_MS = 1500;

const HOUR_MS = 3_600_000;
const YEAR_MS = 365 * 24 * HOUR_MS;
const CLOCK_OFFSETS_MS = [0, HOUR_MS, -HOUR_MS, YEAR_MS, -YEAR_MS];

const { openPhone } = setUpSyncTests();

/** Gives the code that runs for a phone, and the timers that it starts, that phone's own clock. */
const clockStorage = new AsyncLocalStorage();
const getRealTime = Date.now;
beforeAll(() => {
  Date.now = () => getRealTime() + (clockStorage.getStore()?.offsetMs ?? 0);
});
afterAll(() => {
  Date.now = getRealTime;
});

function createLossyConnection(random) {
  return async (request, send) => {
    if (random.getFraction() < DROP_PROBABILITY) throw new Error("The request was dropped");
    const response = await send();
    if (random.getFraction() < DROP_PROBABILITY) throw new Error("The response was dropped");
    return response;
  };
}

function listDeviceOperations({ phone, clock, random }) {
  return [
    { weight: 2, run: () => phone.setConditions({ isOnline: false }) },
    { weight: 5, run: () => phone.setConditions({ isOnline: true }) },
    { weight: 2, run: () => phone.restart() },
    { weight: 1, run: () => Object.assign(clock, { offsetMs: random.pick(CLOCK_OFFSETS_MS) }) },
  ];
}

/** Emptying Recently deleted needs a connection, and fails like any request without one. */
async function emptyRecentlyDeleted(leader, reportId) {
  await leader.engine.purgeDeleted([reportId]).catch((error) => {
    if (error.status !== null) throw error;
  });
}

function createActor({ phone, index, seed, ...simulation }) {
  const { random, reportId } = simulation;
  const clock = { offsetMs: [-HOUR_MS, YEAR_MS, -YEAR_MS][index] };
  const operations = [
    ...listUserOperations({ phone, ...simulation }),
    ...listDeviceOperations({ phone, clock, random }),
    { weight: index === 0 ? 1 : 0, run: () => emptyRecentlyDeleted(phone, reportId) },
  ].flatMap(({ weight, run }) => Array(weight).fill(run));
  const runWithClock = (operation) => clockStorage.run(clock, operation);

  phone.interceptRequest = createLossyConnection(createRandom(seed * 10 + index));
  runWithClock(phone.restart);
  return {
    runRandomOperation: () => runWithClock(random.pick(operations)),
    reconnect() {
      phone.interceptRequest = (request, send) => send();
      runWithClock(() => phone.setConditions({ isOnline: false }));
      runWithClock(() => phone.setConditions({ isOnline: true }));
    },
  };
}

async function runSimulation(seed) {
  const phones = [await openPhone(), await openPhone({ plan: "free" }), await openPhone()];
  const [leader, ...members] = phones;
  for (const { database } of phones) updateAccountSettings(database, { cloudQuality: "original" });
  const { reportId } = createReportWithItem(leader);
  await startGroup(leader, reportId, members);

  const random = createRandom(seed);
  const history = { md5ByPhotoId: new Map(), deletedPhotoIds: new Set() };
  const actors = phones.map((phone, index) =>
    createActor({ phone, index, seed, random, reportId, history }),
  );
  for (let step = 0; step < STEP_COUNT; step += 1) {
    await random.pick(actors).runRandomOperation();
    await delay(STEP_DELAY_MS);
  }
  for (const actor of actors) actor.reconnect();
  return { phones, reportId, history };
}

async function waitUntilQuiet(phones) {
  const countRequests = () => phones.map((phone) => phone.requests.length);
  await Promise.all(phones.map(waitUntilSynced));
  await waitFor(async () => {
    const requestCounts = countRequests();
    await delay(QUIET_PERIOD_MS);
    expect(countRequests()).toEqual(requestCounts);
  });
  await Promise.all(phones.map(waitUntilSynced));
}

/** Only a photo that somebody deleted may lack its file, and only after the server purged it. */
function expectEveryPhoto(phone, { reportId, history }) {
  const photos = listScopeFileRows(phone.database, { id: reportId, kind: "report" });
  const visiblePhotos = listReportPhotos(phone.database, reportId);
  const visibleIds = visiblePhotos.map((photo) => photo.id);
  expect(new Set(photos.map((photo) => photo.id))).toEqual(new Set(history.md5ByPhotoId.keys()));
  expect(new Set(visiblePhotos.map((photo) => photo.nameKey)).size).toBe(visiblePhotos.length);

  for (const photo of photos) {
    const wasDeleted = history.deletedPhotoIds.has(photo.id);
    if (!wasDeleted || !photo.deletedAt) expect(visibleIds).toContain(photo.id);
    if (!wasDeleted || photo.cloudId) {
      expect(getFileMd5(phone, photo.originalPath)).toBe(history.md5ByPhotoId.get(photo.id));
    }
    if (!wasDeleted && photo.editId) expect(getFileMd5(phone, photo.editedPath)).not.toBeNull();
    if (photo.purgedAt) expect(photo.originalPath).toBeNull();
  }
}

test.each(SEEDS)("three phones converge, go quiet and lose no photo (seed %i)", async (seed) => {
  const simulation = await runSimulation(seed);
  const { phones, reportId, history } = simulation;
  await waitUntilQuiet(phones);

  // A phone that took no part shows what the server holds.
  const newPhone = await openPhone({ account: phones[0].account });
  updateAccountSettings(newPhone.database, { cloudQuality: "original" });
  await restore(newPhone);

  expect(history.md5ByPhotoId.size).toBeGreaterThan(10);
  for (const phone of [...phones, newPhone]) {
    expect(getSyncedRows(phone, reportId)).toEqual(getSyncedRows(newPhone, reportId));
    expectEveryPhoto(phone, simulation);
  }
});
