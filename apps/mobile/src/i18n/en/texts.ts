export const texts = {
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
