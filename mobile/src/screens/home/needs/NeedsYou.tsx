import { ascending } from '@glassine/core/lists';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../../components/content/Card';
import { Section } from '../../../components/content/Section';
import { toast } from '../../../components/feedback/toast';
import { SettingRow } from '../../../components/rows/SettingRow';
import { useDismiss, useIsDismissed } from '../../../state/clients/useDismissals';
import { usePauseNeeds } from '../../restoring/PauseNotices';
import type { Need } from './need';
import { ShownNeedContext } from './NeedRow';
import { useClientNeeds } from './useClientNeeds';
import { useDeviceNeeds } from './useDeviceNeeds';
import { useTeamNeeds } from './useTeamNeeds';

const SHOWN_AT_FIRST = 3;
const SHOWN_AT_A_TIME = 30;

const oldestFirst = (a: Need, b: Need): number =>
  (a.since ?? 0) - (b.since ?? 0) || ascending(a.key, b.key);

function useNeeds(): Need[] {
  const isDismissed = useIsDismissed();
  const few = [usePauseNeeds(), useTeamNeeds(), useDeviceNeeds()].flat();
  return [...few.filter((need) => !isDismissed(need)), ...useClientNeeds()].sort(oldestFirst);
}

/** What is waiting for the studio. Only the oldest few show, so that Home's photos stay in reach. */
export function NeedsYou(): ReactNode {
  const { t } = useTranslation(['home', 'common']);
  const needs = useNeeds();
  const { dismiss, bringBack } = useDismiss();
  const [most, setMost] = useState(SHOWN_AT_FIRST);
  if (needs.length === 0) return null;

  function putAway(some: Need[]): void {
    dismiss(some);
    const undo = { label: t('common:undo'), onPress: () => bringBack(some).catch(toast.error) };
    toast.success(t('needs.dismissed', { count: some.length }), { action: undo });
  }

  const isOpen = most > SHOWN_AT_FIRST;
  const hasMore = needs.length > most;
  const showMore = (): void => setMost(most + SHOWN_AT_A_TIME);
  const showAll = { label: t('needs.showAll', { count: needs.length }), onPress: showMore };
  const dismissAll = { label: t('needs.dismissAll'), onPress: () => putAway(needs) };
  return (
    <Section title={t('needs.title')} action={isOpen ? dismissAll : hasMore ? showAll : undefined}>
      <Group role="group" aria-label={t('needs.title')}>
        {needs.slice(0, most).map((need) => (
          <ShownNeedContext
            key={need.key}
            value={{ since: need.since, dismiss: () => putAway([need]) }}
          >
            {need.row}
          </ShownNeedContext>
        ))}
        {isOpen && hasMore && (
          <SettingRow label={t('common:showMore')} trailing={null} onPress={showMore} />
        )}
      </Group>
    </Section>
  );
}
