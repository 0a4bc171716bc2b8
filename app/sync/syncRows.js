import { fetchScopes } from "../api/sync";
import { countChangeEventsByScope } from "../database/changeEvents";
import { storeRemoteScope } from "../database/enrolment";
import { getSyncScope, listSyncScopes } from "../database/syncScopes";
import { runScopeCycle } from "./runScopeCycle";
import { canConnect, listScopesByPriority } from "./syncPolicy";

/** Asks for every scope's revision in one request, and marks those that this phone is behind on. */
async function findOutdatedScopes(context) {
  const { database, outdatedScopeIds } = context;
  const scopes = listSyncScopes(database).filter((scope) => scope.epoch !== null);
  if (scopes.length === 0) return;
  const remoteScopes = new Map((await fetchScopes(context)).map((scope) => [scope.id, scope]));
  database.runTransaction(() => {
    for (const { id } of scopes) {
      const remoteScope = remoteScopes.get(id);
      if (remoteScope) storeRemoteScope(database, remoteScope);
      // For a scope that is no longer listed, the pull's refusal gives the reason.
      if (remoteScope?.revision !== getSyncScope(database, id).cursor) outdatedScopeIds.add(id);
    }
  });
}

async function refreshScopeList(context) {
  context.state.isScopeListOutdated = false;
  try {
    await context.runExclusively(() => findOutdatedScopes(context));
  } catch (error) {
    context.state.isScopeListOutdated = true;
    throw error;
  }
}

function findDueScope(context, skippedScopeIds) {
  if (!canConnect(context)) return undefined;
  const eventCounts = countChangeEventsByScope(context.database);
  return listScopesByPriority(context).find(
    ({ id, epoch, canSend, canReceive }) =>
      !skippedScopeIds.has(id) &&
      ((canSend && (epoch === null || eventCounts.has(id))) ||
        (canReceive && context.outdatedScopeIds.has(id))),
  );
}

/** Runs the cycle of `scopeId` after those that are waiting, and resolves as runScopeCycle does. */
export function syncScopeRows(context, scopeId, { shouldSend }) {
  return context.runExclusively(async () => {
    context.outdatedScopeIds.delete(scopeId);
    try {
      const isAccepted = await runScopeCycle(context, scopeId, { shouldSend });
      context.requestTransfers();
      return isAccepted;
    } catch (error) {
      context.outdatedScopeIds.add(scopeId);
      throw error;
    }
  });
}

/**
 * Runs a cycle for each scope that has something to send or receive. The next scope is chosen
 * after each cycle, so a group's change does not wait for a long backup. A scope that the server
 * refuses does not hold up the others; its error is thrown at the end.
 */
export async function syncRows(context) {
  if (canConnect(context) && context.state.isScopeListOutdated) await refreshScopeList(context);
  const skippedScopeIds = new Set();
  let firstError = null;
  let scope = findDueScope(context, skippedScopeIds);
  while (scope) {
    try {
      const isAccepted = await syncScopeRows(context, scope.id, { shouldSend: scope.canSend });
      if (!isAccepted) skippedScopeIds.add(scope.id);
    } catch (error) {
      const affectsEveryScope = error.status === null || error.status === 401;
      if (affectsEveryScope) throw error;
      skippedScopeIds.add(scope.id);
      firstError ??= error;
    }
    scope = findDueScope(context, skippedScopeIds);
  }
  if (firstError) throw firstError;
}
