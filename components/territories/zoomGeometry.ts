import type { PixelSize } from '@/platform/pickers';

// Points are measured from the center of the viewport. At scale 1 the whole map fits in it.

export interface Point {
  x: number;
  y: number;
}

/** `x` and `y` locate the center of the map. */
export interface ZoomTransform extends Point {
  scale: number;
}

export interface ZoomLayout {
  viewport: PixelSize;
  fittedSize: PixelSize;
  maxScale: number;
}

export function calculateZoomLayout(map: PixelSize, viewport: PixelSize): ZoomLayout {
  const fitRatio = Math.min(viewport.width / map.width, viewport.height / map.height);
  return {
    viewport,
    fittedSize: { width: map.width * fitRatio, height: map.height * fitRatio },
    // A large map zooms until one of its pixels covers about two points.
    maxScale: Math.max(4, Math.round(2 / fitRatio)),
  };
}

function clampOffset(offset: number, mapLength: number, viewportLength: number): number {
  'worklet';
  const maxOffset = Math.max(0, (mapLength - viewportLength) / 2);
  return Math.min(maxOffset, Math.max(-maxOffset, offset));
}

/** Stops at the map's edges. On an axis where the map fits, it stays centered. */
export function panTransform(
  { scale, x, y }: ZoomTransform,
  change: Point,
  { viewport, fittedSize }: ZoomLayout,
): ZoomTransform {
  'worklet';
  return {
    scale,
    x: clampOffset(x + change.x, fittedSize.width * scale, viewport.width),
    y: clampOffset(y + change.y, fittedSize.height * scale, viewport.height),
  };
}

/** Keeps the part of the map under `focalPoint` in position, as far as the edges allow. */
export function zoomTransform(
  { scale, x, y }: ZoomTransform,
  factor: number,
  focalPoint: Point,
  layout: ZoomLayout,
): ZoomTransform {
  'worklet';
  const nextScale = Math.min(layout.maxScale, Math.max(1, scale * factor));
  const growth = nextScale / scale - 1;
  const change = { x: (x - focalPoint.x) * growth, y: (y - focalPoint.y) * growth };
  return panTransform({ scale: nextScale, x, y }, change, layout);
}
