import { sumBy } from "../utils/sumBy";

/**
 * @typedef {object} Database One account's data.
 * @property {object} orm The synchronous drizzle instance.
 * @property {string} accountId
 * @property {() => string} createId
 * @property {<T>(operation: () => T) => T} runTransaction Runs a synchronous `operation`
 *   atomically. A nested call joins the open transaction.
 * @property {(table: object) => void} markChanged Notifies the table's subscribers after the commit.
 * @property {(tables: object[]) => number} getChangeCount Grows with each commit to `tables`.
 * @property {(tables: object[], listener: () => void) => () => void} subscribe
 */

/** @returns {Database} */
export function createDatabase({ orm, accountId, createId }) {
  const subscriptions = new Set();
  const changeCounts = new Map();
  let changedTables = new Set();
  let isInTransaction = false;

  function getChangeCount(tables) {
    return sumBy(tables, (table) => changeCounts.get(table) ?? 0);
  }

  function notifySubscribers() {
    const tablesToNotify = changedTables;
    changedTables = new Set();
    for (const table of tablesToNotify) changeCounts.set(table, getChangeCount([table]) + 1);
    for (const { tables, listener } of [...subscriptions]) {
      if (tables.some((table) => tablesToNotify.has(table))) listener();
    }
  }

  function runTransaction(operation) {
    if (isInTransaction) return operation();
    let result;
    isInTransaction = true;
    try {
      result = orm.transaction(() => operation());
    } catch (error) {
      changedTables.clear();
      throw error;
    } finally {
      isInTransaction = false;
    }
    notifySubscribers();
    return result;
  }

  function markChanged(table) {
    changedTables.add(table);
    if (!isInTransaction) notifySubscribers();
  }

  function subscribe(tables, listener) {
    const subscription = { tables, listener };
    subscriptions.add(subscription);
    return () => {
      subscriptions.delete(subscription);
    };
  }

  return { orm, accountId, createId, runTransaction, markChanged, getChangeCount, subscribe };
}
