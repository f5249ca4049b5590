import type { StatementLine } from '@taxi/domain/billing/statement';
import { memo, useEffect, useRef, type ComponentRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { useFormat } from '@/i18n/use-format';
import { Column, makeStyles, Row, Text, Touchable, useLayout } from '@/ui';
import { PhotoCountBadge } from '@/features/photos';
import { WarningBadge } from '../DeclaredFigures';
import { useCalendar } from '@/i18n/use-calendar';
import { useLanguage } from '@/i18n/use-language';
import { remarkOf } from '../JobCharges';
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

/** What was expected shows only where it differs, so that the eye finds those lines. */
function Compared({
  declared,
  expected,
  isMarked,
}: {
  declared: string;
  expected: string | false;
  isMarked: boolean;
}) {
  const styles = useStyles();
  return (
    <Column align="flex-end" style={styles.figure}>
      <Text style={styles.digits}>{declared}</Text>
      {expected && (
        <Text variant="small" color={isMarked ? 'warning' : 'textMuted'}>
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
  takesFocus: boolean;
  onFocused: (lineId: string) => void;
  onOpen: (line: StatementLine) => void;
}

export const LineRow = memo(function LineRow({
  line,
  month,
  counterpart,
  takesFocus,
  onFocused,
  onOpen,
}: LineRowProps) {
  const { t } = useTranslation('billing');
  const styles = useStyles();
  const { isDesk, isPhone } = useLayout();
  const { euros, km } = useFormat();
  const calendar = useCalendar();
  const row = useRef<ComponentRef<typeof View>>(null);
  useEffect(() => {
    if (!takesFocus) return;
    row.current?.focus();
    onFocused(line.id);
  }, [takesFocus, onFocused, line.id]);
  const language = useLanguage();
  const remark = line.review === 'disputed' ? line.disputeReason : remarkOf(line, language);
  const total = (
    <Text variant="bodyStrong" align="right" style={[styles.digits, isDesk && styles.total]}>
      {euros(line.totalEur)}
    </Text>
  );

  return (
    <Touchable ref={row} onPress={() => onOpen(line)} style={styles.row}>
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
          {remark || (isPhone && counterpart) || `${line.pickupAddress} → ${line.destAddress}`}
        </Text>
        <Row wrap gap="xs" style={styles.badges}>
          <KindBadges line={line} month={month} />
          <PhotoCountBadge jobId={line.jobId} month={line.date.slice(0, 7)} />
          {line.warnings.map((warning) => (
            <WarningBadge key={warning} warning={warning} />
          ))}
        </Row>
      </Column>
      {isDesk ? (
        <>
          <Compared
            declared={line.distanceKm === null ? '' : km(line.distanceKm)}
            isMarked={line.warnings.includes('distance_differs')}
            expected={
              line.gpsKm !== null &&
              line.gpsKm !== line.distanceKm &&
              t('figures.gps', { value: `${line.gpsEstimated ? '≈ ' : ''}${km(line.gpsKm)}` })
            }
          />
          <Compared
            declared={euros(line.fareEur)}
            isMarked={line.warnings.includes('fare_differs') || line.warnings.includes('price_differs')}
            expected={
              line.collectedEur !== 0
                ? t('price.clients', { amount: euros(line.collectedEur) })
                : line.tariffFareEur !== null &&
                  line.tariffFareEur !== line.fareEur &&
                  t('figures.tariff', { value: euros(line.tariffFareEur) })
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
  digits: { fontVariant: ['tabular-nums'] },
  figure: { width: 108 },
  total: { width: 84 },
  review: { width: 96, paddingLeft: space.sm },
}));
