import fc from 'fast-check';
import { describe, expect, onTestFinished, test } from 'vitest';
import { postcodeEntry, postcodeText, type AddressEntry } from './entry';
import { Gazetteer } from './gazetteer';
import { savedPlaceMatcher } from './saved-places';
import { starterEntries } from './starter';
import { MAX_SUGGESTIONS, needsPinConfirmation, Suggestion } from './suggestion';

const TOWNS = {
  Madrid: { lat: 40.42, lng: -3.7, postcode: 28001 },
  Getafe: { lat: 40.3, lng: -3.73, postcode: 28901 },
  Sevilla: { lat: 37.39, lng: -5.98, postcode: 41001 },
  Huelva: { lat: 37.26, lng: -6.94, postcode: 21001 },
};

function street(name: string, town: keyof typeof TOWNS, numbers: number[]): AddressEntry {
  const { lat, lng, postcode } = TOWNS[town];
  const marks = { numbers, lats: numbers.map(() => lat), lngs: numbers.map((number) => lng + number / 1e4) };
  return { kind: 'street', name, town, lat, lng, postcode, marks };
}

const gazetteer = new Gazetteer();
for (const entry of [
  ...starterEntries(),
  street('Calle Ejemplo', 'Madrid', [1, 5, 9]),
  street('Plaza Ejemplo', 'Madrid', [2]),
  street('Calle de Goya', 'Madrid', [46, 48]),
  street('Calle 28 de Febrero', 'Madrid', [3, 28]),
  street('Avenida del General Villalobos', 'Madrid', [7]),
  street('Calle de Hermenegildo Jiménez', 'Madrid', [4]),
  street('Calle de Alfonso XII', 'Madrid', [30]),
  street("Calle de O'Donnell", 'Madrid', [10]),
  street('Calle Entre Arroyos', 'Madrid', [6]),
  street('Calle de la Cuesta', 'Madrid', [5]),
  street('Galería Ejemplo', 'Madrid', [14]),
  street('Avenida del Almendro', 'Madrid', [3, 7]),
  street('Calle del Almendro', 'Getafe', [3, 9]),
  street('Calle Madrid', 'Getafe', [20]),
  street('Avenida del Doctor García Tapia', 'Madrid', [8]),
  street('Calle del Doctor', 'Getafe', [2]),
  street('Calle del Naranjo', 'Sevilla', [1, 7]),
  street('Calle del Naranjo', 'Huelva', [3]),
  street('Calle del Naranjo', 'Getafe', [3]),
]) {
  gazetteer.add(entry);
}
const first = (query: string, area?: { lat: number; lng: number }) => gazetteer.search(query, area)[0];

function withEntries(entries: AddressEntry[]) {
  for (const entry of entries) gazetteer.add(entry);
  onTestFinished(() => entries.forEach((entry) => gazetteer.remove(entry)));
}

describe('a listed door comes first', () => {
  const spellings = {
    'Calle Ejemplo 5, 28001 Madrid': [
      'Calle Ejemplo 5',
      'C/ Ejemplo 5, 6ª planta',
      'ejemplo 5 madrid',
      'CL EJEMPLO, Nº 5',
      'c/ejemplo nº5-7',
      '5 Ejemplo',
      '5, calle Ejemplo, Madrid',
      'Madrid, Ejemplo 5',
      'Calle Ejemplo 5, 28001 Madrid, Spain',
      'Ejemplo 5 3º B, C.P. 28001',
      'Ejemplo 5 (frente al metro Goya)',
      'Ejemplo 5 esquina Goya 48',
      'CL EJEMPLO, 5 C/V TOLEDO, 3',
      'Ejemplo, 5 L-1 C-9',
      'Hotel Central, calle Ejemplo 5',
      'Carrer Ejemplo 5',
      'Clale Ejemplo 5',
      'Calle Ejmeplo 5',
      'calle egemplo 5',
    ],
    'Calle de Goya 48, 28001 Madrid': [
      'de Goya, 48',
      'Calle dw Goya 48',
      'Callede Goya 48',
      'golla 48',
      'goya 48 ma',
    ],
    'Calle 28 de Febrero 3, 28001 Madrid': [
      'Calle 28 de Febrero 3',
      '28 de febrero 3',
      '3 Calle 28 de Febrero',
    ],
    'Avenida del General Villalobos 7, 28001 Madrid': [
      'Avda. Gral. Villalobos 7',
      'Avnda General Villalobos 7',
      'abenida jeneral biyalovos 7',
      'villalobos 7',
      'General Villa lobos 7',
    ],
    'Calle de Hermenegildo Jiménez 4, 28001 Madrid': ['ermenejildo gimenez 4', 'Hermenegildo Jmnez 4'],
    'Calle de Alfonso XII 30, 28001 Madrid': ['alfonso 12 30', 'Alfonso doce, 30'],
    "Calle de O'Donnell 10, 28001 Madrid": ['odonnell 10', 'O Donnell 10'],
    'Calle Entre Arroyos 6, 28001 Madrid': ['Calle Entre Arroyos 6', 'entre arroyos 6'],
    'Calle de la Cuesta 5, 28001 Madrid': ['calle de la cuesta 5', 'cuesta 5'],
    'Calle Madrid 20, 28901 Getafe': ['calle madrid 20 getafe', 'Madrid 20, Getafe (Madrid)'],
    'Galería Ejemplo 14, 28001 Madrid': ['ejemplo 14'],
    'Plaza Ejemplo 2, 28001 Madrid': ['Pza. Ejemplo 2', 'ejemplo 2'],
  };
  const cases = Object.entries(spellings).flatMap(([label, queries]) =>
    queries.map((query) => [query, label]),
  );
  test.each(cases)('%s', (query, label) => {
    expect(first(query)).toMatchObject({ label, precision: 'door', guess: false });
  });
});

test.each(['hermen', 'Calle de Hermenegildo Ji', 'calle ermeneji', 'calle hermneegil'])(
  'suggests while "%s" is being typed',
  (query) => expect(first(query)?.label).toBe('Calle de Hermenegildo Jiménez, 28001 Madrid'),
);

test('the word after a title is part of the name, even if a town begins like it', () => {
  expect(first('Avenida Doctor Gar', TOWNS.Getafe)?.label).toMatch(/^Avenida del Doctor García Tapia/);
});

describe('among equal names', () => {
  test("the organisation's own area wins, even with the door unlisted there", () => {
    expect(first('naranjo 3', TOWNS.Sevilla)?.label).toBe('Calle del Naranjo 3, 41001 Sevilla');
    expect(first('naranjo 3', TOWNS.Huelva)?.label).toBe('Calle del Naranjo 3, 21001 Huelva');
  });

  test('then a town near that area, and with no area the larger town', () => {
    expect(first('naranjo 3', TOWNS.Madrid)?.label).toBe('Calle del Naranjo 3, 28901 Getafe');
    expect(first('naranjo 3')?.label).toBe('Calle del Naranjo 3, 41001 Sevilla');
  });

  test("`calle` may be the larger town's avenue, unless the Calle lists the door", () => {
    expect(first('calle almendro 7')?.label).toBe('Avenida del Almendro 7, 28001 Madrid');
    expect(first('calle almendro 3')?.label).toBe('Calle del Almendro 3, 28901 Getafe');
  });

  test('a typed town or postcode outweighs both', () => {
    expect(first('naranjo 3 huelva', TOWNS.Sevilla)?.label).toBe('Calle del Naranjo 3, 21001 Huelva');
    expect(first('naranjo 3, 21001', TOWNS.Sevilla)?.label).toBe('Calle del Naranjo 3, 21001 Huelva');
    expect(first('naranjo 70, 21001')?.label).toBe('Calle del Naranjo 70, 21001 Huelva');
    expect(first('naranjo 7, 21001')?.label).toBe('Calle del Naranjo 7, 21001 Huelva');
  });
});

test.each([
  ['Calle Ejemplo 7', 'Calle Ejemplo 7, 28001 Madrid', 'interpolated'],
  ['Calle Ejemplo 900', 'Calle Ejemplo 900, 28001 Madrid', 'street'],
  ['Calle Ejemplo, 900', 'Calle Ejemplo 900, 28001 Madrid', 'street'],
  ['Calle Ejemplo, 7 (antiguo mercado viejo)', 'Calle Ejemplo 7, 28001 Madrid', 'interpolated'],
  ['Calle Ejemplo s/n', 'Calle Ejemplo, 28001 Madrid', 'street'],
  ['Calle Ejemplo 5, Sevilla', 'Sevilla', 'town'],
  ['Calle Ejemplo 5, Getafe (Madrid)', 'Getafe, Madrid', 'town'],
  ['toledo', 'Toledo', 'town'],
  ['Alberite, La Rioja', 'Alberite, La Rioja', 'town'],
  ['Garai, Bizkaia', 'Garai, Bizkaia', 'town'],
  ['chamartin', 'Estación Madrid-Chamartín-Clara Campoamor, Madrid', 'approximate'],
  ['las rozas', 'Las Rozas de Madrid, Madrid', 'town'],
  ['alicante', 'Alacant/Alicante', 'town'],
  ['aeropuerto de barajas', 'Aeropuerto Adolfo Suárez Madrid–Barajas, Madrid', 'place'],
  ['Sevilla airport', 'Aeropuerto Sevilla, Sevilla', 'place'],
  ['estación de atocha', 'Estación Madrid-Puerta de Atocha-Almudena Grandes, Madrid', 'approximate'],
  ['hospital la paz', 'Hospital Universitario La Paz, Madrid', 'approximate'],
  ['barajas t1', 'Aeropuerto de Barajas T1, T2 y T3, Madrid', 'approximate'],
  ['terminal 4 del aeropuerto', 'Aeropuerto de Barajas T4, Madrid', 'approximate'],
  ['metro sol', 'Metro Sol, Madrid', 'approximate'],
])('"%s" is less exact than a door, and says so', (query, label, precision) => {
  const found = first(query)!;
  expect(found).toMatchObject({ label, precision });
  expect(needsPinConfirmation(found.precision)).toBe(true);
});

test("`the airport` is the one in the organisation's area", () => {
  expect(first('aeropuerto', TOWNS.Sevilla)?.label).toBe('Aeropuerto Sevilla, Sevilla');
});

test('a map link that only searches for an address finds the address', () => {
  expect(first('https://www.google.com/maps?q=Calle+Ejemplo+5')?.label).toBe('Calle Ejemplo 5, 28001 Madrid');
});

test.each([
  '',
  ' ',
  '???',
  '5',
  'calle',
  'asdfgh',
  'qwerty 123',
  'zzzz 5',
  'Calle Xqzw 5',
  'hola que tal',
  'no se donde estoy',
  'lorem ipsum dolor',
  'constructor',
])('nonsense finds nothing: "%s"', (query) => expect(gazetteer.search(query)).toEqual([]));

test('any text gives a few well-formed suggestions, none twice', () => {
  const word = fc.constantFrom(
    'calle',
    'de',
    'goya',
    '48',
    'madrid',
    'km',
    'A-6',
    '3º',
    ',',
    '(',
    's/n',
    '28001',
    'nº',
    'b',
  );
  const query = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 60 }),
    fc.array(word, { maxLength: 40 }).map((words) => words.join(' ')),
  );
  fc.assert(
    fc.property(query, (text) => {
      const found = Suggestion.array().max(MAX_SUGGESTIONS).parse(gazetteer.search(text));
      expect(new Set(found.map(({ id }) => id)).size).toBe(found.length);
    }),
    { seed: 4, numRuns: 300 },
  );
});

describe('a guess says that it is one', () => {
  test.each([
    'Belvis de Jarama',
    'Perales del Río',
    'Avenida de Burgos 20',
    'Calle Valencia 12',
    'Hospital General de Segovia',
    'calle nueva segovia',
    'Andorra',
    'Villar',
  ])('nothing is sure for "%s"', (query) => {
    expect(gazetteer.search(query).filter(({ guess }) => !guess)).toEqual([]);
  });

  test('and shows its own name and province, not what was typed', () => {
    expect(first('Perales del Río')).toMatchObject({ label: 'Perales del Alfambra, Teruel', guess: true });
    expect(gazetteer.search('alcala de hen').flatMap(({ address }) => address ?? [])).toEqual([]);
  });

  test('an unknown place gives the town that it ends in', () => {
    expect(first('Hospital General de Segovia')).toMatchObject({
      label: 'Segovia',
      address: 'Hospital General de Segovia',
    });
  });

  test.each([
    ['A-2 km 150 Medinaceli', 'A-2 km 150, Medinaceli, Soria'],
    ['A-2 km 150 Medinaceli sentido Zaragoza', 'A-2 km 150, sentido Zaragoza, Medinaceli, Soria'],
    ['A-15 km 40, cerca de Almazán', 'A-15 km 40, cerca de Almazán, Soria'],
    ['área de servicio de Medinaceli', 'Área de servicio de Medinaceli, Soria'],
  ])('"%s" gives its town as a guess, and keeps the rest', (query, address) => {
    expect(first(query)).toMatchObject({ address, precision: 'town', guess: true });
  });

  test.each(['A-2 sentido Barcelona', 'A-6 km 47 sentido Madrid', 'km 12 de la carretera de Soria'])(
    'the town that a road leads to is not where "%s" is',
    (query) => expect(gazetteer.search(query)).toEqual([]),
  );

  test('a hamlet in a large municipality does not put its namesake city in doubt', () => {
    withEntries([{ kind: 'town', name: 'Soria', town: 'Sevilla', ...TOWNS.Sevilla }]);
    expect(first('Soria')).toMatchObject({ label: 'Soria', guess: false });
  });

  test('a door is in doubt while a namesake street elsewhere lists none', () => {
    withEntries([
      street('Calle del Membrillo', 'Huelva', [12]),
      { kind: 'street', name: 'Calle del Membrillo', town: 'Sevilla', ...TOWNS.Sevilla },
    ]);
    expect(first('calle membrillo 12', TOWNS.Madrid)?.guess).toBe(true);
    expect(first('calle membrillo 12 huelva', TOWNS.Madrid)?.guess).toBe(false);
  });

  test('two branches of a chain are guesses, told apart by their streets', () => {
    const station = { kind: 'place', name: 'Gasolinera Faro', town: 'Huelva' } as const;
    const chain = new Gazetteer();
    chain.add(street('Calle del Naranjo', 'Huelva', [3]));
    chain.add({ ...station, lat: 37.261, lng: -6.94 }, 'place/1');
    chain.add({ ...station, lat: 37.3, lng: -6.94 }, 'place/2');
    expect(chain.search('gasolinera faro, huelva')).toMatchObject([
      { label: 'Gasolinera Faro, Calle del Naranjo, Huelva', guess: true },
      { label: 'Gasolinera Faro, Huelva', guess: true },
    ]);
  });

  test("a town's name alone is not surely the saved place named after it", () => {
    const withSaved = savedPlaceMatcher([
      { id: '1', name: 'Grúas Andorra', address: 'Getafe', ...TOWNS.Getafe },
    ]);
    const best = (query: string) => withSaved(query, gazetteer.search(query))[0];
    expect(best('Andorra')?.guess).toBe(true);
    expect(best('gruas and')).toMatchObject({ id: 'saved/1', guess: false });
  });

  test('a street of the built-in Madrid is a guess for an organisation that works elsewhere', () => {
    expect(first('Calle Mayor 3', TOWNS.Madrid)?.guess).toBe(false);
    expect(first('Calle Mayor 3', TOWNS.Sevilla)?.guess).toBe(true);
    expect(first('Calle Mayor 3, Madrid', TOWNS.Sevilla)?.guess).toBe(false);
  });

  test('a door that two distant towns have needs a town or an area', () => {
    expect(first('naranjo 3')?.guess).toBe(true);
    expect(first('naranjo 3', TOWNS.Huelva)?.guess).toBe(false);
  });

  test.each([
    ['alcala de hen', 'Alcalá de Henares, Madrid'],
    ['segobia', 'Segovia'],
    ['Zaragzoa', 'Zaragoza'],
    ['aeropuerto T4', 'Aeropuerto de Barajas T4, Madrid'],
    ['Andorra la Vella', 'Andorra la Vella, Andorra'],
    ['Toulouse', 'Toulouse, Francia'],
    ['perpignan france', 'Perpiñán, Francia'],
    ['Lisboa', 'Lisboa, Portugal'],
    ['41001', '41001 Sevilla'],
  ])('"%s" is sure', (query, label) => {
    expect(first(query)).toMatchObject({ label, guess: false });
    expect(first(query)?.address).toBeUndefined();
  });
});

test.each([
  ['Ejemplo 5, portal 2, 3º B', 'Calle Ejemplo 5, portal 2, 3º B, 28001 Madrid'],
  ['C/ Ejemplo nº 5, 6ª planta, 28001 Madrid, España', 'Calle Ejemplo 5, 6ª planta, 28001 Madrid'],
  [
    'Hotel Central, calle Ejemplo 5 (frente al metro)',
    'Calle Ejemplo 5, Hotel Central, frente al metro, 28001 Madrid',
  ],
  ['ejemplo 5 sentido Getafe', 'Calle Ejemplo 5, sentido Getafe, 28001 Madrid'],
  ['Ejemplo 5, 1º A', 'Calle Ejemplo 5, 1º A, 28001 Madrid'],
  ['calle Real 5 segovia', 'Calle Real 5, Segovia'],
  ['Taller Pepe, Getafe', 'Taller Pepe, Getafe, Madrid'],
  ['Calle Real 5, 41001', 'Calle Real 5, 41001 Sevilla'],
  ['Madrid 20, Getafe (Madrid)', undefined],
  ['CL EJEMPLO, Nº 5, C.P. 28001', undefined],
])('the other words of "%s" reach the driver', (query, address) => {
  expect(first(query)?.guess).toBe(false);
  expect(first(query)?.address).toBe(address);
});

test("a postcode is where it was imported, or else a guess at its province's capital", () => {
  expect(first('40297')).toMatchObject({ label: 'Segovia', guess: true });
  gazetteer.add(postcodeEntry(40297, { town: 'Cuéllar', lat: 41.4, lng: -4.3 }));
  expect(first('C.P. 40297')).toMatchObject({ label: '40297 Cuéllar', lat: 41.4, guess: false });
});

test("every province's capital is found by its first postcode", () => {
  const found = Array.from({ length: 52 }, (_, at) => first(postcodeText((at + 1) * 1000 + 1))!);
  expect(new Set(found.map(({ lat }) => lat)).size).toBe(52);
  expect(found.map(({ label }) => label).filter((label) => /Francia|Portugal/.test(label))).toEqual([]);
});

test('a removed entry is found no more', () => {
  const entry = street('Calle Efímera', 'Madrid', [1]);
  gazetteer.add(entry);
  gazetteer.add({ ...entry, aliases: ['Calle Pasajera'] });
  expect(first('pasajera 1')?.precision).toBe('door');
  gazetteer.remove(entry);
  expect([first('efimera 1'), first('pasajera 1')]).toEqual([undefined, undefined]);
});
