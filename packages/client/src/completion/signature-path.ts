import { SIGNATURE_BOX } from '@taxi/domain/jobs/inputs';

/** Closer points add bytes and no shape. */
const LEAST_STEP = 2;
const MAX_POINTS = Math.floor(SIGNATURE_BOX.maxLength / 'L 600 200 '.length);
const MARGIN = 6;
/** A small mark is not blown up to fill the box. */
const MAX_ZOOM = 2;

/** A point of the finger's trail, in the pad's own pixels. */
export interface InkPoint {
  x: number;
  y: number;
  startsStroke?: boolean;
}

export function addInk(ink: readonly InkPoint[], point: InkPoint): readonly InkPoint[] {
  if (ink.length > MAX_POINTS - 2) return ink;
  // The line to its own start makes a lone touch show as a dot.
  if (point.startsStroke) return [...ink, point, { x: point.x, y: point.y }];
  const last = ink.at(-1);
  return last && Math.hypot(point.x - last.x, point.y - last.y) >= LEAST_STEP ? [...ink, point] : ink;
}

export const pathOf = (ink: readonly InkPoint[]): string =>
  ink
    .map(({ x, y, startsStroke }) => `${startsStroke ? 'M' : 'L'} ${Math.round(x)} ${Math.round(y)}`)
    .join(' ');

function spanOf(values: number[]) {
  const [least, most] = [Math.min(...values), Math.max(...values)];
  return { middle: (least + most) / 2, length: most - least };
}

/** Centres what was drawn, on a pad of any shape, in the box that the route sheet has for it. */
export function fittedPath(ink: readonly InkPoint[]): string {
  // Dots alone are stray taps, and would pass for the client's signature.
  if (ink.length === 2 * ink.filter(({ startsStroke }) => startsStroke).length) return '';
  const { width, height } = SIGNATURE_BOX;
  const across = spanOf(ink.map(({ x }) => x));
  const down = spanOf(ink.map(({ y }) => y));
  const zoom = Math.min(MAX_ZOOM, (width - 2 * MARGIN) / across.length, (height - 2 * MARGIN) / down.length);
  return pathOf(
    ink.map((point) => ({
      ...point,
      x: width / 2 + (point.x - across.middle) * zoom,
      y: height / 2 + (point.y - down.middle) * zoom,
    })),
  );
}
