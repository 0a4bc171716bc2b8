import { Suspense, lazy } from "react";
import { Platform } from "react-native";

// Modules are required late: Skia reads CanvasKit on import, and the phone's adapters throw on
// import in a browser.
async function loadApp() {
  const { services, isSeedDisabled } =
    Platform.OS === "web"
      ? await require("./browser/startPreview").startPreview()
      : { services: require("./createPhoneServices").createPhoneServices() };

  if (!isSeedDisabled) await require("./seed/seedProAccount").seedProAccount(services);
  return { default: require("../app/createApp").createApp(services) };
}

const App = lazy(loadApp);

export default function DevRoot() {
  return (
    <Suspense>
      <App />
    </Suspense>
  );
}
