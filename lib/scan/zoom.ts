// Gesture callbacks call these functions on the UI thread, which is what the 'worklet' directives allow.
import type { Box, Point, Size } from './geometry';

/** A content point is drawn at `point * scale + (x, y)`. */
export interface Zoom extends Point {
  scale: number;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };
export const MAX_SCALE = 6;

/** Keeps the content over the whole view. It may slide up by `coveredHeight`, the part under a sheet. */
export function clampZoom({ scale, x, y }: Zoom, viewSize: Size, coveredHeight: number): Zoom {
  'worklet';
  return {
    scale,
    x: Math.min(0, Math.max(x, viewSize.width * (1 - scale))),
    y: Math.min(0, Math.max(y, viewSize.height * (1 - scale) - coveredHeight)),
  };
}

/** Multiplies the scale by `factor`, within its limits, and keeps the content under `focus` in place. */
export function scaleZoom(zoom: Zoom, factor: number, focus: Point): Zoom {
  'worklet';
  const scale = Math.min(MAX_SCALE, Math.max(1, zoom.scale * factor));
  const ratio = scale / zoom.scale;
  return { scale, x: focus.x - (focus.x - zoom.x) * ratio, y: focus.y - (focus.y - zoom.y) * ratio };
}

export function getContentPoint(zoom: Zoom, viewPoint: Point): Point {
  return { x: (viewPoint.x - zoom.x) / zoom.scale, y: (viewPoint.y - zoom.y) / zoom.scale };
}

/** Slides the content up until the bottom of `box` is within `visibleHeight`. */
export function revealBox(zoom: Zoom, box: Box, visibleHeight: number): Zoom {
  return { ...zoom, y: Math.min(zoom.y, visibleHeight - (box.y + box.height) * zoom.scale) };
}
