import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { useScreenLayout } from '../../../components/screen/screenLayout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { joinFacts } from '../../../locales/format';
import { makeStyles, radius, size, space, wash } from '../../../theme';
import { folderMark } from '../../library/desktop/desktopMarks';
import type { Drag } from '../../library/desktop/useItemDrag';
import { dropMark } from '../../uploads/DropZone';
import type { ShownSection } from './usePhotos';

export const SECTION_LIST_WIDTH = 208;

/** What a drag aims at. A section that is not yet saved has no id. */
export const sectionTarget = ({ name }: ShownSection): string => `section ${name}`;
export const NEW_SECTION_TARGET = 'new section';

interface Props {
  sections: readonly ShownSection[];
  current: string | undefined;
  drag: Drag | undefined;
  onOpen(name: string): void;
}

/** Beside the photos in a wide window: sections to jump to, and to drag photos onto. */
export function SectionList({ sections, current, drag, onOpen }: Props): ReactNode {
  const { t } = useTranslation(['galleries', 'catalogue']);
  const styles = useStyles();
  const { top, bottom, side } = useScreenLayout();
  const lit = (target: string): object | false => drag?.targetId === target && styles.lit;

  function entry(section: ShownSection): ReactNode {
    const [name, count] = [section.name || t('sections.none'), section.files.length];
    const isCurrent = section.name === current;
    return (
      <View key={section.name} {...dropMark(section.name)}>
        <Touchable
          feedback="tint"
          aria-label={joinFacts(name, t('photoCount', { count }))}
          aria-current={isCurrent}
          onPress={() => onOpen(section.name)}
          style={[styles.entry, isCurrent && styles.current, lit(sectionTarget(section))]}
          {...folderMark(sectionTarget(section))}
        >
          <Text variant={isCurrent ? 'rowTitle' : 'row'} numberOfLines={2} style={styles.name}>
            {name}
          </Text>
          <Text variant="detail" color="faint">
            {count.toLocaleString()}
          </Text>
        </Touchable>
      </View>
    );
  }

  return (
    <View
      role="navigation"
      aria-label={t('catalogue:sections.title')}
      style={[styles.list, { paddingTop: top, paddingLeft: side - space.md }]}
    >
      <Text variant="label" color="faint" style={styles.title}>
        {t('catalogue:sections.title')}
      </Text>
      <ScrollView contentContainerStyle={{ paddingBottom: bottom }}>
        {sections.map(entry)}
        {drag && (
          <View style={[styles.entry, lit(NEW_SECTION_TARGET)]} {...folderMark(NEW_SECTION_TARGET)}>
            <Icon name="add" size={space.lg} color="accent" />
            <Text color="accent">{t('sections.create')}</Text>
          </View>
        )}
      </ScrollView>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  list: { width: SECTION_LIST_WIDTH },
  title: { padding: space.md },
  entry: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.tile,
    outlineOffset: -space.xxs,
  },
  current: { backgroundColor: colors.card },
  lit: { backgroundColor: wash(colors.accent), boxShadow: `inset 0 0 0 2px ${colors.accent}` },
  name: { flex: 1 },
}));
