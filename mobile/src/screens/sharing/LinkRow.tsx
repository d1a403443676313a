import { isWorking } from '@glassine/core/sharing/linkStatus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Pill } from '../../components/content/Pill';
import { Row } from '../../components/rows/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatDate, joinFacts } from '../../locales/format';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { SentLink } from '../../state/sharing/useLinks';
import { useLinkTarget } from '../../state/sharing/useLinkTarget';
import { useWorkspaceHub } from '../../state/workspaces/useWorkspace';
import { size, space, useIsWide } from '../../theme';
import { CopyLinkButton } from './CopyLinkButton';
import { audienceOf, lastUseOf } from './linkFacts';
import { LinkStatusPill } from './LinkStatusPill';
import { TargetPicture } from './TargetPicture';

export function LinkRow({ link }: { link: SentLink }): ReactNode {
  const { t } = useTranslation('sharing');
  const navigation = useAppNavigation();
  const open = useWorkspaceHub().open(link.workspaceId);
  const isWide = useIsWide();
  const { title, item } = useLinkTarget(link);
  const { expiresAt, exposedAt } = link;
  const works = isWorking(link, Date.now());
  const lastUse = lastUseOf(link);

  const status = (
    <Stack row gap="sm" wrap={!isWide} style={isWide ? styles.beside : styles.below}>
      <LinkStatusPill link={link} />
      {works && exposedAt !== null && <Pill label={t('link.exposedTitle')} tone="warning" />}
      {lastUse ? (
        <Text variant="detail" color="muted" numberOfLines={1} style={styles.use}>
          {lastUse}
        </Text>
      ) : null}
    </Stack>
  );
  return (
    <Row
      title={title}
      subtitle={joinFacts(
        t(`target.${link.targetType}`),
        audienceOf(link),
        works && expiresAt !== null && t('expiry.until', { date: formatDate(expiresAt) }),
      )}
      leading={<TargetPicture item={item} />}
      trailing={isWide && status}
      action={open && <CopyLinkButton open={open} linkId={link.id} title={title} disabled={!works} />}
      onPress={() => navigation.navigate('Link', { id: link.id })}
    >
      {!isWide && status}
    </Row>
  );
}

const styles = StyleSheet.create({
  beside: { flexDirection: 'row-reverse', maxWidth: size.column / 2 },
  below: { marginTop: space.xs, rowGap: space.xs },
  use: { flexShrink: 1 },
});
