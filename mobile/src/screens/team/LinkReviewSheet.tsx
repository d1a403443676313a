import type { Account } from '@glassine/core/accounts/account';
import type { Link } from '@glassine/core/api/contracts/sharing';
import type { LinkDecision, MemberLink } from '@glassine/core/api/contracts/team';
import {
  choiceIdOf,
  decisionOn,
  onePerChoice,
  type LinkChoice,
} from '@glassine/core/team/memberLinks';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider, Group } from '../../components/content/Card';
import { Button } from '../../components/controls/Button';
import { Checkbox } from '../../components/controls/Checkbox';
import { Chips } from '../../components/controls/Chips';
import { TextButton } from '../../components/controls/TextButton';
import { List } from '../../components/List';
import { Row } from '../../components/rows/Row';
import { Sheet } from '../../components/sheet/Sheet';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatDate, joinFacts } from '../../locales/format';
import { useLinkTarget } from '../../state/sharing/useLinkTarget';
import { useTeamChange } from '../../state/team/useTeam';
import { useRow } from '../../state/workspaces/useRows';
import { useOtherWorkspaceName } from '../../state/workspaces/useWorkspace';
import { space } from '../../theme';
import { linkLabel } from '../sharing/describeRights';
import { TargetPicture } from '../sharing/TargetPicture';

/** With more links than this, only those in view are drawn. */
const MOST_DRAWN_AT_ONCE = 12;

export interface LinkReview {
  title: string;
  message: string;
  confirmLabel: string;
  destructive?: boolean;
  links: MemberLink[];
  onConfirm(account: Account, decisions: LinkDecision[]): Promise<unknown>;
}

interface CardProps {
  link: MemberLink;
  decision: LinkDecision;
  onChoose(choice: LinkChoice): void;
}

function DeliveryRow({
  link,
  facts,
}: {
  link: MemberLink & Pick<Link, 'targetType'>;
  facts: string;
}): ReactNode {
  const { title, item } = useLinkTarget(link);
  const row = useRow('links', link.id);
  return (
    <Row
      title={title}
      subtitle={joinFacts(row && linkLabel(row), facts)}
      leading={<TargetPicture item={item} />}
    />
  );
}

function TargetRow({ link }: { link: MemberLink }): ReactNode {
  const { t } = useTranslation('team', { keyPrefix: 'review' });
  const { targetType, firstTargetId, isMadeByThem, createdAt } = link;
  const request = useRow(targetType === 'request' ? 'requests' : 'signatures', firstTargetId);
  const facts = joinFacts(
    useOtherWorkspaceName(link.workspaceId),
    isMadeByThem ? t('made', { date: formatDate(createdAt) }) : t('touched'),
  );
  if (targetType !== 'request' && targetType !== 'signature') {
    return <DeliveryRow link={{ ...link, targetType }} facts={facts} />;
  }
  return (
    <Row
      icon={targetType === 'request' ? 'download-outline' : 'create-outline'}
      title={request?.title ?? t(targetType)}
      subtitle={joinFacts(request && t(targetType), facts)}
    />
  );
}

function Recipients({ link, decision: { dropped }, onChoose }: CardProps): ReactNode {
  const { t } = useTranslation('team', { keyPrefix: 'review' });
  const { recipients, addedByThem, targetType } = link;
  if (recipients.length === 0) return <Text color="muted">{t('anyone')}</Text>;
  if (targetType === 'signature') {
    return <Text color="muted">{t('signers', { addresses: recipients.join(', ') })}</Text>;
  }
  const groups = {
    addedByThem: recipients.filter((address) => addedByThem.includes(address)),
    recipients: recipients.filter((address) => !addedByThem.includes(address)),
  };
  const admit = (address: string, isAdmitted: boolean): void =>
    onChoose({
      dropped: isAdmitted ? dropped.filter((one) => one !== address) : [...dropped, address],
    });

  return (['addedByThem', 'recipients'] as const).map(
    (group) =>
      groups[group].length > 0 && (
        <Stack key={group} gap="xxs" role="group" aria-label={t(group)}>
          <Text variant="label" color={group === 'addedByThem' ? 'warning' : 'faint'}>
            {t(group)}
          </Text>
          {groups[group].map((address) => (
            <Checkbox
              key={address}
              label={address}
              value={!dropped.includes(address)}
              onChange={(isAdmitted) => admit(address, isAdmitted)}
            />
          ))}
        </Stack>
      ),
  );
}

function Outcome({ link, decision: { keep, dropped }, onChoose }: CardProps): ReactNode {
  const { t } = useTranslation('team', { keyPrefix: 'review' });
  const { recipients } = link;
  if (recipients.length > 0 && dropped.length === recipients.length) {
    return <Text color="muted">{t('nobodyLeft')}</Text>;
  }
  const options = [
    { value: false, label: t('replace') },
    { value: true, label: t('keep') },
  ];
  return (
    <>
      <Chips
        label={t('outcome')}
        options={options}
        value={keep}
        onChange={(kept) => onChoose({ keep: kept })}
      />
      {keep && recipients.length === 0 && (
        <Text variant="detail" color="warning">
          {t('stillTheirs')}
        </Text>
      )}
    </>
  );
}

function LinkCard(props: CardProps): ReactNode {
  return (
    <Group role="article">
      <TargetRow link={props.link} />
      <Divider />
      <Stack style={styles.choices}>
        <Recipients {...props} />
        <Outcome {...props} />
      </Stack>
    </Group>
  );
}

/** Shows the owner each link that a member had a hand in, and who can open it. */
export function LinkReviewSheet({
  review: { title, message, confirmLabel, destructive, links, onConfirm },
  onClosed,
}: {
  review: LinkReview;
  onClosed(): void;
}): ReactNode {
  const { t } = useTranslation('team', { keyPrefix: 'review' });
  const change = useTeamChange();
  const [isDismissed, setDismissed] = useState(false);
  const [choices, setChoices] = useState<Record<string, LinkChoice>>({});
  const shown = useMemo(() => onePerChoice(links), [links]);
  const decide = (link: MemberLink): LinkDecision => decisionOn(link, choices[choiceIdOf(link)]);
  const keepsAll = shown.every((link) => decide(link).keep);
  const isLong = shown.length > MOST_DRAWN_AT_ONCE;

  function choose(chosen: MemberLink[], choice: LinkChoice): void {
    const changed = chosen.map(choiceIdOf).map((id) => [id, { ...choices[id], ...choice }]);
    setChoices({ ...choices, ...Object.fromEntries(changed) });
  }

  const card = (link: MemberLink): ReactElement => (
    <LinkCard
      key={link.id}
      link={link}
      decision={decide(link)}
      onChoose={(choice) => choose([link], choice)}
    />
  );
  const intro = (
    <Stack gap="xs" style={isLong && styles.listed}>
      <Text color="muted">{message}</Text>
      {shown.length > 1 && (
        <Stack row>
          <TextButton
            label={t(keepsAll ? 'replaceAll' : 'keepAll')}
            onPress={() => choose(shown, { keep: !keepsAll })}
          />
        </Stack>
      )}
    </Stack>
  );

  return (
    <Sheet
      fill={isLong}
      visible={!isDismissed && !change.isSuccess}
      title={title}
      subtitle={t('count', { count: shown.length })}
      dirty={Object.keys(choices).length > 0}
      footer={
        <Button
          variant={destructive ? 'danger' : 'primary'}
          label={confirmLabel}
          busy={change.isPending}
          onPress={() => change.mutate((account) => onConfirm(account, links.map(decide)))}
        />
      }
      onClose={() => setDismissed(true)}
      onClosed={onClosed}
    >
      {isLong ? (
        <List
          data={shown}
          keyExtractor={({ id }) => id}
          ListHeaderComponent={intro}
          renderItem={({ item }) => <Stack style={styles.listed}>{card(item)}</Stack>}
        />
      ) : (
        <>
          {intro}
          {shown.map(card)}
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  choices: { padding: space.lg },
  listed: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
