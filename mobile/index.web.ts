import './src/services/browser/general/configureZod';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { BrowserApp } from './src/browser/BrowserApp';
import { preparePage } from './src/services/browser/general/page';
import { browserServices } from './src/services/browser/services';

preparePage();
const services = browserServices(location.origin);
registerRootComponent(() => createElement(BrowserApp, { services }));
