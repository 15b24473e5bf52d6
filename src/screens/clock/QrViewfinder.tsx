import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '@/components/Text';
import { useDevice } from '@/device';
import { t } from '@/i18n';
import { brandColors, radii } from '@/theme';

const CORNERS_PATH =
  'M3 24V13A10 10 0 0 1 13 3h11M76 3h11a10 10 0 0 1 10 10v11M97 76v11a10 10 0 0 1-10 10H76M24 97H13A10 10 0 0 1 3 87V76';

export function QrViewfinder({ onScan }: { onScan(value: string): void }): ReactElement {
  const { qrScanner } = useDevice();
  return (
    <>
      <View style={styles.frame}>
        <qrScanner.View onScan={onScan} style={StyleSheet.absoluteFill} />
        <View aria-hidden>
          <Svg width={190} height={190} viewBox="0 0 100 100">
            <Path
              d={CORNERS_PATH}
              fill="none"
              stroke={brandColors.onPrimary}
              strokeWidth={2.5}
              strokeLinecap="round"
            />
          </Svg>
        </View>
      </View>
      <Text variant="rowTitle" align="center">
        {t('clock.methods.qr.progress')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: 280,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: brandColors.ink,
  },
});
