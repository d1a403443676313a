import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';
import { COVER, isCovered, UNCOVER } from './routers';

interface Endings {
  /** The browser's Back button was pressed. */
  onBack(): void;
  /** The screen underneath has changed, as it does for a tapped notification. */
  onLeft(): void;
}

/** Gives what covers the screens a history entry of its own, for as long as it is mounted. */
export function useCover(endings: Endings): void {
  const root = use(NavigationContainerRefContext);
  const end = useEffectEvent((how: keyof Endings) => endings[how]());

  useEffect(() => {
    if (!root) return undefined;
    const beneath = root.getCurrentRoute()?.key;
    root.dispatch(COVER);
    const stop = root.addListener('state', () => {
      if (root.getCurrentRoute()?.key !== beneath) end('onLeft');
      else if (!isCovered(root.getRootState())) end('onBack');
    });
    return () => {
      stop();
      if (isCovered(root.getRootState())) root.dispatch(UNCOVER);
    };
  }, [root]);
}
