import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../../components/content/Card';
import { SettingRow } from '../../../components/rows/SettingRow';
import { Sheet } from '../../../components/sheet/Sheet';
import { useClosing } from '../../../components/sheet/useClosing';
import type { MenuItem } from '../../../services/types/views';

interface Props {
  choices: MenuItem[];
  onClosed(): void;
}

/** Move to section, for a photo's own menu and for the keyboard. */
export function SectionSheet({ choices, onClosed }: Props): ReactNode {
  const { t } = useTranslation('galleries');
  const closing = useClosing(finish);
  const chosen = useRef<MenuItem>(undefined);

  function choose(choice?: MenuItem): void {
    chosen.current = choice;
    closing.onClose();
  }

  // A phone cannot ask for a new section's name while the sheet is still leaving.
  function finish(): void {
    onClosed();
    chosen.current?.onSelect();
  }

  return (
    <Sheet {...closing} title={t('sections.moveTo')} onClose={() => choose()}>
      <Group>
        {choices.map((choice, index) => (
          <SettingRow
            key={index}
            label={choice.label}
            icon={choice.icon}
            trailing={null}
            onPress={() => choose(choice)}
          />
        ))}
      </Group>
    </Sheet>
  );
}
