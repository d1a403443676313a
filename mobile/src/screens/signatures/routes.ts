import type { Routes } from '../../navigation/types';
import { SignatureScreen } from './detail/SignatureScreen';
import { SignaturePdfScreen } from './detail/SignaturePdfScreen';
import { NewSignatureScreen } from './compose/NewSignatureScreen';

export type SignaturesParams = {
  Signature: { id: string };
  SignaturePdf: { id: string };
  /** Starts from a template, from an earlier request, or from nothing. */
  NewSignature: { templateId?: string; requestId?: string } | undefined;
};

export const signaturesRoutes: Routes<SignaturesParams> = {
  Signature: { screen: SignatureScreen, path: 'signature/:id' },
  SignaturePdf: { screen: SignaturePdfScreen, path: 'signature/:id/pdf' },
  NewSignature: { screen: NewSignatureScreen, path: 'new-signature' },
};
