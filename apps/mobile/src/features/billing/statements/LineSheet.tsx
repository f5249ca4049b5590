import { statementsApi } from '@taxi/domain/api/billing';
import { wholeFareEur } from '@taxi/domain/billing/charge';
import type { StatementLine } from '@taxi/domain/billing/statement';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Photos } from '@/features/photos';
import { useFormat } from '@/i18n/use-format';
import { api, useMember } from '@/sync';
import { Banner, Button, Fact, MainButton, RouteLine, Row, Sheet, toast, toastError } from '@/ui';
import { DeclaredFigures, WarningBadge } from '../DeclaredFigures';
import { FactGrid } from '../FactGrid';
import { JobCharges, remarkOf } from '../JobCharges';
import { useLanguage } from '@/i18n/use-language';
import { useBillingChange, useKeepsBooksOf, useMay } from '../queries';
import { useCalendar } from '@/i18n/use-calendar';
import { AdjustmentSheet } from './AdjustmentSheet';
import { DisputeSheet } from './DisputeSheet';
import { KindBadges, ReviewBadge } from './LineBadges';

interface LineSheetProps {
  /** As it was when opened: a review applies to these amounts or not at all. */
  line: StatementLine;
  month: string;
  onClose: () => void;
}

export function LineSheet({ line, month, onClose }: LineSheetProps) {
  const { t } = useTranslation('billing');
  const { euros, number } = useFormat();
  const calendar = useCalendar();
  const language = useLanguage();
  const mayApprove = useMay(statementsApi.approve);
  const mayDispute = useMay(statementsApi.dispute);
  const isOwn = useMember().orgId === line.providerOrgId;
  const mayAdjust = useKeepsBooksOf(line.providerOrgId) || isOwn;
  const [step, setStep] = useState<'details' | 'dispute' | 'adjust'>('details');
  const params = { id: line.id };
  const seen = { fareEur: line.fareEur, tollsEur: line.tollsEur };
  const approve = useBillingChange(() => api(statementsApi.approve, { params, body: { seen } }));
  const title = line.caseRef || line.customerName;
  const isDisputed = line.review === 'disputed';
  const remark = remarkOf(line, language);

  if (step === 'adjust') return <AdjustmentSheet line={line} onClose={onClose} />;
  if (step === 'dispute') {
    const send = (reason: string) => api(statementsApi.dispute, { params, body: { seen, reason } });
    return <DisputeSheet count={1} subtitle={title} send={send} onClose={onClose} />;
  }

  function openJob() {
    onClose();
    router.push(`/jobs/${line.jobId}`);
  }
  const approveLine = () =>
    approve.mutate(undefined, {
      onSuccess: () => toast.success(t('statements.approved', { count: 1 })),
      onError: toastError,
      onSettled: onClose,
    });

  const footer = (
    <>
      <Button variant="ghost" label={t('statements.openJob')} onPress={openJob} />
      {mayAdjust && (
        <Button
          variant={isDisputed && !line.disputeAnswered ? 'primary' : 'secondary'}
          label={t(isDisputed ? 'statements.answer' : 'statements.adjust')}
          onPress={() => setStep('adjust')}
        />
      )}
      {mayDispute && (!isDisputed || line.disputeAnswered) && (
        <Button label={t('statements.dispute')} onPress={() => setStep('dispute')} />
      )}
      {mayApprove && line.review !== 'approved' && line.review !== 'settled' && (
        <MainButton
          label={t(isDisputed ? 'statements.settle' : 'statements.approve')}
          loading={approve.isPending}
          onPress={approveLine}
        />
      )}
    </>
  );

  return (
    <Sheet
      title={title}
      subtitle={`${calendar.day(line.date)}, ${line.time} · ${line.clientName}`}
      onClose={onClose}
      footer={footer}
    >
      <Row wrap gap="xs">
        <ReviewBadge review={line.review} />
        <KindBadges line={line} month={month} />
        {line.warnings
          .filter((warning) => line.distanceKm === null || !warning.endsWith('_differs'))
          .map((warning) => (
            <WarningBadge key={warning} warning={warning} />
          ))}
      </Row>
      {line.disputeReason !== null && (
        <Banner
          tone={isDisputed ? 'warning' : 'neutral'}
          title={t('statements.disputeReason')}
          message={line.disputeReason}
        />
      )}
      <RouteLine from={line.pickupAddress} via={line.stops} to={line.destAddress} />
      {line.distanceKm !== null && (
        <DeclaredFigures {...line} distanceKm={line.distanceKm} fareEur={wholeFareEur(line)} />
      )}
      {remark !== '' && (
        <Fact label={t(line.kind === 'correction' ? 'statements.changed' : 'statements.reason')}>
          {remark}
        </Fact>
      )}
      <FactGrid
        facts={[
          [t('statements.net'), euros(line.netEur)],
          [`${t('statements.vat')} ${number(line.vatPercent)} %`, euros(line.vatEur)],
          [t('statements.tolls'), euros(line.tollsEur)],
          [t('statements.total'), euros(line.totalEur)],
          ...(line.collectedEur === 0 ? [] : [[t('price.paidByClient'), euros(line.collectedEur)] as const]),
        ]}
      />
      <Photos jobId={line.jobId} />
      <JobCharges jobId={line.jobId} />
    </Sheet>
  );
}
