import type { Routes } from '../../navigation/types';
import { SignatureScreen } from './detail/SignatureScreen';
import { SignaturePdfScreen } from './detail/SignaturePdfScreen';
import { AttachedReleasesScreen } from './attached/AttachedReleases';
import { EditTemplateScreen } from './compose/EditTemplateScreen';
import { InPersonScreen } from './inPerson/InPersonScreen';
import { NewSignatureScreen } from './compose/NewSignatureScreen';

export type SignaturesParams = {
  Signature: { id: string };
  SignaturePdf: { id: string };
  /** Starts from a template, from an earlier request, or from nothing. */
  NewSignature: { templateId?: string; requestId?: string; clientId?: string } | undefined;
  /** With no id, a new one. */
  EditTemplate: { id?: string } | undefined;
  InPerson: { templateId?: string } | undefined;
  /** A folder's or a gallery's. */
  AttachedReleases: { id: string };
};

export const signaturesRoutes: Routes<SignaturesParams> = {
  Signature: { screen: SignatureScreen, path: 'signature/:id' },
  SignaturePdf: { screen: SignaturePdfScreen, path: 'signature/:id/pdf' },
  NewSignature: { screen: NewSignatureScreen, path: 'new-signature' },
  EditTemplate: { screen: EditTemplateScreen, path: 'template/:id?' },
  InPerson: { screen: InPersonScreen, path: 'in-person' },
  AttachedReleases: { screen: AttachedReleasesScreen, path: 'releases/:id' },
};
