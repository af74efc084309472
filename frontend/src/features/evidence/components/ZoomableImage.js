import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;

/** Pinch or double-tap to zoom, and drag to move. Unzoomed, a swipe calls `onSwipe(1 | -1)`. */
export function ZoomableImage({ uri, label, onSwipe }) {
  const frame = useSharedValue({ width: 0, height: 0 });
  const viewport = useSharedValue({ scale: 1, x: 0, y: 0 });

  function setViewport({ scale, x, y }) {
    'worklet';
    const maxX = (frame.get().width * (scale - 1)) / 2;
    const maxY = (frame.get().height * (scale - 1)) / 2;
    viewport.set({ scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) });
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    const { scale, x, y } = viewport.get();
    setViewport({ scale: clamp(scale * scaleChange, 1, MAX_SCALE), x, y });
  });
  const pan = Gesture.Pan()
    .withTestId('image-pan')
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = viewport.get();
      setViewport({ scale, x: x + changeX, y: y + changeY });
    })
    .onEnd(({ translationX }, isCompleted) => {
      if (
        isCompleted &&
        viewport.get().scale === 1 &&
        Math.abs(translationX) > MIN_SWIPE_DISTANCE
      ) {
        scheduleOnRN(onSwipe, -Math.sign(translationX));
      }
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onEnd(() => {
      setViewport({ scale: viewport.get().scale === 1 ? DOUBLE_TAP_SCALE : 1, x: 0, y: 0 });
    });

  const viewportStyle = useAnimatedStyle(() => {
    const { scale, x, y } = viewport.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => frame.set(nativeEvent.layout)}
        style={styles.frame}
      >
        <Animated.View style={[StyleSheet.absoluteFill, viewportStyle]}>
          <Image
            source={{ uri }}
            accessible
            accessibilityLabel={label}
            contentFit="contain"
            cachePolicy="none"
            // Zooming needs the pixels that downscaling to the view would drop.
            allowDownscaling={false}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });
