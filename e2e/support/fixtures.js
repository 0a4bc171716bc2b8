import { test as base, expect } from "@playwright/test";

import { createPhone } from "./createPhone";
import { apiUrl } from "./servers";

const LOCALES = { en: "en-GB", vi: "vi-VN" };

export { expect };

export const test = base.extend({
  language: ["en", { option: true }],

  /** The dev server's test routes. */
  api: async ({ playwright }, provide) => {
    const request = await playwright.request.newContext({
      baseURL: apiUrl,
      failOnStatusCode: true,
    });
    await provide({
      request,
      createAccount: async (plan = "free") =>
        (await request.post("/dev/accounts", { data: { plan } })).json(),
      getLatestMail: async (to) => (await request.get("/dev/mail", { params: { to } })).json(),
    });
    await request.dispose();
  },

  /**
   * Opens a phone of its own, signed in to a new account on `plan`, or to `account`. `reports` are
   * seeded first (see dev/seed/sampleReports.js), and their rows are `phone.reports`. A test fails
   * if one of its phones has an uncaught error.
   */
  openPhone: async ({ browser, api, language: projectLanguage }, provide, testInfo) => {
    const phones = [];

    await provide(async (options = {}) => {
      const { plan, reports = [], switches = {}, isSignedIn = true } = options;
      const { language = projectLanguage, contextOptions } = options;
      const context = await browser.newContext({
        locale: LOCALES[language],
        timezoneId: "Asia/Ho_Chi_Minh",
        permissions: ["clipboard-read", "clipboard-write"],
        ...contextOptions,
      });
      const phone = await createPhone({
        context,
        language,
        screenshotSuffix: testInfo.project.name,
      });
      phones.push(phone);

      phone.account = options.account ?? (await api.createAccount(plan));
      phone.reports = await phone.page.evaluate(
        ([accountId, seededReports]) => window.preview.seedReports(accountId, seededReports),
        [phone.account.id, reports],
      );
      await phone.setSwitches(switches);
      if (isSignedIn) await phone.signIn(phone.account);
      return phone;
    });

    for (const { page } of phones) await page.context().close();
    expect(phones.flatMap((phone) => phone.pageErrors)).toEqual([]);
  },
});
