import { useEffect, useState } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming, type AnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Box, Point, Size } from '@/lib/scan/geometry';
import { clampZoom, getContentPoint, NO_ZOOM, revealBox, scaleZoom, type Zoom } from '@/lib/scan/zoom';

interface PhotoZoomOptions {
  viewSize: Size;
  /** The height of the sheet over the bottom of the view. */
  coveredHeight: number;
  /** Kept above the sheet. */
  selectedBox: Box | undefined;
  /** `point` is in the coordinates of the unzoomed content. */
  onTap(point: Point, scale: number): void;
}

export interface PhotoZoom {
  gesture: ComposedGesture;
  /** For one view that holds the photo and its boxes, so that they cannot drift apart. */
  contentStyle: AnimatedStyle<ViewStyle>;
  isZoomed: boolean;
  /** The one-finger alternative to a pinch. */
  toggleZoom(): void;
}

const BUTTON_ZOOM_FACTOR = 2.5;
const SELECTION_MARGIN = 24;
const TIMING = { duration: 240 };

export function usePhotoZoom({ viewSize, coveredHeight, selectedBox, onTap }: PhotoZoomOptions): PhotoZoom {
  const zoom = useSharedValue<Zoom>(NO_ZOOM);
  const [isZoomed, setIsZoomed] = useState(false);

  useEffect(() => {
    const visibleHeight = viewSize.height - coveredHeight - SELECTION_MARGIN;
    const target = selectedBox ? revealBox(zoom.get(), selectedBox, visibleHeight) : zoom.get();
    zoom.set(withTiming({ ...clampZoom(target, viewSize, coveredHeight) }, TIMING));
  }, [zoom, viewSize, coveredHeight, selectedBox]);

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      zoom.set(
        clampZoom(scaleZoom(zoom.get(), scaleChange, { x: focalX, y: focalY }), viewSize, coveredHeight),
      );
    })
    .onEnd(() => scheduleOnRN(setIsZoomed, zoom.get().scale > 1));
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      zoom.set(clampZoom({ scale, x: x + changeX, y: y + changeY }, viewSize, coveredHeight));
    });
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart((point) => onTap(getContentPoint(zoom.get(), point), zoom.get().scale));

  const contentStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  function toggleZoom(): void {
    const center = { x: viewSize.width / 2, y: (viewSize.height - coveredHeight) / 2 };
    const target = scaleZoom(zoom.get(), isZoomed ? 0 : BUTTON_ZOOM_FACTOR, center);
    zoom.set(withTiming({ ...clampZoom(target, viewSize, coveredHeight) }, TIMING));
    setIsZoomed(!isZoomed);
  }

  return { gesture: Gesture.Race(Gesture.Simultaneous(pinch, pan), tap), contentStyle, isZoomed, toggleZoom };
}
