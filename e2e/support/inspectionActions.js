/** Steps on the AQL, result and item screens, in the phone's language. */

/** The visible button that contains `text`. */
export function getRow(phone, text) {
  return phone.page.getByRole("button").filter({ hasText: text, visible: true }).last();
}

export function getInput(phone, label) {
  return phone.page.getByRole("textbox", { name: label, exact: true }).filter({ visible: true });
}

export async function addDefects(phone, defectClass, count) {
  const label = phone.t("common.increase", { label: phone.t(`defects.class.${defectClass}`) });
  for (let index = 0; index < count; index += 1) await phone.tap(label);
}

export async function openResult(phone, reportTitle) {
  await phone.openReport(reportTitle);
  await getRow(phone, phone.t("reports.resultAndDefects")).click();
}

/** Draws a zigzag on the open signature sheet. */
export async function drawSignature(phone) {
  const pad = phone.page.getByRole("dialog").getByRole("img");
  await pad.hover();
  const { x, y, width, height } = await pad.boundingBox();
  await phone.page.mouse.move(x + width * 0.15, y + height * 0.7);
  await phone.page.mouse.down();
  for (const [index, fraction] of [0.2, 0.7, 0.35, 0.65, 0.5].entries()) {
    const pointX = x + width * (0.25 + index * 0.13);
    await phone.page.mouse.move(pointX, y + height * fraction, { steps: 4 });
  }
  await phone.page.mouse.up();
}
