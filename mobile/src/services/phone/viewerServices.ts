import { BackHandler } from 'react-native';
import type { ServiceFactory } from '../types/general';
import type { ViewerServices } from '../types/viewer';

export const viewerServices: ServiceFactory<ViewerServices> = () => ({
  watchViewerInput({ close }) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => subscription.remove();
  },
});
