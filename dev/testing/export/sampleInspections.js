import sharp from "sharp";
import { updateAccountSettings } from "../../../app/database/accountSettings";
import { insertDefect } from "../../../app/database/defects";
import {
  confirmResult,
  saveRemarks,
  saveSampling,
  saveSignature,
} from "../../../app/database/findings";
import { insertSeries } from "../../../app/database/measurements";
import { DEFAULT_SAMPLING } from "../../../app/domain/aql";
import { saveAttachment } from "../../../app/media/saveAttachment";
import { readSamplePhoto } from "../nodeFiles";
import { createExportFixture } from "./createExportFixture";

const POSITION = { latitude: 10.98041, longitude: 106.6519 };
const LOGO_SVG = `<svg width="240" height="240"><rect width="240" height="240" fill="#17456B"/>
  <circle cx="120" cy="120" r="64" fill="none" stroke="#FFF" stroke-width="28"/></svg>`;

/** Text that a careless writer would execute, mangle or make invalid XML of. */
export const HOSTILE_TEXT = "=SUM(A1) <b>& 😀 a\u0001b\ufffe _x0041_";

function createSignatureStrokes(phase = 0) {
  const createPoint = (_, index) => [
    40 + index * 4 + 26 * Math.cos(index / 2.6),
    105 + (65 - index * 0.45) * Math.sin(index / 2.6 + phase),
  ];
  return [Array.from({ length: 110 }, createPoint), [[530, 130]]];
}

function createSpecification(label, unit, specifiedValue, tolerance) {
  return { label, unit, specifiedValue, lowerTolerance: tolerance, upperTolerance: tolerance };
}

async function addCompanyProfile(fixture, companyName) {
  const sourceUri = `${fixture.fileSystem.cacheDirectoryUri}logo.jpg`;
  const logoBytes = await sharp(Buffer.from(LOGO_SVG)).jpeg().toBuffer();
  await fixture.fileSystem.writeBytes(sourceUri, logoBytes);
  const logo = await saveAttachment(fixture, { sourceUri, kind: "photo", name: "Logo" });
  updateAccountSettings(fixture.database, { companyName, logoAttachmentId: logo.id });
}

function addSamplePhoto(fixture, item, description, sampleName, fields) {
  const bytes = readSamplePhoto(sampleName);
  return fixture.addPhoto(item, description, { bytes, ...POSITION, ...fields });
}

function addDefect({ database, report }, item, description, defectClass, fields) {
  const defect = { reportId: report.id, itemId: item.id, description, defectClass, ...fields };
  return { defectId: insertDefect(database, defect).id };
}

/** Resolves to the fixture of a passed and signed inspection that has every kind of content. */
export async function createTypicalInspection(language = "en", accountOptions = undefined) {
  const pick = (en, vi) => (language === "en" ? en : vi);
  const fixture = await createExportFixture(
    {
      language,
      title: pick("Oak dining chair, final", "Ghế ăn gỗ sồi, kiểm cuối"),
      client: "Northfield Home",
      po: "004512",
      factory: pick("Song Be Wood", "Gỗ Sông Bé"),
      inspector: "Nguyễn Thị Hương",
    },
    accountOptions,
  );
  const { database, report } = fixture;
  await addCompanyProfile(fixture, "Example Inspection Co.");

  const carton = fixture.addItem(pick("Carton", "Thùng carton"));
  const length = createSpecification(pick("Length", "Chiều dài"), "cm", 60, 1);
  const weight = createSpecification(pick("Gross weight", "Trọng lượng cả bì"), "kg", 12.5, 0.5);
  insertSeries(database, carton, length, [60.4, 59.8]);
  insertSeries(database, carton, weight, [13.3]);
  const dentName = pick("Crushed corner", "Cấn móp góc");
  const dent = addDefect(fixture, carton, dentName, "minor");
  await addSamplePhoto(fixture, carton, pick("Stacking", "Xếp chồng"), "carton-stack");
  await addSamplePhoto(fixture, carton, pick("Front view", "Mặt trước"), "carton-front");
  await addSamplePhoto(fixture, carton, pick("Label", "Tem nhãn"), "carton-label");
  await addSamplePhoto(fixture, carton, dentName, "carton-dent", dent);
  await addSamplePhoto(fixture, carton, pick("Side view", "Mặt bên"), "carton-side");
  await addSamplePhoto(fixture, carton, pick("Contents", "Bên trong"), "chair-front");

  const chair = fixture.addItem(pick("Workmanship", "Ngoại quan"));
  const scratchName = pick("Scratch", "Trầy xước");
  const scratch = addDefect(fixture, chair, scratchName, "major", { quantity: 2 });
  addDefect(fixture, chair, pick("Glue mark", "Vết keo"), "minor", { quantity: 4 });
  await addSamplePhoto(fixture, chair, pick("Front view", "Mặt trước"), "chair-front");
  await addSamplePhoto(fixture, chair, pick("Side view", "Mặt bên"), "chair-side");
  await addSamplePhoto(fixture, chair, scratchName, "chair-scratch", scratch);
  await addSamplePhoto(fixture, chair, scratchName, "chair-joint", scratch);
  const video = { kind: "video", bytes: new Uint8Array(2000) };
  await fixture.addPhoto(chair, pick("Wobble test", "Thử độ vững"), video);

  saveSampling(database, report.id, { ...DEFAULT_SAMPLING, lotSize: 1200 });
  const remarks = pick(
    "Gross weight is 0.3 kg over tolerance. The factory will confirm the packing list.",
    "Trọng lượng cả bì vượt dung sai 0,3 kg. Nhà máy sẽ xác nhận lại phiếu đóng gói.",
  );
  saveRemarks(database, report.id, remarks);
  confirmResult(database, report.id, "pass");
  const sign = (signer, name, phase) =>
    saveSignature(database, report.id, signer, { name, strokes: createSignatureStrokes(phase) });
  sign("inspector", "Nguyễn Thị Hương", 0);
  sign("factory", "Trần Văn Đức", 1);
  return fixture;
}

/** Resolves to the fixture of a failed inspection with the longest texts and 45 kinds of defect. */
export async function createExtremeInspection(language = "en") {
  const phrase = {
    en: "Solid oak extending table w/ drawer: ",
    vi: "Bàn ăn gỗ sồi/óc chó: mở rộng ",
  };
  const createText = (length, suffix = "") =>
    `${phrase[language].repeat(40).slice(0, length - suffix.length)}${suffix}`.trim();
  const fixture = await createExportFixture({
    language,
    title: createText(120),
    client: createText(120),
    po: "004512",
    factory: HOSTILE_TEXT,
    inspectionType: "preShipment",
    product: createText(120),
    inspector: "Nguyễn Thị Hương",
    orderedQuantity: 12000,
    packedQuantity: 11840,
    cartonCount: 592,
    openedCartons: "3, 17, 42, 108, 215, 330, 451, 590",
  });
  const { database, report } = fixture;
  await addCompanyProfile(fixture, createText(120));

  const items = [fixture.addItem(createText(80, "A")), fixture.addItem(createText(80, "B"))];
  fixture.addItem("Buyer's & History");
  const values = Array.from({ length: 20 }, (_, index) => 599.1 + index / 10 + (index % 9 ? 0 : 2));
  insertSeries(database, items[0], createSpecification(createText(80), "mm", 600, 1), values);
  insertSeries(database, items[0], createSpecification("Moisture", "%", null, null), [null]);
  const sampleNames = ["chair-front", "mug-chip", "towel-stain", "chair-side", "chair-scratch"];
  for (let index = 0; index < 45; index += 1) {
    const item = items[index % 2];
    const description = createText(index % 7 ? 18 : 80, ` ${index + 1}`);
    const defectClass = ["critical", "major", "minor"][index % 3];
    const defect = addDefect(fixture, item, description, defectClass, {
      countsTowardAql: index > 1,
    });
    if (index < 10)
      await addSamplePhoto(fixture, item, description, sampleNames[index % 5], defect);
  }
  saveSampling(database, report.id, { ...DEFAULT_SAMPLING, lotSize: 12000 });
  saveRemarks(database, report.id, `${createText(900)}\n\n${HOSTILE_TEXT}`);
  return fixture;
}
