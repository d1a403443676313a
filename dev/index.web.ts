import '@glassine/mobile/src/services/browser/general/configureZod';
import { BrowserApp } from '@glassine/mobile/src/browser/BrowserApp';
import { preparePage } from '@glassine/mobile/src/services/browser/general/page';
import { browserServices } from '@glassine/mobile/src/services/browser/services';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { withStandIns } from './app/standIns';

preparePage();
const services = withStandIns(browserServices(location.origin));
registerRootComponent(() => createElement(BrowserApp, { services }));
