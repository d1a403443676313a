import { App } from '@glassine/mobile/src/App';
import { phoneServices } from '@glassine/mobile/src/services/phone/services';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { withStandIns } from './app/standIns';

// The dev server runs on the machine that Metro serves this bundle from.
const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
const serverUrl = `http://${hostname}:${Constants.expoConfig?.extra?.serverPort}`;

const services = withStandIns(phoneServices(serverUrl));
registerRootComponent(() => createElement(App, { services }));
