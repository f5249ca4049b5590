export { JobList } from './list/JobList';
export { JobWorkspace } from './list/JobWorkspace';
export { JobPane } from './details/JobPane';
export type { JobRowProps } from './list/JobRow';
export { JobRows } from './list/JobRows';
export { OwnerOptions } from './sheets/OwnerOptions';
export { matching } from './sheets/shortlist';
export { useColleagues } from './use-colleagues';
