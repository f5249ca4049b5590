import type { PassengerLanguage } from '@taxi/domain/tracking/languages';
import { de } from './de';
import { en, type Texts } from './en';
import { es } from './es';
import { fr } from './fr';
import { pt } from './pt';

export type { Texts };
export const TEXTS: Record<PassengerLanguage, Texts> = { en, es, fr, de, pt };
