import { languageOf } from '@glassine/core/messages/message';
import { MESSAGE_KINDS, type MessageKind } from '@glassine/core/messages/standardWords';
import {
  savedWording,
  withWording,
  wordingFor,
  type WordingName,
} from '@glassine/core/messages/wordings';
import type { Presets } from '@glassine/core/presets/presets';
import type { Language } from '@glassine/core/rules/languages';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../components/content/Card';
import { Segments } from '../../components/controls/Segments';
import { Pending } from '../../components/feedback/Pending';
import { Field, FieldNote } from '../../components/form/Field';
import type { IconName } from '../../components/Icon';
import { ChoiceRow } from '../../components/rows/ChoiceRow';
import { SettingRow } from '../../components/rows/SettingRow';
import { Page } from '../../components/screen/Page';
import { Stack } from '../../components/Stack';
import { useChangePresets, useOwnStudio, usePresets } from '../../state/presets/usePresets';
import { useAttempt } from '../../state/useAttempt';
import { WordingSheet } from '../messages/WordingSheet';
import { AUDIENCE_ICONS } from '../sharing/describeRights';
import { LANGUAGE_OPTIONS } from '../sharing/LanguageRow';

const ICONS: Record<MessageKind, IconName> = {
  ...AUDIENCE_ICONS,
  gallery: 'images-outline',
  files: 'folder-outline',
  request: 'download-outline',
  contract: 'create-outline',
  signed: 'document-text-outline',
};

function Wordings({ presets }: { presets: Presets }): ReactNode {
  const { t } = useTranslation('messages');
  const attempt = useAttempt();
  const change = useChangePresets(useOwnStudio());
  const usual = languageOf({}, presets);
  const [shown, show] = useState<Language>();
  const [editing, edit] = useState<WordingName>();
  const language = shown ?? usual;
  const makeUsual = (chosen: Language): void =>
    attempt(() => change((latest) => ({ ...latest, language: chosen })));

  return (
    <>
      <Field label={t('wordings.list')} hint={t('wordings.hint')}>
        <Segments
          label={t('language')}
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={show}
        />
        <Group>
          {MESSAGE_KINDS.map((kind) => (
            <SettingRow
              key={kind}
              icon={ICONS[kind]}
              label={t(`kinds.${kind}`)}
              hint={wordingFor(presets, { kind, language }).subject}
              value={savedWording(presets, { kind, language }) && t('wordings.own')}
              onPress={() => edit({ kind, language })}
            />
          ))}
        </Group>
      </Field>
      <Stack gap="sm">
        <Group>
          <ChoiceRow
            icon="language-outline"
            label={t('wordings.usual')}
            options={LANGUAGE_OPTIONS}
            value={usual}
            onChange={makeUsual}
          />
        </Group>
        <FieldNote hint={t('wordings.usualHint')} />
      </Stack>
      {editing && (
        <WordingSheet
          name={editing}
          wording={wordingFor(presets, editing)}
          onSave={(written) => change((latest) => withWording(latest, editing, written))}
          onClosed={() => edit(undefined)}
        />
      )}
    </>
  );
}

export function WordingsScreen(): ReactNode {
  const { t } = useTranslation('messages');
  const query = usePresets(useOwnStudio());
  return (
    <Page title={t('wordings.title')}>
      {query.data ? <Wordings presets={query.data} /> : <Pending query={query} />}
    </Page>
  );
}
