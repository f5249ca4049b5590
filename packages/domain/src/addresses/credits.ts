/** Where the starter places come from. Their licences ask that the app says so. */
export const STARTER_DATA_CREDITS = [
  { covers: 'towns', source: 'GeoNames', licence: 'CC BY 4.0', site: 'geonames.org' },
  {
    covers: 'municipalities',
    source: 'Instituto Geográfico Nacional',
    licence: 'CC BY 4.0',
    site: 'ign.es',
  },
  { covers: 'airports', source: 'OurAirports', licence: null, site: 'ourairports.com' },
] as const;
