export const jobLink = {
  title: 'The provider works through a link',
  notSent: 'No e-mail or SMS has gone to them. Send the link, or call and record their answer here.',
  hint: 'If they tell you by phone, record each step here for them.',
  whatsApp: 'Send by WhatsApp',
  copy: 'Copy the link',
  link: "The provider's link",
  noApp: 'WhatsApp could not be opened. Copy the link instead.',
  revoke: "Revoke the provider's link",
  revokeQuestion: "Revoke the provider's links?",
  revokeMessage:
    'Every link sent for this job stops working. The job stays as it is, and you can send a new link.',
  record: { accept: 'They accept by phone', reject: 'They reject by phone' },
  news: {
    sent: 'E-mail sent to the provider',
    delayed: 'The e-mail to the provider is held up',
    refused: "The provider's e-mail address was refused",
    printed: 'No e-mail was sent: this server has no mail set up',
    over_limit: "No e-mail was sent: your company is over this hour's limit",
    shared: 'Link made to send by hand',
    revoked: "The provider's links were revoked",
  },
  driver: { title: 'Who drives?', name: "Driver's name", plate: 'Plate', save: 'Record for the provider' },
} as const;
