import Constants from 'expo-constants';
import { Fragment } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Circle, Marker } from 'react-native-maps';

const METRES_PER_DEGREE = 111_320;
const MIN_SPAN_DEGREES = 0.003;
const SPAN_PADDING_FACTOR = 1.8;
const CIRCLE_ALPHA_HEX = '26';

/** Google Maps crashes the Android app when it is mounted without an API key. */
export function isMapAvailable() {
  return Platform.OS === 'ios' || Constants.expoConfig.extra.hasAndroidMapsKey;
}

/** A view-only map that fits at least one pin. Each pin's `color` is `#RRGGBB`. */
export function PinMap({ pins, isDark, style }) {
  const colorScheme = isDark ? 'dark' : 'light';
  return (
    <View style={[style, styles.viewOnly]}>
      <MapView
        // Android reads userInterfaceStyle only when it creates the map.
        key={colorScheme}
        style={StyleSheet.absoluteFill}
        region={computeRegion(pins)}
        userInterfaceStyle={colorScheme}
        scrollEnabled={false}
        zoomEnabled={false}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
      >
        {pins.map(({ id, lat, lng, accuracyM, color, label }) => (
          <Fragment key={id}>
            {accuracyM > 0 && (
              <Circle
                center={{ latitude: lat, longitude: lng }}
                radius={accuracyM}
                strokeColor={color}
                fillColor={color + CIRCLE_ALPHA_HEX}
              />
            )}
            <Marker coordinate={{ latitude: lat, longitude: lng }} pinColor={color} title={label} />
          </Fragment>
        ))}
      </MapView>
    </View>
  );
}

function computeRegion(pins) {
  const radius = Math.max(...pins.map((pin) => pin.accuracyM ?? 0)) / METRES_PER_DEGREE;
  const [latitude, latitudeDelta] = computeAxis(
    pins.map((pin) => pin.lat),
    radius,
    180,
  );
  const [longitude, longitudeDelta] = computeAxis(
    pins.map((pin) => pin.lng),
    radius,
    360,
  );
  return { latitude, longitude, latitudeDelta, longitudeDelta };
}

/** Returns the centre and the span in degrees. MapKit throws on a span larger than the globe. */
function computeAxis(coordinates, radius, maxSpan) {
  const min = Math.min(...coordinates);
  const max = Math.max(...coordinates);
  const span = (max - min + 2 * radius) * SPAN_PADDING_FACTOR;
  return [(min + max) / 2, Math.min(Math.max(span, MIN_SPAN_DEGREES), maxSpan)];
}

const styles = StyleSheet.create({
  viewOnly: { overflow: 'hidden', pointerEvents: 'none' },
});
