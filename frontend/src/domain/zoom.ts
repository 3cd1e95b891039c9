export const MAX_ZOOM_SCALE = 6;
export const DOUBLE_TAP_ZOOM_SCALE = 2.5;

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are the translation of the content's center from the viewport's center. */
export type ZoomTransform = { scale: number; x: number; y: number };

export const IDENTITY_TRANSFORM: ZoomTransform = { scale: 1, x: 0, y: 0 };

function clampValue(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

/** Moves the content by `delta`, without moving its edges into the viewport. */
export function applyPan(transform: ZoomTransform, delta: Point, viewport: Size): ZoomTransform {
  'worklet';
  const maxX = (viewport.width * (transform.scale - 1)) / 2;
  const maxY = (viewport.height * (transform.scale - 1)) / 2;
  return {
    scale: transform.scale,
    x: clampValue(transform.x + delta.x, -maxX, maxX),
    y: clampValue(transform.y + delta.y, -maxY, maxY),
  };
}

/** Scales by `factor` around `focalPoint`, which is relative to the viewport's top left corner. */
export function applyZoom(
  transform: ZoomTransform,
  factor: number,
  focalPoint: Point,
  viewport: Size,
): ZoomTransform {
  'worklet';
  const scale = clampValue(transform.scale * factor, 1, MAX_ZOOM_SCALE);
  const growth = scale / transform.scale - 1;
  const delta = {
    x: (transform.x + viewport.width / 2 - focalPoint.x) * growth,
    y: (transform.y + viewport.height / 2 - focalPoint.y) * growth,
  };
  return applyPan({ scale, x: transform.x, y: transform.y }, delta, viewport);
}
