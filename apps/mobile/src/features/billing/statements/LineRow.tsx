import type { StatementLine } from '@taxi/domain/billing/statement';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format';
import { Column, makeStyles, Row, Text, Touchable, useLayout } from '@/ui';
import { WarningBadge } from '../DeclaredFigures';
import { useCalendar } from '@/i18n/use-calendar';
import { KindBadges, ReviewBadge } from './LineBadges';

export function LineHeadings() {
  const { t } = useTranslation('billing');
  const styles = useStyles();
  const heading = (label: string, style: keyof typeof styles, align?: 'right') => (
    <Text variant="label" color="textMuted" align={align} style={styles[style]}>
      {label}
    </Text>
  );
  return (
    <Row aria-hidden gap="md" style={styles.headings}>
      {heading(t('statements.date'), 'date')}
      {heading(t('statements.job'), 'job')}
      {heading(t('statements.distance'), 'figure', 'right')}
      {heading(t('statements.fare'), 'figure', 'right')}
      {heading(t('statements.total'), 'total', 'right')}
      {heading(t('statements.reviewHeading'), 'review')}
    </Row>
  );
}

function Compared({ declared, expected }: { declared: string; expected: string | false }) {
  return (
    <Column align="flex-end" style={useStyles().figure}>
      <Text>{declared}</Text>
      {expected && (
        <Text variant="small" color="textMuted">
          {expected}
        </Text>
      )}
    </Column>
  );
}

interface LineRowProps {
  line: StatementLine;
  month: string;
  /** Named when the list mixes several. */
  counterpart: string | undefined;
  onOpen: (line: StatementLine) => void;
}

export const LineRow = memo(function LineRow({ line, month, counterpart, onOpen }: LineRowProps) {
  const { t } = useTranslation('billing');
  const styles = useStyles();
  const { isDesk, isPhone } = useLayout();
  const { euros, km } = useFormat();
  const calendar = useCalendar();
  const remark = line.review === 'disputed' ? line.disputeReason : line.reason;
  const total = (
    <Text variant="bodyStrong" align="right" style={isDesk && styles.total}>
      {euros(line.totalEur)}
    </Text>
  );

  return (
    <Touchable onPress={() => onOpen(line)} style={styles.row}>
      <Column style={styles.date}>
        <Text variant="bodyStrong">{calendar.shortDay(line.date)}</Text>
        <Text variant="small" color="textMuted">
          {line.time}
        </Text>
      </Column>
      <Column style={styles.job}>
        <Text variant="bodyStrong" numberOfLines={1}>
          {line.caseRef || line.customerName}
          {counterpart && !isPhone && <Text color="textMuted">{`  ${counterpart}`}</Text>}
        </Text>
        <Text variant="small" color="textMuted" numberOfLines={1}>
          {remark ?? ((isPhone && counterpart) || `${line.pickupAddress} → ${line.destAddress}`)}
        </Text>
        <Row wrap gap="xs" style={styles.badges}>
          <KindBadges line={line} month={month} />
          {line.warnings.map((warning) => (
            <WarningBadge key={warning} warning={warning} />
          ))}
        </Row>
      </Column>
      {isDesk ? (
        <>
          <Compared
            declared={line.distanceKm === null ? '' : km(line.distanceKm)}
            expected={line.gpsKm !== null && t('figures.gps', { value: km(line.gpsKm) })}
          />
          <Compared
            declared={euros(line.fareEur)}
            expected={
              line.tariffFareEur !== null && t('figures.tariff', { value: euros(line.tariffFareEur) })
            }
          />
          {total}
          <Row style={styles.review}>
            <ReviewBadge review={line.review} />
          </Row>
        </>
      ) : (
        <Column gap="xxs" align="flex-end">
          {total}
          <ReviewBadge review={line.review} />
        </Column>
      )}
    </Touchable>
  );
});

const useStyles = makeStyles(({ colors, gutter, space }) => ({
  headings: { paddingHorizontal: gutter, paddingVertical: space.sm, backgroundColor: colors.sunken },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.md,
    paddingHorizontal: gutter,
    paddingTop: space.md,
    paddingBottom: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  date: { minWidth: 54 },
  job: { flex: 1, minWidth: 0 },
  badges: { paddingTop: space.xs },
  figure: { width: 108 },
  total: { width: 84 },
  review: { width: 96, paddingLeft: space.sm },
}));
