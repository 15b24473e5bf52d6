import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import type { AppConfig } from '@/config';

import { createBrowserDevice } from './fakes/browser/device';
import type { FakeDeviceControls } from './fakes/device';

declare global {
  /** The fake device's controls, for end-to-end tests and the browser console. */
  var shiftmarkDev: FakeDeviceControls;
}

const query = new URLSearchParams(window.location.search);
const apiUrl = query.get('api') ?? process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('Set EXPO_PUBLIC_API_URL or the query parameter api');

const device = createBrowserDevice();
globalThis.shiftmarkDev = device.controls;

const config: AppConfig = { apiUrl, device: device.adapters, ...device.network };
registerRootComponent(() => createElement(App, { config }));
