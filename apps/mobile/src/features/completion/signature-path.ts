import { SIGNATURE_BOX } from '@taxi/domain/jobs/inputs';

/** Closer points add bytes and no shape. */
const LEAST_STEP = 3;

export interface Touch {
  x: number;
  y: number;
}

const within = (value: number, most: number) => Math.round(Math.min(Math.max(value, 0), most));

/** From a touch on a pad of any width to the signature's own box. */
export function inSignatureBox({ x, y }: Touch, padWidth: number): Touch {
  const scale = SIGNATURE_BOX.width / padWidth;
  return { x: within(x * scale, SIGNATURE_BOX.width), y: within(y * scale, SIGNATURE_BOX.height) };
}

function append(path: string, command: string): string {
  const longer = path ? `${path} ${command}` : command;
  return longer.length > SIGNATURE_BOX.maxLength ? path : longer;
}

/** The line to its own start makes a lone touch show as a dot. */
export const startStroke = (path: string, { x, y }: Touch) => append(path, `M ${x} ${y} L ${x} ${y}`);

export function extendStroke(path: string, { x, y }: Touch): string {
  const [lastX = x, lastY = y] = path
    .slice(path.lastIndexOf('L') + 2)
    .split(' ')
    .map(Number);
  return !path || Math.hypot(x - lastX, y - lastY) < LEAST_STEP ? path : append(path, `L ${x} ${y}`);
}
