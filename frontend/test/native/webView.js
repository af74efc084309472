import { useImperativeHandle } from 'react';
import { View } from 'react-native';

export const injectJavaScript = jest.fn();

/** Replaces react-native-webview, which needs its native module at import. */
export function WebView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ injectJavaScript }));
  return <View testID="web-view" {...props} />;
}
