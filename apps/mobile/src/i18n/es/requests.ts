import type { requests as english } from '../en/requests';
import type { Translation } from '../translation';

export const requests: Translation<typeof english> = {
  title: 'Solicitudes',
  new: 'Nueva solicitud',
  returnTrip: 'Viaje de vuelta',
  send: 'Enviar solicitud',
  sent: 'Solicitud enviada a {{name}}',
  notesHint: 'Las leen el coordinador y el conductor.',
  pickupLocked: 'Recogida (no cambia una vez ha llegado el conductor)',
  pickupNotMoved:
    'El conductor ya ha llegado, así que la recogida no cambia. Puedes guardar los demás cambios. Habías escrito: {{typed}}',
  arrived: {
    title: 'Tu intento anterior sí llegó',
    message:
      'Se perdió la respuesta, pero {{name}} tiene esta solicitud. ¿Tus cambios son para ella o para otro taxi?',
    update: 'Actualizarla',
    another: 'Otro taxi',
  },
  tab: {
    all: 'Todas',
    open: 'Abiertas',
  },
  empty: {
    title: 'Aún no hay solicitudes',
    message: 'Pide un taxi a un proveedor y síguelo aquí en directo.',
  },
  noneOpen: {
    title: 'No hay solicitudes abiertas',
    message: 'Nadie está esperando un taxi.',
  },
  when: {
    label: 'Cuándo',
    now: 'Ahora',
    later: 'Más tarde',
    pastTitle: 'Esa hora ya ha pasado',
    pastQuestion: '{{time}} fue {{ago}}. ¿El taxi es para un día después, o ya va con retraso?',
    keep: 'Dejar la hora',
    past: 'Esa hora ya ha pasado.',
  },
  duplicate: {
    title: 'Este expediente ya tiene un servicio abierto',
    open: 'Abrirlo',
  },
  pin: {
    title: {
      pickup: 'Marcar la recogida',
      dest: 'Marcar el destino',
    },
    missing: 'Elige una sugerencia o marca el punto en el mapa.',
    needsConfirming: '{{doubt}}: hay que confirmar el punto.',
    retyped: 'La dirección ha cambiado',
    check: 'Revisar el punto',
    place: 'Marcar en el mapa',
    move: 'Mover el punto',
    confirm: 'Confirmar el punto',
    howToPlace: 'Toca el lugar exacto en el mapa. La dirección queda como la has escrito.',
    howToMove: 'El conductor irá a este punto. Toca el mapa para moverlo.',
    mapLabel: 'Mapa. Las flechas lo mueven e Intro marca el punto en el centro.',
  },
  phoneIn: {
    title: 'Servicio por teléfono',
    customer: 'Lo encarga',
    customerHint: 'Un hotel o una empresa, si no es el propio cliente.',
    save: 'Guardar y asignar',
  },
  edit: {
    title: 'Editar solicitud',
    save: 'Guardar cambios',
    closed: 'Este servicio no se puede editar',
    closedReason: 'Solo puede editarlo quien lo encargó, y solo hasta que termina.',
  },
};
