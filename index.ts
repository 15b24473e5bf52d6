import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import type { AppConfig } from '@/config';
import { createNativeDevice } from '@/device/native';
import { startCrashReporting } from '@/device/native/crashReporter';
import { createSocketPushGateway } from '@/device/socketPushGateway';

startCrashReporting();

const apiUrl = process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '');
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL is not set. Run npm run dev:phone, or see .env.example.');
}

const pushGateway = createSocketPushGateway();
const config: AppConfig = {
  apiUrl,
  device: createNativeDevice(apiUrl, pushGateway),
  fetch: (request) => fetch(request),
  createWebSocket: (url) => pushGateway.attachSocket(new WebSocket(url)),
};

registerRootComponent(() => createElement(App, { config }));
