import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { t } from '@/i18n';
import { spacing, useTheme } from '@/theme';

import type { MapViewProps } from '../../views';
import { MarkerBadge } from './MarkerBadge';

/** About one meter. */
const DECIMAL_COUNT = 5;

/** Shows a map's markers as text, for a build that cannot show a map. */
export function CoordinateList(props: MapViewProps): ReactElement {
  const { accessibilityLabel, markers, circle, style } = props;
  const { colors } = useTheme();
  return (
    <View style={[styles.container, { backgroundColor: colors.mutedSurface }, style]}>
      <ScrollView
        nestedScrollEnabled
        accessibilityLabel={accessibilityLabel}
        contentContainerStyle={styles.content}
      >
        <Text variant="label">{t('device.mapUnavailable')}</Text>
        {markers.length === 0 && (
          <Text variant="detail" color="secondary">
            {t('device.noPosition')}
          </Text>
        )}
        {markers.map((marker) => (
          <View key={marker.id} accessible style={styles.row}>
            <MarkerBadge marker={marker} />
            <View style={styles.rowText}>
              <Text variant="rowTitle">{marker.title}</Text>
              <Text selectable variant="detail" color="secondary">
                {`${marker.lat.toFixed(DECIMAL_COUNT)}, ${marker.lng.toFixed(DECIMAL_COUNT)}`}
              </Text>
            </View>
          </View>
        ))}
        {circle && (
          <Text variant="detail" color="secondary">
            {t('device.radius', { radiusM: circle.radiusM })}
          </Text>
        )}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm, padding: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  rowText: { flex: 1 },
});
