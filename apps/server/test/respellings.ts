import { fold } from '@taxi/domain/addresses/text/spelling';

/** A listed door, as an address file has it. */
export interface ListedDoor {
  street: string;
  number: string;
  postcode: string;
  town: string;
}

export type Random = () => number;
export type Respell = (door: ListedDoor, random: Random) => string;

export function seededRandom(seed: number): Random {
  let state = seed;
  return () => (state = (state * 48271) % 2147483647) / 2147483647;
}

export function pick<Item>(items: readonly Item[], random: Random): Item {
  return items[Math.floor(random() * items.length)] as Item;
}

const ABBREVIATIONS: Record<string, string[]> = {
  Calle: ['C/ ', 'C/', 'c. ', 'CL ', 'Cl. ', 'Cll '],
  Avenida: ['Av. ', 'Avda. ', 'AV ', 'Avd ', 'Avnda. '],
  Plaza: ['Pl. ', 'Pza. ', 'PZ ', 'Plza '],
  Paseo: ['Pº ', 'P.º ', 'PS ', 'Pso. '],
  Carretera: ['Ctra. ', 'CR ', 'Crta '],
  Camino: ['Cmno. ', 'CM ', 'Cº '],
  Glorieta: ['Gta. ', 'Glta '],
  Travesía: ['Trav. ', 'Trv. ', 'TR '],
  Ronda: ['Rda. '],
};
const FLOORS = [', 6ª planta', ', 3º B', ' 2º izda', ', bajo', ', piso 4', ', esc. 2, 1º D', ' local 3'];
const AS_HEARD: [RegExp, string][] = [
  [/v/g, 'b'],
  [/b/g, 'v'],
  [/ll/g, 'y'],
  [/y(?=[aeiou])/g, 'll'],
  [/g(?=[ei])/g, 'j'],
  [/j(?=[ei])/g, 'g'],
  [/(?<!c)h/g, ''],
  [/\b(?=[aeou][a-z]{3})/g, 'h'],
];
const KEYBOARD = 'qwertyuiopasdfghjklzxcvbnm';

const withoutType = (street: string) => street.replace(/^\S+ /, '');
const withoutParticles = (street: string) => street.replace(/ (de|del)( (la|las|los))?(?= )/g, '');

function slip(word: string, random: Random): string {
  const at = Math.floor(random() * (word.length - 1));
  const [before, letter, after] = [word.slice(0, at), word.charAt(at), word.slice(at + 1)];
  const neighbour = KEYBOARD.charAt((KEYBOARD.indexOf(letter) + 1) % KEYBOARD.length);
  const swapped = after.charAt(0) + letter + after.slice(1);
  return before + pick([after, letter + neighbour + after, neighbour + after, swapped], random);
}

/** Ways of writing a door that must find it 99 times in 100. */
export const RESPELLINGS: Record<string, Respell> = {
  'as listed': ({ street, number }) => `${street} ${number}`,
  'type abbreviated': ({ street, number }, random) => {
    const type = street.split(' ')[0] ?? '';
    return `${pick(ABBREVIATIONS[type] ?? [`${type} `], random)}${withoutType(street)}, ${number}`;
  },
  'type left out': ({ street, number }) => `${withoutType(street)}, ${number}`,
  'capitals, no accents': ({ street, number }) => `${fold(street).toUpperCase()} Nº ${number}`,
  'no particles': ({ street, number }) => `${withoutParticles(street)} ${number}`,
  'bare name and town': ({ street, number, town }) =>
    fold(`${withoutType(withoutParticles(street))} ${number} ${town}`),
  'number first': ({ street, number }, random) => `${number}${pick([' ', ', '], random)}${street}`,
  'with a floor': ({ street, number }, random) => `${street} ${number}${pick(FLOORS, random)}`,
  'postcode, town, country': ({ street, number, postcode, town }, random) =>
    `${street}, ${number}, ${postcode} ${town}, ${pick(['España', 'Spain'], random)}`,
};

/** Ways that must find it 95 times in 100. */
export const MISSPELLINGS: Record<string, Respell> = {
  'a slip of the finger': ({ street, number }, random) => {
    const words = fold(street).split(' ');
    const long = words.flatMap((word, at) => (at > 0 && word.length >= 4 ? [at] : []));
    const target = long.length ? pick(long, random) : 0;
    return `${words.map((word, at) => (at === target ? slip(word, random) : word)).join(' ')} ${number}`;
  },
  'as heard': ({ street, number }, random) => {
    const name = fold(street);
    const changes = AS_HEARD.filter(([pattern]) => name.search(pattern) >= 0);
    return `${changes.length ? name.replace(...pick(changes, random)) : name} ${number}`;
  },
};
