export const inbox = {
  title: 'Inbox',
  phoneIn: 'Phone-in job',
  nextJob: 'Next job',
  previousJob: 'Previous job',
  tab: {
    incoming: 'Incoming',
    active: 'Active',
    done: 'Done',
  },
  empty: {
    incoming: {
      title: 'No incoming jobs',
      message: 'New requests appear here by themselves, and ring until you see them.',
    },
    active: {
      title: 'No active jobs',
      message: 'A job stays here from when you accept it until it ends.',
    },
    done: {
      title: 'No finished jobs yet',
      message: 'Completed, rejected and cancelled jobs are kept here.',
    },
  },
  printDay: {
    title: 'Print a day',
    explanation: 'One route sheet for each of the day’s jobs.',
    day: 'Day',
    confirm: 'Print route sheets',
  },
  search: {
    title: 'Search',
    label: 'Search jobs',
    placeholder: 'Case, client, phone, plate, street',
    filters: 'Filters',
    from: 'From',
    to: 'To',
    anyParty: 'Any',
    clearFilters: 'Clear filters',
    nothing: 'No jobs found',
    tryFewerFilters: 'Widen the dates, or clear the filters.',
    tryOtherWords: 'Try part of a case reference, a name, a phone, a plate or a street.',
  },
} as const;
