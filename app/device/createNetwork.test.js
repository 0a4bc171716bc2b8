import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";
import { createNetwork } from "./createNetwork";

jest.mock("expo-network", () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

async function startNetwork(initialState) {
  getNetworkStateAsync.mockResolvedValue(initialState);
  const network = createNetwork();
  await getNetworkStateAsync.mock.results.at(-1).value;
  return { network, emitState: addNetworkStateListener.mock.lastCall[0] };
}

test("is offline when the app starts in airplane mode", async () => {
  const { network } = await startNetwork({ isConnected: false });

  expect(network.getIsOnline()).toBe(false);
});

test("is online on a local network without internet", async () => {
  const { network } = await startNetwork({ isConnected: true, isInternetReachable: false });

  expect(network.getIsOnline()).toBe(true);
});

test("notifies a subscriber only of changes", async () => {
  const { network, emitState } = await startNetwork({ isConnected: true });
  const listener = jest.fn();
  network.subscribe(listener);

  [true, false, false, true].forEach((isConnected) => emitState({ isConnected }));

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
