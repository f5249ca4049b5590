import type { Language } from '@taxi/domain/common/fields';
import type { JobStatus } from '@taxi/domain/jobs/status';

const en = {
  title: 'Your taxi',
  otherLanguage: 'Español',
  headline: {
    received: 'We are finding you a taxi',
    accepted: 'Your taxi is confirmed',
    assigned: 'Your driver is assigned',
    en_route: 'Your taxi is on its way',
    on_site: 'Your taxi is here',
    passenger_on_board: 'On the way to your destination',
    completed: 'You have arrived',
    rejected: 'This taxi cannot come',
    cancelled: 'This ride is cancelled',
  } satisfies Record<JobStatus, string>,
  lookForPlate: 'Look for the plate below.',
  thanks: 'Thank you for riding with us.',
  callForAnother: 'If you still need a taxi, call whoever sent you this link.',
  arrives: 'Arrives at',
  arrivesAbout: 'Arrives at about',
  expectedAt: 'Running late. It was due at',
  bookedFor: 'Booked for',
  inMinutes: (minutes: number) => `in ${minutes} min`,
  away: (distance: string) => `${distance} away in a straight line`,
  awayByRoad: (distance: string) => `${distance} away by road`,
  lastSeen: (minutes: number) => `Position from ${minutes} min ago`,
  driver: 'Driver',
  vehicle: 'Vehicle',
  pickup: 'Pickup',
  destination: 'Destination',
  taxi: 'Taxi',
  map: 'Map of your ride',
  call: 'Call',
  sendPosition: 'Send my exact position',
  sending: {
    locating: 'Finding where you are…',
    sent: 'Sent. The team will check your pickup point.',
    denied: 'Allow this page to use your location, then try again.',
    imprecise: 'Your phone gave only a rough position. Turn on precise location, then try again.',
    failed: 'Your position could not be sent. Try again, or call.',
  },
  loading: 'Loading your ride…',
  offline: 'No connection. Trying again…',
  expired: 'This link is no longer active',
};

export type Texts = typeof en;

const es: Texts = {
  title: 'Tu taxi',
  otherLanguage: 'English',
  headline: {
    received: 'Estamos buscándote un taxi',
    accepted: 'Tu taxi está confirmado',
    assigned: 'Ya tienes conductor',
    en_route: 'Tu taxi está en camino',
    on_site: 'Tu taxi ya está aquí',
    passenger_on_board: 'De camino a tu destino',
    completed: 'Has llegado',
    rejected: 'Este taxi no puede acudir',
    cancelled: 'Este viaje se ha cancelado',
  },
  lookForPlate: 'Busca la matrícula que ves abajo.',
  thanks: 'Gracias por viajar con nosotros.',
  callForAnother: 'Si aún necesitas un taxi, llama a quien te envió este enlace.',
  arrives: 'Hora de llegada',
  expectedAt: 'Va con retraso. Hora prevista',
  bookedFor: 'Hora reservada',
  inMinutes: (minutes) => `en ${minutes} min`,
  arrivesAbout: 'Llega hacia las',
  awayByRoad: (distance) => `A ${distance} por carretera`,
  away: (distance) => `A ${distance} en línea recta`,
  lastSeen: (minutes) => `Posición de hace ${minutes} min`,
  driver: 'Al volante',
  vehicle: 'Vehículo',
  pickup: 'Recogida',
  destination: 'Destino',
  taxi: 'Taxi',
  map: 'Mapa de tu viaje',
  call: 'Llamar',
  sendPosition: 'Enviar mi ubicación exacta',
  sending: {
    locating: 'Buscando dónde estás…',
    sent: 'Enviada. Revisaremos tu punto de recogida.',
    denied: 'Permite que esta página use tu ubicación y vuelve a intentarlo.',
    imprecise:
      'Tu móvil solo ha dado una ubicación aproximada. Activa la ubicación exacta y vuelve a intentarlo.',
    failed: 'No se ha podido enviar tu ubicación. Inténtalo de nuevo o llama.',
  },
  loading: 'Cargando tu viaje…',
  offline: 'Sin conexión. Reintentando…',
  expired: 'Este enlace ya no está activo',
};

export const TEXTS: Record<Language, Texts> = { en, es };

/** Whoever reads Catalan, Galician or Basque is better served in Spanish than in English. */
export function preferredLanguage(tags: readonly string[]): Language {
  const known = tags.find((tag) => /^(en|es|ca|gl|eu)\b/i.test(tag));
  return known && !/^en/i.test(known) ? 'es' : 'en';
}
