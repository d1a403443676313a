import { SECOND } from '@glassine/core/clock';
import { PLAN_LIMITS } from '@glassine/core/rules/plans';
import { formatShare } from '@glassine/core/rules/sizes';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressBar } from '../../components/feedback/ProgressBar';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useProfile, useRefreshProfile } from '../../state/accounts/useProfile';
import { useLibrary } from '../../state/library/useLibrary';
import type { Tone } from '../../theme';

function toneOf(share: number): Tone {
  if (share >= 1) return 'danger';
  return share >= 0.8 ? 'warning' : 'accent';
}

/** Reads the figure again once the Library has stopped changing. */
function useFreshStorage(): void {
  const library = useLibrary();
  const refreshProfile = useRefreshProfile();
  useEffect(() => {
    const timer = setTimeout(refreshProfile, SECOND);
    return () => clearTimeout(timer);
  }, [library, refreshProfile]);
}

export function StorageMeter({ compact }: { compact?: boolean }): ReactNode {
  const { t } = useTranslation('plan');
  const { plan, storageUsed } = useProfile();
  useFreshStorage();
  const limit = PLAN_LIMITS[plan].storageBytes;
  const share = storageUsed / limit;
  return (
    <Stack gap="sm">
      <Stack row wrap style={{ justifyContent: 'space-between' }}>
        {!compact && <Text variant="body">{t('storage.label')}</Text>}
        <Text variant={compact ? 'detail' : 'row'} color="faint">
          {t('storage.used', formatShare(storageUsed, limit))}
        </Text>
      </Stack>
      <ProgressBar
        stepped
        label={t('storage.label')}
        value={storageUsed > 0 ? Math.max(share, 0.015) : 0}
        tone={toneOf(share)}
      />
      {!compact && share >= 1 && (
        <Text variant="detail" color="danger">
          {t('storage.full')}
        </Text>
      )}
    </Stack>
  );
}
