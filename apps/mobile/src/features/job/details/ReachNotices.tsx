import { useQuery } from '@tanstack/react-query';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { onCallApi } from '@taxi/domain/api/on-call';
import { urgencyOf } from '@taxi/domain/jobs/attention';
import type { JobDetail } from '@taxi/domain/jobs/model';
import { standingTextFailures } from '@taxi/domain/texts/outcomes';
import { TrackingLinkButton } from '@/features/partners';
import { useInstant } from '@/parts/use-instant';
import { callPhone } from '@/platform/links';
import { api, useMember } from '@/sync';
import { Banner, Button, Row } from '@/ui';
import { textReportText } from './event-text';

/** Tells the office that ordered a job who has not been reached, and lets it reach them by hand. */
export function ReachNotices({ job }: { job: JobDetail }) {
  const { t } = useTranslation('job');
  const { role } = useMember();
  const isUnanswered = urgencyOf(job, useInstant()) === 'unanswered';
  const hasOrdered = role === (job.assistanceOrgId ? 'operator' : 'dispatcher');
  const failures = hasOrdered ? standingTextFailures(job, job.events) : [];
  const toPassenger = failures.find(({ purpose }) => purpose === 'passenger_link');
  const toProvider = failures.filter((failure) => failure !== toPassenger);

  const needsCall = role === 'operator' && (isUnanswered || toProvider.length > 0);
  const { data: contacts = [] } = useQuery({
    queryKey: ['links', 'on call', job.id],
    queryFn: () => api(onCallApi.ofJob, { params: { id: job.id } }),
    enabled: needsCall,
  });

  return (
    <>
      {needsCall && contacts.length + toProvider.length > 0 && (
        <Banner
          tone="warning"
          title={t('unreached', { ns: 'texts', name: job.providerName })}
          message={
            toProvider.map((failure) => textReportText(failure, t)).join('\n') ||
            t('phoneThem', { ns: 'texts' })
          }
          action={
            <Row wrap style={{ flexShrink: 1 }}>
              {contacts.map(({ name, phone }) => (
                <Button
                  key={name + phone}
                  icon={Phone}
                  label={name === job.providerName ? phone : `${name} · ${phone}`}
                  onPress={() => callPhone(phone)}
                />
              ))}
            </Row>
          }
        />
      )}
      {toPassenger && (
        <Banner
          tone="warning"
          message={textReportText(toPassenger, t)}
          action={<TrackingLinkButton job={job} listed={false} />}
        />
      )}
    </>
  );
}
