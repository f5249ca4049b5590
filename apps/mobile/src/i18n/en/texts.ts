export const texts = {
  unreached: 'No word from {{name}}',
  phoneThem: 'Phone them, or send the request to another provider.',
  onCall: {
    title: 'On call',
    woken:
      'When nobody answers a request, we text up to three people and then phone them in turn. The company that is waiting sees their numbers.',
    shown:
      'When nobody answers a request, the company that is waiting sees whom to phone. Name up to three people.',
    turn: '{{phone}} · number {{turn}} in line',
    noPhone: 'Needs a phone number in their profile',
    office: 'With nobody on call, your company’s number is used: {{phone}}',
    nobody: 'Nobody is on call, and your company has no phone number.',
  },
  report: '{{purpose}}: {{outcome}}',
  purpose: {
    job_link: 'SMS with the link to the provider',
    job_changed: 'SMS to the provider about the change',
    job_cancelled: 'SMS to the provider about the cancellation',
    wake_text: 'SMS to whoever is on call',
    wake_call: 'Automatic call to the provider',
    passenger_link: 'SMS with the link to the passenger',
  },
  outcome: {
    sent: 'on its way',
    delivered: 'delivered',
    answered: 'picked up, by a person or a voicemail',
    bad_number: 'that number cannot receive it',
    country_not_allowed: 'this server does not reach that country',
    over_daily_cap: 'the daily limit has been reached',
    refused: 'the phone service refused it',
    gateway_down: 'the phone service is not responding',
    undelivered: 'it did not get through',
    not_answered: 'nobody picked up',
  },
} as const;
