export const requests = {
  title: 'Requests',
  new: 'New request',
  returnTrip: 'Return trip',
  send: 'Send request',
  sent: 'Request sent to {{name}}',
  notesHint: 'The dispatcher and the driver read these.',
  pickupLocked: 'Pickup (fixed once the driver has arrived)',
  pickupNotMoved:
    'The driver has arrived, so the pickup stays as it was. Your other changes can be saved. You had typed: {{typed}}',
  arrived: {
    title: 'Your earlier try did arrive',
    message:
      'The answer was lost, but {{name}} has this request. Are your changes for it, or for another taxi?',
    update: 'Update it',
    another: 'Another taxi',
  },
  tab: {
    all: 'All',
    open: 'Open',
  },
  empty: {
    title: 'No requests yet',
    message: 'Ask a provider for a taxi, and follow it here as it happens.',
  },
  noneOpen: {
    title: 'No open requests',
    message: 'Nobody is waiting for a taxi.',
  },
  when: {
    label: 'When',
    now: 'Now',
    later: 'Later',
    past: 'This time has already passed.',
    pastTitle: 'That time has passed',
    pastQuestion: '{{time}} was {{ago}}. Is the taxi for a day later, or already overdue?',
    keep: 'Keep the time',
  },
  duplicate: {
    title: 'This case already has an open job',
    open: 'Open it',
  },
  pin: {
    title: {
      pickup: 'Pin the pickup',
      dest: 'Pin the destination',
    },
    missing: 'Choose a suggestion, or place the pin on the map.',
    needsConfirming: '{{doubt}}: the pin needs confirming.',
    retyped: 'The address has changed',
    check: 'Check the pin',
    place: 'Place the pin',
    move: 'Move the pin',
    confirm: 'Confirm the pin',
    howToPlace: 'Tap the exact spot on the map. The address stays as you typed it.',
    howToMove: 'The driver is sent to this pin. Tap the map to move it.',
    mapLabel: 'Map. Arrow keys move it, and Enter places the pin in the middle.',
  },
  phoneIn: {
    title: 'Phone-in job',
    customer: 'Ordered by',
    customerHint: 'A hotel or a firm, when it is not the client.',
    save: 'Save and assign',
  },
  edit: {
    title: 'Edit request',
    save: 'Save changes',
    closed: 'This job cannot be edited',
    closedReason: 'Only whoever ordered a job can edit it, and only until it ends.',
  },
} as const;
