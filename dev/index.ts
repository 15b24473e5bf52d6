import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import type { AppConfig } from '@/config';

import { createBrowserDevice } from './fakes/browser/device';
import type { FakeDeviceControls } from './fakes/device';
import { mountPanel } from './panel/mountPanel';

declare global {
  /** The fake device's controls, for end-to-end tests and the browser console. */
  var shiftmarkDev: FakeDeviceControls;
}

const query = new URLSearchParams(window.location.search);
const apiUrl = query.get('api') ?? process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('Set EXPO_PUBLIC_API_URL or the query parameter api');

const device = createBrowserDevice();
globalThis.shiftmarkDev = device.controls;

if (query.get('panel') !== 'off') {
  const devServerUrl = query.get('devServer') ?? process.env.EXPO_PUBLIC_DEV_SERVER_URL;
  mountPanel({ apiUrl, devServerUrl, device });
}

const config: AppConfig = { apiUrl, device: device.adapters, ...device.network };
registerRootComponent(() => createElement(App, { config }));
