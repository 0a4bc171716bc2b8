import { sendChangeEvents } from "../api/sync";
import { deleteChangeEvents, listChangeEvents } from "../database/changeEvents";
import { FILE_ENTITIES, updateFileFields } from "../database/fileTransfers";
import { clearSyncFailures, recordSyncFailure } from "../database/syncFailures";

const MAX_BATCH_EVENT_COUNT = 500;
/** Far below the server's body limit, and small enough to send on a weak connection. */
const MAX_BATCH_CHARACTER_COUNT = 500_000;

function getNextBatch(database, scopeId, maxEventCount) {
  let characterCount = 0;
  return listChangeEvents(database, scopeId, maxEventCount).filter((event, index) => {
    characterCount += JSON.stringify(event.fields).length;
    return index === 0 || characterCount <= MAX_BATCH_CHARACTER_COUNT;
  });
}

function serializeEvent({ id, entity, entityId, operation, fields, changedAt, baseRevision }) {
  return { id, entity, entityId, operation, fields, changedAt, baseRevision };
}

function recordRejectedCreate(database, { entity, entityId, scopeId, code }) {
  const failure = { entity, entityId, scopeId, code, stage: "create", retryState: "refused" };
  recordSyncFailure(database, failure);
  if (FILE_ENTITIES.includes(entity)) {
    updateFileFields(database, entity, entityId, { syncState: "failed" });
  }
}

/** A rejected update needs no record: the next pull brings back the value that stands. */
function storeResults(database, events, results) {
  const creates = events
    .map((event, index) => ({ ...event, ...results[index] }))
    .filter((event) => event.operation === "create");
  const acceptedIds = creates
    .filter((event) => event.status === "accepted")
    .map((event) => event.entityId);
  database.runTransaction(() => {
    for (const event of creates) {
      if (event.status === "rejected") recordRejectedCreate(database, event);
    }
    clearSyncFailures(database, "create", acceptedIds);
    deleteChangeEvents(database, events);
  });
}

/**
 * Sends the outbox of `scopeId` in order. An event leaves it only when the server has answered.
 * A server with lower limits than the defaults gets smaller batches.
 */
export async function pushChanges(context, scopeId) {
  const { database } = context;
  let maxEventCount = MAX_BATCH_EVENT_COUNT;
  let events = getNextBatch(database, scopeId, maxEventCount);
  while (events.length > 0) {
    try {
      const results = await sendChangeEvents(context, scopeId, events.map(serializeEvent));
      storeResults(database, events, results);
    } catch (error) {
      if (error.status !== 413 || events.length === 1) throw error;
      maxEventCount = Math.ceil(events.length / 2);
    }
    events = getNextBatch(database, scopeId, maxEventCount);
  }
}
