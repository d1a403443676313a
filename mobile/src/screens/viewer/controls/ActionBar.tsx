import type { FileItem } from '@glassine/core/library/item';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../../components/controls/IconButton';
import { MenuButton } from '../../../components/controls/Menu';
import { Glass } from '../../../components/glass/Glass';
import { Sheet } from '../../../components/sheet/Sheet';
import type { ViewerAction, ViewerPanel } from '../../../state/viewer/useViewer';
import { space } from '../../../theme';
import { SaveButton } from '../../downloads/SaveButton';
import { FileInfo } from './FileInfo';

/** With Save and Info, as many as fit the narrowest phone. */
const MAX_ACTION_BUTTONS = 3;

interface Props {
  file: FileItem;
  actions: ViewerAction[];
  panel?: ViewerPanel;
}

export function ActionBar({ file, actions, panel }: Props): ReactNode {
  const { t } = useTranslation(['viewer', 'common']);
  const [sheet, setSheet] = useState<'info' | 'panel' | null>(
    panel?.initiallyOpen ? 'panel' : null,
  );
  const buttonCount = actions.length > MAX_ACTION_BUTTONS ? MAX_ACTION_BUTTONS - 1 : actions.length;
  const inMenu = actions.slice(buttonCount);

  return (
    <>
      <Glass style={styles.bar}>
        {panel && (
          <IconButton icon={panel.icon} label={panel.label} onPress={() => setSheet('panel')} />
        )}
        <SaveButton file={file} />
        <IconButton
          icon="information-circle-outline"
          label={t('info.title')}
          onPress={() => setSheet('info')}
        />
        {actions.slice(0, buttonCount).map(({ label, icon, destructive, onSelect }) => (
          <IconButton
            key={label}
            icon={icon}
            label={label}
            color={destructive ? 'danger' : 'text'}
            onPress={onSelect}
          />
        ))}
        {inMenu.length > 0 && <MenuButton label={t('common:more')} items={inMenu} />}
      </Glass>
      <Sheet visible={sheet === 'info'} title={t('info.title')} onClose={() => setSheet(null)}>
        <FileInfo file={file} />
      </Sheet>
      {panel && (
        <Sheet
          visible={sheet === 'panel'}
          title={panel.label}
          subtitle={file.name}
          onClose={() => setSheet(null)}
        >
          {panel.render(file)}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignSelf: 'center',
    gap: space.sm,
    paddingVertical: space.xs,
    paddingHorizontal: space.sm,
  },
});
