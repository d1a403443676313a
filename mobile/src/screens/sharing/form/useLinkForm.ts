import { plainLine } from '@glassine/core/api/contracts/fields';
import { linkSettings } from '@glassine/core/api/contracts/sharing';
import { changedRights, linkRights } from '@glassine/core/rules/linkRights';
import { MAX_LINK_NAME_LENGTH } from '@glassine/core/sharing/linkStatus';
import type { NamedSettings } from '@glassine/core/sharing/makeLink';
import { parseRecipients } from '@glassine/core/sharing/recipients';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control, type UseFormReturn } from 'react-hook-form';
import * as z from 'zod';
import { i18n } from '../../../locales/i18n';

// `typed` is what has not become a chip yet, and counts all the same. `hasPasscode` with no
// `passcode` means the link's present one, which cannot be read back.
const settled = linkSettings
  .omit({ allowDownload: true })
  .extend({ name: plainLine(MAX_LINK_NAME_LENGTH), rights: linkRights, hasPasscode: z.boolean() });

const schema = settled
  .extend({ typed: z.string() })
  .transform(({ typed, ...values }, context) => {
    const {
      addresses,
      rejected: [text],
    } = parseRecipients(typed);
    if (text !== undefined) {
      context.addIssue({
        code: 'custom',
        path: ['typed'],
        message: i18n.t('sharing:recipients.invalid', { text }),
      });
    }
    return { ...values, recipients: [...new Set([...values.recipients, ...addresses])] };
  })
  .pipe(settled);

type Entered = z.input<typeof schema>;

export type LinkFormValues = z.output<typeof schema>;
export type LinkFormControl = Control<Entered, unknown, LinkFormValues>;

export function useLinkForm(
  initial: Omit<LinkFormValues, 'passcode'>,
): UseFormReturn<Entered, unknown, LinkFormValues> {
  const { name, recipients, expiresAt, rights, hasPasscode, language = null } = initial;
  return useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      name,
      recipients,
      expiresAt,
      rights,
      hasPasscode,
      language,
      passcode: null,
      typed: '',
    },
  });
}

/** Only what the person changed, so that saving undoes nothing that a teammate has changed since. */
export function changedSettings(
  before: Omit<LinkFormValues, 'passcode'>,
  { name, recipients, expiresAt, hasPasscode, passcode, language, ...after }: LinkFormValues,
): Partial<NamedSettings> {
  const rights = changedRights(before.rights, after.rights);
  return {
    ...(name !== before.name && { name }),
    ...(recipients.join() !== before.recipients.join() && { recipients }),
    ...(expiresAt !== before.expiresAt && { expiresAt }),
    ...(language !== (before.language ?? null) && { language }),
    ...(Object.keys(rights).length > 0 && { rights }),
    ...((passcode !== null || hasPasscode !== before.hasPasscode) && { passcode }),
  };
}
