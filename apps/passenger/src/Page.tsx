import {
  PASSENGER_LANGUAGES,
  type PassengerLanguage,
  preferredLanguage,
} from '@taxi/domain/tracking/languages';
import { useEffect, useState } from 'preact/hooks';
import { Ended } from './Ended';
import { Ride } from './Ride';
import { loadTexts, TEXTS } from './texts';
import { useRide } from './useRide';

export function Page({ firstLanguage }: { firstLanguage: PassengerLanguage }) {
  const [language, setLanguage] = useState(firstLanguage);
  const { view, link } = useRide();
  const texts = TEXTS[language];
  const title = view ? texts.headline[view.status] : texts.title;

  useEffect(() => {
    document.documentElement.lang = language;
    document.title = title;
  }, [language, title]);

  return (
    <>
      <header>
        <span className="chequer" />
        <strong>{texts.title}</strong>
        <select
          aria-label={texts.language}
          value={language}
          onChange={({ currentTarget }) =>
            loadTexts(preferredLanguage([currentTarget.value])).then(setLanguage)
          }
        >
          {Object.entries(PASSENGER_LANGUAGES).map(([code, name]) => (
            <option key={code} value={code} lang={code}>
              {name}
            </option>
          ))}
        </select>
      </header>
      {link === 'offline' && (
        <p className="offline" role="alert">
          {texts.offline}
        </p>
      )}
      {view &&
        ('pickup' in view ? (
          <Ride view={view} language={language} />
        ) : (
          <Ended view={view} language={language} />
        ))}
      {!view && (
        <main className="notice" aria-live="polite">
          <span className="chequer" />
          <h1>{link === 'expired' ? texts.expired : texts.loading}</h1>
          {link === 'expired' && <p>{texts.callForAnother}</p>}
        </main>
      )}
    </>
  );
}
