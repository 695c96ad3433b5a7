import {
  decodePDFRawStream,
  PDFArray,
  PDFDict,
  PDFDocument,
  PDFHexString,
  PDFName,
  PDFNumber,
  PDFRawStream,
  type PDFContext,
  type PDFObject,
} from 'pdf-lib';

/** These entries lead back to an object that contains them, so they are left as references such as `4 0 R`. */
const BACK_REFERENCE_KEYS = ['P', 'Parent', 'Prev', 'Last', 'Dest'];

/** Converts a PDF object to plain values. A stream becomes its dictionary, with its decoded bytes as `content`. */
function toPlainValue(context: PDFContext, reference: PDFObject) {
  const object = context.lookup(reference);
  if (object instanceof PDFNumber) return object.asNumber();
  if (object instanceof PDFName || object instanceof PDFHexString) return object.decodeText();
  if (object instanceof PDFArray) return object.asArray().map(element => toPlainValue(context, element));
  if (object instanceof PDFRawStream) {
    const dictionary = toPlainValue(context, object.dict);
    const bytes = dictionary.Filter === 'FlateDecode' ? decodePDFRawStream(object).decode() : object.contents;
    return { ...dictionary, content: Buffer.from(bytes) };
  }
  if (!(object instanceof PDFDict)) return object?.toString();
  return Object.fromEntries(
    object.entries().map(([name, value]) => {
      const key = name.decodeText();
      return [key, BACK_REFERENCE_KEYS.includes(key) ? value.toString() : toPlainValue(context, value)];
    }),
  );
}

/** Maps the character codes in `operators` through each font's ToUnicode table, as a reader's search does. */
function extractText(operators: string, fontsByName) {
  const textObjects = [...operators.matchAll(/^BT \/(\w+)(.*?)^ET$/gms)];
  return textObjects
    .flatMap(([, fontName, body]) => {
      const table = String(fontsByName[fontName].ToUnicode.content);
      const codes = (body.match(/<\w*>/g) ?? []).flatMap(string => string.match(/\w{4}/g) ?? []);
      return codes.map(code =>
        Buffer.from(new RegExp(`^<${code}> <(\\w+)>`, 'm').exec(table)[1], 'hex')
          .swap16()
          .toString('utf16le'),
      );
    })
    .join('');
}

export async function inspectPdf(bytes: Uint8Array) {
  const document = await PDFDocument.load(bytes, { updateMetadata: false });
  const pages = document.getPages().map(page => {
    const dictionary = toPlainValue(document.context, page.ref);
    const operators = String(dictionary.Contents?.content);
    return {
      ...dictionary,
      reference: page.ref.toString(),
      operators,
      text: extractText(operators, dictionary.Resources.Font),
      listResources: (category: string) => Object.values(dictionary.Resources[category] ?? {}),
    };
  });
  return { title: document.getTitle(), pages, catalog: toPlainValue(document.context, document.catalog) };
}
