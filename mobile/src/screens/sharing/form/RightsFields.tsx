import type { Section } from '@glassine/core/galleries/arrangement';
import { isForGuests, may, type LinkRights } from '@glassine/core/rules/linkRights';
import { MAX_LINK_NAME_LENGTH } from '@glassine/core/sharing/linkStatus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../../components/content/Card';
import { CheckboxFace } from '../../../components/controls/Checkbox';
import { Segments } from '../../../components/controls/Segments';
import { Field } from '../../../components/form/Field';
import { FormTextField } from '../../../components/form/TextField';
import { SettingRow } from '../../../components/rows/SettingRow';
import { SwitchRow } from '../../../components/rows/SwitchRow';
import { PERMISSIONS } from '../describeRights';
import type { LinkFormControl } from './useLinkForm';

const SIZES = ['originals', 'web', 'none'] as const;

export function NameField(props: { control: LinkFormControl; placeholder?: string }): ReactNode {
  const { t } = useTranslation('audiences', { keyPrefix: 'linkName' });
  return (
    <FormTextField
      {...props}
      name="name"
      label={t('label')}
      hint={t('hint')}
      maxLength={MAX_LINK_NAME_LENGTH}
    />
  );
}

interface Props {
  rights: LinkRights;
  sections: readonly Section[];
  onChange(rights: LinkRights): void;
}

function SectionRows({ rights, sections, onChange }: Props): ReactNode {
  const { t } = useTranslation(['audiences', 'galleries']);
  const allIds = sections.flatMap(({ id }) => id ?? []);
  const chosen = rights.sectionIds?.filter((id) => allIds.includes(id));
  const choose = (sectionIds: string[] | null): void => onChange({ ...rights, sectionIds });
  if (!chosen && !sections.some(({ name }) => name)) return null;

  return (
    <Group>
      <SwitchRow
        label={t('sees.all')}
        hint={chosen && t('sees.laterHint')}
        value={!chosen}
        onChange={(all) => choose(all ? null : allIds)}
      />
      {chosen &&
        sections.map(({ id = '', name, fileIds }) => (
          <SettingRow
            key={id}
            role="checkbox"
            aria-label={name || t('sees.loose')}
            aria-checked={chosen.includes(id)}
            label={name || t('sees.loose')}
            value={t('galleries:photoCount', { count: fileIds.length })}
            trailing={<CheckboxFace value={chosen.includes(id)} />}
            disabled={chosen.length === 1 && chosen.includes(id)}
            onPress={() =>
              choose(chosen.includes(id) ? chosen.filter((other) => other !== id) : [...chosen, id])
            }
          />
        ))}
    </Group>
  );
}

export function RightsFields({ rights, sections, onChange }: Props): ReactNode {
  const { t } = useTranslation('audiences');
  const { downloads, watermark = false } = rights;
  const set = (change: Partial<LinkRights>): void => onChange({ ...rights, ...change });
  const sizes = SIZES.filter((size) => !(watermark && size === 'originals'));
  const offered = PERMISSIONS.filter((one) => may({ ...rights, [one]: true }, one));

  return (
    <>
      <Field label={t('sees.label')}>
        <SectionRows rights={rights} sections={sections} onChange={onChange} />
        <Group>
          <SwitchRow
            label={t('sees.watermark')}
            value={watermark}
            onChange={(on) =>
              set({ watermark: on, downloads: on && downloads === 'originals' ? 'web' : downloads })
            }
          />
          {downloads !== 'originals' && (
            <SwitchRow
              label={t('sees.wholeFiles')}
              hint={t('sees.wholeFilesHint')}
              value={rights.wholeFiles}
              onChange={(wholeFiles) => set({ wholeFiles })}
            />
          )}
        </Group>
      </Field>
      <Field label={t('downloads.label')}>
        <Segments
          label={t('downloads.label')}
          options={sizes.map((value) => ({ value, label: t(`downloads.${value}`) }))}
          value={downloads}
          onChange={(size) => set({ downloads: size })}
        />
      </Field>
      <Field label={t('does.label')} hint={isForGuests(rights) ? t('does.guestsHint') : ''}>
        <Group>
          {offered.map((permission) => (
            <SwitchRow
              key={permission}
              label={t(`does.${permission}`)}
              value={may(rights, permission)}
              onChange={(on) => set({ [permission]: on })}
            />
          ))}
        </Group>
      </Field>
    </>
  );
}
