import { isWorking } from '@glassine/core/sharing/linkStatus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Pill } from '../../components/content/Pill';
import { Row } from '../../components/rows/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatDate, joinFacts } from '../../locales/format';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { SentLink } from '../../state/sharing/useLinks';
import { useLinkTarget } from '../../state/sharing/useLinkTarget';
import { useOtherWorkspaceName, useWorkspaceHub } from '../../state/workspaces/useWorkspace';
import { space, useIsWide } from '../../theme';
import { CopyLinkButton } from './CopyLinkButton';
import { audienceOf, lastUseOf } from './linkFacts';
import { LinkStatusPill } from './LinkStatusPill';
import { TargetPicture } from './TargetPicture';

const ROOMY_WIDTH = 360;

function Fact({ text }: { text: string }): ReactNode {
  return (
    <Text variant="detail" color="faint" numberOfLines={1} style={styles.fact}>
      {text}
    </Text>
  );
}

export function LinkRow({ link }: { link: SentLink }): ReactNode {
  const { t } = useTranslation('sharing');
  const navigation = useAppNavigation();
  const open = useWorkspaceHub().open(link.workspaceId);
  const hasRoomForKind = useWindowDimensions().width >= ROOMY_WIDTH;
  const isWide = useIsWide();
  const { title, item } = useLinkTarget(link);
  const { expiresAt, exposedAt } = link;
  const works = isWorking(link, Date.now());
  const lastUse = lastUseOf(link);
  const kind = t(`target.${link.targetType}`);
  const elsewhere = useOtherWorkspaceName(link.workspaceId);
  const terms = joinFacts(
    audienceOf(link),
    works && expiresAt !== null && t('expiry.until', { date: formatDate(expiresAt) }),
  );
  const pill =
    works && exposedAt !== null ? (
      <Pill label={t('link.exposedTitle')} tone="warning" />
    ) : (
      <LinkStatusPill link={link} />
    );

  return (
    <Row
      title={title}
      leading={<TargetPicture item={item} />}
      trailing={
        isWide && (
          <Stack row style={styles.beside}>
            <Fact text={lastUse} />
            {pill}
          </Stack>
        )
      }
      action={
        open && (
          <CopyLinkButton
            open={open}
            linkId={link.id}
            targetId={link.firstTargetId}
            title={title}
            disabled={!works}
          />
        )
      }
      onPress={() => navigation.navigate('Link', { id: link.id })}
    >
      <Fact text={isWide ? joinFacts(elsewhere, kind, terms) : lastUse || terms} />
      {!isWide && (
        <Stack row gap="sm" style={styles.below}>
          {pill}
          {hasRoomForKind && <Fact text={elsewhere ?? kind} />}
        </Stack>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  beside: { maxWidth: '50%' },
  below: { marginTop: space.xs },
  fact: { flexShrink: 1 },
});
