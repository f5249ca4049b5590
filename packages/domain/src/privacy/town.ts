import { ERASED } from './erased';

const AFTER_POSTCODE = /(?:^|[\s,])\d{5}\s+(\p{Lu}[^,\d(]*)/u;
const TOWN_NAME = /^\p{Lu}[\p{L}\p{M}'’/.-]*(?: [\p{L}\p{M}'’/.-]+){0,5}$/u;
const COUNTRY = /^(españa|espana|spain)$/i;
/** How the last part of an address begins when it is a street, a door or a place instead. */
const NOT_A_TOWN =
  /^(c\/|(calle|carrer|rúa|rua|avenida|avda|av|paseo|plaza|pza|camino|carretera|ctra|autovía|autopista|ronda|travesía|glorieta|gran vía|urbanización|urb|polígono|edificio|bloque|portal|puerta|piso|planta|bajo|ático|chalet|casa|hotel|hostal|hospital|taller|talleres|gasolinera|parking|salida|sentido|junto|frente)(?!\p{L}))/iu;

/** The town of a typed address. What might say more than a town gives nothing. */
export function townOf(address: string): string {
  const [, ...parts] = address.split(',').map((part) => part.replace(/\(.*/, '').trim());
  const town =
    AFTER_POSTCODE.exec(address)?.[1]?.trim() ?? parts.filter((part) => !COUNTRY.test(part)).at(-1);
  return town && TOWN_NAME.test(town) && !NOT_A_TOWN.test(town) ? town : ERASED;
}
