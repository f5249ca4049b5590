import { useTranslation } from 'react-i18next';
import { completionFormSchema, toCompletion } from '@taxi/client/completion/typed-completion';
import { deleteForm, now, queueCompletion, useMe, type KeptForm } from '@/sync';
import { Banner, Button, ConfirmButton, Fact, Row, toastError } from '@/ui';
import { DrawnSignature, UnsentItem } from './UnsentItem';

const UNITS = {
  distanceKm: ' km',
  waitingMin: ' min',
  tollsEur: ' €',
  fareEur: ' €',
  signedBy: '',
  notes: '',
};
const FIELDS = Object.keys(UNITS) as (keyof typeof UNITS)[];

/** A completion form that was filled in and never sent, exactly as it was left, or one that a ride still lacks. */
export function UnsentForm({ form: { job, values, measure, takenAt, isSpare } }: { form: KeptForm }) {
  const { t } = useTranslation('sync', { keyPrefix: 'notSent' });
  const { member } = useMe();
  const whole = !isSpare && completionFormSchema(job, now).safeParse(values).data;
  return (
    <UnsentItem job={job} at={values.dropoffAt || takenAt} name={t(isSpare ? 'ride' : 'form')}>
      {!isSpare && (
        <Row wrap gap="lg" align="flex-start">
          {FIELDS.filter((field) => values[field]).map((field) => (
            <Fact key={field} label={t(field)}>{`${values[field]}${UNITS[field]}`}</Fact>
          ))}
        </Row>
      )}
      <DrawnSignature path={values.signature} />
      <Banner tone="warning" message={t(isSpare ? (member ? 'enterRide' : 'tellRide') : 'formKept')} />
      <Row wrap>
        {whole && (
          <Button
            variant="primary"
            label={t('send')}
            onPress={() => void queueCompletion(job, toCompletion(whole, measure)).catch(toastError)}
          />
        )}
        {member && (
          <Button
            variant={isSpare ? 'primary' : 'secondary'}
            label={t(isSpare ? 'enter' : 'open')}
            href={`/jobs/${job.id}/completion`}
          />
        )}
        <ConfirmButton
          variant="ghost"
          label={t('delete')}
          question={t('deleteQuestion')}
          consequence={t(isSpare ? 'rideUnpaid' : 'onlyCopy')}
          onConfirm={() => deleteForm(job.id)}
        />
      </Row>
    </UnsentItem>
  );
}
