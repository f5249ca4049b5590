import type { PassengerLanguage } from '@taxi/domain/tracking/languages';
import type { EndedView } from '@taxi/domain/tracking/passenger-view';
import { CallButton } from './Ride';
import { TEXTS } from './texts';

export function Ended({ view, language }: { view: EndedView; language: PassengerLanguage }) {
  const { status } = view;
  const texts = TEXTS[language];
  return (
    <main className="notice" aria-live="polite">
      <span className="chequer" />
      <h1>{texts.headline[status]}</h1>
      <p>{status === 'completed' ? texts.thanks : texts.callForAnother}</p>
      <CallButton view={view} texts={texts} />
    </main>
  );
}
