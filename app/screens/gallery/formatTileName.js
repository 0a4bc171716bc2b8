/** Characters that fit on one line of a tile on a narrow phone. */
const LINE_LENGTH = 15;
const SHORTENED_ITEM_LENGTH = 10;
const ZERO_WIDTH_SPACE = "\u200b";

/** Keeps the description and the number visible, which a long item name would push out. */
function shortenItemPart(name) {
  const [itemPart, ...otherParts] = name.split("_");
  const itemCharacters = [...itemPart];
  if (otherParts.length < 2 || itemCharacters.length <= LINE_LENGTH) return name;
  const shortenedPart = itemCharacters.slice(0, SHORTENED_ITEM_LENGTH).join("").trimEnd();
  return [`${shortenedPart}…`, ...otherParts].join("_");
}

/**
 * Returns `name` for a tile's two lines. A word wraps at its first underscore if it is long, or if
 * it would otherwise carry the end of the item name to the second line.
 */
export function formatTileName(name) {
  const words = shortenItemPart(name).split(" ");
  const itemEndIndex = words.findIndex((word) => word.includes("_"));
  return words
    .map((word, index) => {
      const needsBreak = word.length > LINE_LENGTH || (index > 0 && index === itemEndIndex);
      return needsBreak ? word.replace("_", `_${ZERO_WIDTH_SPACE}`) : word;
    })
    .join(" ");
}
