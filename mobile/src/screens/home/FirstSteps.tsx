import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/content/Card';
import { IconTile } from '../../components/content/IconTile';
import { Section } from '../../components/content/Section';
import { Button } from '../../components/controls/Button';
import type { IconName } from '../../components/Icon';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAppNavigation, useOpenTab } from '../../navigation/useAppNavigation';
import { firstStepsHidden } from '../../state/firstSteps';
import { useAppDispatch } from '../../state/store';
import { useUploads } from '../../state/uploads/useUploads';
import { useWorkspace } from '../../state/workspaces/useWorkspace';
import { space, useIsWide } from '../../theme';

interface Step {
  name: 'photos' | 'gallery' | 'send';
  icon: IconName;
  isDone: boolean;
  start(): void;
}

function StepCard({
  step,
  number,
  isNext,
}: {
  step: Step;
  number: number;
  isNext: boolean;
}): ReactNode {
  const { t } = useTranslation('home');
  const isWide = useIsWide();
  return (
    <Card style={isWide ? styles.column : styles.row}>
      {step.isDone ? (
        <IconTile icon="checkmark" tone="success" size={48} />
      ) : (
        <IconTile icon={step.icon} tone={isNext ? 'accent' : 'muted'} size={48} />
      )}
      <Stack gap="xs" style={styles.words}>
        <Text variant="headline">{`${number}. ${t(`steps.${step.name}.title`)}`}</Text>
        <Text color="muted">{step.isDone ? t('steps.done') : t(`steps.${step.name}.detail`)}</Text>
        {isNext && (
          <View style={styles.action}>
            <Button small label={t(`steps.${step.name}.action`)} onPress={step.start} />
          </View>
        )}
      </Stack>
    </Card>
  );
}

export function FirstSteps({
  hasFiles,
  draftId,
}: {
  hasFiles: boolean;
  draftId: string | undefined;
}): ReactNode {
  const { t } = useTranslation('home');
  const isWide = useIsWide();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const uploads = useUploads();
  const root = { workspaceId: useWorkspace().id, folderId: null };

  const steps: Step[] = [
    {
      name: 'photos',
      icon: 'camera-outline',
      isDone: hasFiles,
      start: () => void uploads.pick('photos', root),
    },
    {
      name: 'gallery',
      icon: 'images-outline',
      isDone: Boolean(draftId),
      start: () => openTab('Clients', { segment: 'galleries' }),
    },
    {
      name: 'send',
      icon: 'paper-plane-outline',
      isDone: false,
      start: () => draftId && navigation.navigate('Gallery', { id: draftId }),
    },
  ];
  const next = steps.find((step) => !step.isDone);

  return (
    <Section
      title={t('steps.title')}
      action={{ label: t('steps.hide'), onPress: () => dispatch(firstStepsHidden()) }}
    >
      <Stack style={isWide && styles.row}>
        {steps.map((step, index) => (
          <StepCard key={step.name} step={step} number={index + 1} isNext={step === next} />
        ))}
      </Stack>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  column: { flex: 1, padding: space.xl },
  words: { flexShrink: 1, alignItems: 'flex-start' },
  action: { marginTop: space.sm },
});
