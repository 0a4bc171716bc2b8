/** @returns {import("../../app/device/services").Network} */
export function createFakeNetwork(switches) {
  return {
    getIsOnline: () => switches.getState().isOnline,
    subscribe: (listener) =>
      switches.subscribe(({ isOnline }, previous) => {
        if (isOnline !== previous.isOnline) listener(isOnline);
      }),
  };
}
