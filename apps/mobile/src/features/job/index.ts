export { JobList } from './list/JobList';
export { JobWorkspace } from './list/JobWorkspace';
