import { addMs, HOUR, MINUTE, msBetween } from '@taxi/domain/common/time';
import type { Job } from '@taxi/domain/jobs/model';
import { useState } from 'preact/hooks';
import { Field, onSubmit, useChange } from './form';
import { link } from './link';
import { recall, remember } from './remembered';
import { useWords } from './words';

const USUAL_MINUTES = [10, 20, 30, 45, 60];
const NO_LICENCE = { licenceNumber: '', licenceTown: '' };

interface Named {
  driverName: string;
  plate: string;
  licence?: typeof NO_LICENCE;
}

/** A licence belongs to its car, so another plate starts with none. */
function knownLicence({ vehiclePlate, licenceNumber, licenceTown }: Job, plate: string) {
  if (plate === vehiclePlate) return { licenceNumber: licenceNumber ?? '', licenceTown: licenceTown ?? '' };
  const last = recall<Named>('driver');
  return (last?.plate === plate ? last.licence : undefined) ?? NO_LICENCE;
}

/** Most providers are one car, so the phone offers the name, plate and licence of its last job. */
export function NameDriver({ job, onDone }: { job: Job; onDone?: () => void }) {
  const { texts } = useWords();
  const { change, isBusy, failure, errors } = useChange(job);
  const [driverName, setDriverName] = useState(job.driverName ?? recall<Named>('driver')?.driverName ?? '');
  const [plate, setPlate] = useState(job.vehiclePlate ?? recall<Named>('driver')?.plate ?? '');
  const [typedLicence, setLicence] = useState<typeof NO_LICENCE>();
  const licence = typedLicence ?? knownLicence(job, plate);
  const [minutes, setMinutes] = useState<number>();
  const now = link.use().view?.now ?? job.updatedAt;
  const asksArrival = job.status === 'accepted' && msBetween(now, job.scheduledAt) < HOUR;

  async function submit() {
    const promisedAt = minutes && addMs(now, minutes * MINUTE);
    if (!(await change('take', { driverName, plate, ...licence, promisedAt }))) return;
    remember('driver', { driverName, plate, licence });
    onDone?.();
  }

  return (
    <form onSubmit={onSubmit(submit)}>
      <Field
        name="driverName"
        label={texts.driverName}
        autoComplete="name"
        value={driverName}
        onValue={setDriverName}
        errors={errors}
      />
      <Field
        name="plate"
        label={texts.plate}
        autoCapitalize="characters"
        value={plate}
        onValue={setPlate}
        errors={errors}
      />
      <fieldset className="row">
        <legend>{texts.licence}</legend>
        {(['licenceNumber', 'licenceTown'] as const).map((name) => (
          <Field
            key={name}
            name={name}
            label={texts[name]}
            value={licence[name]}
            onValue={(value) => setLicence({ ...licence, [name]: value })}
            errors={errors}
          />
        ))}
      </fieldset>
      {asksArrival && (
        <fieldset className="chips">
          <legend>{texts.arrivesIn}</legend>
          {USUAL_MINUTES.map((usual) => (
            <button
              key={usual}
              type="button"
              aria-pressed={minutes === usual}
              onClick={() => setMinutes(minutes === usual ? undefined : usual)}
            >
              {usual}
            </button>
          ))}
        </fieldset>
      )}
      {failure}
      <button className="button primary" disabled={isBusy}>
        {texts.confirm}
      </button>
    </form>
  );
}
