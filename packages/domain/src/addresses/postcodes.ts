import { postcodeText } from './entry';

/** In the order of the first two digits of their postcodes. */
const PROVINCIAL_CAPITALS =
  `Vitoria-Gasteiz, Albacete, Alicante, Almería, Ávila, Badajoz, Palma, Barcelona, Burgos,
  Cáceres, Cádiz, Castelló de la Plana, Ciudad Real, Córdoba, A Coruña, Cuenca, Girona, Granada, Guadalajara,
  San Sebastián, Huelva, Huesca, Jaén, León, Lleida, Logroño, Lugo, Madrid, Málaga, Murcia, Pamplona, Ourense, Oviedo,
  Palencia, Las Palmas de Gran Canaria, Pontevedra, Salamanca, Santa Cruz de Tenerife, Santander, Segovia, Sevilla,
  Soria, Tarragona, Teruel, Toledo, Valencia, Valladolid, Bilbao, Zamora, Zaragoza, Ceuta, Melilla`.split(
    /,\s+/,
  );

/** What a postcode says by itself: its province, and by a third digit of 0 that it is the capital's own. */
export function capitalOf(postcode: number): { name: string; isItsOwn: boolean } | undefined {
  const name = PROVINCIAL_CAPITALS[Math.floor(postcode / 1000) - 1];
  return name ? { name, isItsOwn: postcodeText(postcode)[2] === '0' } : undefined;
}
