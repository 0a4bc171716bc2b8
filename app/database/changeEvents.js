import { asc, count, eq, inArray } from "drizzle-orm";
import { splitIntoChunks } from "../utils/splitIntoChunks";
import { ENTITIES } from "./entities";
import { photos } from "./schema/reportTables";
import { changeEvents } from "./schema/syncTables";

/** Keeps a statement below SQLite's limit of 32,766 parameters. */
const EVENTS_PER_INSERT = 500;

function getWritableFields(entity, fields) {
  const { writableFields } = ENTITIES[entity];
  return Object.fromEntries(
    Object.entries(fields).filter(([field]) => writableFields.includes(field)),
  );
}

/**
 * Returns the fields that the event of a change carries. A queued field hides the server's value,
 * so a settings row leaves out what was never chosen. An edit's size travels with its `editId`,
 * changed or not, so that concurrent edits never end with one's file and the other's size.
 */
function getEventFields(database, { entity, entityId, operation, fields }) {
  if (entity === "accountSettings" && operation === "create") {
    return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== null));
  }
  if (operation === "create" || !("editId" in fields)) return fields;
  const editedSize = database.orm
    .select({ editedWidth: photos.editedWidth, editedHeight: photos.editedHeight })
    .from(photos)
    .where(eq(photos.id, entityId))
    .get();
  return { ...fields, ...editedSize };
}

/** Appends one event per change to the outbox of `scope`, with only the writable fields. */
export function queueChangeEvents(database, scope, changes) {
  const events = changes
    .map((change) => ({
      id: database.createId(),
      scopeId: scope.id,
      entity: change.entity,
      entityId: change.entityId,
      operation: change.operation,
      fields: getWritableFields(change.entity, getEventFields(database, change)),
      changedAt: Date.now(),
      baseRevision: scope.cursor,
    }))
    .filter((event) => Object.keys(event.fields).length > 0);
  for (const chunk of splitIntoChunks(events, EVENTS_PER_INSERT)) {
    database.orm.insert(changeEvents).values(chunk).run();
    database.markChanged(changeEvents);
  }
}

export function queueChangeEvent(database, scope, change) {
  queueChangeEvents(database, scope, [change]);
}

/** Returns the oldest `limit` events of a scope, in the order in which they were queued. */
export function listChangeEvents(database, scopeId, limit) {
  return database.orm
    .select()
    .from(changeEvents)
    .where(eq(changeEvents.scopeId, scopeId))
    .orderBy(asc(changeEvents.sequenceNumber))
    .limit(limit)
    .all();
}

export function deleteChangeEvents(database, events) {
  const sequenceNumbers = events.map((event) => event.sequenceNumber);
  database.orm
    .delete(changeEvents)
    .where(inArray(changeEvents.sequenceNumber, sequenceNumbers))
    .run();
  database.markChanged(changeEvents);
}

/** Returns a Map from scope id to its number of queued events. Scopes with none are absent. */
export function countChangeEventsByScope(database) {
  const rows = database.orm
    .select({ scopeId: changeEvents.scopeId, eventCount: count() })
    .from(changeEvents)
    .groupBy(changeEvents.scopeId)
    .all();
  return new Map(rows.map(({ scopeId, eventCount }) => [scopeId, eventCount]));
}

/** Returns a Map from each of `entityIds` that has queued events to the Set of their fields. */
export function getQueuedFields(database, entityIds) {
  const events = database.orm
    .select({ entityId: changeEvents.entityId, fields: changeEvents.fields })
    .from(changeEvents)
    .where(inArray(changeEvents.entityId, entityIds))
    .all();
  const fieldsByEntityId = new Map();
  for (const { entityId, fields } of events) {
    const earlierFields = fieldsByEntityId.get(entityId) ?? [];
    fieldsByEntityId.set(entityId, new Set([...earlierFields, ...Object.keys(fields)]));
  }
  return fieldsByEntityId;
}
