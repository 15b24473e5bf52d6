import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, G, LinearGradient, Path, RadialGradient, Rect, Stop } from 'react-native-svg';

import type { QrScanner, QrScannerViewProps } from '@/device';

import { createFakeSensor } from './sensor';
import type { FakeSignal } from './signal';
import type { FakeDeviceStore } from './state';

const QR_FINDER_PATH =
  'M0 0h7v7H0zM1 1v5h5V1zM2 2h3v3H2zM14 0h7v7h-7zM15 1v5h5V1zM16 2h3v3h-3zM0 14h7v7H0zM1 15v5h5v-5zM2 16h3v3H2z';
const QR_DATA_PATH =
  'M8 0h2v2H8zM11 1h2v1h-2zM9 3h3v2H9zM8 6h1v3H8zM11 6h2v2h-2zM0 8h3v2H0zM4 9h3v1H4zM2 11h2v2H2zM5 11h4v2H5zM10 9h2v3h-2zM14 8h2v2h-2zM17 9h4v1h-4zM13 11h3v2h-3zM18 11h2v3h-2zM8 14h3v2H8zM12 15h3v1h-3zM16 14h1v4h-1zM9 17h2v4H9zM12 18h3v2h-3zM18 16h3v2h-3zM17 19h3v2h-3z';

/** A dim wall with a printed code, as a camera would see it. */
function CameraScene(): ReactElement {
  return (
    <Svg style={styles.scene} viewBox="0 0 360 360" preserveAspectRatio="xMidYMid slice">
      <Defs>
        <LinearGradient id="cameraWall" x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor="#566070" />
          <Stop offset="1" stopColor="#262c38" />
        </LinearGradient>
        <RadialGradient id="cameraVignette" cx="50%" cy="50%" r="70%">
          <Stop offset="0.4" stopColor="#000000" stopOpacity={0} />
          <Stop offset="1" stopColor="#000000" stopOpacity={0.55} />
        </RadialGradient>
      </Defs>
      <Rect width={360} height={360} fill="url(#cameraWall)" />
      <Path d="M0 0h42l18 360H0z" fill="#1c212b" />
      <Path d="M60 300l300-16v76H62z" fill="#1c212b" opacity={0.45} />
      <G transform="rotate(-3 180 180)">
        <Rect x={124} y={116} width={120} height={136} rx={6} fill="#000000" opacity={0.25} />
        <Rect x={120} y={112} width={120} height={136} rx={6} fill="#d9dce3" />
        <G transform="translate(134 125) scale(4.4)" fill="#1c212b">
          <Path d={QR_FINDER_PATH} />
          <Path d={QR_DATA_PATH} />
        </G>
        <Rect x={150} y={229} width={60} height={6} rx={3} fill="#8a92a3" />
      </G>
      <Rect width={360} height={360} fill="url(#cameraVignette)" />
    </Svg>
  );
}

export function createFakeQrScanner(store: FakeDeviceStore, qrCode: FakeSignal): QrScanner {
  function FakeQrScannerView({ onScan, style }: QrScannerViewProps): ReactElement {
    const reportValue = useEffectEvent(onScan);
    useEffect(() => {
      const unsubscribe = qrCode.subscribe((value) => {
        unsubscribe();
        reportValue(value);
      });
      return unsubscribe;
    }, []);

    return (
      <View style={[styles.container, style]}>
        <CameraScene />
      </View>
    );
  }

  return { ...createFakeSensor(store, 'qrScanner'), View: FakeQrScannerView };
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  scene: { position: 'absolute', width: '100%', height: '100%' },
});
