import fc from 'fast-check';
import {dragCrop, isLineInCrop, type CropHandle} from '../cropGeometry';

const PHOTO = {width: 600, height: 1000};
const CROP = {left: 100, top: 100, width: 200, height: 200};

test('dragging a corner leaves the opposite corner in place', () => {
  expect(
    dragCrop(CROP, {handle: 'topLeft', deltaX: 50, deltaY: -20}, PHOTO),
  ).toEqual({left: 150, top: 80, width: 150, height: 220});
});

test('dragging the interior keeps the size', () => {
  expect(
    dragCrop(CROP, {handle: 'interior', deltaX: 900, deltaY: 10}, PHOTO),
  ).toEqual({...CROP, left: 400, top: 110});
});

test('any drags leave a non-empty crop inside the photo', () => {
  const delta = fc.integer({min: -1500, max: 1500});
  const drag = fc.record({
    handle: fc.constantFrom<CropHandle>(
      'topLeft',
      'topRight',
      'bottomLeft',
      'bottomRight',
      'interior',
    ),
    deltaX: delta,
    deltaY: delta,
  });
  fc.assert(
    fc.property(fc.array(drag), drags => {
      const {left, top, width, height} = drags.reduce(
        (crop, nextDrag) => dragCrop(crop, nextDrag, PHOTO),
        CROP,
      );
      expect(Math.min(width, height)).toBeGreaterThan(0);
      expect(
        Math.min(
          left,
          top,
          PHOTO.width - left - width,
          PHOTO.height - top - height,
        ),
      ).toBeGreaterThanOrEqual(0);
    }),
    {seed: 3},
  );
});

test.each([
  ['overlaps the side', {left: 280, top: 150, width: 200, height: 20}, true],
  ['is mostly above', {left: 120, top: 85, width: 100, height: 20}, false],
  ['is beside', {left: 320, top: 150, width: 100, height: 20}, false],
  ['has no frame', undefined, true],
])('a line that %s the crop', (_position, frame, expected) => {
  expect(isLineInCrop(frame, CROP)).toBe(expected);
});
