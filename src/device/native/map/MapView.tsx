import Constants from 'expo-constants';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import SystemMap, { Circle, Marker, Polyline, type MapPressEvent } from 'react-native-maps';

import { useTheme } from '@/theme';

import type { MapViewProps } from '../../views';
import { CoordinateList } from './CoordinateList';
import { getCircleFill, getLineStyle } from './lineStyle';
import { MarkerBadge } from './MarkerBadge';
import { toLatLng, useFittedRegion } from './region';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function TiledMap(props: MapViewProps): ReactElement {
  const { accessibilityLabel, markers, lines = [], circle, onPress, style } = props;
  const { colors, isDark } = useTheme();
  const { region, skipNextFit } = useFittedRegion(props);
  const mapRef = useRef<SystemMap>(null);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (isReady) mapRef.current?.animateToRegion(region);
  }, [isReady, region]);

  function handlePress({ nativeEvent: { coordinate } }: MapPressEvent): void {
    skipNextFit();
    onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  return (
    <View style={[styles.container, style]}>
      <SystemMap
        ref={mapRef}
        accessibilityLabel={accessibilityLabel}
        style={StyleSheet.absoluteFill}
        initialRegion={region}
        userInterfaceStyle={isDark ? 'dark' : 'light'}
        moveOnMarkerPress={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        onMapReady={() => setIsReady(true)}
        onPress={onPress && handlePress}
      >
        {circle && (
          <Circle
            center={toLatLng(circle)}
            radius={circle.radiusM}
            fillColor={getCircleFill(colors)}
            strokeColor={colors.accent}
          />
        )}
        {lines.map((line) => {
          const { color, width, dashPattern } = getLineStyle(line.variant, colors);
          return (
            <Polyline
              key={line.id}
              coordinates={line.points.map(toLatLng)}
              strokeColor={color}
              strokeWidth={width}
              lineDashPattern={dashPattern}
            />
          );
        })}
        {markers.map((marker) => (
          <Marker
            key={marker.id}
            coordinate={toLatLng(marker)}
            title={marker.title}
            anchor={CENTER_ANCHOR}
          >
            <MarkerBadge marker={marker} />
          </Marker>
        ))}
      </SystemMap>
    </View>
  );
}

export function MapView(props: MapViewProps): ReactElement {
  // Google Maps crashes the app when it mounts without a key. iOS uses Apple Maps.
  const canShowTiles = Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasGoogleMapsKey;
  return canShowTiles ? <TiledMap {...props} /> : <CoordinateList {...props} />;
}

const styles = StyleSheet.create({ container: { overflow: 'hidden' } });
