// Libraries that app code imports directly and whose native half does not exist under Jest.
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-video", () => ({
  VideoView: require("react-native").View,
  useVideoPlayer: () => ({
    play: jest.fn(),
    pause: jest.fn(),
    addListener: () => ({ remove: jest.fn() }),
  }),
}));

// FlashList renders no rows until it has measured itself. This is the layout of a 390 x 844 phone.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 50 }),
}));

// A toast's spring animation would update state outside act().
jest.mock("react-native-toast-message/lib/src/utils/animationConfig", () => ({
  ...jest.requireActual("react-native-toast-message/lib/src/utils/animationConfig"),
  resolveAnimationConfig: () => ({ type: "timing", duration: 0 }),
}));

// A list recomputes its render window on a timer, outside act(). Without layout it never changes.
jest.mock("@react-native/virtualized-lists", () => {
  const lists = jest.requireActual("@react-native/virtualized-lists");
  lists.default.VirtualizedList.defaultProps = { updateCellsBatchingPeriod: 10 * 60 * 1000 };
  return lists;
});
