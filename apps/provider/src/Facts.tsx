import { isRough } from '@taxi/domain/addresses/rough';
import { pickupTimeZone } from '@taxi/domain/common/zones';
import type { LinkView } from '@taxi/domain/job-links/view';
import { link } from './link';
import { useWords } from './words';

/** All that is shown before the job is accepted. */
export function Summary({ view: { job, offer } }: { view: LinkView }) {
  const { texts, euros, km, time, day } = useWords();
  const zone = pickupTimeZone(job);
  const { completion, closedAt } = job;
  const priceEur = completion?.fareEur ?? (closedAt ? job.cancelChargeEur : offer.priceEur);
  const priceLabel = closedAt ? texts.fare : job.fixedPriceEur == null ? texts.byTariff : texts.fixedPrice;
  const about = !completion && offer.trip.source === 'estimate' ? '≈ ' : '';
  return (
    <section className="summary">
      <p className="label" role="status">
        {texts.status[job.status]}
      </p>
      <h1>{offer.towns.map((town) => town || '?').join(' → ')}</h1>
      <dl className="figures">
        <div>
          <dt>{day(job.scheduledAt, zone)}</dt>
          <dd>{time(job.scheduledAt, zone)}</dd>
        </div>
        <div>
          <dt>{texts.distance}</dt>
          <dd>{about + km(completion?.distanceKm ?? Math.ceil(offer.trip.distanceKm))}</dd>
        </div>
        {priceEur !== null && (
          <div>
            <dt>{priceLabel}</dt>
            <dd>{euros(priceEur)}</dd>
          </div>
        )}
      </dl>
      {!closedAt && (
        <p>
          {[
            texts.passengers(job.passengers),
            ...job.needs.map((need) => texts.need[need]),
            ...(job.destProvisional ? [texts.provisional] : []),
            ...(priceEur === null ? [texts.noPrice] : []),
          ].join(' · ')}
        </p>
      )}
      {!closedAt && offer.collectEur !== null && (
        <strong>{texts.willCollect(euros(offer.collectEur))}</strong>
      )}
    </section>
  );
}

export function Client({ view: { job } }: { view: LinkView }) {
  const { texts } = useWords();
  const places = [
    { label: texts.pickup, address: job.pickupAddress, precision: job.pickupPrecision },
    ...(job.stops ?? []).map((stop, index) => ({
      ...stop,
      label: texts.stop(index + 1) + (job.stopTimes?.[index] ? ' ✓' : ''),
    })),
    { label: texts.destination, address: job.destAddress, precision: job.destPrecision },
  ];
  return (
    <dl className="facts">
      {places.map(({ label, address, precision }) => (
        <div key={label}>
          <dt>{label}</dt>
          <dd>{address}</dd>
          {isRough(precision) && <dd className="warning">{texts.roughPin}</dd>}
        </div>
      ))}
      <div>
        <dt>{texts.client}</dt>
        <dd>
          {job.clientName} · {job.clientPhone}
        </dd>
      </div>
      {job.notes && (
        <div>
          <dt>{texts.notes}</dt>
          <dd>{job.notes}</dd>
        </div>
      )}
      <div>
        <dt>{texts.caseRef}</dt>
        <dd>{job.caseRef}</dd>
      </div>
    </dl>
  );
}

export function CallCompany() {
  const { texts } = useWords();
  const { sender } = link.use();
  if (!sender?.phone) return null;
  return (
    <a className="quiet" href={`tel:${sender.phone}`}>
      {texts.callCompany(sender.name)}
    </a>
  );
}
