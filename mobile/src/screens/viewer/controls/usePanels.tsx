import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewerPanel } from '../../../state/viewer/useViewer';
import { FileInfo } from './FileInfo';

export interface Panels {
  all: ViewerPanel[];
  open: ViewerPanel | undefined;
  toggle(panel: ViewerPanel): void;
}

/** Info, and the panel that the opener added. At most one is open. */
export function usePanels(added: ViewerPanel | undefined): Panels {
  const { t } = useTranslation('viewer');
  const [openLabel, setOpenLabel] = useState(added?.initiallyOpen ? added.label : null);
  const info: ViewerPanel = {
    label: t('info.title'),
    icon: 'information-circle-outline',
    render: (file) => <FileInfo file={file} />,
  };
  const all = added ? [added, info] : [info];
  return {
    all,
    open: all.find(({ label }) => label === openLabel),
    toggle: ({ label }) => setOpenLabel(label === openLabel ? null : label),
  };
}
