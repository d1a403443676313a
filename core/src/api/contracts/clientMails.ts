import * as z from 'zod/mini';
import { endpoint } from './endpoint';
import { done, id } from './miniFields';

/** The id is secret: only the mails to that address hold it. */
const byMailbox = {
  path: '/mailboxes/:id/stop',
  access: 'public',
  params: z.object({ id }),
  response: done,
} as const;

export const stopClientMails = endpoint({
  ...byMailbox,
  summary: 'Stop the mails about one studio’s galleries to one address',
  method: 'POST',
});

export const resumeClientMails = endpoint({
  ...byMailbox,
  summary: 'Start those mails again',
  method: 'DELETE',
});
