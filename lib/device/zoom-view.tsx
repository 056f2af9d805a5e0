import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { DOUBLE_TAP_ZOOM, type ZoomViewProps } from './viewer-props';
import { panned, zoomed, type Placement } from './zoom-math';

/** Pinch, drag and double tap. A ScrollView zooms only on iOS. */
export function ZoomView({ zoom, onZoom, children }: ZoomViewProps): ReactElement {
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [placement, setPlacement] = useState<Placement>({ scale: 1, x: 0, y: 0 });
  const [followedZoom, setFollowedZoom] = useState(1);
  if (zoom !== followedZoom) {
    setFollowedZoom(zoom);
    setPlacement(zoomed(placement, zoom, { x: frame.width / 2, y: frame.height / 2 }, frame));
  }

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .withTestId('pinch')
    .onChange(({ scaleChange, focalX, focalY }) =>
      setPlacement((from) => zoomed(from, from.scale * scaleChange, { x: focalX, y: focalY }, frame)),
    )
    .onEnd(() => onZoom(placement.scale));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => setPlacement((from) => panned(from, changeX, changeY, frame)));
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .withTestId('double-tap')
    .numberOfTaps(2)
    .maxDistance(20)
    .onStart((point) => {
      const next = zoomed(placement, placement.scale > 1 ? 1 : DOUBLE_TAP_ZOOM, point, frame);
      setPlacement(next);
      onZoom(next.scale);
    });

  const transform = [{ translateX: placement.x }, { translateY: placement.y }, { scale: placement.scale }];
  // A modal on Android is outside the app's own gesture root.
  return (
    <GestureHandlerRootView style={styles.frame}>
      <GestureDetector gesture={Gesture.Simultaneous(pinch, drag, doubleTap)}>
        <View
          style={styles.frame}
          collapsable={false}
          onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
        >
          <View testID="zoomed-content" style={[styles.frame, { transform }]}>
            {children}
          </View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });
