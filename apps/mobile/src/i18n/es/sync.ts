import type { sync as english } from '../en/sync';
import type { Translation } from '../translation';

export const sync: Translation<typeof english> = {
  offline_zero: 'Sin conexión – nada pendiente',
  offline_one: 'Sin conexión – {{count}} acción pendiente',
  offline_other: 'Sin conexión – {{count}} acciones pendientes',
  retrying_one: 'El servidor está ocupado – {{count}} acción pendiente',
  retrying_other: 'El servidor está ocupado – {{count}} acciones pendientes',
  needsConnection: 'Para aceptar, asignar y editar hace falta conexión. Podrás hacerlo en cuanto vuelva.',
  updateReady: 'Hay una versión nueva.',
  outdated: {
    wholly: 'Actualiza la aplicación para continuar. Lo que no has enviado se conserva.',
    partly: 'Actualiza la aplicación: esta versión no puede mostrar o enviar todo.',
  },
  reload: 'Recargar',
  completionRefused: 'No se ha aceptado el cierre. Revísalo y envíalo de nuevo.',
  notSent: {
    title: 'Sin enviar',
    subtitle: 'Aquí se guarda lo que has pulsado o escrito.',
    count_one: '{{count}} acción sin enviar',
    count_other: '{{count}} acciones sin enviar',
    view: 'Ver',
    emptyTitle: 'Todo está enviado',
    emptyMessage:
      'Si cancelan o reasignan un servicio mientras no tienes cobertura, lo que hayas anotado se guarda aquí.',
    caseRef: 'Expediente {{caseRef}}',
    noShow: 'El pasajero no aparece',
    completion: 'Cierre del servicio',
    waiting: 'Esperando conexión. Se enviará sin que hagas nada.',
    refused: 'El servidor no ha aceptado uno de los datos.',
    correct: 'Corregir',
    dismiss: 'Descartar',
    reason: {
      cancelled: 'El servicio se canceló antes de que esto pudiera enviarse.',
      reassigned: 'El servicio pasó a otro conductor antes de que esto pudiera enviarse.',
      completed: 'Otra persona finalizó el servicio antes de que esto pudiera enviarse.',
      moved_on: 'El servicio había cambiado y este paso ya no encajaba.',
      no_access: 'Ya no tenías acceso a este servicio.',
    },
    report: {
      due: 'Tu coordinador lo recibirá como parte tardío.',
      sent: 'Tu coordinador lo tiene como parte tardío.',
      refused: 'No se ha podido hacer llegar: avisa a tu coordinador.',
    },
    dropoffAt: 'Llegada',
    distanceKm: 'Distancia',
    waitingMin: 'Espera',
    tollsEur: 'Peajes',
    fareEur: 'Importe',
    signedBy: 'Firmado por',
    notes: 'Notas',
  },
};
