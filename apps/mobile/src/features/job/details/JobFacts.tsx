import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { JobDetail } from '@taxi/domain/jobs/model';
import { CompletionFigures, JobCharges, OfficeSlips } from '@/features/billing';
import { Signature } from '@/parts/job/Signature';
import { callPhone } from '@/platform/links';
import { useLinks, useMember } from '@/sync';
import { Column, Fact, Icon, makeStyles, Plate, Row, Section, Text, Touchable, useIsCramped } from '@/ui';
import { useCrewNotes } from '../use-crew-notes';

export function JobFacts({ job }: { job: JobDetail }) {
  const { t } = useTranslation('job');
  const styles = useStyles();
  const { role } = useMember();
  const { driverPhone, pencilledName } = useCrewNotes(job);
  const link = useLinks(role !== 'driver').data?.find(
    ({ assistanceOrgId, providerOrgId }) =>
      assistanceOrgId === job.assistanceOrgId && providerOrgId === job.providerOrgId,
  );
  return (
    <>
      <Row wrap align="flex-start" style={styles.grid}>
        <Party label={t('client')} name={job.clientName} phone={job.clientPhone} />
        {role === 'operator' ? (
          <Party label={t('provider')} name={job.providerName} phone={link?.providerPhone} />
        ) : (
          <Party
            label={t(job.assistanceOrgId ? 'company' : 'phonedInBy')}
            name={job.customerName}
            phone={link?.assistancePhone}
          />
        )}
        {job.driverName && <Party label={t('driver')} name={job.driverName} phone={driverPhone} />}
        {job.vehiclePlate && (
          <Cell label={t('vehicle')}>
            {!!job.vehicleModel && <Text variant="bodyStrong">{job.vehicleModel}</Text>}
            <Plate plate={job.vehiclePlate} />
          </Cell>
        )}
        {pencilledName && <Party label={t('pencil.for')} name={pencilledName} />}
        {job.caseRef !== '' && <Cell label={t('field.caseRef')}>{job.caseRef}</Cell>}
      </Row>
      <OfficeSlips key={job.id} job={job} />
      {job.notes !== '' && <Fact label={t('field.notes')}>{job.notes}</Fact>}
      {job.completion && (
        <Section title={t('completion')} style={styles.section}>
          <CompletionFigures job={job} />
          {job.signature && <Signature path={job.signature} />}
        </Section>
      )}
      {job.closedAt !== null && <JobCharges key={job.version} jobId={job.id} style={styles.section} />}
    </>
  );
}

function Cell({ label, children }: { label: string; children: ReactNode }) {
  const isCramped = useIsCramped();
  const styles = useStyles();
  return (
    <Column style={isCramped ? styles.wholeLine : styles.cell}>
      <Fact label={label}>{children}</Fact>
    </Column>
  );
}

function Party({ label, name, phone }: { label: string; name: string; phone?: string }) {
  const { t } = useTranslation('job');
  const styles = useStyles();
  return (
    <Cell label={label}>
      <Text selectable variant="bodyStrong" style={styles.wraps}>
        {name}
      </Text>
      {!!phone && (
        <Touchable
          aria-label={t('call', { name, phone })}
          onPress={() => void callPhone(phone)}
          style={styles.phone}
        >
          <Icon as={Phone} size={14} color="info" />
          <Text color="info" style={styles.wraps}>
            {phone}
          </Text>
        </Touchable>
      )}
    </Cell>
  );
}

const useStyles = makeStyles(({ colors, size, space }) => ({
  grid: { gap: 0, rowGap: space.md, paddingTop: space.lg, borderTopWidth: 1, borderColor: colors.rule },
  cell: { width: size === 'tablet' ? '33.3%' : '50%', paddingRight: size === 'tablet' ? space.lg : space.sm },
  section: { marginTop: space.md },
  wholeLine: { width: '100%' },
  wraps: { maxWidth: '100%', flexShrink: 1 },
  phone: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    minHeight: size === 'desk' ? 24 : 44,
    // The room that a thumb needs lies over the lines around it.
    marginVertical: size === 'desk' ? 0 : -space.sm,
  },
}));
