import { refreshOutline } from 'ionicons/icons';
import type { ComponentType, FunctionComponent, JSX } from 'preact';
import { common } from '#words/common';
import { Button } from './Button';
import { LoadingPage, MessagePage } from './MessagePage';
import { toast } from './toast';
import { useAsync } from './useAsync';

type Load<Props> = () => Promise<ComponentType<Props>>;

type Lazy<Props> = FunctionComponent<Props> & { preload(): void };

function preloadable<Props>(load: Load<Props>, component: FunctionComponent<Props>): Lazy<Props> {
  // A failure is explained if the component is ever shown.
  return Object.assign(component, { preload: () => void load().catch(() => null) });
}

// Browsers remember that a module failed to load, so only a fresh page can try again.
const reload = (): void => location.reload();

const failure = (): string => (navigator.onLine ? common.notLoadedTitle : common.offlineTitle);

/** A page whose code is fetched when it is first shown. */
export function lazyPage<Props extends object>(load: Load<Props>): Lazy<Props> {
  // Kept, so that a page which was preloaded shows with no spinner first.
  let Loaded: ComponentType<Props> | undefined;

  /** A browser would ask for the words only once the code had arrived. */
  async function loadWithWords(): Promise<ComponentType<Props>> {
    [Loaded] = await Promise.all([load(), import('#words/later')]);
    return Loaded;
  }

  return preloadable(loadWithWords, function LazyPage(props): JSX.Element {
    const { error } = useAsync(loadWithWords);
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
      return await load();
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
