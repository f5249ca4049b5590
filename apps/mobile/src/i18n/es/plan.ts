import type { plan as english } from '../en/plan';
import type { Translation } from '../translation';

export const plan: Translation<typeof english> = {
  title: 'Agenda',
  previousDay: 'Día anterior',
  nextDay: 'Día siguiente',
  toPlan: 'Sin conductor',
  allPlanned: 'Ninguna reserva de este día espera conductor.',
  unanswered_one: 'Queda {{count}} solicitud de este día sin responder.',
  unanswered_other: 'Quedan {{count}} solicitudes de este día sin responder.',
  answer: 'Responder',
  findDriver: 'Buscar conductor',
  show: 'Conductores que se muestran',
  filter: { all: 'Todos', busy: 'Ocupados', clashing: 'Solapes: {{total}}' },
  noDrivers: 'Ningún conductor coincide.',
  howAtDesk:
    'Arrastra una reserva hasta un conductor. O elígela con J y K, al conductor con ↑ y ↓, y pulsa Intro.',
  howByTouch: 'Toca una reserva y luego un conductor.',
  nextBooking: 'Reserva siguiente',
  previousBooking: 'Reserva anterior',
  nextDriver: 'Conductor siguiente',
  previousDriver: 'Conductor anterior',
  pencilFor: 'Preasignar a {{name}}',
  assignedTo: 'Asignado a {{name}}',
  pencilledFor: 'Preasignado a {{name}}',
  open: 'Abrir',
  rubOut: 'Quitar conductor',
  putDown: 'No elegir ninguna',
  clash: {
    label: 'Solape',
    would: 'Se solaparía',
    overlap: 'Se solapa con su servicio de {{from}} a {{to}} ({{start}}–{{end}}).',
    too_far: 'No da tiempo a ir entre este y su servicio de {{from}} a {{to}} ({{start}}–{{end}}).',
    question: 'Puede que {{name}} no llegue a los dos',
    confirm: 'Preasignar igualmente',
  },
};
