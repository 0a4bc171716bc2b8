const CHARACTER_WIDTH = 36;
const LINE_HEIGHT = 60;
const LINE_SPACING = 90;
const MARGIN = 200;

function createTextNode(text, { column, row }) {
  const frame = {
    left: MARGIN + column * CHARACTER_WIDTH,
    top: MARGIN + row * LINE_SPACING,
    width: text.length * CHARACTER_WIDTH,
    height: LINE_HEIGHT,
  };
  return { text, frame };
}

function createBlock(text, row) {
  const elements = [...text.matchAll(/\S+/g)].map((word) =>
    createTextNode(word[0], { column: word.index, row }),
  );
  const node = { ...createTextNode(text, { column: 0, row }), recognizedLanguages: [] };
  return { ...node, lines: [{ ...node, elements }] };
}

/**
 * Returns the text printed on a sample photo, in the shape of ML Kit's result.
 *
 * @param {(uri: string) => Promise<{ lines: string[] } | undefined>} findPrintedText
 * @returns {import("../../app/device/services").TextRecognizer}
 */
export function createFakeTextRecognizer({ switches, findPrintedText }) {
  return {
    async recognizeText(uri) {
      const printedText = await findPrintedText(uri);
      const lines = switches.getState().recognizedText?.split("\n") ?? printedText?.lines ?? [];
      return { text: lines.join("\n"), blocks: lines.map(createBlock) };
    },
  };
}
