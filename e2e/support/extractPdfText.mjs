/** Prints the text of each page and the bookmarks of the PDF on standard input, as JSON. */
import { buffer } from "node:stream/consumers";
import { extractText, getDocumentProxy } from "unpdf";

const pdf = await getDocumentProxy(new Uint8Array(await buffer(process.stdin)), { verbosity: 0 });
const { text: pages } = await extractText(pdf);
const bookmarks = ((await pdf.getOutline()) ?? []).map(({ title }) => title);
process.stdout.write(JSON.stringify({ pages, bookmarks }));
