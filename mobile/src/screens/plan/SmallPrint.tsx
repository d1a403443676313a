import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextButton } from '../../components/controls/TextButton';
import { Sheet } from '../../components/sheet/Sheet';
import { Text } from '../../components/Text';

export function SmallPrint({ topic }: { topic: 'terms' | 'privacy' }): ReactNode {
  const { t } = useTranslation('plan');
  const [isOpen, setOpen] = useState(false);
  const title = t(`${topic}.title`);
  return (
    <>
      <TextButton small label={title} onPress={() => setOpen(true)} />
      <Sheet title={title} visible={isOpen} onClose={() => setOpen(false)}>
        {t(`${topic}.text`, { returnObjects: true }).map((paragraph) => (
          <Text key={paragraph} color="muted">
            {paragraph}
          </Text>
        ))}
      </Sheet>
    </>
  );
}
