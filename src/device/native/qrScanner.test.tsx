import { render, screen } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';

import { qrScanner } from './qrScanner';

jest.mock('expo-camera', () => ({
  Camera: {
    getCameraPermissionsAsync: async () => ({ granted: false }),
    requestCameraPermissionsAsync: jest.fn(),
  },
  CameraView: () => null,
}));

function scanBarcodes(...barcodes) {
  const onScan = jest.fn();
  render(<qrScanner.View onScan={onScan} />);
  barcodes.forEach((barcode) =>
    screen.UNSAFE_getByType(CameraView).props.onBarcodeScanned(barcode),
  );
  return onScan.mock.calls;
}

test('only the first value is reported', () => {
  expect(scanBarcodes({ data: 'first' }, { data: 'second' })).toEqual([['first']]);
});

test('the raw value is preferred to the display value', () => {
  expect(scanBarcodes({ data: '555', raw: 'tel:555' })).toEqual([['tel:555']]);
});

test('a refused permission is denied', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  await expect(qrScanner.requestAccess()).rejects.toMatchObject({ reason: 'denied' });
});
