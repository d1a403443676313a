import { previewOf, type Addressees, type MailContents } from '@glassine/core/messages/drafts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider, Group } from '../../components/content/Card';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useServices } from '../../services/useServices';
import { makeStyles, space, useTheme } from '../../theme';

interface Props {
  contents: MailContents;
  /** Left out for a chat, which has neither addresses nor a subject. */
  addressees?: Addressees;
}

export function MessagePreview({ contents, addressees }: Props): ReactNode {
  const { t } = useTranslation('messages');
  const { WebView } = useServices().views;
  const { colors } = useTheme();
  const styles = useStyles();
  const html = previewOf(contents, { page: colors.card, text: colors.text });
  const addresses = (addressees?.bcc ?? addressees?.to ?? []).join(', ');
  return (
    <Group style={styles.frame}>
      {addressees && (
        <>
          <Stack gap="xxs" style={styles.envelope}>
            <Text selectable variant="rowTitle" numberOfLines={3}>
              {contents.subject}
            </Text>
            {addresses.length > 0 && (
              <Text selectable variant="detail" color="faint" numberOfLines={2}>
                {t(addressees.bcc ? 'bcc' : 'to', { addresses })}
              </Text>
            )}
          </Stack>
          <Divider />
        </>
      )}
      <View style={styles.page}>
        <WebView label={t('preview')} source={{ html }} />
      </View>
    </Group>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: { flex: 1, borderWidth: 1, borderColor: colors.hairline },
  envelope: { paddingHorizontal: space.lg, paddingVertical: space.md },
  page: { flex: 1 },
}));
