import { usePreventRemoveContext, type NavigationState } from '@react-navigation/native';
import {
  createContext,
  use,
  useReducer,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';

// The sidebar pushes new tabs over a page, so that the browser's Back returns to it. What lies
// beneath them keeps its place in the history, but draws nothing until it is back in view.

const RestingContext = createContext(false);

export const RootStateContext = createContext<NavigationState | null>(null);

export function RestWhenCovered({
  routeKey,
  children,
}: PropsWithChildren<{ routeKey: string }>): ReactNode {
  const routes = use(RootStateContext)?.routes ?? [];
  const above = routes.slice(routes.findIndex(({ key }) => key === routeKey) + 1 || routes.length);
  const isCovered = above.some(({ name }) => name === 'Tabs');
  const hasUnsavedWork = usePreventRemoveContext().preventedRoutes[routeKey]?.preventRemove;
  return <RestingContext value={isCovered && !hasUnsavedWork}>{children}</RestingContext>;
}

/** Starts the screen afresh. */
export const RemountContext = createContext((): void => undefined);

function UnlessResting({ children }: PropsWithChildren): ReactNode {
  const [mounts, remount] = useReducer((count: number) => count + 1, 0);
  return use(RestingContext) ? null : (
    <RemountContext key={mounts} value={remount}>
      {children}
    </RemountContext>
  );
}

/** The layout of a screen. A navigator must not have it, since it would forget its state. */
export const restingLayout = ({ children }: PropsWithChildren): ReactElement => (
  <UnlessResting>{children}</UnlessResting>
);
