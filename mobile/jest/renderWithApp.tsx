import { Scheduler } from '@glassine/core/background/scheduler';
import { MenuView, type MenuAction } from '@react-native-menu/menu';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import type { Services } from '../src/services/types/services';
import { OpenAccountContext } from '../src/state/accounts/useAccount';
import { AppProviders } from '../src/state/AppProviders';
import { SchedulerContext, type TaskName } from '../src/state/background/useScheduler';
import { WorkspacesProvider } from '../src/state/workspaces/WorkspacesProvider';
import { testOpenAccount } from './accounts';
import { clock, testHub, type TestLibrary } from './library';
import { testServices } from './services';

interface Options {
  services?: Partial<Services>;
  library?: TestLibrary;
  scheduler?: Scheduler<TaskName>;
  api?: Parameters<typeof testOpenAccount>[0];
  profile?: Parameters<typeof testOpenAccount>[1];
}

const Stack = createNativeStackNavigator();

async function mount(tree: ReactElement) {
  render(tree);
  // Lets the stored preferences load, which the first frame waits for.
  await act(async () => undefined);
}

/** Renders one screen or part. `navigated` is called with each attempt to leave it. */
export async function renderWithApp(subject: ReactElement, options: Options = {}) {
  const services = testServices(options.services);
  const openAccount = await testOpenAccount(options.api, options.profile);
  const hub = await testHub(openAccount, options.library);
  const { scheduler = new Scheduler<TaskName>(clock, services.network.current()) } = options;
  const navigated = jest.fn();
  await mount(
    <AppProviders services={services}>
      <OpenAccountContext value={openAccount}>
        <NavigationContainer onUnhandledAction={navigated}>
          <WorkspacesProvider hub={hub}>
            <SchedulerContext value={scheduler}>
              <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen name="Subject">{() => subject}</Stack.Screen>
              </Stack.Navigator>
            </SchedulerContext>
          </WorkspacesProvider>
        </NavigationContainer>
      </OpenAccountContext>
    </AppProviders>,
  );
  return { services, navigated };
}

/** Picks an entry of a native menu, which draws nothing that a test could press. */
export async function chooseFromMenu(title: string) {
  for (const { props } of screen.UNSAFE_getAllByType(MenuView)) {
    const action = props.actions
      .flatMap((entry: MenuAction) => entry.subactions ?? entry)
      .find((candidate: MenuAction) => candidate.title === title);
    if (action)
      return act(async () => void props.onPressAction({ nativeEvent: { event: action.id } }));
  }
  throw new Error(`No menu offers "${title}".`);
}
