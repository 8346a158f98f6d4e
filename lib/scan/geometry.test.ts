import { findNearest, fitBox, orientBox, type ExifOrientation } from './geometry';

const STORED_BOX = { x: 10, y: 20, width: 100, height: 30 };

// The stored photo is 400 × 300.
test.each<[ExifOrientation, number, number, number, number]>([
  [1, 10, 20, 100, 30],
  [2, 290, 20, 100, 30],
  [3, 290, 250, 100, 30],
  [4, 10, 250, 100, 30],
  [5, 20, 10, 30, 100],
  [6, 250, 10, 30, 100],
  [7, 250, 290, 30, 100],
  [8, 20, 290, 30, 100],
])('turns a box upright under EXIF orientation %i', (orientation, x, y, width, height) => {
  const uprightSize = orientation < 5 ? { width: 400, height: 300 } : { width: 300, height: 400 };
  expect(orientBox(STORED_BOX, orientation, uprightSize)).toEqual({ x, y, width, height });
});

test.each([
  ['above and below', { width: 200, height: 350 }, { x: 5, y: 110, width: 50, height: 15 }],
  ['at the sides', { width: 1000, height: 600 }, { x: 120, y: 40, width: 200, height: 60 }],
])('fits a box into a view with bands %s', (_name, viewSize, expectedBox) => {
  expect(fitBox(STORED_BOX, { width: 400, height: 300 }, viewSize)).toEqual(expectedBox);
});

describe('findNearest', () => {
  const items = [0, 12].map((y) => ({ box: { x: 0, y, width: 40, height: 10 } }));

  test.each([
    ['inside a box that has a close neighbour', { x: 5, y: 9 }, items[0]],
    ['just outside a box', { x: 50, y: 20 }, items[1]],
    ['far from every box', { x: 5, y: 80 }, null],
  ])('resolves a point %s', (_name, point, expectedItem) => {
    expect(findNearest(items, point, 20)).toBe(expectedItem);
  });
});
