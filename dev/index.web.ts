import '@glassine/mobile/src/services/browser/general/configureZod';
import { App } from '@glassine/mobile/src/App';
import { preparePage } from '@glassine/mobile/src/services/browser/general/page';
import { browserServices } from '@glassine/mobile/src/services/browser/services';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { withStandIns } from './app/standIns';

preparePage();
const services = withStandIns(browserServices(location.origin));
registerRootComponent(() => createElement(App, { services }));
