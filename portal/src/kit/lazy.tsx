import { refreshOutline } from 'ionicons/icons';
import type { ComponentType, FunctionComponent, JSX } from 'preact';
import { common } from '#words/common';
import { Button } from './Button';
import { LoadingPage, MessagePage } from './MessagePage';
import { toast } from './toast';
import { useAsync } from './useAsync';

type Load<Props> = () => Promise<ComponentType<Props>>;

type Lazy<Props> = FunctionComponent<Props> & { preload(): void };

/** Asks for the later words now, which a browser would do only once the code had arrived. */
async function withWords<Props>(load: Load<Props>): Promise<ComponentType<Props>> {
  const [component] = await Promise.all([load(), import('#words/later')]);
  return component;
}

function preloadable<Props>(load: Load<Props>, component: FunctionComponent<Props>): Lazy<Props> {
  // A failure is explained if the component is ever shown.
  return Object.assign(component, { preload: () => void withWords(load).catch(() => null) });
}

// Browsers remember that a module failed to load, so only a fresh page can try again.
const reload = (): void => location.reload();

const failure = (): string => (navigator.onLine ? common.notLoadedTitle : common.offlineTitle);

/** A page whose code is fetched when it is first shown. */
export function lazyPage<Props extends object>(load: Load<Props>): Lazy<Props> {
  const loadWithWords: Load<Props> = () => withWords(load);
  return preloadable(load, function LazyPage(props): JSX.Element {
    const { value: Loaded, error } = useAsync(loadWithWords);
    if (Loaded) return <Loaded {...props} />;
    if (!error) return <LoadingPage />;
    return (
      <MessagePage icon={refreshOutline} title={failure()} body={common.offlineBody}>
        <Button wide onClick={reload}>
          {common.tryAgain}
        </Button>
      </MessagePage>
    );
  });
}

/** The same for a dialog or a panel, which shows nothing until it has arrived. */
export function lazyPart<Props extends object>(load: Load<Props>): Lazy<Props> {
  async function loadOrExplain(): Promise<ComponentType<Props> | null> {
    try {
      return await withWords(load);
    } catch {
      toast(failure(), { action: { label: common.tryAgain, run: reload } });
      return null;
    }
  }

  return preloadable(load, function LazyPart(props): JSX.Element | null {
    const { value: Loaded } = useAsync(loadOrExplain);
    return Loaded ? <Loaded {...props} /> : null;
  });
}
