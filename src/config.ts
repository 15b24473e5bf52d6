import type { DeviceAdapters } from '@/device';

/** What an entry point passes to `App`. */
export interface AppConfig {
  apiUrl: string;
  device: DeviceAdapters;
  fetch(request: Request): Promise<Response>;
  createWebSocket(url: string): WebSocket;
}
