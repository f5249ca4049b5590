import type { dispatch as english } from '../en/dispatch';
import type { Translation } from '../translation';

export const dispatch: Translation<typeof english> = {
  finish: 'Terminar el viaje',
  advice: {
    reassign: 'Da el servicio a otro conductor, salvo que este vaya a hacerlo igualmente.',
    finish: 'El pasajero va a bordo. Pide los datos del viaje e introdúcelos tú.',
    changeVehicle: 'Elige otro vehículo para el servicio.',
    pencil: 'Elige otro conductor para la reserva.',
    cancel:
      'Ningún vehículo activo tiene plazas suficientes. Un administrador puede añadir uno; si no, cancela con tiempo.',
  },
  vehicle: {
    inUse: 'Lo usa otro conductor',
    lacks: {
      wheelchair: 'No adaptado',
      child_seat: 'Sin silla infantil',
      pet: 'No consta que admita mascotas',
    },
    wheelchairWarning:
      'Este servicio es con silla de ruedas y este vehículo no está adaptado. Úsalo solo si la silla se pliega.',
    choose: 'Ningún vehículo libre sirve para este servicio.',
    changed: 'Vehículo cambiado a {{plate}}',
    equipment: 'Equipamiento',
    equipmentHint: 'Los servicios que lo necesiten irán antes a este vehículo.',
  },
  alsoBusy: '{{name}} acaba de recibir también otro servicio',
  alsoBusyDetail: 'Ahora tiene {{count}}. Reasigna uno si no llega a todos.',
  open: 'Abrir',
  noMatches: 'No coincide nada que se pueda elegir.',
  duty: { title: 'Quién está de servicio', open: 'Turnos' },
  driver: {
    add: 'Añadir conductor sin app',
    explanation:
      'Para un conductor sin correo o sin móvil. Tú le comunicas los servicios y marcas sus pasos.',
    invite: 'Invitar a la aplicación',
    noApp: 'Sin app',
  },
  openJobs_one: '{{count}} servicio abierto depende de esto. Quedará señalado en la bandeja.',
  openJobs_other: '{{count}} servicios abiertos dependen de esto. Quedarán señalados en la bandeja.',
  notYours: {
    title: 'Este servicio ya no es tuyo',
    message: 'La central se lo ha dado a otro conductor o lo ha retirado. No tienes que hacer nada.',
    back: 'Ir a Mis servicios',
  },
  removed: {
    title: 'Ya no tienes acceso a {{name}}',
    message:
      'Uno de sus administradores te ha desactivado. Si es un error, pídele que te vuelva a activar. También puedes crear otra empresa o unirte a una.',
  },
};
