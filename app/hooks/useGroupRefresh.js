import { NavigationContext } from "@react-navigation/native";
import { useContext, useEffect, useState } from "react";
import { requestMemberSync } from "../api/groups";
import { ignoreNetworkError } from "../stores/sessionStore";
import useApi from "./useApi";
import useIsForeground from "./useIsForeground";
import useIsOnline from "./useIsOnline";
import useSyncEngine from "./useSyncEngine";

const REFRESH_INTERVAL_MS = 10_000;
/** Time for the members' phones to sync before the leader reads their last sync times. */
const MEMBER_RESPONSE_DELAY_MS = 1_500;

/**
 * Keeps the members' last sync times current on the leader's phone while the screen is focused.
 * Returns "pending" until the first refresh ends, then "current" or "failed".
 */
export default function useGroupRefresh(groupId) {
  const api = useApi();
  const engine = useSyncEngine();
  const navigation = useContext(NavigationContext);
  const isForeground = useIsForeground();
  const canRefresh = useIsOnline() && engine !== null;
  const [status, setStatus] = useState("pending");

  useEffect(() => {
    if (!canRefresh || !isForeground) return undefined;

    async function refreshGroup() {
      if (navigation?.isFocused() === false) return;
      try {
        await requestMemberSync(api, groupId);
        await new Promise((resolve) => setTimeout(resolve, MEMBER_RESPONSE_DELAY_MS));
        await engine.syncScope(groupId);
        setStatus("current");
      } catch (error) {
        ignoreNetworkError(error);
        setStatus("failed");
      }
    }

    refreshGroup();
    const timer = setInterval(refreshGroup, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [api, canRefresh, engine, groupId, isForeground, navigation]);

  return canRefresh ? status : "failed";
}
