import { Skia } from "@shopify/react-native-skia";
import boldFontAsset from "../../assets/fonts/Inter-Bold.ttf";
import { wrapLabelText } from "../domain/editMarks";
import { normalizeText } from "../utils/text";

/** Text is measured and drawn at this size and then scaled, so it is identical at every scale. */
export const LABEL_FONT_SIZE = 100;

const MISSING_GLYPH_ID = 0;

export async function loadLabelFont(fileSystem) {
  const data = Skia.Data.fromBytes(await fileSystem.readAsset(boldFontAsset));
  return Skia.Font(Skia.Typeface.MakeFreeTypeFaceFromData(data), LABEL_FONT_SIZE);
}

export function measureLineWidth(font, line) {
  return font.getGlyphWidths(font.getGlyphIDs(line)).reduce((total, width) => total + width, 0);
}

/** Returns the first character of `text` that `font` lacks, or undefined. */
export function findUnsupportedCharacter(font, text) {
  return [...normalizeText(text)].find(
    (character) => font.getGlyphIDs(character)[0] === MISSING_GLYPH_ID,
  );
}

/** Returns `{ text, lines, widthEm }`. Skia does not combine accents, so the text is composed. */
export function layOutLabel(font, typedText) {
  const text = normalizeText(typedText);
  const lines = wrapLabelText(text);
  const width = Math.max(...lines.map((line) => measureLineWidth(font, line)));
  return { text, lines, widthEm: width / LABEL_FONT_SIZE };
}
