import type { DriverOnDuty, Trace } from '@taxi/domain/api/location';
import { newerPosition, type Position } from '@taxi/domain/location/positions';

export function withPositions(drivers: DriverOnDuty[], heard: ReadonlyMap<string, Position>): DriverOnDuty[] {
  return drivers.map((driver) => {
    const next = heard.get(driver.memberId);
    return next && newerPosition(driver.position, next) === next ? { ...driver, position: next } : driver;
  });
}

export function withTracePoint(trace: Trace, next: Position): Trace {
  if (newerPosition(trace.position, next) !== next) return trace;
  return { position: next, points: [...trace.points, { lat: next.lat, lng: next.lng, at: next.at }] };
}
