export const auth = {
  privacyNotice: 'Privacy notice',
  slogan: 'From the call to the door.',
  pitch:
    'Assistance companies request a taxi, providers assign it and drivers complete it. Everyone sees the same job, live.',
  language: 'Language',
  expired: 'Your session has ended. Sign in again: anything not yet sent is still on this device.',
  server: {
    title: 'Your server',
    lead: 'Enter the address where your company opens Taxi Dispatch. It is in your invite.',
    label: 'Server address',
    connect: 'Connect',
    noAnswer: 'No Taxi Dispatch server answers there. Check the address and your connection.',
  },
  email: {
    title: 'Sign in',
    lead: 'There is no password: we e-mail you a code. If you are new, this creates your account.',
    label: 'E-mail',
    haveCode: 'I already have a code',
    send: 'Send me a code',
  },
  code: {
    title: 'Check your mail',
    lead: 'We have sent a code to {{email}}.',
    enter: 'Enter your code',
    refused:
      'The mail server refused to send to {{email}}. Check the address, or tell whoever runs this server.',
    delayed: 'The mail to {{email}} has not gone yet. We keep trying for three minutes.',
    printed: 'This server sends no mail. The code for {{email}} is printed on its console.',
    label: 'Code',
    hint: '8 letters and digits, valid for 10 minutes.',
    signIn: 'Sign in',
    resend: 'Send a new code',
    resent: 'A new code is on its way',
    otherAddress: 'Use another e-mail address',
  },
  demo: {
    title: 'Try the demo as',
    lead: 'Sample companies with a month of history.',
    ownerDriver: 'Owner-driver',
  },
} as const;
