import { getField } from "./accountSteps";

export const PDF_TEXT = "%PDF-1.7\n%%EOF\n";

/** Opens a new note from the Notebook tab and types into it. */
export async function writeNote(phone, { title, body }) {
  await phone.openTab("notebook");
  await phone.tap(phone.t("notebook.newNote"));
  await getField(phone, phone.t("notebook.titleLabel")).fill(title);
  await getField(phone, phone.t("notebook.bodyLabel")).fill(body);
}

export async function attachPdf(phone, name) {
  await phone.setPickedDocument(`${name}.pdf`, PDF_TEXT);
  await phone.tap(phone.t("notebook.pdf"));
  await phone.getText(name).waitFor();
}
