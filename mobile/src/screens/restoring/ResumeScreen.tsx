import type { PauseReview } from '@glassine/core/restoring/pause';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Group, GroupCell } from '../../components/content/Card';
import { Section } from '../../components/content/Section';
import { Button } from '../../components/controls/Button';
import { CheckboxFace } from '../../components/controls/Checkbox';
import { Banner } from '../../components/feedback/Banner';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Pending } from '../../components/feedback/Pending';
import { toast } from '../../components/feedback/toast';
import { Row } from '../../components/rows/Row';
import type { RowFrameProps } from '../../components/rows/RowFrame';
import { Page } from '../../components/screen/Page';
import { Screen } from '../../components/screen/Screen';
import { ScreenList } from '../../components/screen/ScreenList';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatDate } from '../../locales/format';
import { useOpenTab } from '../../navigation/useAppNavigation';
import { usePauseReview, useResume } from '../../state/restoring/usePause';
import { space } from '../../theme';
import { Avatar } from '../accounts/Avatar';
import { PausedLinkRow } from './PausedLinkRow';
import { RevertedGalleries } from './RevertedGalleries';

type Props = PauseReview & { restoredAt: number };

function Review({ restoredAt, members, links, reverted, heldIds }: Props): ReactNode {
  const { t } = useTranslation('restoring');
  const resuming = useResume();
  const [choices, setChoices] = useState<ReadonlyMap<string, boolean>>(new Map());
  const unticked = new Set(heldIds);
  for (const [id, isTicked] of choices) unticked[isTicked ? 'delete' : 'add'](id);
  const total = members.length + links.length;
  const exceptIds = [...members, ...links].map(({ id }) => id).filter((id) => unticked.has(id));
  const ticked = total - exceptIds.length;
  const hasEveryLink = links.every(({ id }) => !unticked.has(id));

  function tick(some: { id: string }[], isTicked: boolean): void {
    setChoices(new Map([...choices, ...some.map(({ id }) => [id, isTicked] as const)]));
  }

  const asCheckbox = (id: string): RowFrameProps & { trailing: ReactNode } => ({
    role: 'checkbox',
    'aria-checked': !unticked.has(id),
    onPress: () => tick([{ id }], unticked.has(id)),
    trailing: <CheckboxFace value={!unticked.has(id)} />,
  });

  const allLinks = {
    label: t(hasEveryLink ? 'untickAll' : 'tickAll'),
    onPress: () => tick(links, !hasEveryLink),
  };
  const header = (
    <Stack gap="lg" style={styles.header}>
      <Banner
        tone="warning"
        icon="pause-circle-outline"
        title={t('restored', { date: formatDate(restoredAt) })}
        message={t('why')}
      />
      <RevertedGalleries galleries={reverted} />
      <Text variant="detail" color="muted" style={styles.note}>
        {t('journal')}
      </Text>
      {members.length > 0 && (
        <Section title={t('team')}>
          <Group>
            {members.map(({ id, displayName, email }) => (
              <Row
                key={id}
                {...asCheckbox(id)}
                title={displayName || email}
                subtitle={displayName && email}
                leading={<Avatar name={displayName || email} />}
              />
            ))}
          </Group>
        </Section>
      )}
      {links.length > 0 && (
        <Section title={t('links')} action={links.length > 1 ? allLinks : undefined} />
      )}
    </Stack>
  );
  const resume = (): void =>
    resuming.mutate({ restoredAt, exceptIds }, { onSuccess: () => toast.success(t('resumed')) });

  return (
    <Screen
      title={t('title')}
      footer={
        <Button
          label={ticked === total ? t('resumeAll') : t('resumeSome', { ticked, total })}
          disabled={ticked === 0}
          busy={resuming.isPending}
          onPress={resume}
        />
      }
    >
      <ScreenList
        data={links}
        extraData={unticked}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={header}
        renderItem={({ item, index }) => (
          <GroupCell index={index} count={links.length}>
            <PausedLinkRow link={item} {...asCheckbox(item.id)} />
          </GroupCell>
        )}
      />
    </Screen>
  );
}

/** After a restore from backup, the owner chooses which links and members work again. */
export function ResumeScreen(): ReactNode {
  const { t } = useTranslation('restoring');
  const openTab = useOpenTab();
  const review = usePauseReview();
  const { data } = review;
  if (data?.restoredAt && data.members.length + data.links.length > 0) {
    return <Review {...data} restoredAt={data.restoredAt} />;
  }
  return (
    <Page title={t('title')}>
      {data ? (
        <EmptyState
          icon="checkmark-circle-outline"
          tone="success"
          title={t('nothing.title')}
          message={t('nothing.message')}
          action={{ label: t('nothing.action'), onPress: () => openTab('Home') }}
        />
      ) : (
        <Pending query={review} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: space.sm },
  note: { paddingHorizontal: space.xxs },
});
