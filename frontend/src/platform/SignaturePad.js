import { useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import SignatureCanvas from 'react-native-signature-canvas';

// The canvas fills the view exactly, so its coordinates are the view's.
const WEB_STYLE = `
  .m-signature-pad, .m-signature-pad--body { border: none; box-shadow: none; background: none; }
  .m-signature-pad--body canvas { border-radius: 0; box-shadow: none; touch-action: none; }
  .m-signature-pad--footer { display: none; }
`;

/**
 * Calls `onChange({strokes, width, height})` whenever the drawing changes. A tap is a stroke with
 * one point. `ref.clear()` empties the pad.
 */
export function SignaturePad({ ref, style, penColor, backgroundColor, onChange }) {
  const canvasRef = useRef(null);
  const sizeRef = useRef({ width: 0, height: 0 });

  useImperativeHandle(ref, () => ({ clear: () => canvasRef.current.clearSignature() }));

  // The keyboard can shrink the pad after a stroke, so the largest size is the one to keep.
  function recordSize({ nativeEvent: { layout } }) {
    sizeRef.current = {
      width: Math.max(sizeRef.current.width, Math.round(layout.width)),
      height: Math.max(sizeRef.current.height, Math.round(layout.height)),
    };
  }

  function requestStrokes() {
    canvasRef.current.getData();
  }

  function reportStrokes(pointGroupsJson) {
    const { width, height } = sizeRef.current;
    const strokes = JSON.parse(pointGroupsJson).map(({ points }) =>
      points.map(({ x, y }) => ({ x: clampCoordinate(x, width), y: clampCoordinate(y, height) })),
    );
    onChange({ strokes, width, height });
  }

  return (
    <View style={[{ backgroundColor }, style]} onLayout={recordSize}>
      <SignatureCanvas
        ref={canvasRef}
        style={{ backgroundColor }}
        webviewContainerStyle={{ backgroundColor }}
        webStyle={WEB_STYLE}
        penColor={penColor}
        minWidth={1.5}
        maxWidth={3}
        minDistance={2}
        // On Android this stops a parent scroll view from taking over a stroke.
        nestedScrollEnabled
        onEnd={requestStrokes}
        onClear={requestStrokes}
        // The WebView reloads blank after the system ends its process.
        onLoadEnd={requestStrokes}
        onGetData={reportStrokes}
      />
    </View>
  );
}

// A stroke continues to report points after the finger leaves the pad.
function clampCoordinate(coordinate, max) {
  return Math.min(Math.max(coordinate, 0), max);
}
