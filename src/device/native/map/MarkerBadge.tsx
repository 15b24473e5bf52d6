import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { radii, textStyles, useTheme, type Colors } from '@/theme';

import type { MapMarker } from '../../views';
import { getCircleFill } from './lineStyle';

export const MARKER_SIZE = 46;
const DISC_SIZE = 28;

function getDiscColor(variant: MapMarker['variant'], colors: Colors): string {
  return {
    pin: colors.accent,
    next: colors.accent,
    upcoming: colors.secondaryText,
    done: colors.tones.success.text,
    skipped: colors.tones.warning.text,
  }[variant];
}

const ICONS = { pin: 'location', done: 'checkmark', skipped: 'alert' } as const;

/** A marker's drawing, centered on its coordinates. */
export function MarkerBadge({ marker }: { marker: MapMarker }): ReactElement {
  const { colors } = useTheme();
  const { variant, label } = marker;
  const isFinished = variant === 'done' || variant === 'skipped';
  const hasHalo = variant === 'next' || variant === 'pin';
  return (
    // A map sizes a marker by its first native child, so this view must not be flattened.
    <View
      collapsable={false}
      style={[styles.halo, hasHalo && { backgroundColor: getCircleFill(colors) }]}
    >
      <View style={[styles.disc, { backgroundColor: getDiscColor(variant, colors) }]}>
        {label && !isFinished ? (
          <Text allowFontScaling={false} style={[textStyles.pill, { color: colors.onAccent }]}>
            {label}
          </Text>
        ) : (
          <Ionicons name={ICONS[isFinished ? variant : 'pin']} size={16} color={colors.onAccent} />
        )}
      </View>
    </View>
  );
}

const centeredCircle = {
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: radii.round,
} as const;

const styles = StyleSheet.create({
  halo: { ...centeredCircle, width: MARKER_SIZE, height: MARKER_SIZE },
  disc: { ...centeredCircle, width: DISC_SIZE, height: DISC_SIZE },
});
