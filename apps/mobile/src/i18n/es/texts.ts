import type { texts as english } from '../en/texts';
import type { Translation } from '../translation';

export const texts: Translation<typeof english> = {
  report: '{{purpose}}: {{outcome}}',
  purpose: {
    job_link: 'SMS con el enlace al proveedor',
    job_changed: 'SMS al proveedor con el cambio',
    job_cancelled: 'SMS al proveedor con la cancelación',
    wake_text: 'SMS a quien está de guardia',
    wake_call: 'Llamada automática al proveedor',
    passenger_link: 'SMS con el enlace al pasajero',
  },
  outcome: {
    sent: 'en curso',
    delivered: 'entregado',
    answered: 'ha contestado una persona o el buzón',
    bad_number: 'ese número no sirve',
    country_not_allowed: 'este servidor no llega a ese país',
    over_daily_cap: 'se ha alcanzado el límite diario',
    refused: 'rechazo del servicio de telefonía',
    gateway_down: 'el servicio de telefonía no responde',
    undelivered: 'no ha llegado',
    not_answered: 'nadie ha contestado',
  },
};
