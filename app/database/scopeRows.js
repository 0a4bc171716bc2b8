import { eq } from "drizzle-orm";
import { ENTITIES } from "./entities";

/** Returns the entities that a scope of `kind` holds, parents first. */
export function getScopeEntities(kind) {
  return Object.keys(ENTITIES).filter((entity) => ENTITIES[entity].scopeKind === kind);
}

/** Returns the condition for the rows of `entity` in `scope`. An account's tables need none. */
export function createScopeCondition(scope, entity) {
  const { table } = ENTITIES[entity];
  if (scope.kind === "account") return undefined;
  return eq(entity === "report" ? table.id : table.reportId, scope.id);
}

/** Returns every row of `scope`, deleted and purged ones too, as `{ entity, row }`, parents first. */
export function listScopeRows(database, scope, entities = getScopeEntities(scope.kind)) {
  return entities.flatMap((entity) =>
    database.orm
      .select()
      .from(ENTITIES[entity].table)
      .where(createScopeCondition(scope, entity))
      .all()
      .map((row) => ({ entity, row })),
  );
}

/** Returns the entity of the rows that own files in `scope`. */
export function getFileEntity(scope) {
  return scope.kind === "report" ? "photo" : "attachment";
}

/** Returns the rows that own files in `scope`. */
export function listScopeFileRows(database, scope) {
  return listScopeRows(database, scope, [getFileEntity(scope)]).map(({ row }) => row);
}
