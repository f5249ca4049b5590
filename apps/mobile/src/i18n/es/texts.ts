import type { texts as english } from '../en/texts';
import type { Translation } from '../translation';

export const texts: Translation<typeof english> = {
  unreached: 'Sin noticias de {{name}}',
  phoneThem: 'Llama o envía la solicitud a otro proveedor.',
  onCall: {
    title: 'De guardia',
    woken:
      'Si nadie responde a una solicitud, enviamos un SMS a un máximo de tres personas y luego las llamamos por turno. La compañía que espera ve sus números.',
    shown:
      'Si nadie responde a una solicitud, la compañía que espera ve a quién llamar. Elige hasta tres personas.',
    turn: '{{phone}} · en {{turn}}.ª posición',
    noPhone: 'Le falta el teléfono en su perfil',
    office: 'Sin nadie de guardia se usa el teléfono de tu empresa: {{phone}}',
    nobody: 'No hay nadie de guardia y tu empresa no tiene teléfono.',
  },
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
