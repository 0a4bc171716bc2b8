import { getTile, openGallery } from "./gallery";

/** A report with one photo of 1200 x 900 pixels. */
export const SCRATCH_REPORT = {
  title: "Oak dining chair, final",
  items: [{ name: "Chair", photos: [{ sample: "chair-scratch", description: "Scratch" }] }],
};

// The margin that the editor keeps around a photo while cropping.
const CROP_PADDING = 28;

export async function openEditor(phone) {
  await openGallery(phone, SCRATCH_REPORT.title);
  await getTile(phone, "Chair_Scratch_01").click();
  await phone.tap(phone.t("common.edit"));
}

export function selectTool(phone, tool) {
  return phone.tap(phone.t(`editor.tools.${tool}`));
}

/** Drags between two `[x, y]` fractions of the photo as shown, whose shape is `aspectRatio`. */
export async function dragOnPhoto(phone, from, to, { aspectRatio = 4 / 3, isCropping } = {}) {
  const box = await phone.page.getByRole("img", { name: phone.t("editor.canvas") }).boundingBox();
  const margin = isCropping ? 2 * CROP_PADDING : 0;
  const width = Math.min(box.width - margin, (box.height - margin) * aspectRatio);
  const getPoint = ([x, y]) => ({
    x: box.x + box.width / 2 + (x - 0.5) * width,
    y: box.y + box.height / 2 + ((y - 0.5) * width) / aspectRatio,
  });
  await phone.drag(getPoint(from), getPoint(to));
}

export async function addLabel(phone, text) {
  await selectTool(phone, "text");
  await phone.page.getByRole("textbox", { name: phone.t("editor.label.field") }).fill(text);
  await phone.tap(phone.t("common.done"));
}
