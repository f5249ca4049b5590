import type { map as english } from '../en/map';
import type { Translation } from '../translation';

export const map: Translation<typeof english> = {
  title: 'Mapa en directo',
  fleetMap: 'Mapa de los conductores de servicio',
  onDuty_one: '{{count}} conductor de servicio',
  onDuty_other: '{{count}} conductores de servicio',
  find: 'Buscar un conductor',
  showOnly: 'Ver solo',
  nobodyMatches: 'Ningún conductor de servicio coincide.',
  openJob: 'Abrir el servicio de {{name}}',
  withoutPosition: 'Sin posición: {{count}}',
  whyNoPosition: 'Entre servicios, los conductores solo comparten su posición si quieren.',
  state: {
    free: 'Libre',
    assigned: 'Asignado',
    en_route: 'En camino',
    on_site: 'En la recogida',
    passenger_on_board: 'Con pasajero',
  },
  empty: {
    title: 'No hay nadie de servicio',
    message: 'Los conductores aparecen aquí cuando se ponen de servicio en su aplicación.',
  },
  loading: 'Cargando el mapa',
  outlineCredit: '© IGN · Natural Earth · Vías aproximadas',
  pickerHint: 'Acerca el mapa y toca de nuevo para afinar. © IGN · GeoNames',
  zoomIn: 'Acercar',
  zoomOut: 'Alejar',
  showAll: 'Encuadrar todo',
  showList: 'Ver como lista',
  showMap: 'Ver el mapa',
  unavailable: 'El mapa no está disponible.',
  zoomHint: 'Mantén {{key}} y usa la rueda para acercar',
  panHint: 'Usa dos dedos para mover el mapa',
};
