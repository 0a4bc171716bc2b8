// Skia's drawing API without its React Native views, which the library's own jestSetup loads.
jest.mock("@shopify/react-native-skia", () => ({
  ...require("@shopify/react-native-skia/lib/commonjs/skia/types"),
  Skia: require("@shopify/react-native-skia/lib/commonjs/skia/web").JsiSkApi(global.CanvasKit),
}));
