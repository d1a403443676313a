import {
  PDFArray,
  PDFDict,
  PDFHexString,
  PDFName,
  PDFRef,
  PDFStream,
  PDFString,
  type PDFContext,
  type PDFObject,
} from '@cantoo/pdf-lib';
import { hex } from '@scure/base';

const asHex = (text: PDFString): PDFHexString =>
  PDFHexString.of(hex.encode(Uint8Array.from(text.asString(), (byte) => byte.charCodeAt(0))));

function withHexStrings(object: PDFObject): PDFObject {
  if (object instanceof PDFString) return asHex(object);
  if (object instanceof PDFStream) withHexStrings(object.dict);
  if (object instanceof PDFArray) {
    object.asArray().forEach((entry, index) => object.set(index, withHexStrings(entry)));
  }
  if (object instanceof PDFDict) {
    for (const [key, entry] of object.entries()) object.set(key, withHexStrings(entry));
  }
  return object;
}

const isIndex = (object: PDFObject): boolean =>
  object instanceof PDFStream && object.dict.get(PDFName.of('Type')) === PDFName.of('XRef');

/**
 * Makes a decrypted PDF fit to save. The library keeps its old index, which says that it is still
 * encrypted, and would write its strings unescaped, so that a bookmark like "1) Fees" broke the file.
 */
export function finishDecrypting(decrypted: PDFContext, encrypted: PDFContext): void {
  // These leave out what was packed in object streams, whose strings are still escaped.
  for (const [ref, before] of encrypted.enumerateIndirectObjects()) {
    const after = decrypted.lookup(ref);
    if (isIndex(before)) decrypted.delete(ref);
    else if (after) decrypted.assign(ref, withHexStrings(after));
  }
  const { Encrypt, Info, ID } = encrypted.trailerInfo;
  if (Encrypt instanceof PDFRef) decrypted.delete(Encrypt);
  Object.assign(decrypted.trailerInfo, { Info, ID });
}
