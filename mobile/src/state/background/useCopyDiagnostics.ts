import { writeDiagnostics } from '@glassine/core/background/diagnostics';
import { systemClock } from '@glassine/core/clock';
import { VERSION } from '@glassine/core/version';
import { Platform } from 'react-native';
import { useStore } from 'react-redux';
import { toast } from '../../components/feedback/toast';
import { i18n } from '../../locales/i18n';
import { useServices } from '../../services/useServices';
import type { RootState } from '../store';
import { useOpenWorkspace, useWorkspaceHub } from '../workspaces/useWorkspace';
import { useScheduler } from './useScheduler';

export function useCopyDiagnostics(): () => void {
  const { copyText, device, network } = useServices();
  const scheduler = useScheduler();
  const hub = useWorkspaceHub();
  const open = useOpenWorkspace();
  const store = useStore<RootState>();
  return () => {
    const text = writeDiagnostics({
      version: VERSION,
      platform: device === 'phone' ? `${Platform.OS} ${Platform.Version}` : device,
      now: systemClock.now(),
      network: network.current(),
      scheduler,
      hub,
      library: open.library,
      queue: store.getState().uploadQueue,
    });
    copyText(text).then(() => toast.success(i18n.t('background:diagnostics.copied')), toast.error);
  };
}
