import fc from 'fast-check';

import { clampZoom, getContentPoint, MAX_SCALE, NO_ZOOM, revealBox, scaleZoom } from './zoom';

const VIEW_SIZE = { width: 400, height: 600 };

test('a pinch keeps the content under the fingers in place', () => {
  const pinch = fc.record({
    factor: fc.double({ min: 0.1, max: 10, noNaN: true }),
    x: fc.nat(400),
    y: fc.nat(600),
  });
  const property = fc.property(pinch, pinch, (first, second) => {
    const before = scaleZoom(NO_ZOOM, first.factor, first);
    const [expected, actual] = [before, scaleZoom(before, second.factor, second)].map((zoom) =>
      getContentPoint(zoom, second),
    );
    expect(actual?.x).toBeCloseTo(expected!.x);
    expect(actual?.y).toBeCloseTo(expected!.y);
  });
  fc.assert(property, { seed: 8 });
});

test.each([
  [0.1, 1],
  [100, MAX_SCALE],
])('a factor of %d stops at scale %d', (factor, expectedScale) => {
  expect(scaleZoom(NO_ZOOM, factor, { x: 0, y: 0 }).scale).toBe(expectedScale);
});

test('the content cannot be dragged off the view', () => {
  expect(clampZoom({ scale: 2, x: 50, y: -900 }, VIEW_SIZE, 0)).toEqual({ scale: 2, x: 0, y: -600 });
});

test('the content can be dragged out from under a sheet', () => {
  expect(clampZoom({ scale: 1, x: 0, y: -900 }, VIEW_SIZE, 250).y).toBe(-250);
});

test.each([
  ['slides a covered box into view', 500, -170],
  ['leaves a visible box in place', 100, 0],
])('revealBox %s', (_name, y, expectedOffset) => {
  expect(revealBox(NO_ZOOM, { x: 0, y, width: 50, height: 20 }, 350).y).toBe(expectedOffset);
});
