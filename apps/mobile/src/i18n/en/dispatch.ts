export const dispatch = {
  finish: 'Finish the ride',
  advice: {
    reassign: 'Give the job to another driver, unless this one will still do it.',
    finish: 'The passenger is on board. Ask for the ride’s figures and enter them yourself.',
    changeVehicle: 'Choose another vehicle for the job.',
    pencil: 'Choose another driver for the booking.',
    cancel: 'No active vehicle has enough seats. An admin can add one; otherwise cancel in good time.',
  },
  vehicle: {
    inUse: 'In use by another driver',
    lacks: { wheelchair: 'No wheelchair access', child_seat: 'No child seat', pet: 'Not marked for pets' },
    wheelchairWarning:
      'This job needs wheelchair access, and this vehicle has none. Use it only if the chair folds.',
    choose: 'No free vehicle suits this job.',
    changed: 'Vehicle changed to {{plate}}',
    equipment: 'Equipment',
    equipmentHint: 'Jobs that need it go to this vehicle first.',
  },
  alsoBusy: '{{name}} has just been given another job too',
  alsoBusyDetail: 'They now hold {{count}}. Reassign one if they cannot do both.',
  open: 'Open',
  noMatches: 'Nothing that can be chosen matches.',
  duty: { title: 'Who is on duty', open: 'Set duty' },
  driver: {
    add: 'Add a driver with no app',
    explanation:
      'For a driver who has no e-mail or smartphone. You tell them their jobs, and take their steps for them.',
    invite: 'Invite to the app',
    noApp: 'No app',
  },
  openJobs_one: '{{count}} open job counts on this. It will be flagged in the Inbox.',
  openJobs_other: '{{count}} open jobs count on this. They will be flagged in the Inbox.',
  notYours: {
    title: 'This job is not yours now',
    message: 'The office has given it to another driver, or taken it back. You have nothing to do for it.',
    back: 'Go to My jobs',
  },
  removed: {
    title: 'Your access to {{name}} has ended',
    message:
      'One of its admins deactivated you. If that is a mistake, ask them to turn it back on. You can also set up or join another company.',
  },
} as const;
