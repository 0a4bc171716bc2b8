import { useEffect } from "react";
import useAccountContext from "../hooks/useAccountContext";
import useApi from "../hooks/useApi";
import useIsForeground from "../hooks/useIsForeground";
import useIsOnline from "../hooks/useIsOnline";
import useServices from "../hooks/useServices";
import useSyncEngine from "../hooks/useSyncEngine";
import { selectIsPro, useSessionStore } from "../stores/sessionStore";
import { resetSyncStore, useSyncStore } from "../stores/syncStore";
import { createSyncEngine } from "../sync/createSyncEngine";

/** Runs the signed-in account's sync engine for as long as it is mounted. */
export default function SyncController() {
  const { database, mediaStorage } = useAccountContext();
  const { fileSystem, imageProcessor } = useServices();
  const api = useApi();
  const token = useSessionStore((state) => state.token);
  const engine = useSyncEngine();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const isPro = useSessionStore(selectIsPro);

  useEffect(() => {
    if (!token) return undefined;
    const startedEngine = createSyncEngine({
      database,
      mediaStorage,
      fileSystem,
      imageProcessor,
      api,
      getToken: () => token,
      onStatusChange: (status) => useSyncStore.setState(status),
      onUnauthorized: () => useSessionStore.getState().checkSession(),
    });
    useSyncStore.setState({ engine: startedEngine });
    return () => {
      startedEngine.stop();
      resetSyncStore();
    };
  }, [api, database, fileSystem, imageProcessor, mediaStorage, token]);

  useEffect(() => {
    engine?.setConditions({ isOnline, isForeground, isPro });
  }, [engine, isOnline, isForeground, isPro]);

  return null;
}
