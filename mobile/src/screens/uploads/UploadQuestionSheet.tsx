import { PLAN_LIMITS } from '@glassine/core/rules/plans';
import { formatBytes, formatShare } from '@glassine/core/rules/sizes';
import type { Allowance } from '@glassine/core/uploads/picking/limits';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Card, Group } from '../../components/content/Card';
import { IconTile } from '../../components/content/IconTile';
import { Button } from '../../components/controls/Button';
import { ProgressBar } from '../../components/feedback/ProgressBar';
import { Row } from '../../components/rows/Row';
import { createSharedList } from '../../components/sheet/sharedList';
import { Sheet } from '../../components/sheet/Sheet';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { UploadQuestion } from '../../state/uploads/questions';
import { useSwitchWorkspace } from '../../state/workspaces/useWorkspace';
import { KindTile, UploadTile } from './UploadTile';

const FILES_SHOWN = 3;

export interface Asked extends UploadQuestion {
  answer(answer: string | null): void;
}

/** Holds the question that is on the screen, or is next to be. */
export const beingAsked = createSharedList<Asked>();

/** The answer is given once the sheet has gone, because iOS opens no picker over a closing sheet. */
export function UploadQuestionSheet({
  asked,
  onGone,
}: {
  asked: Asked;
  onGone(): void;
}): ReactNode {
  const { t } = useTranslation(['uploads', 'common']);
  const navigation = useAppNavigation();
  const switchWorkspace = useSwitchWorkspace();
  const [reply, setReply] = useState<{ to: Asked; answer: string | null }>();
  const { icon, tone, title, message, files, filesNote, details, twins, allowance } = asked;
  const choices = Object.entries(asked.choices).filter(([, label]) => label) as [string, string][];
  useEffect(() => beingAsked.add(asked), [asked]);

  function choose(answer: string | null): void {
    if (asked.opensPicker && Platform.OS === 'web') asked.answer(answer);
    setReply({ to: asked, answer });
  }

  function finish(): void {
    if (reply?.answer === 'upgrade') navigation.navigate('Plan');
    if (reply?.answer === 'trash' && asked.trashWorkspaceId) {
      switchWorkspace(asked.trashWorkspaceId);
      navigation.navigate('Trash');
    }
    asked.answer(reply?.answer ?? null);
    onGone();
  }

  const buttons = choices.map(([answer, label], index) => (
    <Button
      key={answer}
      label={label}
      variant={index === 0 ? 'primary' : 'secondary'}
      onPress={() => choose(answer)}
    />
  ));

  return (
    <Sheet
      visible={reply?.to !== asked}
      onClose={() => choose(null)}
      onClosed={finish}
      title={title}
      leading={<IconTile icon={icon} tone={tone} />}
      footer={
        buttons.length > 0 ? (
          buttons
        ) : (
          <Button label={t('common:done')} onPress={() => choose(null)} />
        )
      }
    >
      <Text color="muted">{message}</Text>
      {allowance && <StorageCard {...allowance} />}
      {files.length > 0 && (
        <Stack gap="sm">
          {filesNote && (
            <Text variant="detail" color="muted">
              {filesNote}
            </Text>
          )}
          <Group>
            {files.slice(0, FILES_SHOWN).map((file, index) => (
              <Row
                key={index}
                leading={
                  twins ? (
                    <UploadTile
                      source={file}
                      workspaceId={twins.workspaceId}
                      fileId={twins.fileIds.get(file) ?? ''}
                    />
                  ) : (
                    <KindTile source={file} />
                  )
                }
                title={file.name}
                subtitle={details?.[index] ?? formatBytes(file.size)}
              />
            ))}
          </Group>
          {files.length > FILES_SHOWN && (
            <Text variant="detail" color="faint" align="center">
              {t('andMore', { count: files.length - FILES_SHOWN })}
            </Text>
          )}
        </Stack>
      )}
    </Sheet>
  );
}

function StorageCard({ plan, storageUsed }: Allowance): ReactNode {
  const { t } = useTranslation('uploads');
  const { storageBytes } = PLAN_LIMITS[plan];
  return (
    <Card>
      <Text variant="rowTitle">{t('used', formatShare(storageUsed, storageBytes))}</Text>
      <ProgressBar label={t('storage')} value={storageUsed / storageBytes} tone="warning" />
    </Card>
  );
}
