export const settings = {
  title: 'Settings',
  profile: {
    title: 'Account',
    edit: 'Your details',
  },
  display: {
    title: 'Display',
    theme: 'Theme',
    system: 'Automatic',
    light: 'Light',
    dark: 'Dark',
  },
  signOut: {
    label: 'Sign out',
    unsent_one: '{{count}} action has not been sent',
    unsent_other: '{{count}} actions have not been sent',
    unsentConsequence: 'The office will not get what is unsent until you sign in again on this device.',
  },
  sessions: {
    title: 'Signed-in devices',
    current: 'This device',
    unknownDevice: 'Unknown device',
    since: 'Since {{date}}',
    lastUsed: 'Last used {{ago}}',
    signOutOthers: 'Sign out the others',
    question: 'Sign out your other devices?',
    consequence: 'Each will need a new code to sign in.',
  },
  data: {
    title: 'Data and privacy',
  },
  export: {
    title: 'Company data',
    hint: 'Members, vehicles, links and every job, in one JSON file.',
    label: 'Export',
  },
  erase: {
    title: 'Erase a client',
    hint: 'Removes their name and phone from ended jobs.',
    phone: 'Client’s phone',
    find: 'Find their jobs',
    nothingFound: 'No ended job has this phone number.',
    onlyOpen: 'This client has only open jobs. Erase them once those have ended.',
    forProviders: 'They go from your providers’ copies too.',
    question: 'Erase {{names}}?',
    consequence_one:
      'The name, phone, notes, signature, messages and photos will be removed from {{count}} job for good.',
    consequence_other:
      'The name, phone, notes, signature, messages and photos will be removed from {{count}} jobs for good.',
    stays: 'The case, addresses, times, special needs and amounts stay, for route sheets and statements.',
    keptByCompany_one: 'The company that ordered {{count}} of them keeps its own copy.',
    keptByCompany_other: 'The companies that ordered {{count}} of them keep their own copies.',
    openJobs_one: '{{count}} job is still open and keeps them.',
    openJobs_other: '{{count}} jobs are still open and keep them.',
    confirm: 'Erase',
    done_one: 'Erased from {{count}} job',
    done_other: 'Erased from {{count}} jobs',
  },
  deleteAccount: {
    label: 'Delete my account',
    question: 'Delete your account?',
    consequence:
      'You will be signed out everywhere and leave your company, which keeps its jobs. This cannot be undone.',
    unsent_one: '{{count}} unsent action will be lost.',
    unsent_other: '{{count}} unsent actions will be lost.',
  },
} as const;
