import { useEffect, useState } from 'preact/hooks';
import { Answer, GiveUp } from './Answer';
import { CallCompany, Client, Summary } from './Facts';
import { link } from './link';
import { Messages } from './Messages';
import { NameDriver } from './NameDriver';
import { chooseLanguage, useWords } from './words';

type RideCode = typeof import('./ride');

/** The app's queue and rules, fetched as soon as the job is accepted. */
function useRideCode(isWanted: boolean) {
  const [code, setCode] = useState<RideCode | 'failed'>();
  useEffect(() => {
    if (isWanted) import('./ride').then(setCode, () => setCode('failed'));
  }, [isWanted]);
  return code;
}

function Content() {
  const { texts } = useWords();
  const { view, drivenJobId, connection, isWithdrawn } = link.use();
  const ending = connection === 'dead' && texts[isWithdrawn ? 'withdrawn' : 'dead'];
  const code = useRideCode(Boolean(drivenJobId ?? view?.job.acceptedAt));

  if (!view) {
    return (
      <main className="notice" aria-live="polite">
        <span className="chequer" />
        <h1>{ending ? ending.title : texts.loading}</h1>
        {ending && <p>{ending.advice}</p>}
        {drivenJobId && typeof code === 'object' && (
          <>
            <code.Unsent jobId={drivenJobId} />
            {isWithdrawn && <code.LateRide jobId={drivenJobId} />}
          </>
        )}
        <CallCompany />
      </main>
    );
  }
  const { job } = view;
  if (job.driverId && typeof code === 'object') return <code.Ride view={view} />;
  return (
    <main className="job">
      <Summary view={view} />
      <div className="body">
        {job.driverId && !code && <p role="status">{texts.loading}</p>}
        {job.driverId && code === 'failed' && (
          <button className="button primary" onClick={() => location.reload()}>
            {texts.tryAgain}
          </button>
        )}
        {job.status === 'received' && <Answer job={job} />}
        {job.status === 'accepted' && (
          <>
            <NameDriver job={job} />
            <Messages view={view} />
            <Client view={view} />
            <GiveUp job={job} />
          </>
        )}
        <CallCompany />
      </div>
    </main>
  );
}

export function Page() {
  const { texts, language } = useWords();
  const { view, sender, connection } = link.use();
  const other = language === 'en' ? 'es' : 'en';

  useEffect(() => {
    document.documentElement.lang = language;
    document.title = texts.title;
  }, [language, texts]);

  return (
    <>
      <header>
        <span className="chequer" />
        <strong>{sender?.name ?? texts.title}</strong>
        <button lang={other} onClick={() => chooseLanguage(other)}>
          {texts.otherLanguage}
        </button>
      </header>
      {connection === 'offline' && (
        <p className="offline" role="alert">
          {view?.job.driverId ? texts.offlineRide : texts.setback.offline}
        </p>
      )}
      <Content />
    </>
  );
}
