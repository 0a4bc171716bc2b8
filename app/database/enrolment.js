import { and, desc, eq, isNull } from "drizzle-orm";
import { queueChangeEvents } from "./changeEvents";
import { ENTITIES } from "./entities";
import { reports } from "./schema/reportTables";
import { changeEvents, syncFailures, syncScopes } from "./schema/syncTables";
import { createScopeCondition, getFileEntity, getScopeEntities, listScopeRows } from "./scopeRows";
import { clearSyncFailures, listRejectedCreates } from "./syncFailures";
import { getSyncScope, updateSyncScope } from "./syncScopes";

/** Returns the ids of the non-deleted reports that are not enrolled, newest first. */
export function listLocalReportIds(database) {
  return database.orm
    .select({ id: reports.id })
    .from(reports)
    .leftJoin(syncScopes, eq(syncScopes.id, reports.id))
    .where(and(isNull(syncScopes.id), isNull(reports.deletedAt)))
    .orderBy(desc(reports.createdAt))
    .all()
    .map((report) => report.id);
}

function createChanges({ entity, row }) {
  const creation = { entity, entityId: row.id, operation: "create", fields: row };
  if (entity !== "accountSettings") return [creation];
  // The server may already hold this row, and then ignores the create. The update merges into it.
  const chosenEntries = Object.entries(row).filter(([, value]) => value !== null);
  return [
    creation,
    { ...creation, operation: "update", fields: Object.fromEntries(chosenEntries) },
  ];
}

/**
 * The server takes no `purgedAt`, so a purged row that was sent would return to Recently deleted.
 * It is sent only as the parent of a row that is live or still has a file.
 */
function listRowsToSend(database, scope) {
  const entries = listScopeRows(database, scope);
  const rows = entries.map(({ row }) => row);
  const getParentId = (row) => row.itemId ?? row.noteId;
  const purgedIds = new Set(rows.filter((row) => row.purgedAt).map((row) => row.id));
  const isGone = (row) =>
    row.purgedAt ||
    (purgedIds.has(getParentId(row)) && !row.originalPath && (row.deletedAt || row.noteId));
  const parentIds = new Set(rows.filter((row) => !isGone(row)).map(getParentId));
  return entries
    .filter(({ row }) => !isGone(row) || parentIds.has(row.id))
    .filter(({ entity }) => entity !== "report" || scope.role === "owner");
}

function queueAllRows(database, scope) {
  queueChangeEvents(database, scope, listRowsToSend(database, scope).flatMap(createChanges));
}

/** Forgets what the server held of `scope`: the cloud ids of its files and its failures. */
function clearCloudFields(database, scope) {
  const entity = getFileEntity(scope);
  const { table } = ENTITIES[entity];
  const fields = { cloudId: null, syncState: "local" };
  if (entity === "photo") fields.editedCloudId = null;
  database.orm.update(table).set(fields).where(createScopeCondition(scope, entity)).run();
  database.orm.delete(syncFailures).where(eq(syncFailures.scopeId, scope.id)).run();
  database.markChanged(table);
}

/** Enrols a local scope on this phone and queues a create event for each of its rows. */
export function enrolScope(database, { id, kind, role = "owner", epoch = null, group = null }) {
  database.runTransaction(() => {
    const scope = { id, kind, role, epoch, group, cursor: 0 };
    database.orm.insert(syncScopes).values(scope).run();
    database.markChanged(syncScopes);
    queueAllRows(database, scope);
  });
}

/** Whether the server's copy is another one than this phone's cursor and cloud ids refer to. */
export function isScopeReplaced(scope, remoteScope) {
  if (scope.epoch === null) return false;
  return scope.epoch !== remoteScope.epoch || scope.cursor > remoteScope.revision;
}

/** Stores the server's description of a scope, enrolling the scope if it is local. */
export function storeRemoteScope(database, remoteScope) {
  database.runTransaction(() => {
    const scope = getSyncScope(database, remoteScope.id);
    if (!scope) return enrolScope(database, remoteScope);

    const { role, epoch, group } = remoteScope;
    const fields = { role, epoch, group };
    if (isScopeReplaced(scope, remoteScope)) {
      updateSyncScope(database, scope.id, { ...fields, cursor: 0 });
      clearCloudFields(database, scope);
      queueAllRows(database, { ...scope, ...fields, cursor: 0 });
    } else if (JSON.stringify({ ...scope, ...fields }) !== JSON.stringify(scope)) {
      updateSyncScope(database, scope.id, fields);
    }
  });
}

/** Makes an enrolled scope local again. Its rows and files stay on the phone. */
export function unenrolScope(database, scope) {
  database.runTransaction(() => {
    clearCloudFields(database, scope);
    database.orm.delete(changeEvents).where(eq(changeEvents.scopeId, scope.id)).run();
    database.orm.delete(syncScopes).where(eq(syncScopes.id, scope.id)).run();
    database.markChanged(changeEvents);
    database.markChanged(syncScopes);
  });
}

/** Removes an enrolled scope and all its rows from this phone. The caller removes the files. */
export function deleteScopeRows(database, scope) {
  database.runTransaction(() => {
    unenrolScope(database, scope);
    for (const entity of getScopeEntities(scope.kind)) {
      const { table } = ENTITIES[entity];
      database.orm.delete(table).where(createScopeCondition(scope, entity)).run();
      database.markChanged(table);
    }
  });
}

/** Queues a new create event, with the row's current values, for each rejected one. */
export function requeueRejectedCreates(database) {
  database.runTransaction(() => {
    const failures = listRejectedCreates(database);
    const rejectedIds = new Set(failures.map((failure) => failure.entityId));
    for (const scopeId of new Set(failures.map((failure) => failure.scopeId))) {
      const scope = getSyncScope(database, scopeId);
      const entries = listScopeRows(database, scope).filter(({ row }) => rejectedIds.has(row.id));
      queueChangeEvents(database, scope, entries.flatMap(createChanges));
    }
    clearSyncFailures(database, "create", [...rejectedIds]);
  });
}
