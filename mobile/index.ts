import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { App } from './src/App';
import { phoneServices } from './src/services/phone/services';

const serverUrl: unknown = Constants.expoConfig?.extra?.serverUrl;
if (typeof serverUrl !== 'string') {
  throw new Error('Build the app with SERVER_URL set to the address of your Glassine server.');
}

const services = phoneServices(serverUrl);
registerRootComponent(() => createElement(App, { services }));
