import * as en from './en';
import * as es from './es';

export const catalogues = { en: { ...en }, es: { ...es } };
