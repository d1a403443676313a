import { ApiError, PAUSED_STATUS } from '@glassine/core/api/errors';

const REFUSALS = {
  link_unknown: [404, 'This link doesn’t lead anywhere. Ask the sender for a new one.'],
  link_revoked: [410, 'The sender has turned this link off.'],
  link_expired: [410, 'This link has expired.'],
  link_unpublished: [410, 'This gallery isn’t published at the moment.'],
  link_paused: [PAUSED_STATUS, 'This link is paused until the sender resumes it.'],
  link_empty: [410, 'The sender has removed what this link held.'],
  passcode_needed: [401, 'Enter the passcode to open this link.'],
  wrong_passcode: [401, 'That passcode isn’t right.'],
  email_needed: [401, 'Confirm your email address to open this link.'],
  signer_needed: [401, 'Confirm your email address to open this document.'],
  not_recipient: [403, 'This link wasn’t sent to that address.'],
  visit_needed: [401, 'Open the link again to carry on.'],
} as const;

export function refusal(code: keyof typeof REFUSALS): ApiError {
  const [status, message] = REFUSALS[code];
  return new ApiError(status, code, message);
}
