import { createFakeDevice, type FakeDevice } from '../device';
import type { FakeDeviceState } from '../state';
import { BrowserPdfView } from './BrowserPdfView';
import { createBrowserFileHost } from './fileHost';
import { tabTokenStore } from './tokenStore';

const STATE_KEY = 'shiftmark.dev.deviceState';

/** The fake device of the browser preview. Its state belongs to the tab and survives a reload. */
export function createBrowserDevice(): FakeDevice {
  const savedState: Partial<FakeDeviceState> = JSON.parse(
    sessionStorage.getItem(STATE_KEY) ?? '{}',
  );
  const device = createFakeDevice({
    initialState: { ...savedState, isHostOnline: navigator.onLine },
    fileHost: createBrowserFileHost(),
    adapters: {
      crashReporter: { recordError: console.error },
      tokenStore: tabTokenStore,
      PdfView: BrowserPdfView,
    },
  });

  const { store } = device.controls;
  store.subscribe((state, previousState) => {
    sessionStorage.setItem(STATE_KEY, JSON.stringify(state));
    // On a phone, a permission changes in the system settings, and the app then becomes active.
    if (state.availability !== previousState.availability) {
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });
  window.addEventListener('online', () => store.setState({ isHostOnline: true }));
  window.addEventListener('offline', () => store.setState({ isHostOnline: false }));

  return device;
}
