// The one door to pdf-lib for the app, so that Metro splits it into one chunk that loads on demand.
export { buildSignedPdf } from './buildSignedPdf';
export { inspectPdf } from './inspectPdf';
