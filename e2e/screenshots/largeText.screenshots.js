import { MAX_FONT_SCALE } from "../../app/theme";
import { CHAIR_REPORT, SAMPLE_REPORTS } from "../../dev/seed/sampleReports";
import { test } from "../support/fixtures";

/** Runs in the page. A browser has no system text size, so this scales each text as a phone does. */
function scaleTexts(scale) {
  const sizes = [...document.querySelectorAll("div[dir=auto], h1, input, textarea")]
    .filter((element) => !element.dataset.isScaled && !element.closest("[role=tablist]"))
    .map((element) => {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontFamily, fontSize, lineHeight };
    })
    .filter(({ fontFamily }) => fontFamily.includes("Inter"));
  for (const { element, fontSize, lineHeight } of sizes) {
    element.dataset.isScaled = "true";
    element.style.fontSize = `calc(${fontSize} * ${scale})`;
    if (lineHeight !== "normal") element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
  }
}

async function saveScaledScreenshot(phone, name, expectedText) {
  await phone.getText(expectedText).first().waitFor();
  await phone.page.evaluate(scaleTexts, MAX_FONT_SCALE);
  await phone.saveScreenshot(`largeText/${name}`);
}

test("reports at the largest text size", async ({ openPhone }) => {
  const phone = await openPhone({ plan: "free", reports: SAMPLE_REPORTS });
  const { t } = phone;
  await saveScaledScreenshot(phone, "reports", CHAIR_REPORT.title);
  await phone.openReport(CHAIR_REPORT.title);
  await saveScaledScreenshot(phone, "report", t("reports.shortcuts.gallery"));
  await phone.tap(t("common.more"));
  await saveScaledScreenshot(phone, "report-menu", t("reports.duplicateHint"));
  await phone.page.getByRole("dialog").getByText(t("reports.editDetails")).click();
  await saveScaledScreenshot(phone, "form", t("reports.moreDetails"));
  await phone.getText(t("reports.fields.cartonCount")).scrollIntoViewIfNeeded();
  await phone.saveScreenshot("largeText/form-details");
});

test("descriptions and settings at the largest text size", async ({ openPhone }) => {
  const phone = await openPhone({ plan: "free" });
  const { t } = phone;
  await phone.openTab("descriptions");
  await saveScaledScreenshot(phone, "descriptions", t("descriptions.firstList"));
  await phone.tap(t("descriptions.import.title"));
  await saveScaledScreenshot(phone, "upgrade", t("upgrade.restore"));
  await phone.tap(t("upgrade.dismiss"));
  await phone.openTab("settings");
  await saveScaledScreenshot(phone, "settings", t("settings.company"));
  await phone.getText(t("account.plan.free")).click();
  await saveScaledScreenshot(phone, "account", t("account.oneDevice"));
  await phone.getText(t("account.deletion.action")).click();
  await saveScaledScreenshot(phone, "deletion", t("account.deletion.cloud"));
});

test("sign-in at the largest text size", async ({ openPhone }) => {
  const phone = await openPhone({ isSignedIn: false });
  await saveScaledScreenshot(phone, "sign-in", phone.t("account.tagline"));
});
