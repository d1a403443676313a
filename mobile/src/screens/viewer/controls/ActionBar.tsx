import type { FileItem } from '@glassine/core/library/item';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../../components/controls/IconButton';
import { MenuButton } from '../../../components/controls/Menu';
import { Glass } from '../../../components/glass/Glass';
import type { ViewerAction } from '../../../state/viewer/useViewer';
import { space } from '../../../theme';
import { SaveButton } from '../../downloads/SaveButton';
import type { Panels } from './usePanels';

/** Beside Save, as many as fit the narrowest phone. */
const MOST_BUTTONS = 4;

interface Props {
  file: FileItem;
  actions: ViewerAction[];
  panels: Panels;
}

export function ActionBar({ file, actions, panels }: Props): ReactNode {
  const { t } = useTranslation();
  const room = MOST_BUTTONS - panels.all.length;
  const buttonCount = actions.length > room ? room - 1 : actions.length;
  const inMenu = actions.slice(buttonCount);

  return (
    <Glass style={styles.bar}>
      <SaveButton file={file} />
      {panels.all.map((panel) => (
        <IconButton
          key={panel.label}
          icon={panel.icon}
          label={panel.label}
          color={panel === panels.open ? 'accent' : 'text'}
          onPress={() => panels.toggle(panel)}
        />
      ))}
      {actions.slice(0, buttonCount).map(({ label, icon, destructive, onSelect }) => (
        <IconButton
          key={label}
          icon={icon}
          label={label}
          color={destructive ? 'danger' : 'text'}
          onPress={onSelect}
        />
      ))}
      {inMenu.length > 0 && <MenuButton label={t('more')} items={inMenu} />}
    </Glass>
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
