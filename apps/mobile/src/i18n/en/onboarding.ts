export const onboarding = {
  title: 'Welcome',
  lead: 'Set up your company, or join one that has invited you.',
  provider: {
    choice: 'Taxi provider',
    explanation: 'I have one taxi or a fleet, and take jobs.',
    title: 'Your taxi firm',
    lead: 'Its name and tax ID go on route sheets and statements.',
  },
  assistance: {
    choice: 'Assistance company',
    explanation: 'I request taxis for our clients.',
    title: 'Your company',
    lead: 'Providers see its name on every request.',
  },
  invite: {
    choice: 'I have an invite',
    explanation: 'My company has sent me a code.',
    title: 'Join your company',
    lead: 'The code is in the invite that was mailed to you.',
  },
  closed: {
    title: 'This server is by invitation',
    message:
      'To join your company, ask its admin for an invite. To set up your own, ask a company that you work with to invite {{email}} as a partner. If you run this server, add that address to its FOUNDERS setting and restart it.',
    check: 'Check again',
  },
  invitedBy: 'Invited as a partner by {{names}}.',
  linkTo: 'Link with {{name}}',
  signedInAs: 'Signed in as {{email}}',
  yourName: 'Your name',
  yourPhone: 'Your phone',
  inviteCode: 'Invite code',
  iDrive: 'I also drive',
  iDriveHint: 'Take a job yourself with one tap.',
  create: 'Create company',
  join: 'Join',
} as const;
