import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { ErrorState } from '../../components/feedback/ErrorState';
import { makeStyles, useTheme } from '../../theme';

interface Props {
  error: unknown;
  onRetry(): void;
}

/** Seen only on a device's first unlock: from then on the workspaces come from its cache. */
export function WorkspacesPending({ error, onRetry }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.page}>
      {error ? (
        <ErrorState error={error} onRetry={onRetry} />
      ) : (
        <ActivityIndicator aria-label={t('loading')} color={colors.faint} />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1, justifyContent: 'center', backgroundColor: colors.page },
}));
