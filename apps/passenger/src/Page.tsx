import { useEffect, useState } from 'preact/hooks';
import { Ended } from './Ended';
import { Ride } from './Ride';
import { preferredLanguage, TEXTS } from './texts';
import { useRide } from './useRide';

export function Page() {
  const [language, setLanguage] = useState(() => preferredLanguage(navigator.languages));
  const { view, link } = useRide();
  const texts = TEXTS[language];
  const other = language === 'en' ? 'es' : 'en';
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
        <button lang={other} onClick={() => setLanguage(other)}>
          {texts.otherLanguage}
        </button>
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
