export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** `x` and `y` are the top left corner. */
export type Box = Point & Size;

export const EXIF_ORIENTATIONS = [1, 2, 3, 4, 5, 6, 7, 8] as const;
export type ExifOrientation = (typeof EXIF_ORIENTATIONS)[number];

/** How each orientation turns the stored pixels upright: the axes are swapped first, then mirrored. */
const UPRIGHT_TRANSFORMS: Record<ExifOrientation, { swapsAxes?: true; mirrorsX?: true; mirrorsY?: true }> = {
  1: {},
  2: { mirrorsX: true },
  3: { mirrorsX: true, mirrorsY: true },
  4: { mirrorsY: true },
  5: { swapsAxes: true },
  6: { swapsAxes: true, mirrorsX: true },
  7: { swapsAxes: true, mirrorsX: true, mirrorsY: true },
  8: { swapsAxes: true, mirrorsY: true },
};

/** Converts a box in a photo's stored pixels to the upright photo, whose size is `uprightSize`. */
export function orientBox(box: Box, orientation: ExifOrientation, uprightSize: Size): Box {
  const { swapsAxes, mirrorsX, mirrorsY } = UPRIGHT_TRANSFORMS[orientation];
  const { x, y, width, height } = swapsAxes
    ? { x: box.y, y: box.x, width: box.height, height: box.width }
    : box;
  return {
    x: mirrorsX ? uprightSize.width - x - width : x,
    y: mirrorsY ? uprightSize.height - y - height : y,
    width,
    height,
  };
}

/** Converts a box in a photo to a view that shows the whole photo, centred between empty bands. */
export function fitBox(box: Box, photoSize: Size, viewSize: Size): Box {
  const scale = Math.min(viewSize.width / photoSize.width, viewSize.height / photoSize.height);
  return {
    x: (viewSize.width - photoSize.width * scale) / 2 + box.x * scale,
    y: (viewSize.height - photoSize.height * scale) / 2 + box.y * scale,
    width: box.width * scale,
    height: box.height * scale,
  };
}

export function getBoundingBox(boxes: readonly Box[]): Box {
  const x = Math.min(...boxes.map((box) => box.x));
  const y = Math.min(...boxes.map((box) => box.y));
  const right = Math.max(...boxes.map((box) => box.x + box.width));
  const bottom = Math.max(...boxes.map((box) => box.y + box.height));
  return { x, y, width: right - x, height: bottom - y };
}

function getDistance(point: Point, { x, y, width, height }: Box): number {
  return Math.hypot(
    Math.max(x - point.x, 0, point.x - x - width),
    Math.max(y - point.y, 0, point.y - y - height),
  );
}

/** Returns the item whose box is nearest to `point`, or null when none is within `maxDistance`. */
export function findNearest<Item extends { box: Box }>(
  items: readonly Item[],
  point: Point,
  maxDistance: number,
): Item | null {
  const distances = items.map((item) => getDistance(point, item.box));
  const minDistance = Math.min(maxDistance, ...distances);
  return items[distances.indexOf(minDistance)] ?? null;
}
