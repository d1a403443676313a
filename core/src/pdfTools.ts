// The app's one door to pdf-lib. Metro loads at start whatever two lazy imports have in common.
export { buildKitPdf } from './accounts/kitPdf';
export { buildSignedPdf } from './signing/pdf/buildSignedPdf';
export { inspectPdf } from './signing/pdf/inspectPdf';
