import { stageOf } from '@taxi/domain/jobs/status';
import { refetchAfterChange } from '../cache/query-client';
import { createJobStore } from './job-store';

export const jobKeys = {
  all: ['jobs'],
  open: ['jobs', 'open'],
  lists: ['jobs', 'list'],
  timeline: (id: string) => ['jobs', 'timeline', id],
} as const;

export const jobStore = createJobStore((before, after) => {
  const id = after?.id ?? before?.id;
  if (id) void refetchAfterChange(jobKeys.timeline(id));
  // The server decides what a paged list or a search holds, and in which order.
  const movedList = !before || !after || stageOf(before.status) !== stageOf(after.status);
  if (movedList) void refetchAfterChange(jobKeys.lists);
});
