import { useEffect } from "react";
import { Gesture } from "react-native-gesture-handler";
import { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { durations } from "../../theme";
import { clampTransform, DOUBLE_TAP_SCALE, zoomTransform } from "./viewerGeometry";

const IDENTITY = { scale: 1, x: 0, y: 0 };
const TIMING = { duration: durations.transitionMs };
const MAX_TAP_DISTANCE = 16;
/** A pinch that ends below this scale returns to the fitted size. */
const MIN_ZOOMED_SCALE = 1.05;

/** Returns the pinch, double-tap and pan gestures of one photo, and the style that they drive. */
export default function useZoomGesture({ imageSize, pageSize, isZoomed, onZoomChange }) {
  const transform = useSharedValue(IDENTITY);

  useEffect(() => {
    if (!isZoomed) transform.set(withTiming(IDENTITY, TIMING));
  }, [isZoomed, transform]);

  const pinch = Gesture.Pinch()
    .onStart(() => scheduleOnRN(onZoomChange, true))
    .onChange(({ scaleChange, focalX, focalY }) => {
      const current = transform.get();
      const focalPoint = { x: focalX, y: focalY };
      const zoomed = zoomTransform(current, current.scale * scaleChange, focalPoint, pageSize);
      transform.set(clampTransform(zoomed, imageSize, pageSize));
    })
    .onEnd(() => scheduleOnRN(onZoomChange, transform.get().scale >= MIN_ZOOMED_SCALE));

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      transform.set(clampTransform({ scale, x: x + changeX, y: y + changeY }, imageSize, pageSize));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x, y }) => {
      scheduleOnRN(onZoomChange, !isZoomed);
      if (isZoomed) return;
      const zoomed = zoomTransform(IDENTITY, DOUBLE_TAP_SCALE, { x, y }, pageSize);
      transform.set(withTiming(clampTransform(zoomed, imageSize, pageSize), TIMING));
    });

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return { gesture: Gesture.Simultaneous(pinch, pan, doubleTap), zoomStyle };
}
