// The app's one door to pdf-lib. Metro loads at start whatever two lazy imports have in common.
export { buildKitPdf } from './accounts/kitPdf';
export { buildSignedPdf } from './signatures/pdf/buildSignedPdf';
export { inspectPdf } from './signatures/pdf/inspectPdf';
