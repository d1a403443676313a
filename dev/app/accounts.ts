import { DemoButton } from './accounts/DemoButton';
import type { StandIns } from './standIns';

export const accountsStandIns: StandIns = () => ({ WelcomeAccessory: DemoButton });
