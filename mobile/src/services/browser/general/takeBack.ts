/** Browsers let a page hold Back only once for each thing that the person does in it. */
export function takeBack(onBack: () => void): () => void {
  function onNavigate(event: NavigateEvent): void {
    if (event.navigationType !== 'traverse' || !event.userInitiated || !event.cancelable) return;
    event.preventDefault();
    onBack();
  }
  window.navigation?.addEventListener('navigate', onNavigate);
  return () => window.navigation?.removeEventListener('navigate', onNavigate);
}
