import { audienceOf } from '@glassine/core/rules/linkRights';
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
import { AUDIENCE_ICONS, linkLabel } from './describeRights';
import { lastUseOf, recipientsOf } from './linkFacts';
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

interface Props {
  link: SentLink;
  /** Among one gallery's links, which the gallery's title would not tell apart. */
  inGallery?: boolean;
}

export function LinkRow({ link, inGallery }: Props): ReactNode {
  const { t } = useTranslation(['sharing', 'audiences']);
  const navigation = useAppNavigation();
  const open = useWorkspaceHub().open(link.workspaceId);
  const hasRoomForKind = useWindowDimensions().width >= ROOMY_WIDTH;
  const isWide = useIsWide();
  const target = useLinkTarget(link);
  const audience = audienceOf(link.rights);
  const title = inGallery ? linkLabel(link) : target.title;
  const { expiresAt, exposedAt } = link;
  const works = isWorking(link, Date.now());
  const lastUse = lastUseOf(link);
  const kind = inGallery
    ? link.name && t(`audiences:name.${audience}`)
    : linkLabel(link) || t(`target.${link.targetType}`);
  const elsewhere = useOtherWorkspaceName(link.workspaceId);
  const terms = joinFacts(
    recipientsOf(link),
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
      icon={inGallery ? AUDIENCE_ICONS[audience] : undefined}
      leading={<TargetPicture item={target.item} />}
      trailing={
        isWide && (
          <Stack row style={styles.beside}>
            <Fact text={lastUse} />
            {pill}
          </Stack>
        )
      }
      action={
        open &&
        !link.isEnded && (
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
        <Stack row wrap gap="sm" style={styles.below}>
          {pill}
          {(hasRoomForKind || link.name !== '') && <Fact text={joinFacts(kind, elsewhere)} />}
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
