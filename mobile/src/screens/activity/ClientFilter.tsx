import type { GalleryClient } from '@glassine/core/api/contracts/activity';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../components/content/Card';
import { Chips } from '../../components/controls/Chips';
import { ChoiceRow } from '../../components/rows/ChoiceRow';

/** A wedding's guests would fill the screen with chips, so past this they are a menu. */
const MOST_CHIPS = 6;

interface Props {
  clients: GalleryClient[];
  /** Empty for everyone. */
  value: string;
  onChange(visitorId: string): void;
}

export function ClientFilter({ clients, ...choice }: Props): ReactNode {
  const { t } = useTranslation('activity');
  const options = [
    { value: '', label: t('everyone') },
    ...clients.map(({ id, label }) => ({ value: id, label })),
  ];
  if (clients.length === 0) return null;
  if (options.length <= MOST_CHIPS)
    return <Chips label={t('byClient')} options={options} {...choice} />;
  return (
    <Group>
      <ChoiceRow icon="people-outline" label={t('byClient')} options={options} {...choice} />
    </Group>
  );
}
