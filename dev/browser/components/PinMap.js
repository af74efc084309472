import { View } from 'react-native';

const PALETTES = {
  light: { ground: '#E8EDF3', road: '#FFFFFF', park: '#CDEFD9', label: '#0F172A' },
  dark: { ground: '#273449', road: '#3B4A61', park: '#1F4638', label: '#F1F5F9' },
};

const MAP_WIDTH = 360;
const MAP_HEIGHT = 160;
const METRES_PER_DEGREE = 111_320;
const MAX_PIXELS_PER_METRE = 2;
const MAX_PIN_OFFSET_PX = 36;
const MIN_HALO_RADIUS_PX = 16;
const MAX_HALO_RADIUS_PX = 70;

function getMean(values) {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Centres the pins on the drawing and zooms out until all of them fit. */
function projectPins(pins) {
  const centreLat = getMean(pins.map((pin) => pin.lat));
  const centreLng = getMean(pins.map((pin) => pin.lng));
  const offsets = pins.map((pin) => ({
    eastM: (pin.lng - centreLng) * METRES_PER_DEGREE * Math.cos((centreLat * Math.PI) / 180),
    northM: (pin.lat - centreLat) * METRES_PER_DEGREE,
  }));
  const maxOffsetM = Math.max(...offsets.map(({ eastM, northM }) => Math.hypot(eastM, northM)));
  const scale = Math.min(MAX_PIXELS_PER_METRE, MAX_PIN_OFFSET_PX / maxOffsetM);
  return pins.map((pin, index) => ({
    ...pin,
    x: MAP_WIDTH / 2 + offsets[index].eastM * scale,
    y: MAP_HEIGHT / 2 - offsets[index].northM * scale,
    haloRadius: Math.min(
      MAX_HALO_RADIUS_PX,
      Math.max(MIN_HALO_RADIUS_PX, (pin.accuracyM ?? 0) * scale),
    ),
  }));
}

export function PinMap({ pins, isDark, style }) {
  const palette = PALETTES[isDark ? 'dark' : 'light'];
  return (
    <View style={style}>
      <svg
        viewBox={`0 0 ${MAP_WIDTH} ${MAP_HEIGHT}`}
        preserveAspectRatio="xMidYMid slice"
        style={{ position: 'absolute', width: '100%', height: '100%' }}
      >
        <rect width={MAP_WIDTH} height={MAP_HEIGHT} fill={palette.ground} />
        <rect x="250" y="-10" width="120" height="78" rx="8" fill={palette.park} />
        <path
          d="M-10 46L236 22M-10 122L370 88M66 -10L96 170M222 -10L244 170"
          stroke={palette.road}
          strokeWidth="12"
        />
        {projectPins(pins).map(({ id, x, y, haloRadius, color, label }, index) => (
          <g key={id} data-testid={`map-pin-${id}`} transform={`translate(${x} ${y})`}>
            <circle r={haloRadius} fill={color} opacity="0.2" />
            <circle r="8" fill={color} stroke="#FFFFFF" strokeWidth="2.5" />
            <text
              y={index % 2 === 0 ? 27 : -18}
              textAnchor="middle"
              fill={palette.label}
              style={{ font: '600 11px system-ui, sans-serif' }}
            >
              {label}
            </text>
          </g>
        ))}
      </svg>
    </View>
  );
}
