import type { errors as english } from '../en/errors';
import type { Translation } from '../translation';

export const errors: Translation<typeof english> = {
  unexpected: 'Algo ha fallado. Inténtalo de nuevo.',
  refusal: {
    version_conflict: 'Otra persona ha modificado este servicio.',
    not_enough_seats: 'No hay plazas suficientes',
  },
  field: { invalid: 'Revisa este dato.', required: 'Rellena este campo.' },
};
