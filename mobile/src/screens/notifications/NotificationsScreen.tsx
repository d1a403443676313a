import { TOPICS, type Topic } from '@glassine/core/rules/activityKinds';
import type { NotificationPreferences } from '@glassine/core/api/contracts/notifications';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../components/content/Card';
import { Section } from '../../components/content/Section';
import { Pending } from '../../components/feedback/Pending';
import type { IconName } from '../../components/Icon';
import { SwitchRow } from '../../components/rows/SwitchRow';
import { Page } from '../../components/screen/Page';
import { Text } from '../../components/Text';
import { useChangePreferences, usePreferences } from '../../state/notifications/usePreferences';
import { PushBanner } from './PushBanner';

const ICONS: Record<Topic, IconName> = {
  hearts: 'heart-outline',
  comments: 'chatbubble-outline',
  selections: 'checkmark-done-outline',
  approvals: 'checkmark-circle-outline',
  signatures: 'create-outline',
  requests: 'download-outline',
  links: 'time-outline',
};

function Switches({ mutedTopics, emailSummary }: NotificationPreferences): ReactNode {
  const { t } = useTranslation('notifications');
  const change = useChangePreferences();
  const setTopic = (topic: Topic, on: boolean): void =>
    change({
      mutedTopics: mutedTopics.filter((other) => other !== topic).concat(on ? [] : topic),
    });

  return (
    <>
      <Section title={t('tellMe')}>
        <Group>
          {TOPICS.map((topic) => (
            <SwitchRow
              key={topic}
              icon={ICONS[topic]}
              label={t(`topics.${topic}`)}
              hint={topic === 'hearts' ? t('heartsHint') : undefined}
              value={!mutedTopics.includes(topic)}
              onChange={(on) => setTopic(topic, on)}
            />
          ))}
        </Group>
        <Text variant="detail" color="faint">
          {t('privacy')}
        </Text>
      </Section>
      <Group>
        <SwitchRow
          icon="mail-outline"
          label={t('summary')}
          hint={t('summaryHint')}
          value={emailSummary}
          onChange={(on) => change({ emailSummary: on })}
        />
      </Group>
    </>
  );
}

export function NotificationsScreen(): ReactNode {
  const { t } = useTranslation('notifications');
  const preferences = usePreferences();
  return (
    <Page title={t('title')}>
      <PushBanner />
      {preferences.data ? <Switches {...preferences.data} /> : <Pending query={preferences} />}
    </Page>
  );
}
