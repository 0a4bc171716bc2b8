import { ENTITIES } from "./entities";
import { changeEvents } from "./schema/syncTables";

/** Appends an event with the writable subset of `fields` to the outbox of `scope`. */
export function queueChangeEvent(database, scope, { entity, entityId, operation, fields }) {
  const { writableFields } = ENTITIES[entity];
  const entries = Object.entries(fields).filter(([field]) => writableFields.includes(field));
  if (entries.length === 0) return;
  database.orm
    .insert(changeEvents)
    .values({
      id: database.createId(),
      scopeId: scope.id,
      entity,
      entityId,
      operation,
      fields: Object.fromEntries(entries),
      changedAt: Date.now(),
      baseRevision: scope.cursor,
    })
    .run();
  database.markChanged(changeEvents);
}
