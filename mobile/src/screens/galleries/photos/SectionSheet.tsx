import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../../components/content/Card';
import { SettingRow } from '../../../components/rows/SettingRow';
import { Sheet } from '../../../components/sheet/Sheet';
import type { MenuItem } from '../../../services/types/views';

interface Props {
  choices: MenuItem[];
  onClosed(): void;
}

/** Move to section, for a photo's own menu and for the keyboard. */
export function SectionSheet({ choices, onClosed }: Props): ReactNode {
  const { t } = useTranslation('galleries');
  const [visible, setVisible] = useState(true);
  const chosen = useRef<MenuItem>(undefined);

  function choose(choice?: MenuItem): void {
    chosen.current = choice;
    setVisible(false);
  }

  // A phone cannot ask for a new section's name while the sheet is still leaving.
  function finish(): void {
    onClosed();
    chosen.current?.onSelect();
  }

  return (
    <Sheet
      visible={visible}
      title={t('sections.moveTo')}
      onClose={() => choose()}
      onClosed={finish}
    >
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
