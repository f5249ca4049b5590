import { useLayoutEffect } from 'react';
import { Platform } from 'react-native';
import { getLocales } from 'react-native-localize';
import { i18n, type Language } from '@/i18n';
import { useSession } from '@/sync/session/hooks';
import { usePreferences } from '@/ui/theme/preferences';

/** Someone whose phone is in Catalan, Galician or Basque reads Spanish more readily than English. */
const LANGUAGE_FOR: Record<string, Language> = { en: 'en', es: 'es', ca: 'es', gl: 'es', eu: 'es' };

function deviceLanguage() {
  return (
    getLocales()
      .map(({ languageCode }) => LANGUAGE_FOR[languageCode])
      .find(Boolean) ?? 'en'
  );
}

/** Shows the app in the account's language, or before sign-in in the one chosen here, or else the device's. */
export function useAppLanguage() {
  const { me } = useSession();
  const chosen = usePreferences((preferences) => preferences.language);
  const language = me?.language ?? chosen ?? deviceLanguage();

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);
}
