import { isCarried, type ReviewState, type StatementLine } from '@taxi/domain/billing/statement';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format';
import { StopBadges } from '@/parts/job/StopMarks';
import { Badge } from '@/ui';

const TONES = { pending: 'neutral', approved: 'success', disputed: 'danger', settled: 'info' } as const;

export function ReviewBadge({ review }: { review: ReviewState | null }) {
  const { t } = useTranslation('billing');
  return review && <Badge tone={TONES[review]} label={t(`statements.review.${review}`)} />;
}

/** What sets a line apart from a plain ride of this month. */
export function KindBadges({ line, month }: { line: StatementLine; month: string }) {
  const { t } = useTranslation('billing');
  const format = useFormat();
  return (
    <>
      {line.kind !== 'ride' && <Badge tone="info" label={t(`statements.kind.${line.kind}`)} />}
      <StopBadges job={line} />
      {line.disputeAnswered && <Badge tone="info" label={t('statements.answered')} />}
      {isCarried(line, month) && (
        <Badge label={t('statements.carried', { month: format.month(line.date.slice(0, 7)) })} />
      )}
    </>
  );
}
