import { plainLine } from '@glassine/core/api/contracts/fields';
import { passcode } from '@glassine/core/api/contracts/visitors';
import type { Gallery } from '@glassine/core/galleries/gallery';
import { usualDownloads } from '@glassine/core/rules/linkRights';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Group } from '../../../components/content/Card';
import { SettingRow } from '../../../components/rows/SettingRow';
import { SwitchRow } from '../../../components/rows/SwitchRow';
import { prompt } from '../../../components/sheet/ask';
import { ExpiryField } from '../ExpiryField';
import { LanguageRow } from '../LanguageRow';
import { AudienceField } from './AudienceField';
import { RecipientsField } from './RecipientsField';
import type { LinkFormControl } from './useLinkForm';

const passcodeOrNone = plainLine(Infinity).superRefine((text, context) => {
  const [issue] = (text && passcode.safeParse(text).error?.issues) || [];
  if (issue) context.addIssue(issue.message);
});

function PasscodeRows({ control }: { control: LinkFormControl }): ReactNode {
  const { t } = useTranslation(['sharing', 'common']);
  const code = useController({ control, name: 'passcode' }).field;
  const keepsPresent = useController({ control, name: 'hasPasscode' }).field;

  const ask = (): unknown =>
    prompt({
      title: t(keepsPresent.value ? 'passcode.changeTitle' : 'passcode.title'),
      message: t(keepsPresent.value ? 'passcode.changeMessage' : 'passcode.message'),
      label: t('passcode.label'),
      initialValue: code.value ?? '',
      schema: passcodeOrNone,
      input: { autoCapitalize: 'none', autoCorrect: false },
      confirmLabel: t('common:done'),
      onSubmit: (text) => code.onChange(text || null),
    });

  function remove(): void {
    code.onChange(null);
    keepsPresent.onChange(false);
  }

  return (
    <>
      <SettingRow
        icon="keypad-outline"
        label={t('passcode.label')}
        value={code.value ?? t(keepsPresent.value ? 'passcode.set' : 'passcode.none')}
        onPress={ask}
      />
      {keepsPresent.value && (
        <SettingRow
          destructive
          icon="lock-open-outline"
          label={t('passcode.remove')}
          onPress={remove}
        />
      )}
    </>
  );
}

interface Props {
  control: LinkFormControl;
  open: OpenWorkspace;
  /** Only a gallery's link has an audience. */
  gallery: Gallery | undefined;
  recipientsHint?: string;
  /** Leaves a year's expiry and the language to the link's own settings. */
  plain?: boolean;
}

export function LinkFields({ control, open, gallery, recipientsHint, plain }: Props): ReactNode {
  const { t } = useTranslation('sharing');
  const expiry = useController({ control, name: 'expiresAt' }).field;
  const { value: rights, onChange } = useController({ control, name: 'rights' }).field;
  const language = useController({ control, name: 'language' }).field;
  const mayDownload = rights.downloads !== 'none';
  return (
    <>
      {gallery && <AudienceField control={control} open={open} gallery={gallery} />}
      <RecipientsField control={control} hint={recipientsHint} />
      <ExpiryField
        label={t('expiry.label')}
        value={expiry.value}
        withoutYear={plain}
        onChange={expiry.onChange}
      />
      <Group>
        <SwitchRow
          icon="download-outline"
          label={t('downloads.allow')}
          hint={mayDownload || !rights.wholeFiles ? undefined : t('downloads.offHint')}
          value={mayDownload}
          onChange={(on) =>
            onChange({ ...rights, downloads: on ? usualDownloads(rights) : 'none' })
          }
        />
        <PasscodeRows control={control} />
        {!plain && <LanguageRow value={language.value} onChange={language.onChange} />}
      </Group>
    </>
  );
}
