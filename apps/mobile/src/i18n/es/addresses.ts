import type { addresses as english } from '../en/addresses';
import type { Translation } from '../translation';

export const addresses: Translation<typeof english> = {
  placeholder: 'Calle, carretera y km, lugar o enlace',
  suggestions: 'Sugerencias',
  recent: 'Lugares recientes',
  searching: 'Buscando…',
  notFound: 'No se encuentra ese lugar.',
  unavailable: 'Ahora no se pueden buscar direcciones.',
  shortLink: 'Este enlace no contiene la posición. Ábrelo y copia la dirección completa del navegador.',
  fromDevice: 'De las direcciones guardadas en este dispositivo.',
  placeByHand: 'Marcar en el mapa',
  precision: {
    door: 'Portal exacto',
    coordinates: 'Posición exacta',
    interpolated: 'Estimado por los portales cercanos',
    corner: 'En el cruce de las dos calles',
    kilometre: 'Estimado sobre la carretera',
    place: 'El lugar, no su entrada',
    approximate: 'Posición aproximada',
    street: 'Solo la calle, sin portal',
    town: 'Solo el centro de la población',
  },
  credits: {
    title: 'Datos de direcciones',
    towns: 'Poblaciones',
    municipalities: 'Municipios',
    airports: 'Aeropuertos',
    imported: 'Calles y carreteras',
    publicDomain: 'dominio público',
  },
};
