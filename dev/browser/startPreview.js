import { createDeviceSwitches } from "../fakes/createDeviceSwitches";
import { getDevApiBaseUrl } from "../getDevApiBaseUrl";
import { createBrowserServices } from "./createBrowserServices";
import { createWriteTracker } from "./createWriteTracker";

const SWITCHES_KEY = "deviceSwitches";

// Skia's own LoadSkiaWeb imports Node modules, which breaks the bundle for phones.
async function loadCanvasKit() {
  await new Promise((resolve, reject) => {
    const script = document.createElement("script");
    script.src = "/canvaskit.js";
    script.onload = resolve;
    script.onerror = () => reject(new Error("Failed to load /canvaskit.js"));
    document.head.append(script);
  });
  globalThis.CanvasKit = await globalThis.CanvasKitInit();
}

/** A multiline TextInput grows with its text on a phone, and a textarea only with this rule. */
function enableTextAreaGrowth() {
  const style = document.createElement("style");
  style.textContent = "textarea { field-sizing: content; }";
  document.head.append(style);
}

/** Switches that last as long as the tab, and follow the browser's connection. */
function createBrowserSwitches() {
  const switches = createDeviceSwitches(JSON.parse(sessionStorage.getItem(SWITCHES_KEY)) ?? {});
  switches.subscribe((state) => sessionStorage.setItem(SWITCHES_KEY, JSON.stringify(state)));
  window.addEventListener("online", () => switches.setState({ isOnline: true }));
  window.addEventListener("offline", () => switches.setState({ isOnline: false }));
  return switches;
}

/**
 * Builds the preview's services. Playwright passes options in `window.previewOptions`, and it and
 * the browser's console control the fake phone through `window.preview`.
 */
export async function startPreview() {
  const { apiBaseUrl = getDevApiBaseUrl(window.location.hostname), isSeedDisabled } =
    window.previewOptions ?? {};
  enableTextAreaGrowth();
  const switches = createBrowserSwitches();
  const writeTracker = createWriteTracker();
  const [services] = await Promise.all([
    createBrowserServices({ apiBaseUrl, switches, writeTracker }),
    loadCanvasKit(),
  ]);

  window.preview = {
    services,
    switches,
    waitForWrites: writeTracker.waitForWrites,
    seedReports: (accountId, reports) =>
      require("../seed/seedReports").seedReports(services, accountId, reports),
  };
  return { services, isSeedDisabled };
}
