import { AppState } from 'react-native';

export function untilInFront(): Promise<void> {
  return new Promise((resolve) => {
    if (!['background', 'inactive'].includes(AppState.currentState)) return resolve();
    const watching = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      watching.remove();
      resolve();
    });
  });
}
