import { openingForm } from '@taxi/client/completion/opening-form';
import { directionsUrl } from '@taxi/client/directions';
import type { Intent } from '@taxi/client/queue/action';
import { withPendingActions } from '@taxi/client/queue/overlay';
import { linkActor } from '@taxi/domain/job-links/reach';
import type { LinkView } from '@taxi/domain/job-links/view';
import { isOpenToDriver } from '@taxi/domain/jobs/actions';
import type { Job } from '@taxi/domain/jobs/model';
import { doubtAboutSettingOff } from '@taxi/domain/jobs/setting-off';
import { isRide, nextStep } from '@taxi/domain/jobs/status';
import { drivingTo, type JobStop, lastStopReached, nextStop } from '@taxi/domain/jobs/stops';
import { useEffect, useState } from 'preact/hooks';
import { GiveUp } from '../Answer';
import { CallCompany, Client, Summary } from '../Facts';
import { Messages } from '../Messages';
import { NameDriver } from '../NameDriver';
import { useWords } from '../words';
import { Completion } from './Completion';
import { clock, queuesOf } from './device';
import { Ended, RouteSheet } from './Ended';
import { Reply } from './Reply';
import { Unsent } from './Unsent';
import { usePosition } from './use-position';
import { useSpareForm } from './use-spare-form';

/** The second half of a double tap must not land on the next step. */
const REST_MS = 1000;

const stopTap = ({ index, lat, lng }: JobStop, undo: boolean): Intent => ({
  kind: 'stop',
  index,
  lat,
  lng,
  undo,
});

function undoing(job: Job): Intent | null {
  const stop = lastStopReached(job);
  if (stop) return stopTap(stop, true);
  return isRide(job.status) ? { kind: 'undo', step: job.status } : null;
}

export function Ride({ view: served }: { view: LinkView }) {
  const { texts, language } = useWords();
  const queues = queuesOf(served.job.id);
  const { actions, form, isLoaded } = queues.state.use();
  const { job } = withPendingActions(served.job, actions, linkActor(served.job, served.job.driverId));
  const view = { ...served, job };
  const { here, isDenied } = usePosition(job);
  const [isResting, setResting] = useState(false);
  const [isRenaming, setRenaming] = useState(false);
  const [isCompleting = form?.isTouched, setCompleting] = useState<boolean>();
  useEffect(() => void scrollTo(0, 0), [job.status, isCompleting]);
  useSpareForm(job);
  if (!isLoaded) return null;

  const step = nextStep(job.status);
  if (!step) return <Ended view={view} isSent={served.job.closedAt !== null} />;
  const refused = actions.find(({ state }) => state.is === 'refused');
  if (step === 'completed' && (isCompleting || refused)) {
    const opening = () =>
      openingForm(job, {
        now: clock.now(),
        language,
        // The page is off screen while its driver navigates, so it cannot measure the ride.
        measure: null,
        kept: form,
        refused: refused?.intent.kind === 'completion' ? refused.intent.completion : undefined,
      });
    return (
      <main>
        <div className="body">
          <Completion
            job={job}
            opening={opening}
            refused={refused}
            here={here}
            onBack={() => setCompleting(false)}
          />
        </div>
      </main>
    );
  }

  function tap(intent: Intent) {
    setResting(true);
    setTimeout(setResting, REST_MS, false);
    void queues.tap(job, intent, here());
  }

  const stop = nextStop(job);
  const undo = undoing(job);
  const takeNextStep = () => {
    if (stop) return tap(stopTap(stop, false));
    if (step === 'completed') return setCompleting(true);
    const isDoubtful = step === 'en_route' && doubtAboutSettingOff(job, [], clock.now());
    if (!isDoubtful || confirm(texts.tooEarly)) tap({ kind: 'step', toStatus: step });
  };

  return (
    <main className="job">
      <Summary view={view} />
      <div className="body">
        <Messages view={view} />
        <div className="row">
          <a className="button" href={`tel:${view.dial.client}`}>
            {texts.call}
          </a>
          <a
            className="button"
            href={directionsUrl('google', drivingTo(job))}
            target="_blank"
            rel="noreferrer"
          >
            {texts.navigate}
          </a>
          <a className="button" href={directionsUrl('waze', drivingTo(job))} target="_blank" rel="noreferrer">
            Waze
          </a>
        </div>
        {isDenied && <p className="warning">{texts.noPosition}</p>}
        {job.noShowAt && job.status === 'on_site' && <p className="warning">{texts.noShowReported}</p>}
        <Client view={view} />
        <Reply job={job} />
        {isRenaming && <NameDriver job={job} onDone={() => setRenaming(false)} />}
        {stop && (
          <button className="quiet" onClick={() => setCompleting(true)}>
            {texts.step.completed}
          </button>
        )}
        {undo && (
          <button className="quiet" disabled={isResting} onClick={() => tap(undo)}>
            {texts.undo}
          </button>
        )}
        {isOpenToDriver(job, 'reportNoShow') && !job.noShowAt && (
          <button className="quiet" onClick={() => confirm(texts.noShowQuestion) && tap({ kind: 'no_show' })}>
            {texts.noShow}
          </button>
        )}
        <button className="quiet" aria-expanded={isRenaming} onClick={() => setRenaming(!isRenaming)}>
          {texts.changeDriver(job.driverName ?? '', job.vehiclePlate ?? '')}
        </button>
        <RouteSheet jobId={job.id} className="quiet" />
        <CallCompany />
        <GiveUp job={job} />
      </div>
      <div className="next">
        <Unsent jobId={job.id} />
        <button className="button primary huge" disabled={isResting} onClick={takeNextStep}>
          {stop ? texts.atStop(stop.index + 1) : texts.step[step]}
        </button>
      </div>
    </main>
  );
}
