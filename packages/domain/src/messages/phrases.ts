import type { Language } from '../common/fields';
import type { JobStatus } from '../jobs/status';

const PHRASES: (Record<Language, string> & { during?: JobStatus[] })[] = [
  { en: 'Understood', es: 'Entendido' },
  { en: 'Yes', es: 'Sí' },
  { en: 'No', es: 'No' },
  { en: 'Call me', es: 'Llámame' },
  { en: 'Leaving shortly', es: 'Salgo enseguida', during: ['assigned'] },
  { en: 'There in 5 min', es: 'Llego en 5 min', during: ['en_route'] },
  { en: 'Heavy traffic', es: 'Mucho tráfico', during: ['en_route', 'passenger_on_board'] },
  { en: 'Can’t see them', es: 'No veo al cliente', during: ['on_site'] },
  { en: 'Waiting for the tow', es: 'Espero a la grúa', during: ['on_site'] },
];

/** A driver's answers that take one tap, chosen for where the ride has got to. */
export const phrasesFor = (status: JobStatus, language: Language): string[] =>
  PHRASES.filter(({ during }) => during?.includes(status) ?? true).map((phrase) => phrase[language]);
