import { router } from 'expo-router';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import { useTranslation } from 'react-i18next';
import { customersApi } from '@taxi/domain/api/accounts';
import { jobsApi } from '@taxi/domain/api/jobs';
import { baseOf } from '@taxi/domain/directory/coverage';
import type { FinishedRide } from '@taxi/domain/jobs/changes/finished';
import type { NewRequest, PhoneInJob } from '@taxi/domain/jobs/inputs';
import { useDraft, type Draft } from '@/parts/drafts';
import type { DraftPlace } from '@/parts/drafts/stored-draft';
import { openJobSheet } from '@/parts/job/open-sheet';
import { changeJob, useDirectory, useJob, useMember } from '@/sync';
import { Button, EmptyState, QueryView, Screen, toast } from '@/ui';
import { CustomerField } from './form/CustomerField';
import { useFinalProviderId, useLastProvider } from './form/provider-choice';
import { ProviderField } from './form/ProviderField';
import { RequestForm, RequestFormSkeleton } from './form/RequestForm';
import { BLANK_REQUEST, copyOf, REQUEST_SCHEMAS, returnTripOf, type RequestValues } from './form/values';
import { useOrder } from './use-order';
import { useOwnDraftPlace } from './use-own-draft';

/** `copy` and `returnTrip` are ids of a job to start from. */
export function NewRequestScreen({ copy, returnTrip }: { copy?: string; returnTrip?: string }) {
  const { t } = useTranslation('requests');
  const isPhoneIn = useMember().role === 'dispatcher';
  const sourceId = returnTrip ?? copy;
  return (
    <Screen layout="fill" back="/" title={t(returnTrip ? 'returnTrip' : isPhoneIn ? 'phoneIn.title' : 'new')}>
      {sourceId ? (
        <FromJob jobId={sourceId} isReturn={sourceId === returnTrip} />
      ) : (
        <NewJob initial={BLANK_REQUEST} />
      )}
    </Screen>
  );
}

function FromJob({ jobId, isReturn }: { jobId: string; isReturn: boolean }) {
  const { language } = useTranslation().i18n;
  return (
    <QueryView query={useJob(jobId)} loading={<RequestFormSkeleton />}>
      {(job) => (
        <NewJob
          initial={isReturn ? returnTripOf(job, language) : copyOf(job, language)}
          origin={`${jobId} ${isReturn}`}
          outboundId={isReturn ? jobId : undefined}
        />
      )}
    </QueryView>
  );
}

type Start = { initial: RequestValues; outboundId?: string };

function NewJob({ origin = '', ...start }: Start & { origin?: string }) {
  const place = useOwnDraftPlace(origin);
  return place ? <DraftedJob {...start} place={place} /> : <RequestFormSkeleton />;
}

function DraftedJob({ place, ...start }: Start & { place: DraftPlace<RequestValues> }) {
  const draft = useDraft<RequestValues>(place);
  const Form = useMember().role === 'dispatcher' ? PhoneInForm : ProviderRequestForm;
  return (
    <QueryView query={draft.query} loading={<RequestFormSkeleton />}>
      {() => <Form {...start} draft={draft} />}
    </QueryView>
  );
}

type FormProps = Start & { draft: Draft<RequestValues> };

function ProviderRequestForm({ initial, ...form }: FormProps) {
  const { t } = useTranslation(['requests', 'directory']);
  const { isAdmin } = useMember();
  const finalProviderId = useFinalProviderId();
  const { order, sheet } = useOrder<NewRequest>((body, idempotencyKey) =>
    changeJob(jobsApi.create, { body }, { idempotencyKey }),
  );
  return (
    <QueryView query={useDirectory()} loading={<RequestFormSkeleton />}>
      {(providers) => {
        if (providers.length === 0) {
          return (
            <EmptyState
              icon={MapPinned}
              title={t('directory:empty.title')}
              message={t(isAdmin ? 'directory:empty.admin' : 'directory:empty.member')}
              action={
                isAdmin && <Button variant="primary" label={t('directory:empty.open')} href="/providers" />
              }
            />
          );
        }
        // A copy may be given another pickup, so where there are areas it is ranked afresh.
        const keepsProvider = form.outboundId !== undefined || !providers.some(baseOf);
        return (
          <RequestForm
            {...form}
            schema={REQUEST_SCHEMAS.request}
            initial={keepsProvider ? initial : { ...initial, providerOrgId: null }}
            submitLabel={t('send')}
            partyField={(control) => <ProviderField control={control} />}
            sheet={sheet}
            save={async (body, tries) => {
              const job = await order({ ...body, providerOrgId: await finalProviderId(body) }, tries);
              if (!job) return null;
              useLastProvider.setState({ id: job.providerOrgId });
              toast.success(t('sent', { name: job.providerName }));
              return () => router.dismissTo({ pathname: '/requests', params: { job: job.id } });
            }}
          />
        );
      }}
    </QueryView>
  );
}

function PhoneInForm(props: FormProps) {
  const { t } = useTranslation('requests');
  const { order, sheet } = useOrder<PhoneInJob | FinishedRide>((body, idempotencyKey) =>
    'boardedAt' in body
      ? changeJob(customersApi.finishedRide, { body }, { idempotencyKey })
      : changeJob(jobsApi.phoneIn, { body }, { idempotencyKey }),
  );
  return (
    <RequestForm
      {...props}
      schema={REQUEST_SCHEMAS.phoneIn}
      submitLabel={t('phoneIn.save')}
      partyField={(control) => <CustomerField control={control} />}
      sheet={sheet}
      save={async (body, tries) => {
        const job = await order(body, tries);
        if (!job) return null;
        if (job.completion)
          return () => router.dismissTo({ pathname: '/inbox/done', params: { job: job.id } });
        return () => {
          router.dismissTo({ pathname: '/inbox/active', params: { job: job.id } });
          openJobSheet('assign', job);
        };
      }}
    />
  );
}
