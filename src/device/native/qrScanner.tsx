import { Camera, CameraView, type BarcodeScanningResult } from 'expo-camera';
import { useRef, type ReactElement } from 'react';
import { Linking } from 'react-native';

import type { QrScanner, QrScannerViewProps } from '../sensors';
import { requirePermission, runDeviceOperation, toAvailability } from './access';

function QrScannerView({ onScan, style }: QrScannerViewProps): ReactElement {
  const hasScanned = useRef(false);

  function handleBarcode({ raw, data }: BarcodeScanningResult): void {
    if (hasScanned.current) return;
    hasScanned.current = true;
    // On Android, `data` is a value formatted for display.
    onScan(raw ?? data);
  }

  return (
    <CameraView
      style={style}
      facing="back"
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={handleBarcode}
    />
  );
}

export const qrScanner: QrScanner = {
  getAvailability: async () => toAvailability(await Camera.getCameraPermissionsAsync()),
  openSettings: () => Linking.openSettings(),
  requestAccess: () =>
    runDeviceOperation(() =>
      requirePermission(Camera.getCameraPermissionsAsync, Camera.requestCameraPermissionsAsync),
    ),
  View: QrScannerView,
};
