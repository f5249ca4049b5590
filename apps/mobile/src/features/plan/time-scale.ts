import { fromWallClock, HOUR } from '@taxi/domain/common/time';
import type { Slot } from '@taxi/domain/jobs/plan';
import { addDays } from '@/i18n/typed-date';

export type Span = Pick<Slot, 'start' | 'end'>;

/** Room for a time and a mark, and for a thumb. A shorter trip shows its true length as a bar inside. */
export const MIN_BLOCK_WIDTH = 60;
const MIN_TICK_GAP = 44;

export const spanOf = (day: string, timeZone: string, from = '00:00', to = '00:00'): Span => ({
  start: Date.parse(fromWallClock(day, from, timeZone)),
  end: Date.parse(fromWallClock(to > from ? day : addDays(day, 1), to, timeZone)),
});

export const touches = (one: Span, other: Span) => one.start < other.end && one.end > other.start;

/** The usual hours, widened by whole hours to hold the slots, but never past the day. */
export function hoursToShow(day: Span, usual: Span, slots: readonly Span[]): Span {
  const toHour = (round: typeof Math.floor, at: number) => day.start + round((at - day.start) / HOUR) * HOUR;
  const first = slots.reduce((at, { start }) => Math.min(at, start), usual.start);
  const last = slots.reduce((at, { end }) => Math.max(at, end), usual.end);
  return {
    start: Math.max(day.start, toHour(Math.floor, first)),
    end: Math.min(day.end, toHour(Math.ceil, last)),
  };
}

/** Lays the hours from `start` to `end` across `width` pixels. */
export function timeScale({ start, end }: Span, width: number) {
  const xOf = (at: number) => Math.min(1, Math.max(0, (at - start) / (end - start))) * width;
  const hours = (end - start) / HOUR;
  const step = Math.ceil((MIN_TICK_GAP * hours) / width);
  return {
    ticks: Array.from({ length: Math.floor(hours / step) }, (_, index) => start + index * step * HOUR).map(
      (at) => ({ at, left: xOf(at) }),
    ),
    place: (span: Span) => ({ left: xOf(span.start), width: Math.max(4, xOf(span.end) - xOf(span.start)) }),

    /** Slots in order of time, each in the first lane where it hides no other. */
    inLanes<Placed extends Span>(slots: readonly Placed[]) {
      const laneEnds: number[] = [];
      const blocks = slots.map((slot) => {
        const blockWidth = Math.max(MIN_BLOCK_WIDTH, xOf(slot.end) - xOf(slot.start));
        const left = Math.min(xOf(slot.start), width - blockWidth);
        const free = laneEnds.findIndex((laneEnd) => laneEnd <= left);
        const lane = free === -1 ? laneEnds.length : free;
        laneEnds[lane] = left + blockWidth;
        return { slot, lane, left, width: blockWidth };
      });
      return { blocks, lanes: Math.max(1, laneEnds.length) };
    },
  };
}
export type TimeScale = ReturnType<typeof timeScale>;
