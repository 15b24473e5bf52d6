import { render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { MapView } from './MapView';

jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'SystemMap',
  Marker: 'Marker',
}));

const MARKER = { id: '1', title: 'North Gate', variant: 'pin', lat: 51.5, lng: -0.12 };

function renderMap({ hasGoogleMapsKey }) {
  Constants.expoConfig.extra = { hasGoogleMapsKey };
  render(<MapView accessibilityLabel="Map" markers={[MARKER]} />);
}

test('with a Google Maps key, the map opens on its marker', () => {
  renderMap({ hasGoogleMapsKey: true });
  expect(screen.getByLabelText('Map').props.initialRegion).toMatchObject({
    latitude: 51.5,
    longitude: -0.12,
  });
});

test('without a Google Maps key, only Android lists coordinates instead', () => {
  renderMap({ hasGoogleMapsKey: false });
  expect(screen.UNSAFE_queryByType('SystemMap') === null).toBe(Platform.OS === 'android');
  expect(screen.queryByText('51.50000, -0.12000') !== null).toBe(Platform.OS === 'android');
});
