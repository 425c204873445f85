import '@expo/metro-runtime';
import '../global.css';
import { App } from '@graat/frontend/src/App.tsx';
import { deviceServices } from '@graat/frontend/src/services/device.ts';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { browserStandIns } from './browser-stand-ins.ts';

// On by itself on a phone. In a browser it hides the tabs that are not in view.
enableScreens();

// Without an address, the API is on the page's own origin.
const device = deviceServices(process.env.EXPO_PUBLIC_API_URL ?? '');
const services = Platform.OS === 'web' ? { ...device, ...browserStandIns } : device;
registerRootComponent(() => createElement(App, { services }));
