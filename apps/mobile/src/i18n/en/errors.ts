export const errors = {
  unexpected: 'Something went wrong. Please try again.',
  refusal: {
    version_conflict: 'This job was updated by someone else.',
    not_enough_seats: 'Not enough seats',
  },
  field: { invalid: 'Check this value.', required: 'Fill this in.' },
} as const;
