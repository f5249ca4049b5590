import { useTranslation } from 'react-i18next';
import { createCalendar, type Calendar } from './calendar';
import { i18n } from './index';
import { currentFormats } from './use-format';

const calendarsByLanguage = new Map<string, Calendar>();

function calendarFor(language: string) {
  const calendar =
    calendarsByLanguage.get(language) ?? createCalendar(currentFormats().locale, i18n.getFixedT(language));
  calendarsByLanguage.set(language, calendar);
  return calendar;
}

export const useCalendar = () => calendarFor(useTranslation().i18n.language);

export const currentCalendar = () => calendarFor(i18n.language);
