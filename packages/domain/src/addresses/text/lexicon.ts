const setOf = (words: string) => new Set(words.trim().split(/\s+/));

function meanings(spellingsByWord: Record<string, string>): Map<string, string> {
  return new Map(
    Object.entries(spellingsByWord).flatMap(([word, spellings]) =>
      spellings.split(' ').map((spelling): [string, string] => [spelling, word]),
    ),
  );
}

export const STREET_TYPES = setOf(`
  calle avenida paseo plaza carretera camino glorieta travesia pasaje ronda callejon autovia autopista
  urbanizacion cuesta costanilla bulevar canada colonia vereda senda poligono plazuela carrera via rambla
  pasadizo rotonda particular galeria`);

export const SQUARE_TYPES = setOf('plaza plazuela glorieta rotonda');

/** Short forms that are a street type only at the start of a name. */
export const LEADING_ABBREVIATIONS = meanings({
  calle: 'c cl ca cll clle rua rue',
  avenida: 'av avd avn',
  paseo: 'p po ps pas pg',
  plaza: 'pl pz',
  carretera: 'cr ct carr',
  camino: 'co cm cno cam',
  glorieta: 'gl gt',
  travesia: 'tr tv',
  pasaje: 'pj',
  ronda: 'rd',
  callejon: 'cj',
  autovia: 'au',
  bulevar: 'bv',
  colonia: 'col',
  poligono: 'pol',
  hospital: 'h',
});

/** Abbreviations, and the words of Spain's other languages and of English, wherever they stand. */
export const SYNONYMS = meanings({
  calle: 'carrer kalea street',
  avenida: 'avda avinguda etorbidea avenue',
  paseo: 'pso passeig',
  plaza: 'pza plza plz placa praza square',
  carretera: 'ctra crta',
  camino: 'cmno cami',
  glorieta: 'gta',
  travesia: 'trav trva travessia travessera',
  pasaje: 'pje psje passatge',
  ronda: 'rda',
  callejon: 'cjon',
  bulevar: 'blvd boulevard',
  rambla: 'rbla',
  urbanizacion: 'urb',
  poligono: 'polig',
  aeropuerto: 'airport aeroport aeroporto aerop',
  estacion: 'station estacio',
  hospital: 'hosp',
  aparcamiento: 'parking',
  universitario: 'universitaria',
  internacional: 'international',
  doctor: 'dr',
  doctora: 'dra',
  general: 'gral',
  santa: 'sta',
  santo: 'sto',
  nuestra: 'ntra nstra',
  senora: 'sra',
  hermanos: 'hnos',
  francisco: 'fco',
  frontera: 'fra ftra',
  puente: 'pte',
  puerta: 'pta',
  puerto: 'pto',
});

export const PARTICLES = setOf('de del la las los el a al y e o i d l en dels les els da do das the of');

/** Words that people add to a name or leave out of it without meaning another place. */
export const TITLES = setOf(`
  don dona doctor doctora general san santa santo sant nuestra senora padre madre fray sor marques marquesa
  conde condesa duque duquesa poeta pintor maestro alcalde presidente profesor capitan comandante teniente`);

/** Words that say what kind of place it is. */
export const DESCRIPTORS = setOf(`
  aeropuerto estacion hospital metro tren renfe ave cercanias universitario internacional clinica
  aparcamiento urgencias`);

/** What callers are at, often with no more said than its town. */
export const BUSINESSES = setOf(
  'hotel hostal parador taller talleres gasolinera restaurante bar camping concesionario',
);

/** What follows one of these describes the surroundings, not the address. */
export const ASIDES = setOf(`
  esquina esq cv junto frente fte enfrente interseccion cruce con entre semiesquina chaflan`);

/** A number after one of these is not the door. */
export const UNITS = setOf(`
  piso planta local bloque escalera esc nave oficina dcha izda izq apto km kilometro pk sentido`);

/** Parts of a floor that are also words of street names. */
export const FLOOR_WORDS = setOf('bajo puerta derecha izquierda atico');

export const NUMBER_SIGNS = setOf('n no num nro numero portal');

export const COUNTRY_NAMES = setOf('espana spain espanya es');

/** The neighbours, under the names that stand in for their towns' provinces. */
export const FOREIGN_COUNTRIES = meanings({ francia: 'francia france', portugal: 'portugal' });

const ROMAN = 'i ii iii iv v vi vii viii ix x xi xii xiii xiv xv xvi xvii xviii xix xx xxi xxii xxiii';
const CARDINAL = 'uno dos tres cuatro cinco seis siete ocho nueve diez once doce trece catorce quince';
const ORDINAL = 'primero segundo tercero cuarto quinto sexto septimo octavo noveno decimo';

/** `Alfonso XII`, `Alfonso doce` and `Alfonso 12` are one name. */
export const NUMERALS = new Map(
  [ROMAN, CARDINAL, ORDINAL].flatMap((series) =>
    series.split(' ').map((numeral, index): [string, string] => [numeral, String(index + 1)]),
  ),
);
