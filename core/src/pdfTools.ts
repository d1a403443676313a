// The app's one door to pdf-lib. Metro loads at start whatever two lazy imports have in common.
export { buildKitPdf } from './accounts/kitPdf';
export { buildProvisionalPdf, buildSignedPdf } from './signatures/pdf/buildSignedPdf';
export { readFormBoxes } from './signatures/pdf/formBoxes';
export { inspectPdf } from './signatures/pdf/inspectPdf';
