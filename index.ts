import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import type { AppConfig } from '@/config';
import { createNativeDevice } from '@/device/native';

const apiUrl = process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '');
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL is not set. Copy .env.example to .env and bundle again.');
}

const config: AppConfig = {
  apiUrl,
  device: createNativeDevice(apiUrl),
  fetch: (request) => fetch(request),
  createWebSocket: (url) => new WebSocket(url),
};

registerRootComponent(() => createElement(App, { config }));
