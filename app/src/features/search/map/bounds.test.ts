import { getBoundingBox, movePoint } from '@quadlet/core/geo';
import { containsBounds, expandToGrid } from './bounds';

const center = { lat: 43.07, lon: -89.41 };

it.each([50, 1800, 400_000])(
  'expands a viewport of radius %d m to bounds that contain it',
  (radius) => {
    const viewport = getBoundingBox(center, radius);

    expect(containsBounds(expandToGrid(viewport), viewport)).toBe(true);
  },
);

it('expands to the same bounds after a short pan', () => {
  const pannedViewport = getBoundingBox(movePoint(center, 20, 90), 1800);

  expect(expandToGrid(pannedViewport)).toEqual(expandToGrid(getBoundingBox(center, 1800)));
});
