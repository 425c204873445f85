import './global.css';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App.tsx';
import { deviceServices } from './src/services/device.ts';

const serverUrl = process.env.EXPO_PUBLIC_API_URL;
if (!serverUrl?.startsWith('https://')) {
  throw new Error('Build the app with EXPO_PUBLIC_API_URL set to the https:// address of its server.');
}

const services = deviceServices(serverUrl);
registerRootComponent(() => createElement(App, { services }));
