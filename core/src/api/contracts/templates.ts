import * as z from 'zod';
import { MB } from '../../rules/sizes';
import { endpoint } from './endpoint';
import { byId, bytes, done, id, replace, time } from './fields';
import { next, pageOf, pageQuery } from './paging';
import { termsBytes } from './signing';
import { keyVersion } from './workspaces';

const sealedTemplate = z.object({ id, keyVersion, layoutEnc: termsBytes });
export const templateRow = sealedTemplate.extend({
  createdAt: time,
  /** Names its latest change. Null until it has had one. */
  revision: id.nullable(),
});
const newTemplate = sealedTemplate.extend({ fileId: id, replace });
const templateChange = sealedTemplate
  .omit({ id: true })
  .extend({ fileId: id, revision: id, replaces: id.nullable() });
const savedHand = z.object({ handEnc: bytes(MB).nullable() });

export type TemplateChange = z.infer<typeof templateChange>;
export type TemplateRow = z.infer<typeof templateRow>;
export type NewTemplate = z.infer<typeof newTemplate>;

export const createSignatureTemplate = endpoint({
  summary: 'Keep a document and its fields as a template',
  method: 'POST',
  path: '/workspaces/:id/signature-templates',
  access: 'unlocked',
  params: byId,
  body: newTemplate,
  maxBodyBytes: MB,
  response: done,
});

export const listSignatureTemplates = endpoint({
  summary: 'List templates, newest first: all for the owner, and an editor’s own',
  method: 'GET',
  path: '/workspaces/:id/signature-templates',
  access: 'unlocked',
  params: byId,
  query: pageQuery,
  response: z.object({ templates: pageOf(templateRow), next }),
});

export const changeSignatureTemplate = endpoint({
  summary: 'Change a template, unless someone else has since the revision that this replaces',
  method: 'PUT',
  path: '/signature-templates/:id',
  access: 'unlocked',
  params: byId,
  body: templateChange,
  maxBodyBytes: MB,
  response: done,
});

export const deleteSignatureTemplate = endpoint({
  summary: 'Delete a template',
  method: 'DELETE',
  path: '/signature-templates/:id',
  access: 'unlocked',
  params: byId,
  response: done,
});

export const getSavedSignature = endpoint({
  summary: 'Read one’s own encrypted signature',
  method: 'GET',
  path: '/account/signature',
  access: 'unlocked',
  response: savedHand,
});

export const setSavedSignature = endpoint({
  summary: 'Save one’s own encrypted signature for countersigning',
  method: 'PUT',
  path: '/account/signature',
  access: 'unlocked',
  body: z.object({ handEnc: savedHand.shape.handEnc.unwrap() }),
  maxBodyBytes: 2 * MB,
  response: done,
});
