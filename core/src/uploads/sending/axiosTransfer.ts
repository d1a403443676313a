import { concatBytes } from '@noble/hashes/utils.js';
import axios from 'axios';
import type { Bytes } from '../../bytes';
import type { Transfer } from './transfer';

function transferAs(toBody: (pieces: Bytes[]) => Blob | ArrayBuffer): Transfer {
  return async ({ url, headers, pieces, signal, onProgress }) => {
    const { status, data } = await axios.put<string>(url, toBody(pieces), {
      headers,
      signal,
      maxRedirects: 0,
      responseType: 'text',
      transformRequest: [],
      transformResponse: [],
      validateStatus: null,
      onUploadProgress: ({ loaded }) => onProgress(loaded),
    });
    return { status, body: data };
  };
}

/** The fast way in a browser, which streams a `Blob` from outside the page's process. */
export const blobTransfer = transferAs((pieces) => new Blob(pieces));

/** Works on every device. React Native cannot make a `Blob` from bytes. */
export const bufferTransfer = transferAs((pieces) => concatBytes(...pieces).buffer);
