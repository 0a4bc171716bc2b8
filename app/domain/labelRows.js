/** Two lines share a row when their centers are closer than this share of the lower one's height. */
const ROW_TOLERANCE = 0.6;

/** Returns the median tilt of the lines as rise over run, which is 0 without corner points. */
function getMedianSlope(lines) {
  const slopes = lines
    .filter((line) => line.cornerPoints)
    .map(
      ({ cornerPoints: [topLeft, topRight] }) =>
        (topRight.y - topLeft.y) / (topRight.x - topLeft.x),
    )
    .filter((slope) => Math.abs(slope) < 1)
    .sort((first, second) => first - second);
  return slopes[Math.floor(slopes.length / 2)] ?? 0;
}

/** Returns where a line would be if the label were level. */
function levelLine({ text, frame: { left, top, width, height } }, slope) {
  return {
    text,
    left,
    centerY: top + height / 2 - slope * (left + width / 2),
    height: Math.max(height - Math.abs(slope) * width, height / 4),
  };
}

function isSameRow(first, second) {
  const maxDistance = Math.min(first.height, second.height) * ROW_TOLERANCE;
  return Math.abs(first.centerY - second.centerY) < maxDistance;
}

/**
 * Returns ML Kit's `result` as text with one printed row a line and a tab between its cells. ML Kit
 * groups text by column, which separates a keyword from the value printed beside it.
 */
export function rebuildRows(result) {
  const lines = result.blocks.flatMap((block) => block.lines);
  if (!lines.every((line) => line.frame)) return result.text;

  const slope = getMedianSlope(lines);
  const leveledLines = lines
    .map((line) => levelLine(line, slope))
    .sort((first, second) => first.centerY - second.centerY);
  const rows = [];
  for (const line of leveledLines) {
    const row = rows.at(-1);
    if (row && isSameRow(row[0], line)) row.push(line);
    else rows.push([line]);
  }
  return rows
    .map((row) => row.sort((first, second) => first.left - second.left))
    .map((row) => row.map((line) => line.text).join("\t"))
    .join("\n");
}
