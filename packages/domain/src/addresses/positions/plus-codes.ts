// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- every project that imports this file needs the types
/// <reference path="./open-location-code.d.ts" />
import { OpenLocationCode } from 'open-location-code';
import type { Point } from '../../common/geo';
import { roundDegrees } from '../marks';
import { spanOf, type Span } from '../text/leftover';

const DIGIT = '[23456789CFGHJMPQRVWX]';
const PLUS_CODE = new RegExp(String.raw`(?<![a-z\d])(?:${DIGIT}{2}){2,4}\+${DIGIT}{2,5}(?![a-z\d])`, 'i');

export interface PlusCode extends Span {
  /** A short code repeats every 100 km or so, and is written with its town. */
  isShort: boolean;
  pointNear(reference: Point): Point;
}

export function findPlusCode(text: string): PlusCode | undefined {
  const match = text.includes('+') && PLUS_CODE.exec(text);
  if (!match || !/[a-z]/i.test(match[0])) return undefined;
  const codes = new OpenLocationCode();
  const code = match[0].toUpperCase();
  const isShort = codes.isShort(code);
  if (!isShort && !codes.isFull(code)) return undefined;
  return {
    ...spanOf(match),
    isShort,
    pointNear({ lat, lng }) {
      const { latitudeCenter, longitudeCenter } = codes.decode(codes.recoverNearest(code, lat, lng));
      return { lat: roundDegrees(latitudeCenter), lng: roundDegrees(longitudeCenter) };
    },
  };
}
