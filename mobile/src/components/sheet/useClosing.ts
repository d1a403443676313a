import { useState } from 'react';

interface Closing {
  visible: boolean;
  onClose(): void;
  onClosed(): void;
}

/** The props of a sheet that is mounted when it opens, and unmounted once it has left the screen. */
export function useClosing(onClosed: () => void): Closing {
  const [visible, setVisible] = useState(true);
  return { visible, onClose: () => setVisible(false), onClosed };
}
