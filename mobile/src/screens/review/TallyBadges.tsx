import type { Verdict } from '@glassine/core/api/contracts/clientActions';
import type { PhotoTally } from '@glassine/core/api/contracts/review';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { joinFacts } from '../../locales/format';
import { radius, space, themes } from '../../theme';

export const VERDICT_LOOKS = {
  approval: { icon: 'checkmark', tone: 'success' },
  changeRequest: { icon: 'brush', tone: 'warning' },
} as const satisfies Record<Verdict, object>;

interface BadgeProps {
  icon?: IconName;
  label?: string | number;
  tone?: 'success' | 'warning';
}

function Badge({ icon, label, tone }: BadgeProps): ReactNode {
  return (
    // The light theme's tones carry white, and a photograph is the same in the dark.
    <View style={[styles.badge, tone && { backgroundColor: themes.light.colors[tone] }]}>
      {icon && <Icon name={icon} size={space.md} color="onPhoto" />}
      {label !== undefined && (
        <Text variant="tab" color="onPhoto" maxFontSizeMultiplier={1.3}>
          {label}
        </Text>
      )}
    </View>
  );
}

/** A photo's version, hearts, comments and approval, along the foot of its tile. */
export function TallyBadges({ tally }: { tally: PhotoTally }): ReactNode {
  const { t } = useTranslation('review');
  const { hearts, comments, verdict, version: number, versions } = tally;
  const label = joinFacts(
    versions > 1 && t('versions.numbered', { number }),
    hearts > 0 && t('hearts', { count: hearts }),
    comments > 0 && t('comments', { count: comments }),
    verdict && t(`view.${verdict}`),
  );
  if (!label) return null;
  return (
    <View accessible role="img" aria-label={label} style={styles.badges}>
      {versions > 1 && <Badge label={t('versions.short', { number })} />}
      {hearts > 0 && <Badge icon="heart" label={hearts} />}
      {comments > 0 && <Badge icon="chatbubble" label={comments} />}
      {verdict && <Badge {...VERDICT_LOOKS[verdict]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: {
    position: 'absolute',
    left: space.xs,
    right: space.xs,
    bottom: space.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: space.xxs,
    pointerEvents: 'none',
  },
  badge: {
    minHeight: space.lg + space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xxs,
    paddingHorizontal: space.xs + 1,
    borderRadius: radius.round,
    backgroundColor: themes.dark.colors.scrim,
  },
});
