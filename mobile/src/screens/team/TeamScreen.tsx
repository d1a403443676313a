import type { Studio } from '@glassine/core/team/studios';
import type { Teammate } from '@glassine/core/team/team';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../components/content/Card';
import { Section } from '../../components/content/Section';
import { IconButton } from '../../components/controls/IconButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Pending } from '../../components/feedback/Pending';
import { UnreadableRow } from '../../components/rows/UnreadableRow';
import { Page } from '../../components/screen/Page';
import { Stack } from '../../components/Stack';
import { useStudios, useTeammates, useUnreadablePeople } from '../../state/team/useTeam';
import { useIsWide } from '../../theme';
import { PausedTeamBanner } from '../restoring/PauseNotices';
import { InviteSheet } from './InviteSheet';
import { LinksToResend } from './LinksToResend';
import { LinksToReview } from './LinksToReview';
import { StudioRow, TeammateRow } from './PeopleRows';

const ORDER = ['accepted', 'member', 'invited'] as const;

function Teammates({ teammates }: { teammates: Teammate[] }): ReactNode {
  const { t } = useTranslation('team');
  return ORDER.map((status) => {
    const people = teammates.filter((one) => one.status === status);
    return people.length === 0 ? null : (
      <Section key={status} title={t(`sections.${status}`)}>
        <Group>
          {people.map((one) => (
            <TeammateRow key={one.id} teammate={one} />
          ))}
        </Group>
      </Section>
    );
  });
}

function Studios({ studios }: { studios: Studio[] }): ReactNode {
  const { t } = useTranslation('team');
  return studios.length === 0 ? null : (
    <Section title={t('sections.studios')}>
      <Group>
        {studios.map((one) => (
          <StudioRow key={one.id} studio={one} />
        ))}
      </Group>
    </Section>
  );
}

export function TeamScreen(): ReactNode {
  const { t } = useTranslation('team');
  const isWide = useIsWide();
  const teammates = useTeammates();
  const studios = useStudios();
  const unreadable = useUnreadablePeople();
  const [inviting, setInviting] = useState(false);
  const invite = { label: t('invite.action'), onPress: () => setInviting(true) };
  const isEmpty = teammates.data?.length === 0 && unreadable.length === 0;

  return (
    <Page
      large={isWide}
      title={t('title')}
      actions={
        teammates.data &&
        !isEmpty && <IconButton variant="glass" icon="person-add-outline" {...invite} />
      }
      onRefresh={() => Promise.all([teammates.refetch(), studios.refetch()])}
    >
      <PausedTeamBanner />
      <LinksToReview />
      <LinksToResend />
      {teammates.data ? <Teammates teammates={teammates.data} /> : <Pending query={teammates} />}
      <Studios studios={studios.data ?? []} />
      {unreadable.length > 0 && (
        <Group>
          {unreadable.map((one) => (
            <UnreadableRow key={one.id} reason={one.unreadable} />
          ))}
        </Group>
      )}
      {isEmpty && (
        <Stack>
          <EmptyState
            icon="people-outline"
            title={t('empty.title')}
            message={t('empty.message')}
            action={invite}
          />
        </Stack>
      )}
      <InviteSheet visible={inviting} onClose={() => setInviting(false)} />
    </Page>
  );
}
