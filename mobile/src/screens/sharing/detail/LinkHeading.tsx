import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Group } from '../../../components/content/Card';
import { Row } from '../../../components/rows/Row';
import { Stack } from '../../../components/Stack';
import { formatDate, joinFacts } from '../../../locales/format';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import type { SentLink } from '../../../state/sharing/useLinks';
import type { LinkTarget } from '../../../state/sharing/useLinkTarget';
import { space } from '../../../theme';
import { useShowInLibrary } from '../../library/useShowInLibrary';
import { linkLabel } from '../describeRights';
import { LinkStatusPill } from '../LinkStatusPill';
import { TargetCover } from '../TargetCover';

/** What the link leads to, and the way there. */
export function LinkHeading({
  link,
  target: { title, item, gallery },
}: {
  link: SentLink;
  target: LinkTarget;
}): ReactNode {
  const { t } = useTranslation('sharing');
  const navigation = useAppNavigation();
  const showInLibrary = useShowInLibrary();
  const openTarget = gallery
    ? (): void => navigation.navigate('Gallery', { id: gallery.id }, { pop: true })
    : item && ((): void => showInLibrary(item));

  return (
    <Group>
      {item && <TargetCover item={item} focalPoint={gallery?.focalPoint} />}
      <Row
        title={title}
        subtitle={joinFacts(
          linkLabel(link) || t(`target.${link.targetType}`),
          t('link.created', { date: formatDate(link.createdAt) }),
        )}
        chevron={Boolean(openTarget)}
        onPress={openTarget}
      >
        <Stack row style={styles.status}>
          <LinkStatusPill link={link} />
        </Stack>
      </Row>
    </Group>
  );
}

const styles = StyleSheet.create({ status: { marginTop: space.xs } });
