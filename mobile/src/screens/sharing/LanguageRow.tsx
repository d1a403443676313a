import { LANGUAGE_NAMES, LANGUAGES, type Language } from '@glassine/core/rules/languages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '../../components/rows/ChoiceRow';

export const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

interface Props {
  value: Language | null | undefined;
  onChange(language: Language | null): void;
}

/** The language of a link's pages and mail, which otherwise follow each client's browser. */
export function LanguageRow({ value = null, onChange }: Props): ReactNode {
  const { t } = useTranslation('messages');
  return (
    <ChoiceRow
      icon="language-outline"
      label={t('language')}
      options={[{ value: null, label: t('automaticLanguage') }, ...LANGUAGE_OPTIONS]}
      value={value}
      onChange={onChange}
    />
  );
}
