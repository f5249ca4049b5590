import { useWords } from '../words';
import { queuesOf } from './device';

/** Whatever was tapped and is not on the job. */
export function Unsent({ jobId }: { jobId: string }) {
  const { texts } = useWords();
  const { actions, isStorageBroken } = queuesOf(jobId).state.use();
  const fates = actions.map(({ state }) => (state.is === 'parked' ? state.report : state.is));
  const waiting = fates.filter((fate) => fate === 'pending' || fate === 'due').length;
  const [words] = [
    isStorageBroken && texts.notStored,
    waiting > 0 && texts.unsent(waiting),
    fates.includes('refused') && texts.notReported,
    fates.includes('sent') &&
      (actions.some(({ intent }) => intent.kind === 'completion') ? texts.rideReported : texts.reported),
  ].filter(Boolean);
  return words ? (
    <p className="warning" role="status">
      {words}
    </p>
  ) : null;
}
