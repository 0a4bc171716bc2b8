import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import { MAX_LIST_ENTRY_COUNT } from "../../domain/descriptionEntries";
import WorkbookError from "./WorkbookError";

const MAX_UNPACKED_BYTES = 50e6;

/** The entry limit, plus room for a title, a header and group headings. */
const MAX_ROW_COUNT = MAX_LIST_ENTRY_COUNT + 100;

const CELL_DATA_PART =
  /^xl\/(workbook\.xml|_rels\/workbook\.xml\.rels|sharedStrings\.xml|styles\.xml|worksheets\/[^/]+\.xml)$/;

/** The container of .xls files, and of .xlsx files that have a password. */
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];
const ENCRYPTED_STREAM_NAME = [..."EncryptedPackage"].join("\0");

// The XML is handled as Latin-1, one character per byte, which leaves its UTF-8 text intact.
const decodeBytes = (bytes) => strFromU8(bytes, true);
const encodeText = (text) => strToU8(text, true);

function refuseCompoundFile(bytes) {
  if (!COMPOUND_FILE_SIGNATURE.every((byte, index) => bytes[index] === byte)) return;
  const isEncrypted = decodeBytes(bytes).includes(ENCRYPTED_STREAM_NAME);
  throw new WorkbookError(isEncrypted ? "passwordProtected" : "oldFormat");
}

/** Reads only the sizes in the zip's directory, so that the refusal unpacks nothing. */
function refuseLargeArchive(bytes) {
  let unpackedBytes = 0;
  unzipSync(bytes, {
    filter({ originalSize }) {
      unpackedBytes += originalSize;
      return false;
    },
  });
  if (unpackedBytes > MAX_UNPACKED_BYTES) throw new WorkbookError("unpackedTooLarge");
}

function refuseLongSheet(xml) {
  const filledRows = xml
    .split("</row>")
    .filter((row) => row.includes("</v>") || row.includes("</is>"));
  if (filledRows.length > MAX_ROW_COUNT) throw new WorkbookError("tooManyRows");
}

/**
 * Checks a workbook against the limits and returns a copy that holds only its cells. exceljs fails
 * on the images, comments, tables and "x:" tag prefixes that other programs write.
 */
export function stripWorkbook(bytes) {
  refuseCompoundFile(bytes);
  refuseLargeArchive(bytes);
  const parts = unzipSync(bytes, { filter: ({ name }) => CELL_DATA_PART.test(name) });
  if (!parts["xl/workbook.xml"]) throw new WorkbookError("damaged");

  for (const [name, part] of Object.entries(parts)) {
    const xml = decodeBytes(part).replace(/<(\/?)x:/g, "<$1");
    refuseLongSheet(xml);
    parts[name] = encodeText(xml);
  }
  return zipSync(parts, { level: 0 });
}
