import { useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';

// The first point is repeated so that a tap draws a dot.
function formatPoints(stroke) {
  return [stroke[0], ...stroke].map(({ x, y }) => `${x},${y}`).join(' ');
}

export function SignaturePad({ ref, style, penColor, backgroundColor, onChange }) {
  const surfaceRef = useRef(null);
  const [strokes, setStrokes] = useState([]);

  function getPoint(event) {
    const { left, top } = surfaceRef.current.getBoundingClientRect();
    return { x: event.clientX - left, y: event.clientY - top };
  }

  function reportStrokes(currentStrokes) {
    const { width, height } = surfaceRef.current.getBoundingClientRect();
    onChange({ strokes: currentStrokes, width: Math.round(width), height: Math.round(height) });
  }

  function startStroke(event) {
    surfaceRef.current.setPointerCapture(event.pointerId);
    setStrokes([...strokes, [getPoint(event)]]);
  }

  function extendStroke(event) {
    if (!surfaceRef.current.hasPointerCapture(event.pointerId)) return;
    const point = getPoint(event);
    setStrokes((previous) => [...previous.slice(0, -1), [...previous.at(-1), point]]);
  }

  useImperativeHandle(ref, () => ({
    clear() {
      setStrokes([]);
      reportStrokes([]);
    },
  }));

  return (
    <View style={[style, { backgroundColor }]}>
      <svg
        ref={surfaceRef}
        data-testid="signature-pad"
        onPointerDown={startStroke}
        onPointerMove={extendStroke}
        onLostPointerCapture={() => reportStrokes(strokes)}
        fill="none"
        stroke={penColor}
        strokeWidth="2.5"
        strokeLinecap="round"
        strokeLinejoin="round"
        style={{ position: 'absolute', width: '100%', height: '100%', touchAction: 'none' }}
      >
        {strokes.map((stroke, index) => (
          <polyline key={index} points={formatPoints(stroke)} />
        ))}
      </svg>
    </View>
  );
}
