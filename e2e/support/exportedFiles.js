/** Reads the text and the images back out of exported files, for Playwright and Jest. */
import { Buffer } from "node:buffer";
import { execFileSync } from "node:child_process";
import path from "node:path";
import ExcelJS from "exceljs";
import JSZip from "jszip";

const XML_ENTITIES = { lt: "<", gt: ">", quot: '"', apos: "'", amp: "&" };

function decodeXml(text) {
  return text.replace(/&(lt|gt|quot|apos|amp);/g, (_, name) => XML_ENTITIES[name]);
}

/** Resolves to a Map from each path in the archive to its bytes, after checking each checksum. */
export async function readZipFile(bytes) {
  const zip = await JSZip.loadAsync(Buffer.from(bytes), { checkCRC32: true });
  const files = new Map();
  for (const entry of zip.file(/./)) files.set(entry.name, await entry.async("nodebuffer"));
  return files;
}

function getWordText(xml) {
  const getParagraphText = (paragraph) =>
    [...paragraph.matchAll(/<w:t(?: [^>]*)?>([^<]*)/g)].map(([, text]) => text).join("");
  return decodeXml(xml.split("</w:p>").map(getParagraphText).filter(Boolean).join("\n"));
}

/**
 * Resolves to `{ text, marginText, images, photos }`. `text` has a line per paragraph. `images` are
 * the body's, in order, as `{ name, bytes, width, height }` with the size on the page in EMU.
 * `photos` are those that have a caption, which leaves out the cover and the signatures.
 */
export async function readWordFile(bytes) {
  const files = await readZipFile(bytes);
  const xml = files.get("word/document.xml").toString();
  const relationships = files.get("word/_rels/document.xml.rels").toString();
  const images = xml
    .split("<w:p>")
    .filter((paragraph) => paragraph.includes("<w:drawing>"))
    .map((paragraph) => {
      const [, id] = paragraph.match(/r:embed="(\w+)"/);
      const [, target] = relationships.match(new RegExp(`Id="${id}"[^>]* Target="([^"]+)"`));
      const [, width, height] = paragraph.match(/<wp:extent cx="(\d+)" cy="(\d+)"/);
      return {
        name: decodeXml(paragraph.match(/<wp:docPr [^>]*name="([^"]*)"/)[1]),
        bytes: files.get(`word/${target}`),
        width: Number(width),
        height: Number(height),
        isPhoto: paragraph.includes('<w:pStyle w:val="Photo"/>'),
      };
    });
  return {
    text: getWordText(xml),
    marginText: getWordText(`${files.get("word/header1.xml")}${files.get("word/footer1.xml")}`),
    images,
    photos: images.filter(({ isPhoto }) => isPhoto),
  };
}

/** Resolves to `{ text, images, workbook }`. `text` has a line per row, with cells joined by " | ". */
export async function readExcelFile(bytes) {
  const workbook = await new ExcelJS.Workbook().xlsx.load(Buffer.from(bytes));
  const lines = [];
  const images = [];
  for (const sheet of workbook.worksheets) {
    sheet.eachRow((row) => {
      const texts = [];
      row.eachCell((cell) => cell.master === cell && texts.push(cell.text));
      lines.push(texts.join(" | "));
    });
    for (const { imageId, range } of sheet.getImages()) {
      images.push({ bytes: workbook.getImage(imageId).buffer, ...range.ext });
    }
  }
  return { text: lines.join("\n"), images, workbook };
}

/**
 * Resolves to `{ text, pages, bookmarks, images }`. `images` are the embedded JPEG files in order,
 * each once, as `{ bytes, width, height }` in pixels.
 */
export async function readPdfFile(bytes) {
  const file = Buffer.from(bytes);
  // A child process, because PDF.js is an ES module that Jest cannot load.
  const output = execFileSync(process.execPath, [path.join(__dirname, "extractPdfText.mjs")], {
    input: file,
  });
  const { pages, bookmarks } = JSON.parse(output);
  const imageHeaders =
    /\/Width (\d+)\n\/Height (\d+)\n[^>]*\/DCTDecode\n\/Length (\d+)\n>>\nstream\n/g;
  const images = [...file.toString("latin1").matchAll(imageHeaders)].map((match) => {
    const start = match.index + match[0].length;
    const [width, height, length] = match.slice(1).map(Number);
    return { bytes: file.subarray(start, start + length), width, height };
  });
  return { text: pages.join("\n"), pages, bookmarks, images };
}
