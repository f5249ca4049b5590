import type { addresses as english } from '../en/addresses';
import type { Translation } from '../translation';

export const addresses: Translation<typeof english> = {
  placeholder: 'Calle, carretera y km, lugar o enlace',
  suggestions: 'Sugerencias',
  recent: 'Lugares recientes',
  searching: 'Buscando…',
  notFound: 'No se encuentra ese lugar.',
  unknownRoadPoint:
    'No se conoce ese punto de la carretera. Pregunta el kilómetro o añade el pueblo más cercano.',
  unavailable: 'Ahora no se pueden buscar direcciones.',
  shortLink:
    'Este enlace no contiene la posición. Pide a quien llama que mantenga pulsado su punto en el mapa y que lea o envíe los dos números que aparecen.',
  guess: 'Dudoso',
  onlyGuesses: 'Ninguno es seguro. Elige uno, añade la población o marca el punto.',
  noMap:
    'Este servidor aún no tiene mapa: conoce poblaciones, pero no calles ni kilómetros. Ejecuta en él: {{command}}',
  copyCommand: 'Copiar el comando',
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
  roughPin: {
    pickup: 'Recogida aproximada: {{how}}',
    dest: 'Destino aproximado: {{how}}',
    kilometre: 'punto estimado sobre la carretera',
    approximate: 'sin punto exacto',
    street: 'solo la calle',
    town: 'solo el centro de la población',
  },
  saved: {
    title: 'Lugares guardados',
    none: 'Guarda una base de grúas o un taller, y toda la oficina lo encontrará por su nombre.',
    add: 'Añadir un lugar',
    edit: 'Editar el lugar',
    name: 'Nombre',
    address: 'Dirección',
    howToPlace: 'Toca la entrada en el mapa.',
    howToMove: 'Los conductores irán a este punto. Toca el mapa para moverlo.',
    mapLabel: 'Mapa. Las flechas lo mueven e Intro marca el punto en el centro.',
    remove: 'Eliminar el lugar',
    removeQuestion: '¿Eliminar {{name}}?',
    removeConsequence: 'Dejará de sugerirse. Los servicios que lo usan no cambian.',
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
