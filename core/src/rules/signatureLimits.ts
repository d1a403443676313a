import { DAY } from '../clock';
import { MB } from './sizes';

export const MAX_DOCUMENT_BYTES = 50 * MB;
export const MAX_PAGES = 500;
/** The sender's countersignature comes on top of these. */
export const MAX_SIGNERS = 5;
/**
 * Signers sit in seats 0 to 4, so that a template's fields suit whoever signs it next.
 * @alias
 */
export const SENDER_SEAT = MAX_SIGNERS;
/** Nobody signs here. Its fields are those that the sender fills in before anyone signs. */
export const PREFILL_SEAT = SENDER_SEAT + 1;
export const MAX_FIELDS = 300;
export const MAX_TITLE_LENGTH = 120;
export const MAX_LABEL_LENGTH = 60;
export const MAX_ROLE_LENGTH = 40;
export const MAX_SIGNER_NAME_LENGTH = 100;
export const MAX_TEXT_LENGTH = 200;
export const MAX_REASON_LENGTH = 500;
export const MAX_ANSWERS_BYTES = 2 * MB;
export const MAX_PHOTO_BYTES = 0.5 * MB;
export const MAX_TERMS_BYTES = 0.6 * MB;
export const MAX_TEMPLATES = 100;
export const DAYS_TO_SIGN = 30;
export const TIME_TO_SIGN = DAYS_TO_SIGN * DAY;
