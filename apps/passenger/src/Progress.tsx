import type { JobStatus } from '@taxi/domain/jobs/status';
import { clockTime, minutesBetween, otherDay } from './formats';
import type { RideProps } from './ride-props';
import { TEXTS, type Texts } from './texts';

const STEPS: JobStatus[] = ['received', 'accepted', 'assigned', 'en_route', 'on_site', 'passenger_on_board'];
const COUNTDOWN_FROM_MIN = 60;

/** Where the arrival time no longer matters, a sentence takes its place. */
const SENTENCES: Partial<Record<JobStatus, (texts: Texts) => string>> = {
  on_site: (texts) => texts.lookForPlate,
};

function ArrivalTime({ view: { arrival, promisedAt, scheduledAt, now, timeZone }, language }: RideProps) {
  const texts = TEXTS[language];
  const expectedAt = arrival?.at ?? promisedAt;
  const at = expectedAt ?? scheduledAt;
  const minutes = minutesBetween(now, at);
  // A call for now has no time worth showing until one is promised or the taxi sets off.
  if (!expectedAt && minutes <= 0) return null;

  const promiseLabel = minutes < 0 ? texts.expectedAt : texts.arrives;
  const isClose = minutes > 0 && minutes < COUNTDOWN_FROM_MIN;
  const time = clockTime(at, language, timeZone);
  const notes = [
    // A visitor's phone may still be on the clock of home.
    time !== clockTime(at, language) && texts.localTime,
    isClose ? texts.inMinutes(minutes) : otherDay(at, now, language, timeZone),
  ];
  return (
    <p className="arrival">
      <span className="label">
        {arrival ? texts.arrivesAbout : promisedAt ? promiseLabel : texts.bookedFor}
      </span>
      <time dateTime={at}>{time}</time>
      <span>{notes.filter(Boolean).join(' · ')}</span>
    </p>
  );
}

export function Progress({ view, language }: RideProps) {
  const texts = TEXTS[language];
  const reached = STEPS.indexOf(view.status);
  const sentence = SENTENCES[view.status]?.(texts);
  return (
    <section className={`progress ${view.status}`}>
      <h1 aria-live="polite">{texts.headline[view.status]}</h1>
      {sentence && <p>{sentence}</p>}
      {(view.canSendPosition || view.arrival) && <ArrivalTime view={view} language={language} />}
      <div className="steps">
        {STEPS.map((step, index) => (
          <span key={step} className={index <= reached ? 'reached' : undefined} />
        ))}
      </div>
    </section>
  );
}
