import { useEffectEvent, useLayoutEffect } from 'react';
import type { ViewerCommands } from '../../services/types/viewer';
import { useServices } from '../../services/useServices';

export function useViewerInput(commands: ViewerCommands): void {
  const { watchViewerInput } = useServices();
  const latest = useEffectEvent(() => commands);
  useLayoutEffect(
    () =>
      watchViewerInput({
        close: () => latest().close(),
        shownTiles: () => latest().shownTiles(),
        remove: () => latest().remove(),
        step: (by) => latest().step(by),
        zoom: (factor, point) => latest().zoom(factor, point),
      }),
    [watchViewerInput],
  );
}
