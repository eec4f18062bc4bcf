export type Size = {width: number; height: number};
export type Rectangle = Size & {left: number; top: number};

/** A corner that resizes the crop, or its interior, which moves it. */
export type CropHandle =
  'topLeft' | 'topRight' | 'bottomLeft' | 'bottomRight' | 'interior';

type Drag = {handle: CropHandle; deltaX: number; deltaY: number};

/** As a fraction of the photo's longer side. */
const MIN_CROP_FRACTION = 0.06;

function clamp(value: number, minimum: number, maximum: number): number {
  return Math.max(minimum, Math.min(value, maximum));
}

function dragAxis(
  part: 'start' | 'end' | 'both',
  [start, length]: [number, number],
  delta: number,
  limit: number,
  minimumLength: number,
): [start: number, length: number] {
  if (part === 'both') {
    return [clamp(start + delta, 0, limit - length), length];
  }
  if (part === 'end') {
    return [
      start,
      clamp(length + delta, Math.min(minimumLength, length), limit - start),
    ];
  }
  const end = start + length;
  const newStart = clamp(start + delta, 0, end - minimumLength);
  return [newStart, end - newStart];
}

const DRAGGED_PARTS = {
  topLeft: ['start', 'start'],
  topRight: ['end', 'start'],
  bottomLeft: ['start', 'end'],
  bottomRight: ['end', 'end'],
  interior: ['both', 'both'],
} as const;

/** All values are in the photo's pixels. The result stays inside the photo. */
export function dragCrop(
  crop: Rectangle,
  {handle, deltaX, deltaY}: Drag,
  photo: Size,
): Rectangle {
  const [horizontalPart, verticalPart] = DRAGGED_PARTS[handle];
  const minimumLength = MIN_CROP_FRACTION * Math.max(photo.width, photo.height);
  const [left, width] = dragAxis(
    horizontalPart,
    [crop.left, crop.width],
    deltaX,
    photo.width,
    minimumLength,
  );
  const [top, height] = dragAxis(
    verticalPart,
    [crop.top, crop.height],
    deltaY,
    photo.height,
    minimumLength,
  );
  return {left, top, width, height};
}

/**
 * A line counts when the crop holds its vertical center and any part of its width.
 * A line without a frame always counts, so that no text is dropped unseen.
 */
export function isLineInCrop(
  frame: Rectangle | undefined,
  crop: Rectangle,
): boolean {
  if (!frame) {
    return true;
  }
  const centerY = frame.top + frame.height / 2;
  return (
    centerY >= crop.top &&
    centerY <= crop.top + crop.height &&
    frame.left < crop.left + crop.width &&
    frame.left + frame.width > crop.left
  );
}

export function scaleRectangle(
  {left, top, width, height}: Rectangle,
  scale: number,
): Rectangle {
  return {
    left: left * scale,
    top: top * scale,
    width: width * scale,
    height: height * scale,
  };
}
