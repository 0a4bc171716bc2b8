import { DEFECT_CLASSES } from "../../domain/aql";
import { getPhotoFileName } from "../../domain/photoNaming";
import { createFormatters } from "../../i18n/createFormatters";
import { joinDetails } from "../../utils/text";
import { formatPo } from "../exportFiles";
import { createCellFactory } from "./cells";
import { groupDefects } from "./defectTables";
import { cleanText, truncateText } from "./documentText";
import { createSampleTable, createSeriesTable } from "./measurementTables";
import { createStampFactory } from "./photoStamps";
import { createFieldTable, createSummarySections } from "./summarySections";

// The page header and footer have a fixed height. The first page shows these texts in full.
const MAX_HEADER_FIELD_LENGTH = 26;
const MAX_FOOTER_TITLE_LENGTH = 70;

const NO_CLASS_LABEL = { classCell: null, classSuffix: "" };

/** Returns the caption fields of each defect class, which all of its photos share. */
function createClassLabels({ cells }) {
  return new Map(
    DEFECT_CLASSES.map((defectClass) => {
      const classCell = cells.createClassCell(defectClass);
      // The no-break space keeps the dot from ending a line.
      return [defectClass, { classCell, classSuffix: ` ·\u00a0${classCell.text}` }];
    }),
  );
}

/** Numbers the photos through the whole report, whether or not this layout shows them. */
function createPhotos(mediaEntries, options, locale) {
  const classLabels = createClassLabels(locale);
  const createStamps = createStampFactory(options, locale);
  return mediaEntries
    .filter(({ photo }) => photo.kind === "photo")
    .map(({ photo, image }, index) => {
      const name = cleanText(photo.name);
      return {
        number: index + 1,
        itemId: photo.itemId,
        defectId: photo.defectId,
        name,
        caption: `${index + 1}. ${name}`,
        description: cleanText(photo.description),
        defectClass: photo.defectClass,
        ...(classLabels.get(photo.defectClass) ?? NO_CLASS_LABEL),
        stamps: createStamps(photo),
        image,
      };
    });
}

function createItems({ items, seriesList, mediaEntries }, photos, locale) {
  const { t } = locale;
  return items.map((item, index) => {
    const isOfItem = ({ itemId }) => itemId === item.id;
    const itemSeries = seriesList.filter(isOfItem);
    const itemPhotos = photos.filter(isOfItem);
    const videoNames = mediaEntries
      .filter(({ photo }) => photo.kind === "video" && isOfItem(photo))
      .map(({ photo }) => cleanText(getPhotoFileName(photo)));
    const isEmpty = itemSeries.length + itemPhotos.length + videoNames.length === 0;
    return {
      name: cleanText(item.name),
      heading: `${index + 1}. ${cleanText(item.name)}`,
      measurementTable: itemSeries.length > 0 ? createSeriesTable(itemSeries, locale) : null,
      photos: itemPhotos,
      videoNames,
      notes: isEmpty
        ? [t("document.noPhotos")]
        : videoNames.map((name) => `${t("document.video")}: ${name}`),
    };
  });
}

function createSignatures(signatures, { t, formatters }) {
  return Object.entries(signatures).map(([signer, signature]) => ({
    role: t(`document.signers.${signer}`),
    strokes: signature?.strokes ?? null,
    caption: signature
      ? joinDetails(cleanText(signature.name), formatters.formatDate(signature.signedAt))
      : "",
  }));
}

/**
 * Returns the content of an export, in the report's language, for every writer to draw. `data` is
 * the value of `readReportData` with `mediaEntries` and `logo` from `prepareMedia`.
 */
export function createReportDocument({ options, t, ...data }) {
  const { report, findings } = data;
  const formatters = createFormatters(report.language);
  const cells = createCellFactory({ t, formatters });
  const locale = { t, language: report.language, formatters, cells };
  const photos = createPhotos(data.mediaEntries, options, locale);
  const title = cleanText(report.title);
  const draftLabel = data.isDraft && t("document.draft");
  const shortenField = (text) => truncateText(cleanText(text), MAX_HEADER_FIELD_LENGTH);
  const resultCell = findings.result && cells.createResultCell(findings.result);

  return {
    locale,
    title,
    documentType: joinDetails(draftLabel, t("document.title").toUpperCase()),
    result: resultCell && { ...resultCell, text: resultCell.text.toUpperCase() },
    companyName: cleanText(data.companyName),
    logo: data.logo,
    headerText: joinDetails(
      draftLabel,
      shortenField(report.client),
      report.po && shortenField(formatPo(report.po)),
    ),
    footerText: joinDetails(
      truncateText(title, MAX_FOOTER_TITLE_LENGTH),
      formatters.formatDate(report.date),
    ),
    fieldTable: createFieldTable(report, photos.length, locale),
    coverImage: photos[0]?.image ?? null,
    sections: createSummarySections(
      {
        findings,
        defectGroups: groupDefects(data.defects, photos),
        isGroupedByClass: options.format === "xlsx" && options.excelLayout === "defectSummary",
      },
      locale,
    ),
    signatures: createSignatures(findings.signatures, locale),
    items: createItems(data, photos, locale),
    sampleTable: createSampleTable(data.items, data.seriesList, locale),
  };
}
