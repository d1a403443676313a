import type { Item } from '@glassine/core/library/item';
import { rowOf, type Found } from '@glassine/core/search/searchStudio';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../components/content/IconTile';
import { Pill } from '../../components/content/Pill';
import { Row } from '../../components/rows/Row';
import { joinFacts } from '../../locales/format';
import { i18n } from '../../locales/i18n';
import { useLibrary } from '../../state/library/useLibrary';
import { useOtherWorkspaceName } from '../../state/workspaces/useWorkspace';
import { radius, size, space, useIsWide, useTheme } from '../../theme';
import { ItemPicture } from '../library/ItemPicture';
import { LinkStatusPill } from '../sharing/LinkStatusPill';
import { StagePill } from '../signatures/StagePill';
import { describeResult } from './describeResult';

/** Longer than most gaps between two keys. */
const REST_MS = 200;

/** No picture is fetched and decrypted for a result that the next key takes away. */
function PictureAtRest({ item }: { item: Item }): ReactNode {
  const { colors } = useTheme();
  const [restedId, setRestedId] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setRestedId(item.id), REST_MS);
    return () => clearTimeout(timer);
  }, [item.id]);
  if (restedId === item.id) return <ItemPicture item={item} />;
  return <View style={[styles.awaited, { backgroundColor: colors.hover }]} />;
}

function pillOf(found: Found): ReactNode {
  if (found.kind === 'links') return <LinkStatusPill link={found.link} />;
  if (found.kind === 'signatures') return <StagePill request={found.request} />;
  return Boolean(rowOf(found).archivedAt) && <Pill label={i18n.t('search:archived')} />;
}

interface Props {
  found: Found;
  /** Those that a file was found by. */
  keywords: string;
  onPress(): void;
}

export function ResultRow({ found, keywords, onPress }: Props): ReactNode {
  const { workspaceId } = rowOf(found);
  const elsewhere = useOtherWorkspaceName(workspaceId);
  const { title, facts, icon, picture } = describeResult(found, useLibrary(workspaceId), elsewhere);
  // A link's pill is too long to stand beside its name on a phone.
  const isPillBelow = !useIsWide() && found.kind === 'links';
  return (
    <Row
      title={title}
      subtitle={joinFacts(...facts, keywords)}
      leading={
        picture ? (
          <PictureAtRest item={picture} />
        ) : (
          icon && <IconTile icon={icon} size={size.touch} />
        )
      }
      trailing={!isPillBelow && pillOf(found)}
      chevron={picture?.kind === 'folder'}
      onPress={onPress}
    >
      {isPillBelow && <View style={styles.below}>{pillOf(found)}</View>}
    </Row>
  );
}

const styles = StyleSheet.create({
  below: { flexDirection: 'row', marginTop: space.xs },
  awaited: { width: size.touch, height: size.touch, borderRadius: radius.tile },
});
