import { ApiError } from '../api/errors';
import { formatBytes } from '../rules/sizes';
import { MAX_DOCUMENT_BYTES, MAX_PAGES } from '../rules/signatureLimits';

const MESSAGES = {
  pdf_needs_password:
    'This PDF needs a password. Open it, save a copy without one, and choose that copy.',
  pdf_forbids_changes:
    'This PDF forbids changes, so it can’t take a signature. Ask its author for a copy that allows them.',
  pdf_damaged:
    'This file is damaged or isn’t a PDF. Export it as a PDF again, and choose the new file.',
  pdf_dynamic_form:
    'This form opens only in Adobe Acrobat. Print it to a new PDF there, and choose that file.',
  pdf_too_large: `This PDF is over ${formatBytes(MAX_DOCUMENT_BYTES)}. Export it with smaller pictures, or split it.`,
  pdf_too_long: `This PDF has over ${MAX_PAGES} pages. Split it, and send the part to be signed.`,
};

/** Why a PDF cannot be signed, and what to do about it. */
export const unsignable = (cause: keyof typeof MESSAGES): ApiError =>
  new ApiError(422, cause, MESSAGES[cause]);
