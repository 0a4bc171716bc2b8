import { backupStates } from "./schema/syncTables";

/** Returns the state of this phone's backup, or null before the user's first backup. */
export function getBackupState(database) {
  return database.orm.select().from(backupStates).get() ?? null;
}

/** Records "Back up now". The first request also makes the backup automatic. */
export function requestBackup(database) {
  database.orm
    .insert(backupStates)
    .values({ id: database.accountId, isAutomatic: true, isRequested: true })
    .onConflictDoUpdate({ target: backupStates.id, set: { isRequested: true } })
    .run();
  database.markChanged(backupStates);
}

export function updateBackupState(database, fields) {
  database.orm.update(backupStates).set(fields).run();
  database.markChanged(backupStates);
}

export function setBackupAutomatic(database, isAutomatic) {
  updateBackupState(database, { isAutomatic, isRequested: false });
}

export function deleteBackupState(database) {
  database.orm.delete(backupStates).run();
  database.markChanged(backupStates);
}

/** Whether local reports are to be enrolled. */
export function isBackupActive(backupState) {
  return Boolean(backupState?.isAutomatic || backupState?.isRequested);
}

/** Whether the user turned automatic backup off and has not asked for a backup since. */
export function isBackupSuspended(backupState) {
  return backupState !== null && !isBackupActive(backupState);
}
