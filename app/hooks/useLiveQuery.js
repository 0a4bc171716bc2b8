import { NavigationContext } from "@react-navigation/native";
import { useContext, useMemo, useSyncExternalStore } from "react";
import useAccountContext from "./useAccountContext";

function createQueryStore({ database, navigation, query, parameters, tables }) {
  let result = query(database, ...parameters);
  let changeCount = database.getChangeCount(tables);

  function getSnapshot() {
    const isOutdated = changeCount !== database.getChangeCount(tables);
    if (isOutdated && (navigation?.isFocused() ?? true)) {
      result = query(database, ...parameters);
      changeCount = database.getChangeCount(tables);
    }
    return result;
  }

  function subscribe(listener) {
    const unsubscribeFromTables = database.subscribe(tables, listener);
    const unsubscribeFromFocus = navigation?.addListener("focus", listener);
    return () => {
      unsubscribeFromTables();
      unsubscribeFromFocus?.();
    };
  }

  return { getSnapshot, subscribe };
}

/**
 * Returns `query(database, ...parameters)`, run again after each commit to one of `tables`.
 * A screen that is covered by another defers the query until it is focused, so the screens
 * beneath the camera do no work per shot.
 *
 * @param {Function} query A module-level function; an inline one would run on every render.
 * @param {Array} parameters JSON-serializable arguments of `query`.
 * @param {object[]} tables The schema tables that `query` reads.
 */
export default function useLiveQuery(query, parameters, tables) {
  const { database } = useAccountContext();
  const navigation = useContext(NavigationContext);
  const parametersKey = JSON.stringify(parameters);
  const store = useMemo(
    () => createQueryStore({ database, navigation, query, parameters, tables }),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- parameters compare by value, and tables are fixed per query
    [database, navigation, query, parametersKey],
  );
  return useSyncExternalStore(store.subscribe, store.getSnapshot);
}
