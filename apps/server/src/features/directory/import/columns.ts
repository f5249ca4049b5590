import { fold } from '@taxi/domain/addresses/text/spelling';

/** The headings of each column, without case, accents, numbers or small words. Where a file has two, the earlier wins. */
const HEADINGS = {
  name: 'nombre comercial|nombre proveedor|nombre empresa|provider name|company name|nombre|name|nombre apellidos|nombre razon social|razon social|proveedor|provider|empresa|company|colaborador|supplier|taxista|taxi|nom',
  taxId: 'nif|cif|nif cif|cif nif|dni|dni cif|cif dni|tax id|taxid|vat|vat number',
  phone:
    'telefono movil|movil|mobile|mobile phone|telefono|telefonos|telefono h|telefono contacto|tel|telf|tlf|tfno|tlfno|tfn|telefon|phone|phone number|telephone|whatsapp|telefono fijo|fijo',
  email: 'email|e mail|mail|correo|correo electronico|correo e|email contacto|email address|e mail address',
  contactName:
    'contacto|persona contacto|nombre contacto|responsable|titular|contact|contact name|contactname|contact person',
  language: 'idioma|language',
  town: 'base|poblacion base|localidad|poblacion|municipio|ciudad|pueblo|poblacio|town|city|base town|ubicacion|location',
  address: 'direccion|domicilio|address',
  province: 'provincia|prov|province',
  postcode: 'cp|c p|codigo postal|cod postal|postcode|postal code|zip',
  lat: 'latitud|latitude|lat|baselat|base lat',
  lng: 'longitud|longitude|lng|lon|long|baselng|base lng',
  position: 'coordenadas|gps|coordinates|position',
  radiusKm: 'radio|radio accion|radio cobertura|radio actuacion|cobertura|radius|radiuskm',
  seats:
    'plazas|plazas max|max plazas|plazas maximas|pasajeros|pax|capacidad|seats|max seats|passengers|largest car',
  hours: 'horario|horarios|disponibilidad|hours|opening hours',
  equipment: 'equipamiento|extras|equipment',
  wheelchair: 'adaptado|vehiculo adaptado|pmr|adaptado pmr|eurotaxi|silla ruedas|wheelchair',
  child_seat: 'silla infantil|silla bebe|sillita|sri|child seat',
  pet: 'mascotas|mascota|admite mascotas|animales|pet|pets',
  preference: 'preferencia|preferente|preferido|prioridad|preference|preferred|priority',
  paused: 'pausado|pausa|baja|paused',
  active: 'activo|estado|active|status',
  dayRateEur: 'perkm dia|perkm diurno|perkm diurna|perkm laborable|perkm day|day perkm|perkm',
  nightRateEur:
    'perkm noche|perkm nocturno|perkm nocturna|perkm noche festivos|perkm festivo|perkm night|night perkm',
  startEur: 'bajada bandera|bandera|flag fall|start fee',
  minimumEur:
    'minimo|servicio minimo|importe minimo|precio minimo|tarifa minima|carrera minima|minimum|minimum fare',
  waitingRateEur: 'hora espera|precio hora espera|espera hora|espera h|h espera|waiting per hour|waiting h',
};

export type Column = keyof typeof HEADINGS;

const SMALL_WORDS = new Set(['de', 'del', 'en', 'y', 'o', 'n', 'no', 'num', 'numero', 'km', 'kms']);
const KNOWN = new Map(
  Object.entries(HEADINGS).flatMap(([column, headings]) =>
    headings.split('|').map((heading, order) => [heading, { column: column as Column, order }] as const),
  ),
);

/** `€/km`, `Precio por km`, `Tarifa (€/km)`. */
const PER_KM =
  /(?:(?:€|eur|euros|precio|tarifa|price|rate)[ (/]{0,3}){1,2}(?:(?:por|per) )?(?:km|kilometro)\b/;
/** `Km mínimo` is a distance, and must not be taken for the least fare. */
const LEAST_KM = /kms?\W+minim|minim\w+\W+km/;

const keyOf = (heading: string) =>
  (
    fold(heading)
      .replace(PER_KM, ' perkm ')
      .replace(LEAST_KM, 'leastkm')
      .match(/[a-z]+/g) ?? []
  )
    .filter((word) => !SMALL_WORDS.has(word))
    .join(' ');

export interface Header {
  headings: string[];
  places: Partial<Record<Column, number[]>>;
  ignored: string[];
}

/** A row is the header if it names the provider and one more thing, which a title above it does not. */
export function recogniseHeader(headings: string[]): Header | undefined {
  const meanings = headings.map((heading) => KNOWN.get(keyOf(heading)));
  const known = meanings.flatMap((meaning, place) => (meaning ? { ...meaning, place } : []));
  const places: Header['places'] = {};
  for (const { column, place } of known.sort((a, b) => a.order - b.order))
    (places[column] ??= []).push(place);
  if (!places.name || Object.keys(places).length < 2) return undefined;
  return { headings, places, ignored: headings.filter((heading, place) => heading && !meanings[place]) };
}
