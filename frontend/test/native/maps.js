// Replaces react-native-maps, which needs its native module at import, with host components.
export default 'MapView';
export const Circle = 'Circle';
export const Marker = 'Marker';
