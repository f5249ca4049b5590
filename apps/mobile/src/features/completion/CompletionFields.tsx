import { roadKmOf } from '@taxi/domain/billing/completion-draft';
import { supplementsToTick } from '@taxi/domain/billing/fare';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FareSum } from '@/parts/job/FareSum';
import { SupplementChips } from '@/parts/job/SupplementChips';
import { useFormat } from '@/i18n/use-format';
import { asTyped } from '@taxi/domain/common/typed-number';
import type { FormJob, KeptForm } from '@/sync';
import { Banner, Button, Column, DateTimeField, Row, TextField, useLayout } from '@/ui';
import { asTicked, figuresOf, tickedIn } from '@taxi/client/completion/typed-completion';
import type { CompletionForm } from './use-completion-form';

interface Props {
  job: FormJob;
  form: CompletionForm;
}

/** What a completion and its correction have in common. */
export function CompletionFields({ job, form, measure }: Props & Pick<KeptForm, 'measure'>) {
  const { t } = useTranslation(['completion', 'rides', 'roads']);
  const { number } = useFormat();
  const { isDesk } = useLayout();
  const roadKm = roadKmOf(job);
  const unmeasured =
    roadKm === null ? t('notMeasured') : t('roads:offered', { distance: `${number(roadKm)} km` });
  const field = (name: 'distanceKm' | 'waitingMin' | 'fareEur' | 'tollsEur') =>
    ({ control: form.control, name, label: t(name), grow: true, selectTextOnFocus: true }) as const;

  return (
    <Column gap="lg">
      <Row gap="md" align="flex-start">
        <TextField
          {...field('distanceKm')}
          // With no GPS trace it is the one thing to type, so a phone's keyboard is wanted too.
          autoFocus={isDesk || form.formState.defaultValues?.distanceKm === ''}
          kind="decimal"
          unit="km"
          hint={
            measure
              ? t(measure.isEstimate ? 'rides:gpsEstimate' : 'measured', { km: `${number(measure.km)} km` })
              : unmeasured
          }
        />
        <TextField {...field('waitingMin')} kind="integer" unit="min" />
      </Row>
      <Row gap="md" align="flex-start">
        <TextField {...field('fareEur')} kind="decimal" unit="€" hint={t('fareHint')} />
        <TextField {...field('tollsEur')} kind="decimal" unit="€" placeholder="0" />
      </Row>
      <Supplements job={job} form={form} />
      <FareChecks job={job} form={form} />
      <DateTimeField control={form.control} name="dropoffAt" label={t('dropoffAt')} />
      <TextField control={form.control} name="signedBy" kind="name" label={t('signedBy')} />
    </Column>
  );
}

function Supplements({ job, form }: Props) {
  const { value, onChange } = useController({ control: form.control, name: 'supplements' }).field;
  return (
    <SupplementChips
      supplements={supplementsToTick(job)}
      ticked={tickedIn(value)}
      onChange={(names) => onChange(asTicked(names))}
    />
  );
}

function FareChecks({ job, form }: Props) {
  const { t, i18n } = useTranslation(['completion', 'billing']);
  const { euros, km } = useFormat();
  const { quote, fareEur, excess, split } = figuresOf(job, useWatch({ control: form.control }));
  const agreedEur = job.fixedPriceEur ?? quote?.fareEur;

  const capWarning = (over: number | null, cap: number | null, unit: typeof km) =>
    over !== null &&
    cap !== null && (
      <Banner
        tone="warning"
        title={t('overCap.title')}
        message={
          split.clientEur > 0
            ? `${t('billing:figures.overCap', { excess: unit(over), cap: unit(cap) })} ${t('billing:price.pastCap', { amount: euros(split.companyEur) })}`
            : t('overCap.message', { excess: unit(over), cap: unit(cap) })
        }
      />
    );

  return (
    <>
      {capWarning(excess.eur, job.capEur, euros)}
      {capWarning(excess.km, job.capKm, km)}
      {quote && <FareSum quote={quote} />}
      {agreedEur !== undefined && agreedEur !== fareEur && (
        <Button
          label={t(quote ? 'useTariff' : 'billing:price.use', { fare: euros(agreedEur) })}
          onPress={() =>
            form.setValue('fareEur', asTyped(agreedEur, i18n.language, 2), { shouldValidate: true })
          }
        />
      )}
    </>
  );
}
