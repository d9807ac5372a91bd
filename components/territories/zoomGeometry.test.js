import fc from 'fast-check';

import { calculateZoomLayout, panTransform, zoomTransform } from './zoomGeometry';

const FITTED_TRANSFORM = { scale: 1, x: 0, y: 0 };

test('zooming keeps the focal point in position', () => {
  const layout = calculateZoomLayout({ width: 3000, height: 3000 }, { width: 400, height: 400 });
  expect(zoomTransform(FITTED_TRANSFORM, 3, { x: 100, y: -50 }, layout)).toEqual({
    scale: 3,
    x: -200,
    y: 100,
  });
});

test('no sequence of gestures leaves the scale range or moves an edge into the viewport', () => {
  const layout = calculateZoomLayout({ width: 3000, height: 1500 }, { width: 400, height: 700 });
  const coordinate = fc.integer({ min: -2000, max: 2000 });
  const point = fc.record({ x: coordinate, y: coordinate });
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.nat(500), point, point)), (gestures) => {
      let transform = FITTED_TRANSFORM;
      for (const [percent, focalPoint, change] of gestures) {
        transform = panTransform(zoomTransform(transform, percent / 100, focalPoint, layout), change, layout);
        const { scale, x, y } = transform;
        expect(scale).toBeGreaterThanOrEqual(1);
        expect(scale).toBeLessThanOrEqual(15);
        expect(Math.abs(x)).toBeLessThanOrEqual(200 * scale - 200);
        expect(Math.abs(y)).toBeLessThanOrEqual(Math.max(0, 100 * scale - 350));
      }
    }),
  );
});
