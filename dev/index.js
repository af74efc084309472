import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

// A require() at run time keeps each platform from evaluating the other's modules.
const { DevRoot } =
  Platform.OS === 'web' ? require('./browser/DevRoot') : require('./device/DevRoot');

registerRootComponent(DevRoot);
