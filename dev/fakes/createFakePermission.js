/** `get` and `request` for the permission that the switch `switchName` holds. */
export function createFakePermission(switches, switchName) {
  async function get() {
    const status = switches.getState()[switchName];
    return { granted: status === "granted", canAskAgain: status !== "blocked" };
  }

  function request() {
    switches.calls.push({ name: "requestPermission", permission: switchName });
    if (switches.getState()[switchName] === "undetermined") {
      switches.setState({ [switchName]: "granted" });
    }
    return get();
  }

  return { get, request };
}
