import type { NetworkState } from '@glassine/core/background/scheduler';
import type { KeptShoot } from '@glassine/core/kept/keptShoots';
import { formatBytes, formatShare } from '@glassine/core/rules/sizes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Group } from '../../components/content/Card';
import { errorMessage } from '../../components/feedback/errorMessage';
import { ProgressBar } from '../../components/feedback/ProgressBar';
import type { IconName } from '../../components/Icon';
import { Row } from '../../components/rows/Row';
import { SettingRow } from '../../components/rows/SettingRow';
import { joinFacts } from '../../locales/format';
import { useNetwork } from '../../services/useNetwork';
import { useScheduler } from '../../state/background/useScheduler';
import { KeepingContext, useKeptShoot } from '../../state/kept/useKept';
import { space, type Tone } from '../../theme';
import { useProvided } from '../../useProvided';

const LOOKS = {
  whole: { icon: 'checkmark-circle-outline', tone: 'success' },
  fetching: { icon: 'arrow-down-circle-outline', tone: 'accent' },
  offline: { icon: 'cloud-offline-outline', tone: 'muted' },
  mobileData: { icon: 'wifi-outline', tone: 'muted' },
  failed: { icon: 'alert-circle-outline', tone: 'warning' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

function stateOf(
  { isWhole, error }: KeptShoot,
  { online, wifi }: NetworkState,
): keyof typeof LOOKS {
  if (isWhole) return 'whole';
  if (!online) return 'offline';
  if (!wifi) return 'mobileData';
  return error ? 'failed' : 'fetching';
}

interface Props {
  shoot: KeptShoot;
  /** In place of its state, which then goes underneath. */
  title?: string;
}

/** A kept shoot's size or progress. It opens the sheet that changes or removes it. */
export function KeptRow({ shoot, title }: Props): ReactNode {
  const { t } = useTranslation(['kept', 'common']);
  const { choose, usesMobileData, allowMobileData } = useProvided(KeepingContext, 'KeptProvider');
  const scheduler = useScheduler();
  const { online, wifi } = useNetwork();
  const state = stateOf(shoot, { online, wifi: wifi || usesMobileData });
  const { isWhole, doneBytes, totalBytes } = shoot;
  return (
    <>
      <Row
        {...LOOKS[state]}
        title={title ?? t(`state.${state}`)}
        subtitle={joinFacts(
          Boolean(title) && !isWhole && t(`state.${state}`),
          t(`quality.${shoot.quality}`),
          t('files', { count: shoot.files }),
          isWhole ? formatBytes(totalBytes) : t('share', formatShare(doneBytes, totalBytes)),
        )}
        chevron
        onPress={() => choose(shoot)}
      >
        {state === 'fetching' && (
          <View style={styles.progress}>
            <ProgressBar
              stepped
              label={t('state.fetching')}
              value={doneBytes / (totalBytes || 1)}
            />
          </View>
        )}
      </Row>
      {state === 'mobileData' && (
        <SettingRow label={t('useMobileData')} trailing={null} onPress={allowMobileData} />
      )}
      {state === 'failed' && (
        <SettingRow
          label={t('common:tryAgain')}
          hint={errorMessage(shoot.error)}
          trailing={null}
          onPress={() => void scheduler.retry('fetchKept', '')}
        />
      )}
    </>
  );
}

/** For the top of a folder or gallery. `ids` are its own, then those of the folders above it. */
export function KeptNotice({ ids, style }: { ids: string[]; style: ViewStyle }): ReactNode {
  const { t } = useTranslation('kept');
  const shoot = useKeptShoot(...ids);
  if (!shoot) return null;
  const title = shoot.id === ids[0] ? undefined : t('keptWith', { name: shoot.name });
  return (
    <View style={style}>
      <Group>
        <KeptRow shoot={shoot} title={title} />
      </Group>
    </View>
  );
}

const styles = StyleSheet.create({ progress: { paddingTop: space.xs } });
