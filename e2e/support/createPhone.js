import { readFile } from "node:fs/promises";
import path from "node:path";

import { expect } from "@playwright/test";

import { getTranslator } from "../../app/i18n";
import { apiUrl } from "./servers";

const SCREENSHOT_DIRECTORY = path.join(__dirname, "..", "..", "screenshots");
const START_TIMEOUT_MS = 120_000;
// Sheets slide and images fade in for up to 250 ms, through JavaScript that Playwright cannot skip.
const TRANSITION_MS = 500;

/** Routes the API's requests and sockets, so that they can be cut without cutting the app's own. */
async function createConnection(context) {
  const sockets = new Set();
  let isOffline = false;

  await context.routeWebSocket(/\/socket\.io\//, (socket) => {
    if (isOffline) return socket.close();
    sockets.add(socket).add(socket.connectToServer());
    return undefined;
  });

  return async function setOffline(shouldBeOffline) {
    isOffline = shouldBeOffline;
    if (!isOffline) return context.unroute(`${apiUrl}/**`);
    await context.route(`${apiUrl}/**`, (route) => route.abort("internetdisconnected"));
    await Promise.all([...sockets].map((socket) => socket.close()));
    return sockets.clear();
  };
}

/** Opens the preview in `context`, signed out, and returns the controls of that phone. */
export async function createPhone({ context, language, screenshotSuffix }) {
  const t = getTranslator(language);
  // Metro's sockets would reload the page whenever a source file changes.
  await context.routeWebSocket(/\/(hot|message)$/, () => {});
  const setConnectionOffline = await createConnection(context);
  await context.addInitScript((options) => Object.assign(window, { previewOptions: options }), {
    apiBaseUrl: apiUrl,
    isSeedDisabled: true,
  });

  const page = await context.newPage();
  const pageErrors = [];
  page.on("pageerror", (error) => pageErrors.push(error.stack ?? error.message));

  async function waitForStart() {
    await expect
      .poll(async () => pageErrors[0] ?? page.evaluate(() => Boolean(window.preview)), {
        timeout: START_TIMEOUT_MS,
      })
      .toBeTruthy();
    expect(pageErrors).toEqual([]);
  }

  const setSwitches = (switches) =>
    page.evaluate((state) => window.preview.switches.setState(state), switches);

  const getButton = (name) =>
    page.getByRole("button", { name, exact: true }).filter({ visible: true }).last();

  await page.goto("/", { timeout: START_TIMEOUT_MS });
  await waitForStart();

  const phone = {
    page,
    t,
    language,
    pageErrors,
    setSwitches,
    /** The topmost visible button with exactly this accessible name. */
    getButton,
    /** Visible text; screens beneath the current one stay in the page, hidden. */
    getText: (text) => page.getByText(text, { exact: true }).filter({ visible: true }),
    tap: (name) => getButton(name).click(),
    getCalls: () => page.evaluate(() => window.preview.switches.calls),

    async submitSignIn({ email, password }) {
      await page.getByRole("textbox").first().fill(email);
      await page.locator("input[type=password]").fill(password);
      await page.locator("input[type=password]").press("Enter");
    },

    async signIn(account) {
      phone.account = account;
      await phone.submitSignIn(account);
      await expect(page.getByLabel(t("common.tabs.settings"), { exact: true })).toBeVisible();
    },

    openTab: (name) =>
      page
        .getByLabel(t(`common.tabs.${name}`), { exact: true })
        .last()
        .click(),

    openReport: (title) => phone.getText(title).first().click(),

    async setOffline(isOffline) {
      await setConnectionOffline(isOffline);
      await setSwitches({ isOnline: !isOffline });
    },

    /** Restarts the app. Its data, session and switches stay. */
    async restart() {
      await page.evaluate(() => window.preview.waitForWrites());
      await page.reload({ timeout: START_TIMEOUT_MS });
      await waitForStart();
    },

    /** Makes the next document that the user picks `bytes` under the file name `name`. */
    setPickedDocument: (name, bytes) =>
      setSwitches({ pickedDocument: { name, base64: Buffer.from(bytes).toString("base64") } }),

    /** Runs `action`, which shares a file, and returns `{ fileName, bytes }`. */
    async receiveSharedFile(action) {
      const [download] = await Promise.all([page.waitForEvent("download"), action()]);
      return {
        fileName: download.suggestedFilename(),
        bytes: await readFile(await download.path()),
      };
    },

    /** The rows of a SELECT on the account's database, with snake_case keys. */
    queryDatabase: (query) =>
      page.evaluate(
        async ([name, source]) =>
          (await window.preview.services.sqlite.openDatabase(name)).all(source),
        [`account-${phone.account.id}.db`, query],
      ),

    /** The bytes of a file, by its path relative to the account's directory. */
    async readAccountFile(relativePath) {
      const bytes = await page.evaluate((filePath) => {
        const { fileSystem } = window.preview.services;
        return fileSystem.readBytes(fileSystem.documentDirectoryUri + filePath);
      }, `accounts/${phone.account.id}/${relativePath}`);
      return Buffer.from(bytes);
    },

    /** Presses at `from`, holds for `holdMs`, moves to `to` and releases. Points are `{ x, y }`. */
    async drag(from, to, { holdMs = 0, stepCount = 12 } = {}) {
      await page.mouse.move(from.x, from.y);
      await page.mouse.down();
      await page.waitForTimeout(holdMs);
      await page.mouse.move(to.x, to.y, { steps: stepCount });
      await page.waitForTimeout(holdMs);
      await page.mouse.up();
    },

    /** Writes screenshots/`name`.<project>.png. `name` is "feature/state". */
    async saveScreenshot(name) {
      await page.waitForTimeout(TRANSITION_MS);
      await page.screenshot({
        path: path.join(SCREENSHOT_DIRECTORY, `${name}.${screenshotSuffix}.png`),
      });
    },
  };
  return phone;
}
