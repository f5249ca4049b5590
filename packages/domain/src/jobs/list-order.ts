import type { Job } from './model';
import type { Stage } from './status';

/** What lists are sorted by. The server has each as SQL too. */
const SORT_KEYS = {
  createdAt: (job: Job) => job.createdAt,
  closedAt: (job: Job) => job.closedAt ?? '',
  scheduledAt: (job: Job) => job.scheduledAt,
  hasDriver: (job: Job) => job.driverId !== null,
  id: (job: Job) => job.id,
};
export type SortKey = keyof typeof SORT_KEYS;

export type ListView = Stage | 'open' | 'all';

export interface ListOrder {
  keys: SortKey[];
  direction: 'asc' | 'desc';
}

const NEWEST: ListOrder = { keys: ['createdAt', 'id'], direction: 'desc' };

/** The order of each list, for the server's query and cursor and for the lists that a device makes itself. */
export const LIST_ORDERS: Record<ListView, ListOrder> = {
  all: NEWEST,
  open: NEWEST,
  incoming: NEWEST,
  active: { keys: ['hasDriver', 'scheduledAt', 'id'], direction: 'asc' },
  done: { keys: ['closedAt', 'id'], direction: 'desc' },
};

export const placeInList = (view: ListView, job: Job) =>
  LIST_ORDERS[view].keys.map((key) => SORT_KEYS[key](job));

export function inListOrder(view: ListView): (a: Job, b: Job) => number {
  const { keys, direction } = LIST_ORDERS[view];
  return (a, b) => {
    for (const key of keys) {
      const [first, second] = [SORT_KEYS[key](a), SORT_KEYS[key](b)];
      if (first !== second) return first < second === (direction === 'asc') ? -1 : 1;
    }
    return 0;
  };
}
