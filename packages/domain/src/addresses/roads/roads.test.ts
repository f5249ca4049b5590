import { expect, test } from 'vitest';
import { Gazetteer } from '../gazetteer';
import { MAX_GAP_KM } from './roads';

/** Roads that run due north, a degree to 120 kilometres. */
const latAt = (km: number) => 37 + km / 120;
const gazetteer = new Gazetteer();
const addRoad = (name: string, numbers: number[], lats = numbers.map(latAt)) =>
  gazetteer.add({
    kind: 'road',
    name,
    town: '',
    lat: 37,
    lng: -3,
    marks: { numbers, lats, lngs: numbers.map(() => -3) },
  });
addRoad('A-6', [40, 50, 50 + MAX_GAP_KM + 20]);
addRoad('M-30', [10, 14]);
addRoad('N-2', [10, 14]);
addRoad('A-1', [10, 20]);
addRoad('AP-9', [10, 14]);
addRoad('A-4', [10, 12, 14], [latAt(10), 43, latAt(14)]);
gazetteer.add({ kind: 'street', name: 'Autovía A-6', town: 'Madrid', lat: 40.4, lng: -3.7 });
gazetteer.add({ kind: 'street', name: 'Calle de Ejemplo', town: 'Madrid', lat: 40.4, lng: -3.7 });

test.each([
  ['A6 pk 47,5', 'A-6', 47.5],
  ['AUTOVIA A-6 KM. 47,500', 'A-6', 47.5],
  ['a 6, p.k. 47+500, sentido Madrid', 'A-6', 47.5],
  ['E-70/A-6 km 41', 'A-6', 41],
  ['kilómetro 47.5 de la A-6', 'A-6', 47.5],
  ['M-30 km 12', 'M-30', 12],
  ['m30 12', 'M-30', 12],
  ['M-30, 12 km', 'M-30', 12],
  ['N-II km 12', 'N-2', 12],
  ['carretera nacional 2 km 12', 'N-2', 12],
  ['M-30 km 15', 'M-30', 15],
  ['A-9 km 12', 'AP-9', 12],
  ['N-VI km 45', 'A-6', 45],
  ['M30 salida 12', 'M-30', 12],
  ['salida nº 42 de la A-6', 'A-6', 42],
  ['km 45 de la carretera de La Coruña', 'A-6', 45],
  ['Ctra. de Burgos, km 12, sentido Madrid', 'A-1', 12],
])('%s', (query, road, km) => {
  expect(gazetteer.search(query)).toMatchObject([
    {
      id: `road/${road}/${km}`,
      label: `${road} km ${km}`,
      lat: expect.closeTo(latAt(km), 5),
      lng: -3,
      precision: 'kilometre',
      guess: false,
    },
  ]);
});

test('a point that cannot lie on the road is stepped over', () => {
  expect(gazetteer.search('A-4 km 11')[0]?.lat).toBeCloseTo(latAt(11), 5);
});

test.each([
  ['across a long gap', 'A-6 km 70'],
  ['far past the last point', 'M-30 km 30'],
  ['on an unknown road', 'A-99 km 12'],
  ['on a road named like a street', 'Carretera de Ejemplo km 12'],
  ["on another city's road to the same place", 'Carretera de Burgos km 12, Logroño'],
  ["on a region's road that ends like a known one", 'EX-A1 km 16'],
])('a kilometre is refused %s', (_, query) => expect(gazetteer.search(query)).toEqual([]));

test.each([
  ['A-6 km 47 sentido Madrid, arcén derecho', 'A-6 km 47, sentido Madrid, arcén derecho'],
  ['en la autovía A6, pk 47, a 200 m de la gasolinera', 'A-6 km 47, a 200 m de la gasolinera'],
  ['Ctra. de Burgos, km 12, sentido Madrid', 'A-1 km 12, sentido Madrid'],
  ['kilómetro 47 de la A-6', undefined],
])('the other words of "%s" reach the driver', (query, address) => {
  expect(gazetteer.search(query)[0]?.address).toBe(address);
});

test('a position on a road is labelled with its kilometre', () => {
  addRoad('N-401', [100, 101, 102]);
  expect(gazetteer.search(`${latAt(100.5).toFixed(5)}, -3.00050`)[0]?.label).toMatch(/^N-401 km 100.5 \(/);
});

test("a toll road's exit is found by its own number, and its kilometre is only a guess", () => {
  addRoad('AP-8', [30, 40]);
  const exits = { numbers: [4, 4], letters: ['a', 'b'], lats: [38, 38.1], lngs: [-3, -3] };
  gazetteer.add({ kind: 'road', name: 'AP-8', town: '', lat: 38, lng: -3, exits });
  expect(gazetteer.search('AP8 salida 4B')).toMatchObject([
    { label: 'AP-8 salida 4B', lat: 38.1, guess: false },
  ]);
  expect(gazetteer.search('AP-8 salida 35')).toMatchObject([{ label: 'AP-8 km 35', guess: true }]);
});

test('a toll road with a count of its own is only a guess for the motorway of its number', () => {
  addRoad('A-2', [500, 510]);
  addRoad('AP-2', [145, 155]);
  expect(gazetteer.search('A-2 km 150')).toMatchObject([{ label: 'AP-2 km 150', guess: true }]);
});

test('of two roads with one code, a typed town or the area chooses, and otherwise neither is sure', () => {
  const both = new Gazetteer();
  for (const [name, lat] of [
    ['Sur', 37],
    ['Norte', 42],
  ] as const) {
    const marks = { numbers: [10, 12], lats: [lat, lat + 0.01], lngs: [-3, -3] };
    both.add({ kind: 'road', name: 'A-123', town: '', lat, lng: -3, namesake: lat, marks });
    both.add({ kind: 'town', name: `Villa${name}`, town: `Villa${name}`, lat, lng: -3 });
  }
  expect(both.search('A-123 km 10').map(({ guess }) => guess)).toEqual([true, true]);
  expect(both.search('A-123 km 10, Villanorte')[0]).toMatchObject({ lat: 42, guess: false });
  expect(both.search('A-123 km 10', { lat: 37.1, lng: -3 })[0]).toMatchObject({ lat: 37, guess: false });
  expect(both.search('A-123 km 10 sentido Villanorte')[0]?.guess).toBe(true);
});

test('a kilometre with a point for its thousands is not taken for the start of the road', () => {
  addRoad('N-340', [0, 1, 2, 1149, 1150, 1151]);
  expect(gazetteer.search('N-340 km 1.150')).toMatchObject([
    { id: 'road/N-340/1150', guess: true },
    { id: 'road/N-340/1.15', guess: true },
  ]);
  expect(gazetteer.search('N-340 km 1,150')).toMatchObject([{ id: 'road/N-340/1.15', guess: false }]);
});
