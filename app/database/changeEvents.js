import { asc, count, eq, inArray } from "drizzle-orm";
import { splitIntoChunks } from "../utils/splitIntoChunks";
import { ENTITIES } from "./entities";
import { changeEvents } from "./schema/syncTables";

/** Keeps a statement below SQLite's limit of 32,766 parameters. */
const EVENTS_PER_INSERT = 500;

function getWritableFields(entity, fields) {
  const { writableFields } = ENTITIES[entity];
  return Object.fromEntries(
    Object.entries(fields).filter(([field]) => writableFields.includes(field)),
  );
}

/** Appends one event per change to the outbox of `scope`, with only the writable fields. */
export function queueChangeEvents(database, scope, changes) {
  const events = changes
    .map(({ entity, entityId, operation, fields }) => ({
      id: database.createId(),
      scopeId: scope.id,
      entity,
      entityId,
      operation,
      fields: getWritableFields(entity, fields),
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
