import { distanceKm, type Point } from '@taxi/domain/common/geo';
import { useEffect, useRef, useState } from 'preact/hooks';
import { type Camera, frame, offsetOf, type Size } from './camera';
import { distanceText, minutesBetween } from './formats';
import type { RideProps } from './ride-props';
import { Streets } from './Streets';
import { TEXTS } from './texts';

const STALE_AFTER_MIN = 2;

function useCamera(from: Point, to: Point) {
  const box = useRef<HTMLElement>(null);
  const [size, setSize] = useState<Size>();
  const [camera, setCamera] = useState<Camera>();

  useEffect(() => {
    const observer = new ResizeObserver(([entry]) => setSize(entry?.contentRect));
    if (box.current) observer.observe(box.current);
    return () => observer.disconnect();
  }, []);

  useEffect(() => {
    if (size) setCamera((previous) => frame(from, to, size, previous));
  }, [from, to, size]);

  return { box, camera };
}

function Marker({ kind, label, at, camera }: { kind: string; label: string; at: Point; camera: Camera }) {
  const { x, y } = offsetOf(at, camera);
  return (
    <div className={`marker ${kind}`} style={{ transform: `translate(${x}px, ${y}px)` }}>
      <span>{label}</span>
    </div>
  );
}

function Way({ line, camera }: { line: Point[]; camera: Camera }) {
  const points = line.map((point) => offsetOf(point, camera)).map(({ x, y }) => `${x},${y}`);
  return (
    <svg className="way" aria-hidden="true">
      <polyline points={points.join(' ')} />
    </svg>
  );
}

/** Dashed and plainly straight, for when the way by road is not known. */
function StraightLine({ from, to, camera }: { from: Point; to: Point; camera: Camera }) {
  const [start, end] = [offsetOf(from, camera), offsetOf(to, camera)];
  const angle = Math.atan2(end.y - start.y, end.x - start.x);
  const transform = `translate(${start.x}px, ${start.y}px) rotate(${angle}rad)`;
  return (
    <div className="line" style={{ transform, width: `${Math.hypot(end.x - start.x, end.y - start.y)}px` }} />
  );
}

export function RideMap({ view, language }: RideProps) {
  const texts = TEXTS[language];
  const { position: taxi, pickup, destination } = view;
  const target = taxi && view.status !== 'passenger_on_board' ? pickup : destination;
  const { box, camera } = useCamera(taxi ?? pickup, target);
  const ageMin = taxi ? minutesBetween(taxi.at, view.now) : 0;

  return (
    <figure className="map" ref={box} aria-label={texts.map}>
      {camera && (
        <>
          <Streets camera={camera} />
          {view.line.length > 0 ? (
            <Way line={view.line} camera={camera} />
          ) : (
            <StraightLine from={target} to={taxi ?? pickup} camera={camera} />
          )}
          {target === destination && (
            <Marker kind="destination" label={texts.destination} at={destination} camera={camera} />
          )}
          {(!taxi || target === pickup) && (
            <Marker kind="pickup" label={texts.pickup} at={pickup} camera={camera} />
          )}
          {taxi && <Marker kind="taxi" label={texts.taxi} at={taxi} camera={camera} />}
        </>
      )}
      {taxi && view.status !== 'on_site' && (
        <figcaption>
          {ageMin >= STALE_AFTER_MIN
            ? texts.lastSeen(ageMin)
            : view.arrival?.source === 'roads'
              ? texts.awayByRoad(distanceText(view.arrival.distanceKm, language))
              : texts.away(distanceText(distanceKm(taxi, target), language))}
        </figcaption>
      )}
    </figure>
  );
}
