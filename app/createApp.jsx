import { preventAutoHideAsync } from "expo-splash-screen";
import App from "./App";

/** Returns the root component for `services`. The splash screen stays until the app is ready. */
export function createApp(services) {
  preventAutoHideAsync();
  return function Root() {
    return <App services={services} />;
  };
}
