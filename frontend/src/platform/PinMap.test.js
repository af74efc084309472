import { render, screen } from '@testing-library/react-native';
import MapView, { Circle, Marker } from 'react-native-maps';

import { PinMap } from './PinMap';

jest.mock('react-native-maps', () => require('@test/native/maps'));

const START_PIN = { id: 'start', lat: -33.88, lng: 151.2, accuracyM: 8, color: '#0F766E' };
const END_PIN = { id: 'end', lat: -33.9, lng: 151.24, accuracyM: null, color: '#0284C7' };

function renderMap(pins, isDark = false) {
  render(<PinMap pins={pins} isDark={isDark} />);
  return screen.UNSAFE_getByType(MapView).props;
}

it('shows a marker per pin', () => {
  renderMap([START_PIN, END_PIN]);

  expect(screen.UNSAFE_getAllByType(Marker).map(({ props }) => props.coordinate)).toEqual([
    { latitude: -33.88, longitude: 151.2 },
    { latitude: -33.9, longitude: 151.24 },
  ]);
});

it('draws a circle only for a known accuracy', () => {
  renderMap([START_PIN, END_PIN]);

  expect(screen.UNSAFE_getAllByType(Circle).map(({ props }) => props.radius)).toEqual([8]);
});

it.each([[[START_PIN]], [[START_PIN, END_PIN]]])('fits every pin in the region: %#', (pins) => {
  const { region } = renderMap(pins);

  for (const { lat, lng } of pins) {
    expect(Math.abs(lat - region.latitude)).toBeLessThan(region.latitudeDelta / 2);
    expect(Math.abs(lng - region.longitude)).toBeLessThan(region.longitudeDelta / 2);
  }
});

it('limits the region to the globe', () => {
  const { region } = renderMap([START_PIN, { ...END_PIN, lat: 80, lng: -122 }]);

  expect(region).toMatchObject({ latitudeDelta: 180, longitudeDelta: 360 });
});

it('uses dark tiles in dark mode', () => {
  expect(renderMap([START_PIN], true).userInterfaceStyle).toBe('dark');
});
