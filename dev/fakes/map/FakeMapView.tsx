import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';

import type { MapViewProps } from '@/device';
import { getCircleFill, getLineStyle } from '@/device/native/map/lineStyle';
import { MARKER_SIZE, MarkerBadge } from '@/device/native/map/MarkerBadge';
import { useFittedRegion } from '@/device/native/map/region';
import { useTheme } from '@/theme';

import { MapBackdrop } from './MapBackdrop';
import { createProjection, type Size } from './projection';

/** Applies until the first layout event, which component tests never receive. */
const INITIAL_SIZE: Size = { width: 358, height: 200 };

export function FakeMapView(props: MapViewProps): ReactElement {
  const { accessibilityLabel, markers, lines = [], circle, onPress, style } = props;
  const { colors } = useTheme();
  const [size, setSize] = useState(INITIAL_SIZE);
  const { region, skipNextFit } = useFittedRegion(props);
  const { toPixel, toCoordinates, pixelsPerMeter } = createProjection(region, size);

  function handleTap({ nativeEvent }: GestureResponderEvent): void {
    skipNextFit();
    onPress?.(toCoordinates({ x: nativeEvent.locationX, y: nativeEvent.locationY }));
  }

  return (
    <View
      role="group"
      aria-label={accessibilityLabel}
      style={[styles.map, style]}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
      onStartShouldSetResponder={() => onPress !== undefined}
      onResponderRelease={handleTap}
    >
      <MapBackdrop />
      <Svg style={StyleSheet.absoluteFill} width={size.width} height={size.height}>
        {circle && (
          <Circle
            cx={toPixel(circle).x}
            cy={toPixel(circle).y}
            r={circle.radiusM * pixelsPerMeter}
            fill={getCircleFill(colors)}
            stroke={colors.accent}
            strokeWidth={1.5}
          />
        )}
        {lines.map((line) => {
          const { color, width, dashPattern } = getLineStyle(line.variant, colors);
          const pixels = line.points.map(toPixel);
          return (
            <Polyline
              key={line.id}
              points={pixels.map(({ x, y }) => `${x},${y}`).join(' ')}
              fill="none"
              stroke={color}
              strokeWidth={width}
              strokeDasharray={dashPattern}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          );
        })}
      </Svg>
      {markers.map((marker) => (
        <View
          key={marker.id}
          accessible
          role="img"
          aria-label={marker.title}
          style={[styles.marker, { left: toPixel(marker).x, top: toPixel(marker).y }]}
        >
          <MarkerBadge marker={marker} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden' },
  marker: { position: 'absolute', marginLeft: -MARKER_SIZE / 2, marginTop: -MARKER_SIZE / 2 },
});
