import { App } from '@glassine/mobile/src/App';
import { phoneServices } from '@glassine/mobile/src/services/phone/services';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { NativeModules } from 'react-native';
import { withStandIns } from './app/standIns';

// The dev server runs on the machine that Metro serves this bundle from.
const { hostname } = new URL(NativeModules.SourceCode.getConstants().scriptURL);
const serverUrl = `http://${hostname}:${process.env.EXPO_PUBLIC_SERVER_PORT}`;

const services = withStandIns(phoneServices(serverUrl));
registerRootComponent(() => createElement(App, { services }));
