import { unzlibSync } from 'fflate';
import { definePDFJSModule, extractText, getDocumentProxy } from 'unpdf';
import { buildSummaryPdf } from './summaryBuilders';

export async function openPdf(bytes) {
  // Jest cannot run the package's own `import()`.
  await definePDFJSModule(() => import('unpdf/pdfjs'));
  return getDocumentProxy(bytes.slice());
}

/** Returns the text of each page as PDF.js reads it, with single spaces. */
export async function readPdfPages(bytes) {
  const { text } = await extractText(await openPdf(bytes));
  return text.map((pageText) => pageText.replace(/\s+/g, ' '));
}

export async function readSummaryText(journal, options) {
  return (await readPdfPages(await buildSummaryPdf(journal, options))).join(' ');
}

/** Returns the file's bytes as text, with every stream inflated and every hexadecimal string decoded. */
export function inflatePdf(bytes) {
  const toText = (data) => Buffer.from(data).toString('latin1');
  return toText(bytes)
    .replace(/\bstream\n([^]*?)\nendstream/g, (_, data) =>
      toText(unzlibSync(Buffer.from(data, 'latin1'))),
    )
    .replace(/<FEFF([\dA-F]+)>/g, (_, hex) => Buffer.from(hex, 'hex').swap16().toString('utf16le'));
}
