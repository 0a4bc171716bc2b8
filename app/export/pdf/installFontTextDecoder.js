/**
 * Expo's TextDecoder knows only UTF-8. fontkit, which pdfkit imports, creates an ASCII decoder as
 * it loads and decodes font names as UTF-16BE. Import this module before pdfkit.
 */
const Utf8TextDecoder = globalThis.TextDecoder;

function decodeUtf16BigEndian(bytes) {
  let text = "";
  for (let index = 0; index + 1 < bytes.length; index += 2) {
    text += String.fromCharCode((bytes[index] << 8) | bytes[index + 1]);
  }
  return text;
}

globalThis.TextDecoder = class FontTextDecoder extends Utf8TextDecoder {
  constructor(label, options) {
    super(label === "ascii" || label === "utf-16be" ? "utf-8" : label, options);
    if (label === "utf-16be") this.decode = decodeUtf16BigEndian;
  }
};
