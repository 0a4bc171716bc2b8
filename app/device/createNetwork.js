import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";

/**
 * Follows the connection for the life of the app. It reads `isConnected` rather than
 * `isInternetReachable`, because a team's own server may be on the local network.
 *
 * @returns {import("./services").Network}
 */
export function createNetwork() {
  const listeners = new Set();
  let isOnline = true;

  function updateState({ isConnected }) {
    if (isOnline === (isConnected !== false)) return;
    isOnline = !isOnline;
    listeners.forEach((listener) => listener(isOnline));
  }

  addNetworkStateListener(updateState);
  getNetworkStateAsync().then(updateState, (error) =>
    console.warn("Failed to read the network state", error),
  );

  return {
    getIsOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
