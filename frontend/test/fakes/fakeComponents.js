import { createElement, useEffect, useImperativeHandle } from 'react';

// These render a bare host view with their props, so a test drives them with `fireEvent`:
// `fireEvent(screen.getByTestId('signature-pad'), 'change', drawing)`.

export function PinMap(props) {
  return createElement('View', { testID: 'pin-map', ...props });
}

export function DateTimeDialog(props) {
  return createElement('View', { testID: 'date-time-dialog', ...props });
}

export function SignaturePad({ ref, ...props }) {
  useImperativeHandle(ref, () => ({
    clear: () => props.onChange({ strokes: [], width: 320, height: 180 }),
  }));
  return createElement('View', { testID: 'signature-pad', ...props });
}

export function createFakeViewfinder(takePhoto) {
  return function Viewfinder({ ref, ...props }) {
    const { onReady } = props;
    useImperativeHandle(ref, () => ({ takePhoto }));
    useEffect(() => {
      onReady();
    }, [onReady]);
    return createElement('View', { testID: 'viewfinder', ...props });
  };
}
