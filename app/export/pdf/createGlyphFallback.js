import { create as parseFont } from "fontkit";

const NON_ASCII_CHARACTERS = /[^\n -~]/gu;
/** The soft hyphen, the joiners and the variation selectors, which have no shape of their own. */
const FORMAT_CHARACTERS = /\u00ad|\u200c|\u200d|\ufe0e|\ufe0f/g;
const MISSING_GLYPH_MARK = "□";

/**
 * Returns `replaceUnsupported(text)`, which gives text that the font in `fontBytes` can show. A
 * character without a glyph becomes its compatibility form ("㎝" gives "cm") or else a visible
 * mark, in which case `listUnsupported()` returns it. Dropping it could change a sentence's meaning.
 */
export function createGlyphFallback(fontBytes) {
  const font = parseFont(fontBytes);
  const replacements = new Map();
  const unsupportedCharacters = [];
  const hasGlyph = (character) => font.hasGlyphForCodePoint(character.codePointAt(0));

  function findReplacement(character) {
    if (hasGlyph(character)) return character;
    const compatibilityForm = character.normalize("NFKC");
    if ([...compatibilityForm].every(hasGlyph)) return compatibilityForm;
    unsupportedCharacters.push(character);
    return MISSING_GLYPH_MARK;
  }

  function getReplacement(character) {
    if (!replacements.has(character)) replacements.set(character, findReplacement(character));
    return replacements.get(character);
  }

  return {
    replaceUnsupported: (text) =>
      text.replace(FORMAT_CHARACTERS, "").replace(NON_ASCII_CHARACTERS, getReplacement),
    listUnsupported: () => [...unsupportedCharacters],
  };
}
